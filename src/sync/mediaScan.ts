import {type RawBuilder, sql} from 'kysely';

import {forEachBatch} from '../database/forEachBatch';
import {MEDIA_URL_PREFIX} from '../database/mediaFiles';
import type {Database} from '../database/schema';
import type {AccountResources} from './SyncContext';

const BRANDING_REFERENCES = sql`
  SELECT value AS url, name, 0 AS photoNumber
  FROM company, json_each(json_array(logoUrl, bgImageUrl, musicUrl))
`;

const PHOTO_REFERENCES = sql`
  SELECT value AS url, name, key + 1 AS photoNumber FROM products, json_each(imageUrls)
`;

/** Returns a text that changes whenever a pull can have changed the required files. */
export async function getCatalogVersion(db: Database): Promise<string> {
  // The count reveals insertions, because a trigger on them would slow the first pull.
  const {rows} = await sql`
    SELECT cursor FROM syncCursors WHERE tableName IN ('company', 'media', 'documents')
    UNION ALL SELECT changeCount FROM productFileChanges
    UNION ALL SELECT count(*) FROM products
  `.execute(db);
  return JSON.stringify(rows);
}

/** Keeps the most urgent use of an image that several products share. */
async function addRequiredMedia(db: Database, references: RawBuilder<unknown>): Promise<void> {
  await sql`
    INSERT INTO requiredMedia
    SELECT media.id, name, photoNumber, contentType,
      thumbnailSize, largeSize, iif(largeSize IS NULL, originalSize, NULL)
    FROM (${references}) CROSS JOIN media
    WHERE media.id = substr(url, ${sql.lit(MEDIA_URL_PREFIX.length + 1)})
    ON CONFLICT DO UPDATE SET name = excluded.name, photoNumber = excluded.photoNumber
    WHERE excluded.photoNumber < photoNumber
  `.execute(db);
}

/** Lists the branding files and photos in a temporary table. A size that is not needed is null. */
async function fillRequiredMedia(db: Database): Promise<void> {
  await sql`DROP TABLE IF EXISTS requiredMedia`.execute(db);
  await sql`
    CREATE TEMP TABLE requiredMedia (
      mediaId TEXT NOT NULL UNIQUE, name, photoNumber, contentType,
      thumbnailSize, largeSize, originalSize
    )
  `.execute(db);
  await addRequiredMedia(db, BRANDING_REFERENCES);
  await forEachBatch(db, 'products', 'rowid', isInBatch =>
    addRequiredMedia(db, sql`${PHOTO_REFERENCES} WHERE ${isInBatch}`),
  );
}

/** Deletes the cached files that no product, branding setting or unsent quotation refers to. */
function removeUnreferencedFiles({db, services}: AccountResources): Promise<void> {
  return forEachBatch(db, 'mediaFiles', 'mediaId', async isInBatch => {
    // The rows go first: after an interruption, a row without its file would never be repaired.
    const {rows} = await sql<{path: string}>`
      DELETE FROM mediaFiles
      WHERE ${isInBatch}
        AND mediaId NOT IN (SELECT mediaId FROM requiredMedia)
        AND NOT EXISTS (
          SELECT 1 FROM quotations
          WHERE status IN ('draft', 'signed', 'queued') AND instr(lines, mediaId)
        )
      RETURNING path
    `.execute(db);
    for (const {path} of rows) {
      await services.files.remove(path);
    }
  });
}

/** Queues thumbnails before large images, and within each, branding and cover photos first. */
async function queueMissingFiles(db: Database): Promise<void> {
  // Packing the sort keys into one integer orders the queue across batches.
  const queueIndex = sql`(priority << 48) + (photoNumber << 32) + requiredMedia.rowid`;
  await db.deleteFrom('missingMediaFiles').execute();
  await forEachBatch(db, 'requiredMedia', 'rowid', isInBatch =>
    sql`
      WITH sizes (size, priority) AS (VALUES ('thumbnail', 1), ('large', 2), ('original', 3))
      INSERT INTO missingMediaFiles
        (queueIndex, mediaId, size, contentType, name, photoNumber, byteCount)
      SELECT ${queueIndex}, mediaId, size, contentType, name, nullif(photoNumber, 0),
        CASE size WHEN 'thumbnail' THEN thumbnailSize WHEN 'large' THEN largeSize ELSE originalSize
        END AS byteCount
      FROM requiredMedia CROSS JOIN sizes LEFT JOIN mediaFiles USING (mediaId, size)
      WHERE ${isInBatch} AND byteCount IS NOT NULL AND mediaFiles.path IS NULL
    `.execute(db),
  );
}

/**
 * Deletes the media files that are no longer required, and queues the missing ones. That reads
 * every product, so the result is kept until the required files or the cache change.
 */
export async function scanMediaFiles(account: AccountResources): Promise<void> {
  const {db} = account;
  const catalogVersion = await getCatalogVersion(db);
  const lastScan = await db.selectFrom('mediaScan').select('catalogVersion').executeTakeFirst();
  if (lastScan?.catalogVersion === catalogVersion) {
    return;
  }
  await db.deleteFrom('mediaScan').execute();
  await fillRequiredMedia(db);
  await removeUnreferencedFiles(account);
  await queueMissingFiles(db);
  await sql`
    INSERT INTO mediaScan (catalogVersion, mediaCount, byteCount)
    SELECT ${catalogVersion}, count(*), total(thumbnailSize) + total(largeSize) + total(originalSize)
    FROM requiredMedia
  `.execute(db);
  await sql`DROP TABLE requiredMedia`.execute(db);
}
