/** Each term is one SQL condition, and SQLite limits the depth of an expression. */
const MAX_TERM_COUNT = 32;

/** Applies the normalization that the server applies to searchText: NFKD, no diacritics, lowercase. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Splits query into distinct normalized terms. A row matches when its searchText contains every term. */
export function parseSearchTerms(query: string): string[] {
  const terms = normalizeSearchText(query).split(/\s+/);
  return [...new Set(terms)].filter(term => term !== '').slice(0, MAX_TERM_COUNT);
}
