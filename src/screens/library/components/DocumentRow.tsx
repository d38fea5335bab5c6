import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {getDocumentChange, hasOutdatedCopy, type LocalDocument} from '../../../domain/document';
import {joinDetails} from '../../../domain/joinDetails';
import {getFolderName} from '../../../domain/libraryListing';
import {useDownload} from '../../../features/library/useDownload';
import {useDescribeFile} from '../useDescribeFile';
import {DocumentIcon} from './DocumentIcon';
import {DownloadButton} from './DownloadButton';

const changeTones = {new: 'green', updated: 'amber'} as const;

type Props = {
  document: LocalDocument;
  selected: boolean;
  showsFolder: boolean;
  onOpen: () => void;
  onShowDetails: () => void;
};

export function DocumentRow({document, selected, showsFolder, onOpen, onShowDetails}: Props) {
  const {t} = useTranslation();
  const describeFile = useDescribeFile();
  const {progress, failureMessage} = useDownload(document);
  const change = getDocumentChange(document);
  const details = progress
    ? describeFile(document, progress.label)
    : joinDetails(
        describeFile(document),
        hasOutdatedCopy(document) && t('library.localVersion', {version: document.localVersion}),
        showsFolder && getFolderName(document.folder),
      );

  // The buttons are siblings, because a screen reader cannot reach a button inside another.
  return (
    <View className="justify-center">
      <Pressable
        role="button"
        aria-selected={selected}
        className={clsx(
          'flex-row items-center gap-3 py-3 pl-3.5 pr-[52px] active:bg-surface-raised',
          selected ? 'bg-accent-soft' : 'bg-surface',
        )}
        onPress={onOpen}
        onLongPress={onShowDetails}>
        <DocumentIcon fileType={document.fileType} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text weight="semibold" numberOfLines={2} className="shrink">
              {document.title}
            </Text>
            {change && <Badge label={t(`library.changes.${change}`)} tone={changeTones[change]} />}
          </View>
          <Text variant="caption" color={selected ? 'gray' : 'textMuted'}>
            {details}
          </Text>
          {failureMessage && (
            <Text role="alert" aria-live="polite" variant="caption" color="rose">
              {failureMessage}
            </Text>
          )}
          {progress && (
            <View className="mt-1.5">
              <ProgressBar progress={progress.fraction} label={t('library.download.running')} />
            </View>
          )}
        </View>
      </Pressable>
      <View className="absolute right-1">
        <DownloadButton document={document} onShowDetails={onShowDetails} />
      </View>
    </View>
  );
}
