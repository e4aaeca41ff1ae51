-- Prices are in the unit that splitCount names. Readers scale them, so a split rewrites no row.
CREATE TABLE daily_bars (
  symbol TEXT NOT NULL,
  date TEXT NOT NULL,
  open TEXT,
  high TEXT,
  low TEXT,
  close TEXT NOT NULL,
  volume REAL,
  splitCount INTEGER NOT NULL,
  isSimulated INTEGER NOT NULL,
  PRIMARY KEY (symbol, date)
) STRICT, WITHOUT ROWID;

-- revision rises with every change to an asset's bars, and so invalidates results derived from them.
CREATE TABLE history_states (
  symbol TEXT PRIMARY KEY REFERENCES assets,
  revision INTEGER NOT NULL DEFAULT 0,
  lastDownloadedDate TEXT,
  simulatedFrom TEXT,
  checkedAtMs INTEGER
) STRICT, WITHOUT ROWID;

-- Between these dates only imported bars are kept, so that two sources never alternate.
CREATE TABLE imported_ranges (
  symbol TEXT NOT NULL REFERENCES assets,
  firstDate TEXT NOT NULL,
  lastDate TEXT NOT NULL,
  PRIMARY KEY (symbol, firstDate, lastDate)
) STRICT, WITHOUT ROWID;
