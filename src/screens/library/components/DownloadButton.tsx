import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/IconButton';
import {hasCurrentCopy, hasOutdatedCopy, type LocalDocument} from '../../../domain/document';
import {useDownload} from '../../../features/library/useDownload';
import {useIsOnline} from '../../../features/sync/useIsOnline';

const appearances = {
  start: {icon: 'cloud-download-outline', color: 'accent'},
  update: {icon: 'arrow-down-circle', color: 'amber'},
  retry: {icon: 'refresh', color: 'accent'},
  cancel: {icon: 'close-circle-outline', color: 'textMuted'},
  done: {icon: 'checkmark-circle', color: 'green'},
} as const;

type Props = {document: LocalDocument; onShowDetails: () => void};

/** Shows the state of the local copy, and offers the next step. */
export function DownloadButton({document, onShowDetails}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {progress, failureMessage, startDownload, cancelDownload} = useDownload(document);

  function renderButton(action: keyof typeof appearances, onPress: () => void, disabled = false) {
    const label = t(`library.download.${action}Label`, {title: document.title});
    return (
      <IconButton
        {...appearances[action]}
        size={24}
        label={label}
        disabled={disabled}
        onPress={onPress}
      />
    );
  }

  if (hasCurrentCopy(document)) {
    return renderButton('done', onShowDetails);
  }
  if (progress) {
    return renderButton('cancel', cancelDownload);
  }
  if (failureMessage) {
    return renderButton('retry', startDownload, !isOnline);
  }
  return renderButton(hasOutdatedCopy(document) ? 'update' : 'start', startDownload, !isOnline);
}
