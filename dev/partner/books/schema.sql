CREATE TABLE IF NOT EXISTS customers (
  id TEXT PRIMARY KEY,
  status TEXT NOT NULL,
  reason TEXT,
  revision INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS bank_links (
  id TEXT PRIMARY KEY,
  institutionName TEXT NOT NULL,
  outcome TEXT NOT NULL,
  -- Set while the link is pending.
  dueAtMs INTEGER
) STRICT, WITHOUT ROWID;

CREATE INDEX IF NOT EXISTS pending_bank_links ON bank_links (dueAtMs) WHERE dueAtMs IS NOT NULL;

CREATE TABLE IF NOT EXISTS accounts (
  id TEXT PRIMARY KEY,
  cashCents INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS positions (
  accountId TEXT NOT NULL,
  symbol TEXT NOT NULL,
  quantity TEXT NOT NULL,
  PRIMARY KEY (accountId, symbol)
) STRICT, WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS journals (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS orders (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL,
  symbol TEXT NOT NULL,
  side TEXT NOT NULL,
  orderType TEXT NOT NULL,
  quantity TEXT,
  amountCents INTEGER,
  capPrice TEXT NOT NULL,
  expiresAtMs INTEGER NOT NULL,
  filledQuantity TEXT NOT NULL DEFAULT '0',
  exactCost TEXT NOT NULL DEFAULT '0',
  lastFillAtMs INTEGER NOT NULL DEFAULT 0,
  isCancelHeld INTEGER NOT NULL DEFAULT 0,
  -- Null while the order is open.
  outcome TEXT,
  reason TEXT
) STRICT;

CREATE INDEX IF NOT EXISTS open_orders_by_price ON orders (symbol, side, CAST(capPrice AS REAL))
  WHERE outcome IS NULL;
CREATE INDEX IF NOT EXISTS open_orders_by_account ON orders (accountId) WHERE outcome IS NULL;
CREATE INDEX IF NOT EXISTS open_orders_by_expiry ON orders (expiresAtMs) WHERE outcome IS NULL;
CREATE INDEX IF NOT EXISTS held_cancels ON orders (isCancelHeld)
  WHERE outcome IS NULL AND isCancelHeld = 1;

CREATE TABLE IF NOT EXISTS fills (
  orderId TEXT NOT NULL,
  executionId TEXT NOT NULL,
  quantity TEXT NOT NULL,
  price TEXT NOT NULL,
  executedAt TEXT NOT NULL,
  UNIQUE (orderId, executionId)
) STRICT;

CREATE TABLE IF NOT EXISTS transfers (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL,
  -- Negative for a withdrawal.
  amountCents INTEGER NOT NULL,
  dueAtMs INTEGER NOT NULL,
  -- Null while the transfer is pending.
  outcome TEXT
) STRICT, WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS recurrence_keys (recurrenceKey TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE INDEX IF NOT EXISTS pending_transfers ON transfers (dueAtMs) WHERE outcome IS NULL;

CREATE TABLE IF NOT EXISTS events (sequence INTEGER PRIMARY KEY, eventJson TEXT NOT NULL) STRICT;

CREATE TABLE IF NOT EXISTS price_points (
  id INTEGER PRIMARY KEY,
  symbol TEXT NOT NULL,
  atMs INTEGER NOT NULL,
  price TEXT NOT NULL,
  isFrozen INTEGER NOT NULL,
  splitCount INTEGER NOT NULL
) STRICT;

CREATE INDEX IF NOT EXISTS price_points_by_symbol ON price_points (symbol);

CREATE TABLE IF NOT EXISTS splits (symbol TEXT NOT NULL, ratio TEXT NOT NULL) STRICT;

CREATE TABLE IF NOT EXISTS recorded_assets (
  symbol TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  class TEXT NOT NULL,
  sector TEXT NOT NULL,
  firstDate TEXT NOT NULL,
  lastClose TEXT NOT NULL,
  directory TEXT NOT NULL
) STRICT;

CREATE TABLE IF NOT EXISTS recorded_bars (
  symbol TEXT NOT NULL,
  firstDate TEXT NOT NULL,
  barsJson TEXT NOT NULL,
  PRIMARY KEY (symbol, firstDate)
) STRICT;
