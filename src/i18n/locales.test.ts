import {i18n} from './i18n';
import {en} from './locales/en';
import {zh} from './locales/zh';

/** Replaces each text with the set of its placeholders. */
function extractPlaceholders(resource) {
  if (typeof resource === 'string') {
    return new Set(resource.match(/{{.+?}}/g));
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('each Chinese text has the placeholders of its English text', () => {
  expect(extractPlaceholders(zh)).toEqual(extractPlaceholders(en));
});

test('groups the digits of a count', () => {
  expect(i18n.t('home.productCount', {count: 20_000})).toBe('20,000 products');
});
