import type {Client, ClientFieldDef, ClientSnapshot} from '../api/types';
import {isRecipientEmail} from './copyRecipient';

type ClientFieldValues = Pick<Client, 'custom' | 'hiddenKeys'>;

export type ClientField = ClientFieldDef & {value: string; isHidden: boolean};

const EMAIL_LABEL_PATTERN = /e-?mail|邮箱|邮件/i;
const PHONE_LABEL_PATTERN = /phone|mobile|\btel\b|whatsapp|电话|手机/i;
const PHONE_NUMBER_PATTERN = /\+?\d[\d\s().-]{3,}\d/;

/** Returns an empty string for a missing value, also for an inherited key such as `constructor`. */
export function getFieldValue({custom}: Pick<Client, 'custom'>, key: string): string {
  const value = custom[key];
  return typeof value === 'string' ? value : '';
}

/**
 * Lists the company's fields with the client's values, empty ones included. A value whose
 * definition was removed follows as a text field that is labelled with its key.
 */
export function listClientFields(
  client: ClientFieldValues,
  definitions: ClientFieldDef[],
): ClientField[] {
  const removedDefinitions = Object.keys(client.custom)
    .filter(key => !definitions.some(definition => definition.key === key))
    .map((key): ClientFieldDef => ({key, label: key, type: 'text', options: [], hideable: true}));

  return [...definitions, ...removedDefinitions].map(definition => ({
    ...definition,
    value: getFieldValue(client, definition.key),
    isHidden: client.hiddenKeys.includes(definition.key),
  }));
}

/** Returns the client as a quotation prints it: the fields that are defined and not hidden. */
export function createClientSnapshot(
  client: ClientFieldValues & Pick<Client, 'name' | 'contact'>,
  definitions: ClientFieldDef[],
): ClientSnapshot {
  const fields = definitions
    .map(({key, label}) => ({key, label, value: getFieldValue(client, key)}))
    .filter(({key, value}) => value !== '' && !client.hiddenKeys.includes(key));
  return {name: client.name, contact: client.contact, fields};
}

export function isEmailField({key, label}: Pick<ClientField, 'key' | 'label'>): boolean {
  return EMAIL_LABEL_PATTERN.test(`${key} ${label}`);
}

/** Goes by the key or label, since a tax number has the same digits as a phone number. */
export function isPhoneField({key, label}: Pick<ClientField, 'key' | 'label'>): boolean {
  return PHONE_LABEL_PATTERN.test(`${key} ${label}`);
}

type ContactLink = {type: 'email' | 'phone'; url: string};

export function getContactLink({
  key,
  label,
  value,
}: Pick<ClientField, 'key' | 'label' | 'value'>): ContactLink | null {
  if (isRecipientEmail(value)) {
    return {type: 'email', url: `mailto:${encodeURIComponent(value).replace('%40', '@')}`};
  }
  // "(0)" marks a trunk prefix that is not dialed after a country code.
  const phoneNumber = value.normalize('NFKC').replace('(0)', '').match(PHONE_NUMBER_PATTERN)?.[0];
  if (phoneNumber !== undefined && isPhoneField({key, label})) {
    return {type: 'phone', url: `tel:${phoneNumber.replace(/[^\d+]/g, '')}`};
  }
  return null;
}
