import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from './ConfirmDialog';

type Props = {onDiscard: () => void; onKeepEditing: () => void};

export function DiscardChangesDialog({onDiscard, onKeepEditing}: Props) {
  const {t} = useTranslation();

  return (
    <ConfirmDialog
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
