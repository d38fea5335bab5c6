import {sql} from 'kysely';

import {downloadFile} from '../api/transfers';
import type {Document} from '../api/types';
import {MEDIA_URL_PREFIX} from '../database/mediaFiles';
import type {Database, MediaFilesTable, MissingMediaFilesTable} from '../database/schema';
import {getMediaDirectory} from './cache';
import {downloadDocument, type DocumentVersion} from './documentFiles';
import type {SyncFailure} from './failures';
import type {SyncContext} from './SyncContext';

export type Download = {
  /** How the Sync screen names it. The sizes of one image share an `id`. */
  item: Omit<SyncFailure, 'reason'>;
  byteCount: number;
  /** Returns the row to insert for a media file. An attachment records itself. */
  run: (signal: AbortSignal) => Promise<MediaFilesTable | null>;
};

/** A media record is missing until all of its sizes are on the device. */
export type MediaTotals = {
  totalCount: number;
  totalByteCount: number;
  missingCount: number;
  missingByteCount: number;
};

export type DownloadPlan = {
  /** Returns the next missing media files, most urgent first, and finally an empty array. */
  readMediaDownloads: () => Promise<Download[]>;
  attachmentDownloads: Download[];
  /** The size of all the missing files. */
  byteCount: number;
  mediaTotals: MediaTotals;
  attachmentCount: number;
};

type Attachment = DocumentVersion & Pick<Document, 'title'> & {localVersion: number | null};

/** A large catalog lacks 120,000 files at first, too many to handle in one JavaScript task. */
export const DOWNLOAD_BATCH_SIZE = 500;

// Image decoders read the format from the content, but the iOS player needs the true extension.
const AUDIO_EXTENSIONS: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
};

function getExtension(contentType: string): string {
  return AUDIO_EXTENSIONS[contentType] ?? contentType.replace(/^.*\W/, '');
}

function planMediaDownload(context: SyncContext, file: MissingMediaFilesTable): Download {
  const {mediaId, size, byteCount, name, photoNumber} = file;
  return {
    item:
      photoNumber === null
        ? {kind: 'branding', id: mediaId, name}
        : {kind: 'image', id: mediaId, name, photoNumber},
    byteCount,
    async run(signal) {
      const url = `${MEDIA_URL_PREFIX}${mediaId}?size=${size}`;
      const fileName = `${mediaId}-${size}.${getExtension(file.contentType)}`;
      const path = `${getMediaDirectory(context)}/${fileName}`;
      await downloadFile(context, {url, path, expectedByteCount: byteCount, signal});
      return {mediaId, size, path};
    },
  };
}

function planAttachmentDownload(context: SyncContext, attachment: Attachment): Download {
  return {
    item: {kind: 'attachment', id: attachment.id, name: attachment.title},
    byteCount: attachment.size,
    async run(signal) {
      await downloadDocument(context, attachment, {signal});
      await context.listener.onTablesChange(['documents']);
      return null;
    },
  };
}

function createMediaReader(context: SyncContext): DownloadPlan['readMediaDownloads'] {
  let lastIndex = 0;
  return async () => {
    const files = await context.db
      .selectFrom('missingMediaFiles')
      .selectAll()
      .where('queueIndex', '>', lastIndex)
      .orderBy('queueIndex')
      .limit(DOWNLOAD_BATCH_SIZE)
      .execute();
    lastIndex = files.at(-1)?.queueIndex ?? lastIndex;
    return files.map(file => planMediaDownload(context, file));
  };
}

function readMediaTotals(db: Database): Promise<MediaTotals> {
  return db
    .selectFrom('mediaScan')
    .select([
      'mediaCount as totalCount',
      'byteCount as totalByteCount',
      sql<number>`(SELECT count(DISTINCT mediaId) FROM missingMediaFiles)`.as('missingCount'),
      sql<number>`(SELECT total(byteCount) FROM missingMediaFiles)`.as('missingByteCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Lists the documents that are attached to a product, smallest first. */
function listAttachments(db: Database): Promise<Attachment[]> {
  // The condition selects the partial index `products_attachments`.
  const attachmentIds = sql<string>`(
    SELECT value FROM products, json_each(attachmentIds) WHERE attachmentIds != '[]'
  )`;
  return db
    .selectFrom('documents')
    .select(['id', 'title', 'url', 'version', 'fileType', 'size', 'localVersion'])
    .where('id', 'in', attachmentIds)
    .orderBy('size')
    .execute();
}

/** Finds the missing files without a file check for each. Call `reconcileCachedFiles` first. */
export async function createDownloadPlan(context: SyncContext): Promise<DownloadPlan> {
  const mediaTotals = await readMediaTotals(context.db);
  const attachments = await listAttachments(context.db);
  const missingAttachments = attachments.filter(row => row.localVersion !== row.version);
  return {
    readMediaDownloads: createMediaReader(context),
    attachmentDownloads: missingAttachments.map(row => planAttachmentDownload(context, row)),
    byteCount: missingAttachments.reduce(
      (sum, row) => sum + row.size,
      mediaTotals.missingByteCount,
    ),
    mediaTotals,
    attachmentCount: attachments.length,
  };
}
