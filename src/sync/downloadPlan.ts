import {sql} from 'kysely';

import {downloadFile} from '../api/transfers';
import {MEDIA_URL_PREFIX} from '../database/mediaFiles';
import type {MediaFilesTable, MissingMediaFilesTable} from '../database/schema';
import {getMediaDirectory} from './cache';
import {downloadDocument} from './documentFiles';
import type {SyncFailure} from './failures';
import {listAttachments, type Attachment} from './requiredFiles';
import type {SyncContext} from './SyncContext';

export type Download = {
  /** How the Sync screen names it. The sizes of one image share an `id`. */
  item: Omit<SyncFailure, 'reason'>;
  group: 'images' | 'attachments';
  byteCount: number;
  /** Returns the row to insert for a media file. An attachment records itself. */
  run: (signal: AbortSignal) => Promise<MediaFilesTable | null>;
};

export type DownloadPlan = {
  /** Returns the next missing media files, most urgent first, and finally an empty array. */
  readMediaDownloads: () => Promise<Download[]>;
  attachmentDownloads: Download[];
  /** The size of all the missing files. */
  byteCount: number;
  totalCounts: Record<Download['group'], number>;
};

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
    group: 'images',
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
    group: 'attachments',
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

/** Finds the missing files without a file check for each. Call `reconcileCachedFiles` first. */
export async function createDownloadPlan(context: SyncContext): Promise<DownloadPlan> {
  const {db} = context;
  const {mediaCount, mediaByteCount} = await db
    .selectFrom('mediaScan')
    .select('mediaCount')
    .select(sql<number>`(SELECT total(byteCount) FROM missingMediaFiles)`.as('mediaByteCount'))
    .executeTakeFirstOrThrow();
  const attachments = await listAttachments(db);
  const missingAttachments = attachments.filter(row => row.localVersion !== row.version);
  return {
    readMediaDownloads: createMediaReader(context),
    attachmentDownloads: missingAttachments.map(row => planAttachmentDownload(context, row)),
    byteCount: missingAttachments.reduce((sum, row) => sum + row.size, mediaByteCount),
    totalCounts: {images: mediaCount, attachments: attachments.length},
  };
}
