import type {Database} from './schema';

/** Returns when every table was last up to date, or null before the first complete pull. */
export async function getLastSyncAt(db: Database): Promise<string | null> {
  const oldestCursor = await db
    .selectFrom('syncCursors')
    .select('lastSyncAt')
    .orderBy('lastSyncAt', order => order.asc().nullsFirst())
    .executeTakeFirst();
  return oldestCursor?.lastSyncAt ?? null;
}
