/** Each term is one SQL condition, and SQLite limits the depth of an expression. */
const MAX_TERM_COUNT = 32;

/** Applies the normalization that the server applies to searchText: NFKD, no diacritics, lowercase. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function listDistinctWords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/\S+/g))];
}

/** Returns the distinct words of values, on one line. */
export function buildSearchText(values: string[]): string {
  return listDistinctWords(values.join(' ')).join(' ');
}

/** A row matches query when its searchText contains every term. */
export function parseSearchTerms(query: string): string[] {
  return listDistinctWords(query).slice(0, MAX_TERM_COUNT);
}
