import {sql} from 'kysely';

import type {Document} from '../api/types';
import {MEDIA_URL_PREFIX} from '../database/mediaFiles';
import type {Database, MediaFilesTable} from '../database/schema';
import type {DocumentVersion} from './documentFiles';

export type Attachment = DocumentVersion & Pick<Document, 'title'> & {localVersion: number | null};

const MEDIA_ID_START = sql.lit(MEDIA_URL_PREFIX.length + 1);

const MEDIA_REFERENCES = sql`
  SELECT substr(value, ${MEDIA_ID_START}) AS mediaId, name, key + 1 AS photoNumber
  FROM products, json_each(imageUrls)
  UNION ALL
  SELECT substr(value, ${MEDIA_ID_START}), name, NULL
  FROM company, json_each(json_array(logoUrl, bgImageUrl, musicUrl))
  WHERE value IS NOT NULL
`;

/** Counts the product photos and branding files that the device should have. */
export async function countRequiredMedia(db: Database): Promise<number> {
  const {rows} = await sql<{mediaCount: number}>`
    SELECT count(*) AS mediaCount FROM media WHERE id IN (SELECT mediaId FROM (${MEDIA_REFERENCES}))
  `.execute(db);
  return rows[0].mediaCount;
}

/** Queues thumbnails before large images, and within each, branding and cover photos first. */
export async function queueMissingMediaFiles(db: Database): Promise<void> {
  await db.deleteFrom('missingMediaFiles').execute();
  // OR IGNORE keeps the most urgent use of an image that several products share.
  await sql`
    WITH sizes (size, priority) AS (VALUES ('thumbnail', 1), ('large', 2), ('original', 3))
    INSERT OR IGNORE INTO missingMediaFiles
      (mediaId, size, contentType, name, photoNumber, byteCount)
    SELECT mediaId, size, contentType, name, photoNumber,
      CASE size
        WHEN 'thumbnail' THEN thumbnailSize
        WHEN 'large' THEN largeSize
        ELSE iif(largeSize IS NULL, originalSize, NULL)
      END AS byteCount
    FROM (${MEDIA_REFERENCES})
    JOIN media ON media.id = mediaId
    CROSS JOIN sizes
    LEFT JOIN mediaFiles USING (mediaId, size)
    WHERE byteCount IS NOT NULL AND mediaFiles.path IS NULL
    ORDER BY priority, photoNumber
  `.execute(db);
}

/** Returns a text that changes whenever a pull can have changed the required files. */
export async function getCatalogVersion(db: Database): Promise<string> {
  const cursors = await db
    .selectFrom('syncCursors')
    .select('cursor')
    .where('tableName', 'in', ['company', 'products', 'media', 'documents'])
    .orderBy('tableName')
    .execute();
  return JSON.stringify(cursors);
}

/** Lists the cached files that no product, branding setting or unsent quotation refers to. */
export async function listUnreferencedMediaFiles(db: Database): Promise<MediaFilesTable[]> {
  const {rows} = await sql<MediaFilesTable>`
    SELECT * FROM mediaFiles
    WHERE mediaId NOT IN (SELECT mediaId FROM (${MEDIA_REFERENCES}))
      AND NOT EXISTS (
        SELECT 1 FROM quotations
        WHERE status IN ('draft', 'signed', 'queued') AND instr(lines, mediaId)
      )
  `.execute(db);
  return rows;
}

/** Lists the documents that are attached to a product, smallest first. */
export function listAttachments(db: Database): Promise<Attachment[]> {
  return db
    .selectFrom('documents')
    .select(['id', 'title', 'url', 'version', 'fileType', 'size', 'localVersion'])
    .where('id', 'in', sql<string>`(SELECT value FROM products, json_each(attachmentIds))`)
    .orderBy('size')
    .execute();
}
