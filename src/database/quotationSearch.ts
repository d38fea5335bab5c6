import {type RawBuilder, sql} from 'kysely';

import {normalizeSearchText, parseSearchTerms} from '../domain/searchText';
import type {Database} from './schema';
import {selectValues} from './selectValues';

type SearchEntry = {id: string; searchText: string};

/** Each database's entries, with the value of `total_changes()` at which they were read. */
const entryCaches = new WeakMap<Database, {changeCount: number; entries: SearchEntry[]}>();

async function readSearchEntries(db: Database): Promise<SearchEntry[]> {
  const searchableText = sql<string>`concat_ws(' ', number, originalNumber, ownerName,
    clientSnapshot ->> 'name', clientSnapshot ->> 'contact', clients.searchText)`;
  const rows = await db
    .selectFrom('quotations')
    .leftJoin('clients', 'clients.id', 'quotations.clientId')
    .select(['quotations.id', searchableText.as('text')])
    .execute();
  return rows.map(({id, text}) => ({id, searchText: normalizeSearchText(text)}));
}

/** Reuses the entries until the next write to db, so a keystroke does not read every quotation. */
function getSearchEntries(db: Database): Promise<SearchEntry[]> {
  return db.connection().execute(async connection => {
    const {changeCount} = await connection
      .selectNoFrom(sql<number>`total_changes()`.as('changeCount'))
      .executeTakeFirstOrThrow();
    const cache = entryCaches.get(db);
    if (cache?.changeCount === changeCount) {
      return cache.entries;
    }
    const entries = await readSearchEntries(connection);
    entryCaches.set(db, {changeCount, entries});
    return entries;
  });
}

/** Matches in JavaScript, because SQLite folds neither diacritics nor the case of non-ASCII text. */
export async function buildSearchCondition(
  db: Database,
  search: string,
): Promise<RawBuilder<boolean>> {
  const terms = parseSearchTerms(search);
  if (terms.length === 0) {
    return sql`true`;
  }
  const entries = await getSearchEntries(db);
  const matchingIds = entries
    .filter(({searchText}) => terms.every(term => searchText.includes(term)))
    .map(entry => entry.id);
  return sql`id IN ${selectValues(matchingIds)}`;
}
