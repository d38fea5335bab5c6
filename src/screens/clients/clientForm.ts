import type {TFunction} from 'i18next';
import {z} from 'zod';

import {MAX_CLIENT_NAME_LENGTH, MAX_CLIENT_TEXT_LENGTH, type ClientEdit} from '../../domain/client';
import type {ClientField} from '../../domain/clientFields';
import {parseSignedNumberInput} from '../../domain/numberInput';

export type ClientFormValues = {name: string; contact: string; fields: ClientField[]};

function getFieldError({type, value}: ClientField, t: TFunction): string | null {
  if (value.length > MAX_CLIENT_TEXT_LENGTH) {
    return t('clients.form.tooLong', {limit: MAX_CLIENT_TEXT_LENGTH});
  }
  const isInvalidNumber =
    type === 'number' && value.trim() !== '' && parseSignedNumberInput(value) === null;
  return isInvalidNumber ? t('clients.form.invalidNumber') : null;
}

/** An unchanged field is always valid, so a value that predates its definition can stay. */
export function createClientSchema(
  initialValues: ClientFormValues,
  t: TFunction,
): z.ZodType<ClientFormValues, ClientFormValues> {
  const nameSchema = z
    .string()
    .trim()
    .max(MAX_CLIENT_NAME_LENGTH, t('clients.form.tooLong', {limit: MAX_CLIENT_NAME_LENGTH}));

  return z.object({
    name: nameSchema.min(1, t('clients.form.nameRequired')),
    contact: nameSchema,
    fields: z.array(z.custom<ClientField>()).superRefine((fields, context) => {
      fields.forEach((field, index) => {
        const message = getFieldError(field, t);
        if (message !== null && field.value !== initialValues.fields[index]?.value) {
          context.addIssue({code: 'custom', path: [index, 'value'], message});
        }
      });
    }),
  });
}

function normalizeFieldValue({type, value}: ClientField): string {
  return type === 'number' ? (parseSignedNumberInput(value) ?? '') : value.trim();
}

/** Returns the difference between valid `values` and `initialValues`. */
export function createClientEdit(
  initialValues: ClientFormValues,
  values: ClientFormValues,
): ClientEdit {
  const edit: ClientEdit = {};
  for (const property of ['name', 'contact'] as const) {
    if (values[property] !== initialValues[property]) {
      edit[property] = values[property];
    }
  }
  values.fields.forEach((field, index) => {
    const initialField = initialValues.fields[index];
    if (field.value !== initialField?.value) {
      edit.custom = {...edit.custom, [field.key]: normalizeFieldValue(field)};
    }
    if (field.isHidden !== initialField?.isHidden) {
      edit.hidden = {...edit.hidden, [field.key]: field.isHidden};
    }
  });
  return edit;
}
