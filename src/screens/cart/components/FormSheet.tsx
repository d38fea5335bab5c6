import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Sheet} from '../../../components/Sheet';

type Props = PropsWithChildren<{
  title: string;
  hasChanges: boolean;
  /** A button before Apply. */
  secondaryAction?: ReactNode;
  onSubmit: () => void;
  onClose: () => void;
}>;

/** A sheet with an Apply button, which asks before it closes with changes. */
export function FormSheet({
  title,
  hasChanges,
  secondaryAction,
  onSubmit,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Sheet
      title={title}
      footer={
        <>
          {secondaryAction}
          <Button
            label={t('quotations.discount.apply')}
            className="flex-1"
            onPress={() => onSubmit()}
          />
        </>
      }
      onClose={hasChanges ? () => setIsConfirming(true) : onClose}>
      {children}
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
