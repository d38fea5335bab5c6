import type {IconName} from '../../../components/Icon';
import {IconBox} from '../../../components/IconBox';
import {getDocumentKind, type DocumentKind} from '../../../domain/document';
import type {Tone} from '../../../theme/tokens';

type Appearance = {icon: IconName; tone: Tone};

const appearances: Record<DocumentKind, Appearance> = {
  pdf: {icon: 'document-text-outline', tone: 'rose'},
  text: {icon: 'document-outline', tone: 'blue'},
  spreadsheet: {icon: 'grid-outline', tone: 'green'},
  presentation: {icon: 'easel-outline', tone: 'amber'},
  image: {icon: 'image-outline', tone: 'cyan'},
  video: {icon: 'play-outline', tone: 'violet'},
  other: {icon: 'document-outline', tone: 'gray'},
};

export function getFileAppearance(fileType: string): Appearance {
  return appearances[getDocumentKind(fileType)];
}

export function DocumentIcon({fileType}: {fileType: string}) {
  return <IconBox {...getFileAppearance(fileType)} />;
}
