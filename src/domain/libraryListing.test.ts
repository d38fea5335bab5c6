import {buildLocalDocument} from '../../test/support/factories';
import type {LocalDocument} from './document';
import {createLibraryListing, listAncestorPaths, type ListingOptions} from './libraryListing';

function summarizeListing(values: Partial<LocalDocument>[], options: Partial<ListingOptions> = {}) {
  const {folders, sections} = createLibraryListing(
    values.map(value => buildLocalDocument(value)),
    {folder: '', filter: 'all', query: '', ...options},
    'en',
  );
  return {
    folders: folders.map(folder => [folder.path, folder.documents.length]),
    ...Object.fromEntries(
      sections.map(section => [section.name, section.documents.map(document => document.title)]),
    ),
  };
}

test('counts the documents of a folder at any depth', () => {
  const listing = summarizeListing([
    {folder: 'Training'},
    {folder: 'Sales/Hotels'},
    {folder: 'Sales'},
  ]);

  expect(listing.folders).toEqual([
    ['Sales', 2],
    ['Training', 1],
  ]);
});

test('lists a subfolder that has only subfolders', () => {
  const listing = summarizeListing([{folder: 'Sales/Hotels/Asia'}], {folder: 'Sales'});

  expect(listing).toEqual({folders: [['Sales/Hotels', 1]], documents: []});
});

test('keeps apart folders whose names share a prefix', () => {
  const listing = summarizeListing(
    [
      {title: 'Targets', folder: 'Sales'},
      {title: 'Lookbook', folder: 'Sales kit'},
    ],
    {folder: 'Sales'},
  );

  expect(listing).toEqual({folders: [], documents: ['Targets']});
});

test('sorts the numbers in titles by value', () => {
  const listing = summarizeListing([{title: 'Lesson 10'}, {title: 'Lesson 2'}]);

  expect(listing.documents).toEqual(['Lesson 2', 'Lesson 10']);
});

test('lists the five latest documents at the root, then its remaining own documents', () => {
  const listing = summarizeListing(
    ['', 'A', 'A', 'A', 'A', 'A', ''].map((folder, index) => ({
      folder,
      title: `Day ${index + 1}`,
      updatedAt: `2027-01-0${index + 1}T08:00:00Z`,
    })),
  );

  expect(listing).toMatchObject({
    recent: ['Day 7', 'Day 6', 'Day 5', 'Day 4', 'Day 3'],
    other: ['Day 1'],
  });
});

test.each(['cafe', 'MENU hotels', '价目'])('finds query=%s outside the open folder', query => {
  const listing = summarizeListing(
    [
      {title: 'Café menu 价目表', folder: 'Sales/Hotels'},
      {title: 'Checklist', folder: 'Training'},
    ],
    {folder: 'Training', query},
  );

  expect(listing).toEqual({folders: [], results: ['Café menu 价目表']});
});

test('lists the ancestors of a folder from the root', () => {
  expect(listAncestorPaths('Sales/Hotels/Asia')).toEqual(['', 'Sales', 'Sales/Hotels']);
});
