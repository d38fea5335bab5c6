/** Reading a text out of its order in memory costs about as much as scanning four. */
const MIN_SCANNED_FRACTION = 1 / 4;

type Search = {rowIds: number[]; terms: string[]; matches: number[]};

/** The normalized texts of a table's rows. Scanning them here is faster than GLOB or instr(). */
export class SearchTexts {
  readonly rowIds: number[];

  private readonly texts: string[];
  private readonly indexesByRowId: Uint32Array;
  private lastSearch: Search | null = null;

  /** `lines` has one line for each of `rowIds`, in the same order. */
  constructor(rowIds: number[], lines: string) {
    this.rowIds = rowIds;
    this.texts = rowIds.length === 0 ? [] : lines.split('\n');
    if (this.texts.length !== rowIds.length) {
      throw new Error(`lines must have ${rowIds.length} lines, got ${this.texts.length}`);
    }
    const maxRowId = rowIds.reduce((max, rowId) => Math.max(max, rowId), 0);
    this.indexesByRowId = new Uint32Array(maxRowId + 1);
    rowIds.forEach((rowId, index) => (this.indexesByRowId[rowId] = index));
  }

  /** Returns those of `rowIds` whose text contains every term, in the same order. */
  filterRows(rowIds: number[], terms: string[]): number[] {
    let matches = this.listCandidates(rowIds, terms);
    for (const term of terms) {
      matches = this.filterByTerm(matches, term);
    }
    this.lastSearch = {rowIds, terms, matches};
    return matches;
  }

  /** A query that extends the last one, on the same array, can match only what that one matched. */
  private listCandidates(rowIds: number[], terms: string[]): number[] {
    const {lastSearch} = this;
    const isImplied = (lastTerm: string) => terms.some(term => term.includes(lastTerm));
    return lastSearch?.rowIds === rowIds && lastSearch.terms.every(isImplied)
      ? lastSearch.matches
      : rowIds;
  }

  private filterByTerm(rowIds: number[], term: string): number[] {
    const {texts, indexesByRowId} = this;
    if (rowIds.length < texts.length * MIN_SCANNED_FRACTION) {
      return rowIds.filter(rowId => texts[indexesByRowId[rowId]].includes(term));
    }
    const matchFlags = texts.map(text => text.includes(term));
    return rowIds.filter(rowId => matchFlags[indexesByRowId[rowId]]);
  }
}
