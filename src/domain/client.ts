import type {Client} from '../api/types';
import {getFieldValue} from './clientFields';
import {buildSearchText, normalizeSearchText, parseSearchTerms} from './searchText';

export const MAX_CLIENT_NAME_LENGTH = 200;
export const MAX_CLIENT_TEXT_LENGTH = 10_000;

const STANDARD_KEYS = ['name', 'contact', 'important', 'active'] as const;

type StandardKey = (typeof STANDARD_KEYS)[number];
type EditableValues = Pick<Client, StandardKey | 'custom'>;

export type ClientValues = EditableValues & Pick<Client, 'hiddenKeys' | 'searchText'>;

/** Only what the user changed, so that a value pulled while the form was open is kept. */
export type ClientEdit = Partial<Pick<Client, StandardKey>> & {
  /** New values by field key. An empty string removes the value. */
  custom?: Record<string, string>;
  /** Whether the field is hidden, by field key. */
  hidden?: Record<string, boolean>;
};

export const NEW_CLIENT_VALUES: ClientValues = {
  name: '',
  contact: '',
  important: false,
  active: true,
  custom: {},
  hiddenKeys: [],
  searchText: '',
};

export function applyClientEdit(client: ClientValues, edit: ClientEdit): ClientValues {
  const {name, contact, important, active} = {...client, ...edit};
  const hiddenKeys = [...new Set([...client.hiddenKeys, ...Object.keys(edit.hidden ?? {})])].filter(
    key => edit.hidden?.[key] !== false,
  );
  const entries = Object.entries({...client.custom, ...edit.custom}).filter(([, value]) => value);
  const visibleValues = entries
    .filter(([key]) => !hiddenKeys.includes(key))
    .map(([, value]) => value);

  // Only the server derives pinyin. Its text is kept until the next sync, unless that text would
  // match a previous name or a value that is now hidden.
  const keepsSearchText =
    name === client.name && hiddenKeys.every(key => client.hiddenKeys.includes(key));
  const searchableTexts = [
    keepsSearchText ? client.searchText : '',
    name,
    contact,
    ...visibleValues,
  ];

  return {
    name,
    contact,
    important,
    active,
    custom: Object.fromEntries(entries),
    hiddenKeys,
    searchText: buildSearchText(searchableTexts),
  };
}

/** Returns the edit that gives `source` the values of `target`. It changes no field's hiding. */
export function createEditBetween(source: EditableValues, target: EditableValues): ClientEdit {
  const standardEntries = STANDARD_KEYS.filter(key => source[key] !== target[key]).map(key => [
    key,
    target[key],
  ]);
  const customEntries = Object.keys({...source.custom, ...target.custom})
    .filter(key => getFieldValue(source, key) !== getFieldValue(target, key))
    .map(key => [key, getFieldValue(target, key)]);
  return {...Object.fromEntries(standardEntries), custom: Object.fromEntries(customEntries)};
}

/** Whether `edit`, which started from `base`, replaces a value that has changed since. */
export function overwritesNewerValue(
  base: ClientValues,
  current: ClientValues,
  edit: ClientEdit,
): boolean {
  const versions = [
    ...(['name', 'contact'] as const).map(key => [base[key], current[key], edit[key]]),
    ...Object.entries(edit.custom ?? {}).map(([key, value]) => [
      getFieldValue(base, key),
      getFieldValue(current, key),
      value,
    ]),
  ];
  return versions.some(
    ([baseValue, currentValue, editedValue = currentValue]) =>
      currentValue !== baseValue && currentValue !== editedValue,
  );
}

export function searchClients<Item extends Pick<Client, 'searchText'>>(
  clients: Item[],
  query: string,
): Item[] {
  const terms = parseSearchTerms(query);
  return clients.filter(client => terms.every(term => client.searchText.includes(term)));
}

const LEGAL_FORM_PATTERN =
  /\b(the|and|co|company|corp|inc|llc|ltd|limited|gmbh|ag|bv|sa|sarl|srl|pty)\b|股份|有限|责任|公司/g;
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u2027\u3001-\u3011]/g;

function normalizeCompanyName(name: string): string {
  return normalizeSearchText(name).replace(LEGAL_FORM_PATTERN, '').replace(SEPARATOR_PATTERN, '');
}

/** Finds a client whose name differs only in case, accents, punctuation or legal form. */
export function findLikelyDuplicate<Item extends Pick<Client, 'name'>>(
  clients: Item[],
  name: string,
): Item | undefined {
  const normalizedName = normalizeCompanyName(name);
  return normalizedName === ''
    ? undefined
    : clients.find(client => normalizeCompanyName(client.name) === normalizedName);
}
