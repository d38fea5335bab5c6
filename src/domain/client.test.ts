import {applyClientEdit, findLikelyDuplicate, NEW_CLIENT_VALUES, searchClients} from './client';

const syncedClient = {
  ...NEW_CLIENT_VALUES,
  name: '云栖酒店',
  custom: {address: '杭州'},
  searchText: '云栖酒店 杭州 yunqijiudian hangzhou',
};

test('an empty value removes the field', () => {
  expect(applyClientEdit(syncedClient, {custom: {address: ''}}).custom).toEqual({});
});

test('a field can be shown again', () => {
  const client = {...syncedClient, hiddenKeys: ['address', 'phone']};

  expect(applyClientEdit(client, {hidden: {address: false}}).hiddenKeys).toEqual(['phone']);
});

test('an edited client is found by its new value and its synced pinyin', () => {
  const client = applyClientEdit(syncedClient, {custom: {phone: '555 0134'}});

  expect(searchClients([client], 'yunqi 0134')).toEqual([client]);
});

test('an edited client is found by the last word of a long value', () => {
  const address = Array.from({length: 50}, (_, index) => `word${index}`).join(' ');

  const client = applyClientEdit(syncedClient, {custom: {address}});

  expect(searchClients([client], 'word49')).toEqual([client]);
});

test.each(['杭州', 'hangzhou'])('a newly hidden value is not found by %s', query => {
  const client = applyClientEdit(syncedClient, {hidden: {address: true}});

  expect(searchClients([client], query)).toEqual([]);
});

describe('findLikelyDuplicate', () => {
  test.each([
    ['Fern & Field', 'fern and field'],
    ['Café Oliva', 'CAFE-OLIVA Co., Ltd.'],
    ['云栖酒店', '云栖酒店有限公司'],
  ])('matches %s with %s', (name, typedName) => {
    expect(findLikelyDuplicate([{name}], typedName)).toEqual({name});
  });

  test.each([
    ['Harbor Hotel', 'Harbor Hotel Berlin'],
    ['The Company', ''],
  ])('does not match %s with "%s"', (name, typedName) => {
    expect(findLikelyDuplicate([{name}], typedName)).toBeUndefined();
  });
});
