CREATE TABLE assets (
  symbol TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  class TEXT NOT NULL CHECK (class IN ('stock', 'etf', 'index_fund', 'crypto', 'crypto_etf')),
  sector TEXT NOT NULL,
  tradable INTEGER NOT NULL,
  fractional INTEGER NOT NULL,
  tickSize TEXT NOT NULL,
  fundFeePct TEXT,
  splitCount INTEGER NOT NULL,
  listIndex INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE quotes (
  symbol TEXT PRIMARY KEY REFERENCES assets,
  price TEXT NOT NULL,
  previousClose TEXT NOT NULL,
  asOf TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- A row whose splitCount is above its asset's arrived out of order, and waits for the one before.
CREATE TABLE splits (
  symbol TEXT NOT NULL REFERENCES assets,
  splitCount INTEGER NOT NULL,
  ratio TEXT NOT NULL,
  effectiveAt TEXT NOT NULL,
  PRIMARY KEY (symbol, splitCount)
) STRICT, WITHOUT ROWID;

CREATE TABLE watchlist_entries (
  userId TEXT NOT NULL REFERENCES users,
  symbol TEXT NOT NULL REFERENCES assets,
  PRIMARY KEY (userId, symbol)
) STRICT, WITHOUT ROWID;
