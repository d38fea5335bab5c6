import type {Document} from '../api/types';

export type LocalDocument = Document & {
  localPath: string | null;
  localVersion: number | null;
  /** The last version that the user has opened or downloaded; null for a new document. */
  seenVersion: number | null;
  /** The last version that a notification has announced. */
  notifiedVersion: number | null;
};

export type DocumentKind =
  'pdf' | 'text' | 'spreadsheet' | 'presentation' | 'image' | 'video' | 'other';

type DocumentChange = 'new' | 'updated';

/** `fileName` is what another app shows for the copy. */
export type LocalCopy = {path: string; fileName: string; fileType: string; contentType: string};

const OFFICE_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';

const FILE_FORMATS: Partial<Record<string, {kind: DocumentKind; contentType: string}>> = {
  pdf: {kind: 'pdf', contentType: 'application/pdf'},
  doc: {kind: 'text', contentType: 'application/msword'},
  docx: {kind: 'text', contentType: `${OFFICE_TYPE_PREFIX}.wordprocessingml.document`},
  xls: {kind: 'spreadsheet', contentType: 'application/vnd.ms-excel'},
  xlsx: {kind: 'spreadsheet', contentType: `${OFFICE_TYPE_PREFIX}.spreadsheetml.sheet`},
  ppt: {kind: 'presentation', contentType: 'application/vnd.ms-powerpoint'},
  pptx: {kind: 'presentation', contentType: `${OFFICE_TYPE_PREFIX}.presentationml.presentation`},
  jpg: {kind: 'image', contentType: 'image/jpeg'},
  jpeg: {kind: 'image', contentType: 'image/jpeg'},
  png: {kind: 'image', contentType: 'image/png'},
  webp: {kind: 'image', contentType: 'image/webp'},
  mp4: {kind: 'video', contentType: 'video/mp4'},
  m4v: {kind: 'video', contentType: 'video/mp4'},
  mov: {kind: 'video', contentType: 'video/quicktime'},
};

export function getDocumentKind(fileType: string): DocumentKind {
  return FILE_FORMATS[fileType]?.kind ?? 'other';
}

/** The copy's type comes from its path, because a newer version can have another `fileType`. */
export function getLocalCopy({localPath, title, contentType}: LocalDocument): LocalCopy | null {
  if (localPath === null) {
    return null;
  }
  const fileType = localPath.slice(localPath.lastIndexOf('.') + 1);
  return {
    path: localPath,
    fileName: `${title}.${fileType}`,
    fileType,
    contentType: FILE_FORMATS[fileType]?.contentType ?? contentType,
  };
}

/** Returns the kind of the file that opens: the local copy, or else the current version. */
export function getViewedKind(document: LocalDocument): DocumentKind {
  return getDocumentKind((getLocalCopy(document) ?? document).fileType);
}

export function hasLocalCopy(document: LocalDocument): boolean {
  return document.localVersion !== null;
}

export function hasCurrentCopy(document: LocalDocument): boolean {
  return document.localVersion === document.version;
}

export function hasOutdatedCopy(document: LocalDocument): boolean {
  return hasLocalCopy(document) && !hasCurrentCopy(document);
}

export function isUnseen(document: LocalDocument): boolean {
  return (document.seenVersion ?? 0) < document.version;
}

/** Decides the badge. An outdated copy stays `updated` until it is replaced or removed. */
export function getDocumentChange(document: LocalDocument): DocumentChange | null {
  if (hasOutdatedCopy(document)) {
    return 'updated';
  }
  if (document.seenVersion === null) {
    return 'new';
  }
  return isUnseen(document) ? 'updated' : null;
}

export function isNewOrUpdated(document: LocalDocument): boolean {
  return getDocumentChange(document) !== null;
}

export function sumSizes(documents: Document[]): number {
  return documents.reduce((byteCount, document) => byteCount + document.size, 0);
}
