import {buildClient, buildCompany} from '../../test/support/factories';
import {createClientSnapshot, getContactLink, listClientFields} from './clientFields';

const definitions = buildCompany().clientFieldDefs;

test('lists a value whose definition was removed after the defined fields', () => {
  const fields = listClientFields(buildClient({custom: {fax: '555 0100'}}), definitions);

  expect(fields.at(-1)).toMatchObject({label: 'fax', type: 'text', value: '555 0100'});
});

test('a field whose key is a property of every object starts empty', () => {
  const fields = listClientFields(buildClient(), [{...definitions[0], key: 'constructor'}]);

  expect(fields[0].value).toBe('');
});

test('a snapshot has only the fields that are defined, filled in and not hidden', () => {
  const client = buildClient({
    custom: {phone: '555 0134', creditLimit: '25000', fax: '555 0100'},
    hiddenKeys: ['creditLimit'],
  });

  expect(createClientSnapshot(client, definitions).fields).toEqual([
    {key: 'phone', label: 'Phone', value: '555 0134'},
  ]);
});

test('a hidden value stays out of the snapshot when its field is no longer hideable', () => {
  const client = buildClient({custom: {address: '1 Quay Street'}, hiddenKeys: ['address']});

  expect(createClientSnapshot(client, definitions).fields).toEqual([]);
});

test.each([
  ['Phone', '+49 (0)40 555-0134 ext. 2', 'tel:+49405550134'],
  ['手机', '１３８００１３８０００', 'tel:13800138000'],
  ['Buyer', 'maria@example.com', 'mailto:maria@example.com'],
  ['Email', 'maria@example.com?subject=Order', 'mailto:maria@example.com%3Fsubject%3DOrder'],
  ['Tax number', '91330100', undefined],
  ['Phone', 'ask reception', undefined],
])('the link of %s "%s" is %s', (label, value, expectedUrl) => {
  expect(getContactLink({key: 'field', label, value})?.url).toBe(expectedUrl);
});
