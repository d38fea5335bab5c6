import {type RawBuilder, sql} from 'kysely';

import {normalizeSearchText, parseSearchTerms} from '../domain/searchText';
import {DatabaseCache} from './DatabaseCache';
import {readRowTexts} from './readColumns';
import type {Database} from './schema';
import {SearchTexts} from './SearchTexts';
import {selectValues} from './selectValues';

/** The index `quotations_search` stores this expression, so a search does not read the table. */
export const QUOTATION_TEXT = `replace(concat_ws(' ', number, originalNumber, ownerName,
  clientSnapshot ->> 'name', clientSnapshot ->> 'contact'), char(10), ' ')`;

const textCache = new DatabaseCache<SearchTexts>();

/** Normalizes in JavaScript, because SQLite folds neither diacritics nor non-ASCII case. */
async function readSearchTexts(db: Database): Promise<SearchTexts> {
  const query = sql`
    SELECT quotations.rowid AS rowId,
      concat_ws(' ', ${sql.raw(QUOTATION_TEXT)}, clients.searchText) AS text
    FROM quotations LEFT JOIN clients ON clients.id = clientId
    ORDER BY clientId
  `;
  const {rowIds, lines} = await readRowTexts(db, query);
  return new SearchTexts(rowIds, normalizeSearchText(lines));
}

/**
 * Calls `runQuery` with the condition that selects the quotations matching `search`. The connection
 * is held meanwhile, because saving a quotation changes its rowid.
 */
export function withSearchCondition<Result>(
  db: Database,
  search: string,
  runQuery: (connection: Database, condition: RawBuilder<boolean>) => Promise<Result>,
): Promise<Result> {
  const terms = parseSearchTerms(search);
  if (terms.length === 0) {
    return runQuery(db, sql`true`);
  }
  return db.connection().execute(async connection => {
    // The texts are reused until the next write to db.
    const {rows: version} = await sql`SELECT total_changes()`.execute(connection);
    const texts = await textCache.getValue(db, version, () => readSearchTexts(connection));
    const rowIds = texts.filterRows(texts.rowIds, terms);
    // The unary plus makes SQLite scan an index, instead of looking up each wide row.
    return runQuery(connection, sql`+rowid IN ${selectValues(rowIds)}`);
  });
}
