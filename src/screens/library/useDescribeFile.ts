import {useTranslation} from 'react-i18next';

import type {Document} from '../../api/types';
import {getDocumentKind} from '../../domain/document';
import {joinDetails} from '../../domain/joinDetails';
import {useFormatters} from '../../hooks/useFormatters';

/** The returned function gives a line such as "PDF · 8.4 MB". `sizeText` replaces the size. */
export function useDescribeFile(): (document: Document, sizeText?: string) => string {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();

  return ({fileType, size}, sizeText = formatFileSize(size)) =>
    joinDetails(t(`library.kinds.${getDocumentKind(fileType)}`), sizeText);
}
