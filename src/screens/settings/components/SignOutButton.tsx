import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {useAppDispatch} from '../../../features/hooks';
import {signOut} from '../../../features/session/sessionThunks';
import {useGetUnsentCountsQuery} from '../../../features/sync/syncApi';
import {useToast} from '../../../features/toast/useToast';

const UNSENT_KINDS = ['quotations', 'clients', 'pdfs'] as const;

export function SignOutButton() {
  const {t} = useTranslation();
  const {hideToast} = useToast();
  const dispatch = useAppDispatch();
  const {data: unsentCounts} = useGetUnsentCountsQuery();
  const [step, setStep] = useState<'idle' | 'confirming' | 'signingOut'>('idle');
  const summary = UNSENT_KINDS.flatMap(kind => {
    const count = unsentCounts?.[kind] ?? 0;
    return count > 0 ? t(`settings.signOut.${kind}`, {count}) : [];
  }).join(t('settings.signOut.separator'));

  function handleConfirm() {
    setStep('signingOut');
    hideToast();
    dispatch(signOut());
  }

  return (
    <>
      <Button
        label={t('account.signOut')}
        icon="log-out-outline"
        variant="destructive"
        className="mt-2"
        onPress={() => setStep('confirming')}
      />
      {step !== 'idle' && (
        <ConfirmDialog
          destructive
          title={t('settings.signOut.title')}
          message={
            summary ? t('settings.signOut.unsentMessage', {summary}) : t('settings.signOut.message')
          }
          confirmLabel={
            summary ? t('settings.signOut.confirmUnsent') : t('settings.signOut.confirm')
          }
          loading={step === 'signingOut'}
          onConfirm={handleConfirm}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  );
}
