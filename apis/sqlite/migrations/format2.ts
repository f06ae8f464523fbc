/** Keys, seals, codes, totals and accounts are left empty or as they were: the upgrade works them out again. */
export const FORMAT_2 = `
CREATE TABLE new_products (
  key INTEGER PRIMARY KEY,
  archived INTEGER NOT NULL,
  tracked INTEGER NOT NULL,
  counted INTEGER NOT NULL,
  warnLow INTEGER NOT NULL,
  pinned INTEGER NOT NULL DEFAULT 0,
  quantity INTEGER NOT NULL,
  stockValue INTEGER NOT NULL,
  lowStock INTEGER,
  costPrice INTEGER CHECK (costPrice >= 0),
  salePrice INTEGER NOT NULL CHECK (salePrice >= 0),
  wholesalePrice INTEGER CHECK (wholesalePrice >= 0),
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  unit TEXT NOT NULL,
  category TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  -- These three are JSON.
  codes TEXT NOT NULL,
  pack TEXT,
  family TEXT,
  familyId TEXT,
  categoryKey TEXT,
  search TEXT NOT NULL DEFAULT '',
  sort_en TEXT NOT NULL DEFAULT '',
  sort_tr TEXT NOT NULL DEFAULT '',
  productSeal INTEGER,
  stockSeal INTEGER
) STRICT;
INSERT INTO new_products (
  key, archived, tracked, counted, warnLow, quantity, stockValue, lowStock, costPrice, salePrice,
  id, name, unit, category, createdAt, updatedAt, codes
) SELECT
  key, archived, tracked, 1, warnLow, quantity, stockValue, lowStock, costPrice, salePrice,
  id, name, unit, category, createdAt, updatedAt, iif(code IS NULL, '[]', json_array(code))
FROM products;
DROP TABLE products;
ALTER TABLE new_products RENAME TO products;
CREATE INDEX products_en ON products (archived, sort_en, key, search, categoryKey, tracked, familyId);
CREATE INDEX products_tr ON products (archived, sort_tr, key, search, categoryKey, tracked, familyId);
CREATE INDEX products_category ON products (categoryKey, category) WHERE archived = 0 AND categoryKey IS NOT NULL;
CREATE INDEX products_family ON products (familyId) WHERE familyId IS NOT NULL;
CREATE INDEX products_pinned ON products (archived) WHERE pinned;

CREATE TABLE codes (
  codeKey TEXT NOT NULL,
  product INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
  PRIMARY KEY (codeKey, product)
) STRICT, WITHOUT ROWID;
CREATE INDEX codes_product ON codes (product);

ALTER TABLE parties ADD COLUMN wholesale INTEGER NOT NULL DEFAULT 0;
ALTER TABLE parties ADD COLUMN termDays INTEGER;
ALTER TABLE parties ADD COLUMN dues TEXT NOT NULL DEFAULT '[]';
ALTER TABLE parties ADD COLUMN nextDue TEXT;
ALTER TABLE parties ADD COLUMN ledgerSearch TEXT NOT NULL DEFAULT '';
CREATE INDEX parties_due ON parties (type, nextDue) WHERE nextDue IS NOT NULL;

-- An index into each party's dues, which SQLite cannot make on JSON by itself.
CREATE TABLE due_parts (
  party INTEGER NOT NULL,
  day TEXT NOT NULL,
  amount INTEGER NOT NULL,
  PRIMARY KEY (party, day)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER dues_added AFTER INSERT ON parties WHEN new.nextDue IS NOT NULL BEGIN
  INSERT INTO due_parts SELECT new.key, value ->> 'day', value ->> 'amount' FROM json_each(new.dues);
END;
CREATE TRIGGER dues_changed AFTER UPDATE OF dues ON parties WHEN new.dues <> old.dues BEGIN
  DELETE FROM due_parts WHERE party = old.key;
  INSERT INTO due_parts SELECT new.key, value ->> 'day', value ->> 'amount' FROM json_each(new.dues);
END;
CREATE TRIGGER dues_removed AFTER DELETE ON parties BEGIN
  DELETE FROM due_parts WHERE party = old.key;
END;

-- A place or a turn that is the record's own seq is stored as NULL.
ALTER TABLE records ADD COLUMN place INTEGER;
ALTER TABLE records ADD COLUMN turn INTEGER;
ALTER TABLE records ADD COLUMN replaced INTEGER NOT NULL DEFAULT 0;
ALTER TABLE records ADD COLUMN fillsCosts INTEGER NOT NULL DEFAULT 0;
ALTER TABLE records ADD COLUMN expected INTEGER;
ALTER TABLE records ADD COLUMN instalments INTEGER NOT NULL DEFAULT 1;
ALTER TABLE records ADD COLUMN due TEXT;
ALTER TABLE records ADD COLUMN lastDue TEXT;
ALTER TABLE records ADD COLUMN search TEXT;
CREATE INDEX records_text ON records (kind, seq, search) WHERE search IS NOT NULL;
CREATE INDEX records_trade ON records (party, kind) WHERE kind <> 'sale' AND party IS NOT NULL;
DROP INDEX records_party;
CREATE INDEX records_party ON records (party, day, seq, balanceDelta, lastDue) WHERE party IS NOT NULL;
CREATE INDEX records_due ON records (party, lastDue) WHERE lastDue IS NOT NULL AND balanceDelta > 0;

DROP INDEX movements_purchase;
CREATE INDEX movements_kind ON movements (product, kind, record) WHERE kind <> 'sale';

CREATE TABLE new_lines (
  record INTEGER NOT NULL REFERENCES records,
  position INTEGER NOT NULL,
  product INTEGER,
  qty INTEGER NOT NULL,
  packSize INTEGER,
  unitPrice INTEGER NOT NULL,
  listPrice INTEGER,
  priceBefore INTEGER,
  total INTEGER NOT NULL,
  net INTEGER NOT NULL,
  unitCost INTEGER,
  costBefore INTEGER,
  filledAt INTEGER,
  tracked INTEGER NOT NULL,
  baseline INTEGER NOT NULL DEFAULT 0,
  source INTEGER,
  returnedBefore INTEGER NOT NULL,
  unit TEXT NOT NULL,
  name TEXT NOT NULL,
  -- The default holds a seal's room, so that sealing the old rows splits no page.
  lineSeal INTEGER DEFAULT 999,
  costSeal INTEGER DEFAULT 999,
  PRIMARY KEY (record, position),
  FOREIGN KEY (product, record) REFERENCES movements
) STRICT, WITHOUT ROWID;
INSERT INTO new_lines (
  record, position, product, qty, unitPrice, total, net, unitCost, costBefore, tracked, source, returnedBefore, unit, name
) SELECT
  record, position, product, qty, unitPrice, total, net, unitCost, costBefore, tracked, source, returnedBefore, unit, name
FROM lines;
DROP TABLE lines;
ALTER TABLE new_lines RENAME TO lines;
CREATE INDEX lines_uncosted ON lines (product, filledAt)
  WHERE product IS NOT NULL AND (unitCost IS NULL OR filledAt IS NOT NULL);

-- A period is an hour (2026030214), a day (20260302), a month (202603) or a year (2026).
DROP TABLE hour_totals;
CREATE TABLE figure_totals (
  period INTEGER NOT NULL,
  figure TEXT NOT NULL,
  amount INTEGER NOT NULL,
  PRIMARY KEY (period, figure)
) STRICT, WITHOUT ROWID;

DELETE FROM product_totals;
ALTER TABLE product_totals ADD COLUMN uncosted INTEGER NOT NULL DEFAULT 0;

-- One row. Format 1 could miss a change, so all since its last backup counts as not backed up.
CREATE TABLE counters (revision INTEGER NOT NULL, unsavedSince TEXT, reservedSeq INTEGER NOT NULL) STRICT;
INSERT INTO counters (revision, unsavedSince, reservedSeq) VALUES (
  0,
  coalesce(
    (SELECT value ->> 'savedAt' FROM state WHERE key = 'backupMark' AND json_valid(value)),
    (SELECT value ->> 'createdAt' FROM state WHERE key = 'settings' AND json_valid(value))
  ),
  0
);

ALTER TABLE state ADD COLUMN stateSeal INTEGER;
ALTER TABLE parties ADD COLUMN partySeal INTEGER;
ALTER TABLE parties ADD COLUMN accountSeal INTEGER;
ALTER TABLE records ADD COLUMN recordSeal INTEGER;
ALTER TABLE records ADD COLUMN markSeal INTEGER;

-- The upgrade turns these into records.
INSERT INTO state (key, value)
SELECT 'closings', json_group_array(json_object(
  'day', day, 'openingFloat', openingFloat, 'putIn', putIn, 'takenOut', takenOut,
  'counted', counted, 'cashChange', cashChange, 'savedAt', savedAt
)) FROM closings HAVING count(*) > 0;
DROP TABLE closings;
`;
