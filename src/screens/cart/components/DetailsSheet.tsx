import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DateField} from '../../../components/DateField';
import {Field} from '../../../components/Field';
import {FormTextField} from '../../../components/FormTextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {formatCalendarDate} from '../../../domain/calendarDate';
import type {DraftDetails} from '../../../domain/draftEdits';
import type {EditDraft} from '../../../features/cart/useEditDraft';
import {PDF_LANGUAGE_OPTIONS} from '../../quotations/components/PdfLanguageChip';
import {FormSheet} from './FormSheet';

type Props = {draft: DraftDetails; editDraft: EditDraft; onClose: () => void};

export function DetailsSheet({draft, editDraft, onClose}: Props) {
  const {t} = useTranslation();
  const {notes, terms, validUntil, pdfLanguage} = draft;
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {notes, terms, validUntil, pdfLanguage},
  });

  const applyChanges = handleSubmit(async values => {
    const trimmedValues = {...values, notes: values.notes.trim(), terms: values.terms.trim()};
    if (await editDraft({type: 'setDetails', details: trimmedValues})) {
      onClose();
    }
  });

  function validateValidUntil(date: string) {
    return date >= formatCalendarDate(new Date()) || t('quotations.details.validUntilPast');
  }

  return (
    <FormSheet
      title={t('quotations.details.title')}
      hasChanges={formState.isDirty}
      onSubmit={applyChanges}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="notes"
        label={t('quotations.details.notes')}
        placeholder={t('quotations.details.notesPlaceholder')}
        multiline
      />
      <FormTextField
        control={control}
        name="terms"
        label={t('quotations.details.terms')}
        multiline
      />
      <Controller
        control={control}
        name="validUntil"
        rules={{validate: validateValidUntil}}
        render={({field, fieldState}) => (
          <DateField
            label={t('quotations.details.validUntil')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="pdfLanguage"
        render={({field}) => (
          <Field label={t('quotations.pdfLanguage')}>
            <SegmentedControl
              label={t('quotations.pdfLanguage')}
              options={PDF_LANGUAGE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </FormSheet>
  );
}
