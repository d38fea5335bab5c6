import {parseSearchTerms} from '../domain/searchText';
import {SearchTexts} from './SearchTexts';

const ROW_IDS = [9, 4, 2, 7, 5];

function createTexts() {
  return new SearchTexts([2, 4, 5, 7, 9], 'steel mug\nsteel jar\nstone mug\nteapot\n茶壶');
}

test.each([
  ['', 'mug', [2, 5]],
  ['st', 'ste', [4, 2]],
  ['steel', 'steel m', [2]],
  ['茶', '茶壶', [9]],
  ['ste', 'st', [4, 2, 5]],
  ['ste', 'te', [4, 2, 7]],
  ['steel mug', 'mug', [2, 5]],
])('after %j, the query %j matches the rows %j', (lastQuery, query, expected) => {
  const texts = createTexts();
  texts.filterRows(ROW_IDS, parseSearchTerms(lastQuery));

  expect(texts.filterRows(ROW_IDS, parseSearchTerms(query))).toEqual(expected);
});

test('does not narrow the matches of other rowIds', () => {
  const texts = createTexts();
  texts.filterRows([2], ['mu']);

  expect(texts.filterRows(ROW_IDS, ['mug'])).toEqual([2, 5]);
});

test('refuses a text of several lines, which would shift the texts after it', () => {
  expect(() => new SearchTexts([1], 'steel\nmug')).toThrow('got 2');
});
