import {downloadFile} from '../api/transfers';
import {MEDIA_URL_PREFIX} from '../database/mediaFiles';
import type {MediaFilesTable} from '../database/schema';
import {getMediaDirectory} from './cache';
import {downloadDocument} from './documentFiles';
import type {SyncFailure} from './failures';
import {
  countRequiredMedia,
  listAttachments,
  listMissingMediaFiles,
  type Attachment,
  type MissingMediaFile,
} from './requiredFiles';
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
  /** The missing files, most urgent first. */
  downloads: Download[];
  totalCounts: Record<Download['group'], number>;
};

// Image decoders read the format from the content, but the iOS player needs the true extension.
const AUDIO_EXTENSIONS: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
};

function getExtension(contentType: string): string {
  return AUDIO_EXTENSIONS[contentType] ?? contentType.replace(/^.*\W/, '');
}

function planMediaDownload(context: SyncContext, file: MissingMediaFile): Download {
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

/** Finds the missing files from the database alone, without a file check for each. */
export async function createDownloadPlan(context: SyncContext): Promise<DownloadPlan> {
  const mediaFiles = await listMissingMediaFiles(context.db);
  const attachments = await listAttachments(context.db);
  const missingAttachments = attachments.filter(row => row.localVersion !== row.version);
  return {
    downloads: [
      ...mediaFiles.map(file => planMediaDownload(context, file)),
      ...missingAttachments.map(attachment => planAttachmentDownload(context, attachment)),
    ],
    totalCounts: {images: await countRequiredMedia(context.db), attachments: attachments.length},
  };
}
