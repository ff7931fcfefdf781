// Money is integer cents, tax is thousandths of a percent, instants are ISO text in UTC,
// and file paths are relative to the app's documents folder.
export const FIRST_SCHEMA = `
CREATE TABLE inspectors (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  displayName TEXT NOT NULL DEFAULT '',
  licenceNo TEXT NOT NULL DEFAULT '',
  createdAt TEXT NOT NULL,
  signedIn INTEGER NOT NULL DEFAULT 0,
  openFindingId TEXT,
  pickerFindingId TEXT
);

-- Every stored image. Its width is null while only the staged original exists.
CREATE TABLE pictures (
  id TEXT PRIMARY KEY,
  localUri TEXT NOT NULL,
  width INTEGER,
  height INTEGER,
  remoteUrl TEXT,
  uploadState TEXT NOT NULL DEFAULT 'pending'
);
CREATE INDEX staged_pictures ON pictures (id) WHERE width IS NULL;

CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  inspectorId TEXT NOT NULL UNIQUE REFERENCES inspectors,
  companyName TEXT NOT NULL DEFAULT '',
  licenceNo TEXT NOT NULL DEFAULT '',
  addressBlock TEXT NOT NULL DEFAULT '',
  logoId TEXT REFERENCES pictures,
  footerText TEXT NOT NULL DEFAULT '',
  signatureId TEXT REFERENCES pictures,
  taxRate INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  inspectorId TEXT NOT NULL REFERENCES inspectors,
  name TEXT NOT NULL,
  iconKey TEXT NOT NULL,
  section TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  archived INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE prices (
  id TEXT PRIMARY KEY,
  inspectorId TEXT NOT NULL REFERENCES inspectors,
  zip TEXT NOT NULL,
  categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
  unitPrice INTEGER NOT NULL,
  label TEXT NOT NULL,
  searchText TEXT NOT NULL,
  UNIQUE (inspectorId, zip, categoryId)
);

CREATE TABLE wordings (
  id TEXT PRIMARY KEY,
  inspectorId TEXT NOT NULL REFERENCES inspectors,
  categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
  title TEXT NOT NULL,
  details TEXT NOT NULL,
  recommendation TEXT NOT NULL,
  severity TEXT NOT NULL,
  section TEXT NOT NULL,
  uses INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE inspections (
  id TEXT PRIMARY KEY,
  inspectorId TEXT NOT NULL REFERENCES inspectors,
  customerName TEXT NOT NULL,
  customerEmail TEXT NOT NULL,
  ccEmails TEXT NOT NULL,
  street TEXT NOT NULL,
  city TEXT NOT NULL,
  zip TEXT NOT NULL,
  scheduledAt TEXT NOT NULL,
  type TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'scheduled',
  noFindingsConfirmed INTEGER NOT NULL DEFAULT 0,
  frozenTaxRate INTEGER,
  searchText TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  revision INTEGER NOT NULL DEFAULT 0,
  syncState TEXT NOT NULL DEFAULT 'local'
);
CREATE INDEX dashboard_order ON inspections (inspectorId, status, scheduledAt, searchText);

CREATE TABLE buildings (
  inspectionId TEXT PRIMARY KEY REFERENCES inspections ON DELETE CASCADE,
  description TEXT NOT NULL DEFAULT '',
  yearBuilt INTEGER,
  stories INTEGER,
  foundation TEXT,
  roofType TEXT NOT NULL DEFAULT '',
  sqft INTEGER,
  occupancy TEXT,
  notInspected TEXT NOT NULL DEFAULT ''
);

-- A removed finding or photo keeps its row for as long as Undo is offered.
CREATE TABLE findings (
  id TEXT PRIMARY KEY,
  inspectionId TEXT NOT NULL REFERENCES inspections ON DELETE CASCADE,
  categoryId TEXT NOT NULL REFERENCES categories,
  creationOrder INTEGER NOT NULL,
  number INTEGER NOT NULL,
  title TEXT NOT NULL DEFAULT '',
  location TEXT NOT NULL DEFAULT '',
  severity TEXT NOT NULL DEFAULT 'minor',
  section TEXT NOT NULL,
  costKind TEXT NOT NULL DEFAULT 'priced',
  costCents INTEGER NOT NULL DEFAULT 0,
  costOverridden INTEGER NOT NULL DEFAULT 0,
  listPriceCents INTEGER,
  includedInId TEXT REFERENCES findings ON DELETE SET NULL,
  untouched INTEGER NOT NULL DEFAULT 1,
  removed INTEGER NOT NULL DEFAULT 0,
  createdAt TEXT NOT NULL,
  recommendation TEXT NOT NULL DEFAULT '',
  details TEXT NOT NULL DEFAULT ''
);
CREATE INDEX findings_of_inspection ON findings (inspectionId, creationOrder);
CREATE INDEX findings_of_category ON findings (categoryId);
CREATE INDEX findings_by_cover ON findings (includedInId) WHERE includedInId IS NOT NULL;
CREATE INDEX loose_findings ON findings (inspectionId) WHERE removed OR untouched;

CREATE TABLE photos (
  id TEXT PRIMARY KEY REFERENCES pictures,
  findingId TEXT NOT NULL REFERENCES findings ON DELETE CASCADE,
  position INTEGER NOT NULL,
  caption TEXT NOT NULL DEFAULT '',
  marks TEXT NOT NULL DEFAULT '[]',
  removed INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX photos_of_finding ON photos (findingId, removed, position);
CREATE INDEX removed_photos ON photos (id) WHERE removed;

CREATE TABLE diagrams (
  inspectionId TEXT PRIMARY KEY REFERENCES inspections ON DELETE CASCADE,
  backgroundId TEXT REFERENCES pictures,
  mode TEXT GENERATED ALWAYS AS (iif(backgroundId IS NULL, 'drawn', 'imported')),
  strokesJson TEXT NOT NULL DEFAULT '[]'
);
CREATE INDEX diagrams_by_background ON diagrams (backgroundId);

CREATE TABLE pins (
  id TEXT PRIMARY KEY,
  inspectionId TEXT NOT NULL REFERENCES inspections ON DELETE CASCADE,
  findingId TEXT NOT NULL UNIQUE REFERENCES findings ON DELETE CASCADE,
  x REAL NOT NULL,
  y REAL NOT NULL,
  CHECK (x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1)
);
CREATE INDEX pins_of_inspection ON pins (inspectionId);

CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  inspectionId TEXT NOT NULL REFERENCES inspections ON DELETE CASCADE,
  amountCents INTEGER NOT NULL,
  method TEXT NOT NULL,
  reference TEXT NOT NULL,
  receivedOn TEXT NOT NULL,
  payer TEXT NOT NULL,
  voidsId TEXT UNIQUE
);
CREATE INDEX payments_of_inspection ON payments (inspectionId);

-- request is the frozen call, with its recipients, total and balance.
CREATE TABLE receipts (
  id TEXT PRIMARY KEY,
  paymentId TEXT NOT NULL REFERENCES payments ON DELETE CASCADE,
  request TEXT NOT NULL,
  deliveries TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued',
  sentAt TEXT,
  error TEXT
);
CREATE INDEX receipts_of_payment ON receipts (paymentId);

-- The row exists from Submit, and content is what Submit froze.
CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  inspectionId TEXT NOT NULL UNIQUE REFERENCES inspections,
  logoId TEXT REFERENCES pictures,
  signatureId TEXT REFERENCES pictures,
  pdfLocalUri TEXT,
  pdfUrl TEXT,
  generatedAt TEXT,
  emailState TEXT NOT NULL DEFAULT 'queued',
  deliveries TEXT NOT NULL,
  content TEXT NOT NULL
);
CREATE INDEX reports_by_logo ON reports (logoId);
CREATE INDEX reports_by_signature ON reports (signatureId);

CREATE TABLE outbox (
  id TEXT PRIMARY KEY,
  inspectorId TEXT NOT NULL REFERENCES inspectors,
  inspectionId TEXT NOT NULL REFERENCES inspections ON DELETE CASCADE,
  kind TEXT NOT NULL,
  recipients TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'pending',
  synced INTEGER NOT NULL DEFAULT 0,
  failures INTEGER NOT NULL DEFAULT 0,
  problem TEXT,
  error TEXT
);
CREATE INDEX outbox_of_inspection ON outbox (inspectionId);

-- Typed text that is not in a record yet: a value with an error, or a form that has not been saved.
CREATE TABLE drafts (
  recordId TEXT NOT NULL,
  form TEXT NOT NULL,
  field TEXT NOT NULL,
  typed TEXT NOT NULL,
  PRIMARY KEY (recordId, form, field)
);

-- Pictures that lost a use. Clean-up deletes the files of those that have no other.
CREATE TABLE leftovers (pictureId TEXT);

CREATE TRIGGER inspection_deleted AFTER DELETE ON inspections BEGIN
  DELETE FROM drafts WHERE recordId = old.id;
END;
CREATE TRIGGER finding_deleted AFTER DELETE ON findings BEGIN
  DELETE FROM drafts WHERE recordId = old.id;
END;
CREATE TRIGGER photo_deleted AFTER DELETE ON photos BEGIN
  DELETE FROM drafts WHERE recordId = old.id;
  INSERT INTO leftovers VALUES (old.id);
END;
CREATE TRIGGER diagram_deleted AFTER DELETE ON diagrams BEGIN
  INSERT INTO leftovers VALUES (old.backgroundId);
END;
CREATE TRIGGER background_replaced AFTER UPDATE OF backgroundId ON diagrams BEGIN
  INSERT INTO leftovers VALUES (old.backgroundId);
END;
CREATE TRIGGER letterhead_replaced AFTER UPDATE OF logoId, signatureId ON templates BEGIN
  INSERT INTO leftovers VALUES (old.logoId), (old.signatureId);
END;
CREATE TRIGGER report_withdrawn AFTER DELETE ON reports BEGIN
  INSERT INTO leftovers VALUES (old.logoId), (old.signatureId);
END`;
