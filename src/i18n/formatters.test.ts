import {createFormatters} from './formatters';

const english = createFormatters('en');

test.each([
  ['en', '14 April 2027'],
  ['zh', '2027年4月14日'],
] as const)('formats a calendar day in %s', (language, expected) => {
  expect(createFormatters(language).formatDate('2027-04-14')).toBe(expected);
});

test.each([
  ['2027-03-15T12:05:00Z', 'just now'],
  ['2027-03-15T11:59:30Z', 'just now'],
  ['2027-03-15T11:56:00Z', '4 min ago'],
  ['2027-03-15T08:30:00Z', '3 h ago'],
  ['2027-03-14T11:00:00Z', '1 day ago'],
])('at noon, describes %s as "%s"', (time, expected) => {
  expect(english.formatRelativeTime(time, new Date('2027-03-15T12:00:00Z'))).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [999_500, '1 MB'],
  [8_400_000, '8.4 MB'],
  [48_200_000, '48 MB'],
  [999_900_000, '1 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(english.formatFileSize(byteCount)).toBe(expected);
});
