import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormTextField} from '../../../components/FormTextField';
import {isZero, NO_DISCOUNT, parseLineDiscount} from '../../../domain/discounts';
import {calculateLineTotal} from '../../../domain/pricing';
import type {LocalLine} from '../../../domain/quotation';
import type {EditDraft} from '../../../features/cart/useEditDraft';
import {useCompany} from '../../../features/company/useCompany';
import {LineSummary} from '../../quotations/components/LineSummary';
import {FormSheet} from './FormSheet';
import {type DiscountInput, LineDiscountFields} from './LineDiscountFields';

type FormValues = {discountInput: DiscountInput; note: string};

type Props = {
  line: LocalLine;
  currency: string;
  editDraft: EditDraft;
  onRemove: () => void;
  onClose: () => void;
};

function getDefaultValues(line: LocalLine): FormValues {
  return {
    discountInput: {
      kind: line.agreedUnitPrice === null ? 'lineDiscountPct' : 'agreedUnitPrice',
      lineDiscountPct: isZero(line.lineDiscountPct) ? '' : line.lineDiscountPct,
      agreedUnitPrice: line.agreedUnitPrice ?? '',
    },
    note: line.note,
  };
}

/** Edits a line's discount and note, and previews its total while the user types. */
export function LineSheet({line, currency, editDraft, onRemove, onClose}: Props) {
  const {t} = useTranslation();
  const {allowDiscountEdit} = useCompany();
  const {control, handleSubmit, formState} = useForm({defaultValues: getDefaultValues(line)});
  const {value: input, onChange} = useController({control, name: 'discountInput'}).field;
  const discount = allowDiscountEdit
    ? parseLineDiscount(input.kind, input[input.kind], line.unitPrice)
    : NO_DISCOUNT;
  const previewLine = {...line, ...(discount ?? NO_DISCOUNT), note: ''};

  const applyChanges = handleSubmit(async ({note}) => {
    const {skuId} = line;
    const isSaved =
      discount !== null &&
      (await editDraft({type: 'setLineDiscountAndNote', skuId, discount, note: note.trim()}));
    if (isSaved) {
      onClose();
    }
  });

  return (
    <FormSheet
      title={t('quotations.discount.lineTitle')}
      hasChanges={formState.isDirty}
      secondaryAction={
        <Button variant="destructive" label={t('common.remove')} onPress={onRemove} />
      }
      onSubmit={applyChanges}
      onClose={onClose}>
      <Card className="px-3.5 py-3">
        <LineSummary
          line={{...previewLine, lineTotal: calculateLineTotal(previewLine)}}
          currency={currency}
        />
      </Card>
      {!line.blockedReason && (
        <LineDiscountFields
          value={input}
          unitPrice={line.unitPrice}
          currency={currency}
          onChange={onChange}
          onSubmitEditing={() => applyChanges()}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('quotations.discount.lineNote')}
        placeholder={t('quotations.discount.lineNotePlaceholder')}
        multiline
      />
    </FormSheet>
  );
}
