export const addDocumentSearchText = [
  `ALTER TABLE documents ADD COLUMN searchText TEXT NOT NULL DEFAULT ''`,
  `UPDATE syncCursors SET cursor = NULL WHERE tableName = 'documents'`,
];
