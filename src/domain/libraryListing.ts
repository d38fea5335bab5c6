import {hasLocalCopy, isNewOrUpdated, type LocalDocument} from './document';
import {normalizeSearchText, parseSearchTerms} from './searchText';

export const ROOT_FOLDER = '';

const RECENT_DOCUMENT_COUNT = 5;

const FILTER_PREDICATES = {all: () => true, changed: isNewOrUpdated, downloaded: hasLocalCopy};

export type LibraryFilter = keyof typeof FILTER_PREDICATES;

/** `documents` includes those of the subfolders. */
export type Folder = {path: string; documents: LocalDocument[]};

export type DocumentSection = {
  name: 'recent' | 'other' | 'documents' | 'results';
  documents: LocalDocument[];
};

export type LibraryListing = {
  folders: Folder[];
  sections: DocumentSection[];
  /** Every document in `folders` and `sections`, once. */
  documents: LocalDocument[];
  /** How many documents the `changed` filter would list. */
  changedCount: number;
};

export type ListingOptions = {folder: string; filter: LibraryFilter; query: string};

export function getFolderName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** For `a/b/c`, returns the root, `a` and `a/b`. */
export function listAncestorPaths(path: string): string[] {
  const names = path.split('/');
  return names.map((_name, index) => names.slice(0, index).join('/'));
}

/** Whether `document` is in `folder` or in one of its subfolders. */
function isInFolder(document: LocalDocument, folder: string): boolean {
  return folder === ROOT_FOLDER || `${document.folder}/`.startsWith(`${folder}/`);
}

function groupBySubfolder(documents: LocalDocument[], folder: string): Folder[] {
  const depth = folder === ROOT_FOLDER ? 0 : folder.split('/').length;
  const foldersByPath = new Map<string, Folder>();
  for (const document of documents.filter(candidate => candidate.folder !== folder)) {
    const path = document.folder.split('/', depth + 1).join('/');
    const subfolder = foldersByPath.get(path) ?? {path, documents: []};
    subfolder.documents.push(document);
    foldersByPath.set(path, subfolder);
  }
  return [...foldersByPath.values()];
}

export function listRecentDocuments(documents: LocalDocument[]): LocalDocument[] {
  return [...documents]
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .slice(0, RECENT_DOCUMENT_COUNT);
}

/** `searchText` adds the pinyin. In a migrated database it is empty until the next pull. */
function matchesTerms(document: LocalDocument, terms: string[]): boolean {
  const {title, fileName, folder, searchText} = document;
  const text = normalizeSearchText(`${title} ${fileName} ${folder} ${searchText}`);
  return terms.every(term => text.includes(term));
}

function createSections(documents: LocalDocument[], folder: string): DocumentSection[] {
  const ownDocuments = documents.filter(document => document.folder === folder);
  const hasSubfolders = ownDocuments.length < documents.length;
  if (folder !== ROOT_FOLDER || !hasSubfolders) {
    return [{name: 'documents', documents: ownDocuments}];
  }
  const recentDocuments = listRecentDocuments(documents);
  const otherDocuments = ownDocuments.filter(document => !recentDocuments.includes(document));
  return [
    {name: 'recent', documents: recentDocuments},
    {name: 'other', documents: otherDocuments},
  ];
}

/** A search covers every folder. A search or a filter lists documents without their folders. */
export function createLibraryListing(
  allDocuments: LocalDocument[],
  {folder, filter, query}: ListingOptions,
  languageCode: string,
): LibraryListing {
  const collator = new Intl.Collator(languageCode, {numeric: true});
  const terms = parseSearchTerms(query);
  const isSearch = terms.length > 0;
  const candidates = allDocuments.filter(document =>
    isSearch ? matchesTerms(document, terms) : isInFolder(document, folder),
  );
  const changedCount = candidates.filter(isNewOrUpdated).length;
  const documents = candidates.filter(FILTER_PREDICATES[filter]);
  documents.sort((first, second) => collator.compare(first.title, second.title));
  if (isSearch || filter !== 'all') {
    return {documents, changedCount, folders: [], sections: [{name: 'results', documents}]};
  }

  const folders = groupBySubfolder(documents, folder);
  folders.sort((first, second) => collator.compare(first.path, second.path));
  return {documents, changedCount, folders, sections: createSections(documents, folder)};
}
