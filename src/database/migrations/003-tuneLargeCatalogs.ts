export const tuneLargeCatalogs = [
  `CREATE INDEX products_search
    ON products (sortName, listPrices, tagIds, imageUrls != '[]', searchText)`,
  `CREATE INDEX products_attachments ON products (attachmentIds) WHERE attachmentIds != '[]'`,

  'DROP INDEX quotations_client',
  `CREATE INDEX quotations_search ON quotations (clientId, replace(concat_ws(' ', number,
    originalNumber, ownerName, clientSnapshot ->> 'name', clientSnapshot ->> 'contact'),
    char(10), ' '))`,

  'CREATE TABLE productFileChanges (changeCount INTEGER NOT NULL) STRICT',
  'INSERT INTO productFileChanges VALUES (0)',
  `CREATE TRIGGER products_update AFTER UPDATE ON products
    WHEN (OLD.name, OLD.imageUrls, OLD.attachmentIds) != (NEW.name, NEW.imageUrls, NEW.attachmentIds)
  BEGIN
    UPDATE productFileChanges SET changeCount = changeCount + 1;
  END`,
  `CREATE TRIGGER products_delete AFTER DELETE ON products BEGIN
    UPDATE productFileChanges SET changeCount = changeCount + 1;
  END`,

  'DELETE FROM mediaScan',
  'ALTER TABLE mediaScan ADD COLUMN byteCount INTEGER NOT NULL DEFAULT 0',
];
