import {useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {isRecipientEmail, suggestRecipientEmail} from '../../../domain/copyRecipient';
import {formatMoney} from '../../../domain/money';
import type {LocalQuotation} from '../../../domain/quotation';
import {useSubmitQuotation} from '../../../features/quotations/useSubmitQuotation';

type Props = {quotation: LocalQuotation; onQueued?: () => void};

function SubmitSheet({quotation, onQueued, onClose}: Props & {onClose: () => void}) {
  const {t} = useTranslation();
  const submitQuotation = useSubmitQuotation();
  const clientName = quotation.clientSnapshot?.name ?? '';
  const suggestedEmail = suggestRecipientEmail(quotation);
  const {control, handleSubmit, setError, watch, formState} = useForm({
    defaultValues: {sendsCopy: suggestedEmail !== null, email: suggestedEmail ?? ''},
  });

  const confirmSubmission = handleSubmit(async ({sendsCopy, email}) => {
    const copyRecipientEmail = sendsCopy ? email.normalize('NFKC').trim() : null;
    if (copyRecipientEmail !== null && !isRecipientEmail(copyRecipientEmail)) {
      setError('email', {message: t('quotations.submit.emailInvalid')}, {shouldFocus: true});
    } else if (await submitQuotation({quotationId: quotation.id, copyRecipientEmail})) {
      onClose();
      onQueued?.();
    }
  });

  return (
    <Sheet
      title={t('quotations.submit.title')}
      footer={
        <Button
          label={t('quotations.submit.confirm')}
          loading={formState.isSubmitting}
          onPress={() => confirmSubmission()}
        />
      }
      hasChanges={formState.dirtyFields.email}
      onClose={onClose}>
      <Text color="textMuted">{t('quotations.submit.finalHint')}</Text>
      <RowGroup>
        <Row
          title={clientName}
          subtitle={quotation.number}
          leading={<Avatar name={clientName} />}
          details={<Text weight="bold">{formatMoney(quotation.total, quotation.currency)}</Text>}
        />
        <Controller
          control={control}
          name="sendsCopy"
          render={({field}) => (
            <SwitchRow
              title={t('quotations.submit.emailCopy')}
              leading={<IconBox icon="mail-outline" />}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {watch('sendsCopy') && (
        <FormTextField
          control={control}
          name="email"
          label={t('quotations.submit.email')}
          hint={t('quotations.submit.emailCopyHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Sheet>
  );
}

/** The main action of a signed quotation, for a `BottomBar`. */
export function SubmitButton(props: Props) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        icon="paper-plane-outline"
        label={t('quotations.submit.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SubmitSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
