/**
 * Released, so its SQL is never edited.
 *
 * Rows join on integer keys, which keeps the file and each commit small; uuids stand once, in `id`.
 * Money is in minor units and quantities in thousandths.
 */
export const FORMAT_1 = `
CREATE TABLE state (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE products (
  key INTEGER PRIMARY KEY,
  archived INTEGER NOT NULL,
  tracked INTEGER NOT NULL,
  warnLow INTEGER NOT NULL,
  quantity INTEGER NOT NULL,
  stockValue INTEGER NOT NULL,
  valueBand INTEGER NOT NULL DEFAULT 0,
  lowStock INTEGER,
  costPrice INTEGER CHECK (costPrice >= 0),
  salePrice INTEGER NOT NULL CHECK (salePrice >= 0),
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  code TEXT,
  unit TEXT NOT NULL,
  category TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  codeKey TEXT,
  search TEXT NOT NULL,
  sort_en TEXT NOT NULL,
  sort_tr TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX products_code ON products (codeKey, code) WHERE archived = 0 AND code IS NOT NULL;
CREATE INDEX products_en ON products (archived, sort_en, key, search, category, tracked);
CREATE INDEX products_tr ON products (archived, sort_tr, key, search, category, tracked);
CREATE INDEX products_category ON products (category) WHERE archived = 0 AND category IS NOT NULL;

-- A value's band is its length and first digit. It sorts as the value does but seldom changes, so unlike an index
-- on the value, this one costs most sales nothing. A new product has no stock yet.
CREATE INDEX products_value ON products (valueBand);
CREATE TRIGGER products_band AFTER UPDATE OF stockValue ON products
WHEN new.valueBand <> 10 * length(new.stockValue) + substr(new.stockValue, 1, 1) - 10 BEGIN
  UPDATE products SET valueBand = 10 * length(stockValue) + substr(stockValue, 1, 1) - 10 WHERE key = new.key;
END;

CREATE TABLE parties (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL,
  archived INTEGER NOT NULL,
  balance INTEGER NOT NULL,
  owedSince TEXT,
  lastDay TEXT,
  lastAt TEXT,
  name TEXT NOT NULL,
  phone TEXT,
  note TEXT,
  creditLimit INTEGER,
  createdAt TEXT NOT NULL,
  search TEXT NOT NULL,
  sort_en TEXT NOT NULL,
  sort_tr TEXT NOT NULL
) STRICT;
CREATE INDEX parties_en ON parties (type, sort_en);
CREATE INDEX parties_tr ON parties (type, sort_tr);
CREATE INDEX parties_amount ON parties (type, balance DESC);
CREATE INDEX parties_oldest ON parties (type, owedSince IS NULL, owedSince);
CREATE INDEX parties_recent ON parties (type, lastDay DESC, lastAt DESC);

CREATE TABLE open_debts (
  party INTEGER NOT NULL REFERENCES parties,
  day TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  PRIMARY KEY (party, day)
) STRICT, WITHOUT ROWID;

CREATE TABLE records (
  seq INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  day TEXT NOT NULL,
  hour INTEGER NOT NULL,
  party INTEGER REFERENCES parties,
  balanceDelta INTEGER NOT NULL,
  voidedAt TEXT,
  parent INTEGER REFERENCES records,
  number INTEGER,
  side TEXT,
  method TEXT,
  reason TEXT,
  total INTEGER NOT NULL,
  discount INTEGER NOT NULL,
  cardPart INTEGER NOT NULL,
  tendered INTEGER,
  balanceBefore INTEGER,
  id TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL,
  note TEXT
) STRICT;
CREATE INDEX records_day ON records (day);
CREATE INDEX records_kind ON records (kind, day) WHERE kind <> 'sale';
CREATE INDEX records_party ON records (party, day, seq, balanceDelta) WHERE party IS NOT NULL;
CREATE INDEX records_customer ON records (party) WHERE kind = 'sale' AND party IS NOT NULL;
CREATE INDEX records_opening ON records (party, day) WHERE kind = 'opening';
CREATE INDEX records_parent ON records (parent) WHERE parent IS NOT NULL;
CREATE UNIQUE INDEX records_number ON records (number) WHERE number IS NOT NULL;

-- One row for each product that a record names, whether or not its stock moved.
CREATE TABLE movements (
  product INTEGER NOT NULL REFERENCES products,
  record INTEGER NOT NULL,
  kind TEXT NOT NULL,
  PRIMARY KEY (product, record)
) STRICT, WITHOUT ROWID;
CREATE INDEX movements_purchase ON movements (product, record, kind) WHERE kind = 'purchase';

-- A line reaches its product through movements, so deleting a product needs no index on this table.
CREATE TABLE lines (
  record INTEGER NOT NULL REFERENCES records,
  position INTEGER NOT NULL,
  product INTEGER,
  qty INTEGER NOT NULL,
  unitPrice INTEGER NOT NULL,
  total INTEGER NOT NULL,
  net INTEGER NOT NULL,
  unitCost INTEGER,
  tracked INTEGER NOT NULL,
  source INTEGER,
  returnedBefore INTEGER NOT NULL,
  stockBefore INTEGER NOT NULL,
  costBefore INTEGER,
  unit TEXT NOT NULL,
  name TEXT NOT NULL,
  PRIMARY KEY (record, position),
  FOREIGN KEY (product, record) REFERENCES movements
) STRICT, WITHOUT ROWID;

-- Hour 24 holds the whole day.
CREATE TABLE hour_totals (
  day TEXT NOT NULL,
  hour INTEGER NOT NULL,
  sales INTEGER NOT NULL,
  saleCount INTEGER NOT NULL,
  cash INTEGER NOT NULL,
  card INTEGER NOT NULL,
  credit INTEGER NOT NULL,
  cost INTEGER NOT NULL,
  uncosted INTEGER NOT NULL,
  returns INTEGER NOT NULL,
  returnedCost INTEGER NOT NULL,
  collected INTEGER NOT NULL,
  supplierPaid INTEGER NOT NULL,
  purchases INTEGER NOT NULL,
  expenses INTEGER NOT NULL,
  losses INTEGER NOT NULL,
  writeOffs INTEGER NOT NULL,
  cashPaymentsIn INTEGER NOT NULL,
  cashPaymentsOut INTEGER NOT NULL,
  cashRefunds INTEGER NOT NULL,
  cashPurchases INTEGER NOT NULL,
  cashExpenses INTEGER NOT NULL,
  PRIMARY KEY (day, hour)
) STRICT, WITHOUT ROWID;

-- A period is a day (20260302), a month (202603) or a year (2026). Product 0 holds open-amount lines.
CREATE TABLE product_totals (
  period INTEGER NOT NULL,
  product INTEGER NOT NULL,
  qty INTEGER NOT NULL,
  revenue INTEGER NOT NULL,
  cost INTEGER NOT NULL,
  sales INTEGER NOT NULL,
  PRIMARY KEY (period, product)
) STRICT, WITHOUT ROWID;

CREATE TABLE party_totals (
  period INTEGER NOT NULL,
  side TEXT NOT NULL,
  party INTEGER NOT NULL,
  amount INTEGER NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (period, side, party)
) STRICT, WITHOUT ROWID;

CREATE TABLE closings (
  day TEXT PRIMARY KEY,
  openingFloat INTEGER NOT NULL,
  putIn INTEGER NOT NULL,
  takenOut INTEGER NOT NULL,
  counted INTEGER NOT NULL,
  cashChange INTEGER NOT NULL,
  savedAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- The shop that the last restore replaced, as the text of a backup.
CREATE TABLE undo_pieces (
  copy INTEGER NOT NULL,
  position INTEGER NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (copy, position)
) STRICT;
`;
