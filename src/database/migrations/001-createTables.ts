// Decimals are TEXT, so that no amount passes through a binary float. There are no foreign keys:
// a paged sync can deliver a row before the row that it refers to.
export const createTables = [
  `CREATE TABLE company (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    contact TEXT NOT NULL,
    timeZone TEXT NOT NULL,
    logoUrl TEXT,
    bgImageUrl TEXT,
    musicUrl TEXT,
    primaryColor TEXT NOT NULL,
    buttonColor TEXT NOT NULL,
    allowDiscountEdit INTEGER NOT NULL,
    baseCurrency TEXT NOT NULL,
    currencies TEXT NOT NULL,
    quotationTerms TEXT NOT NULL,
    quotationValidDays INTEGER NOT NULL,
    clientFieldDefs TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    parentId TEXT,
    name TEXT NOT NULL,
    sort INTEGER NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX categories_parent ON categories (parentId)',

  `CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE promotions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    value TEXT NOT NULL,
    currency TEXT,
    startAt TEXT NOT NULL,
    endAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    productIds TEXT NOT NULL
  ) STRICT`,

  // An index of promotions.productIds, which can name the whole catalog.
  `CREATE TABLE productPromotions (
    productId TEXT NOT NULL,
    promotionId TEXT NOT NULL,
    PRIMARY KEY (productId, promotionId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER promotions_insert AFTER INSERT ON promotions BEGIN
    INSERT INTO productPromotions SELECT DISTINCT value, NEW.id FROM json_each(NEW.productIds);
  END`,
  `CREATE TRIGGER promotions_update AFTER UPDATE OF productIds ON promotions BEGIN
    DELETE FROM productPromotions WHERE promotionId = OLD.id;
    INSERT INTO productPromotions SELECT DISTINCT value, NEW.id FROM json_each(NEW.productIds);
  END`,
  `CREATE TRIGGER promotions_delete AFTER DELETE ON promotions BEGIN
    DELETE FROM productPromotions WHERE promotionId = OLD.id;
  END`,

  `CREATE TABLE products (
    id TEXT PRIMARY KEY,
    categoryId TEXT,
    code TEXT NOT NULL,
    name TEXT NOT NULL,
    secondaryName TEXT NOT NULL,
    unit TEXT NOT NULL,
    minBatch TEXT NOT NULL,
    imageUrls TEXT NOT NULL,
    tagIds TEXT NOT NULL,
    relatedIds TEXT NOT NULL,
    attachmentIds TEXT NOT NULL,
    attributes TEXT NOT NULL,
    active INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    sortName TEXT NOT NULL,
    listPrices TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    description TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX products_category ON products (categoryId)',
  'CREATE INDEX products_code ON products (code COLLATE NOCASE)',

  `CREATE TABLE skus (
    id TEXT PRIMARY KEY,
    productId TEXT NOT NULL,
    code TEXT NOT NULL,
    name TEXT NOT NULL,
    combo TEXT NOT NULL,
    barcode TEXT,
    prices TEXT NOT NULL,
    rangePrices TEXT NOT NULL,
    sort INTEGER NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX skus_product ON skus (productId)',
  'CREATE INDEX skus_barcode ON skus (barcode)',
  'CREATE INDEX skus_code ON skus (code COLLATE NOCASE)',

  `CREATE TABLE media (
    id TEXT PRIMARY KEY,
    contentType TEXT NOT NULL,
    originalSize INTEGER NOT NULL,
    largeSize INTEGER,
    thumbnailSize INTEGER,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE mediaFiles (
    mediaId TEXT NOT NULL,
    size TEXT NOT NULL,
    path TEXT NOT NULL,
    PRIMARY KEY (mediaId, size)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE missingMediaFiles (
    queueIndex INTEGER PRIMARY KEY,
    mediaId TEXT NOT NULL,
    size TEXT NOT NULL,
    byteCount INTEGER NOT NULL,
    contentType TEXT NOT NULL,
    name TEXT NOT NULL,
    photoNumber INTEGER,
    UNIQUE (mediaId, size)
  ) STRICT`,
  `CREATE TRIGGER mediaFiles_insert AFTER INSERT ON mediaFiles BEGIN
    DELETE FROM missingMediaFiles WHERE mediaId = NEW.mediaId AND size = NEW.size;
  END`,

  'CREATE TABLE mediaScan (catalogVersion TEXT NOT NULL, mediaCount INTEGER NOT NULL) STRICT',
  'CREATE TRIGGER mediaFiles_delete AFTER DELETE ON mediaFiles BEGIN DELETE FROM mediaScan; END',

  `CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    folder TEXT NOT NULL,
    title TEXT NOT NULL,
    fileName TEXT NOT NULL,
    fileType TEXT NOT NULL,
    contentType TEXT NOT NULL,
    url TEXT NOT NULL,
    size INTEGER NOT NULL,
    version INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    localPath TEXT,
    localVersion INTEGER,
    seenVersion INTEGER,
    notifiedVersion INTEGER
  ) STRICT`,

  `CREATE TABLE clients (
    id TEXT PRIMARY KEY,
    companyId TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    name TEXT NOT NULL,
    contact TEXT NOT NULL,
    important INTEGER NOT NULL,
    active INTEGER NOT NULL,
    custom TEXT NOT NULL,
    hiddenKeys TEXT NOT NULL,
    searchText TEXT NOT NULL,
    updatedAt TEXT,
    pendingEdit TEXT,
    syncError TEXT,
    mutation TEXT,
    notes TEXT NOT NULL,
    syncState TEXT GENERATED ALWAYS AS (
      CASE
        WHEN syncError IS NOT NULL THEN 'error'
        WHEN pendingEdit IS NOT NULL OR mutation IS NOT NULL THEN 'pending'
        ELSE 'synced'
      END
    )
  ) STRICT`,
  'CREATE INDEX clients_sync_state ON clients (syncState)',
  'CREATE INDEX clients_active ON clients (active)',

  // `lines` is last, so that SQLite reads the other columns without its overflow pages.
  `CREATE TABLE quotations (
    id TEXT PRIMARY KEY,
    number TEXT NOT NULL,
    originalNumber TEXT,
    status TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    ownerName TEXT NOT NULL,
    clientId TEXT,
    clientSnapshot TEXT,
    currency TEXT NOT NULL,
    orderDiscountPct TEXT NOT NULL,
    subtotal TEXT NOT NULL,
    total TEXT NOT NULL,
    validUntil TEXT NOT NULL,
    signerName TEXT,
    signedAt TEXT,
    signaturePath TEXT,
    signatureUrl TEXT,
    pdfLanguage TEXT NOT NULL,
    pdfPath TEXT,
    pdfUrl TEXT,
    copyRecipientEmail TEXT,
    submitError TEXT,
    rejectionReason TEXT,
    trackingNumber TEXT,
    createdAt TEXT NOT NULL,
    submittedAt TEXT,
    updatedAt TEXT NOT NULL,
    statusHistory TEXT NOT NULL,
    reviewFlags TEXT NOT NULL,
    notices TEXT NOT NULL DEFAULT '[]',
    notes TEXT NOT NULL,
    terms TEXT NOT NULL,
    lines TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX quotations_status ON quotations (status, createdAt)',
  'CREATE INDEX quotations_created ON quotations (createdAt)',
  'CREATE INDEX quotations_client ON quotations (clientId)',
  'CREATE INDEX quotations_number ON quotations (number)',
  `CREATE INDEX quotations_unsent_pdf ON quotations (submittedAt)
    WHERE pdfPath IS NOT NULL AND pdfUrl IS NULL`,

  `CREATE TABLE syncCursors (
    tableName TEXT PRIMARY KEY,
    cursor TEXT,
    lastSyncAt TEXT
  ) STRICT`,
];
