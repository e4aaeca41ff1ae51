CREATE TABLE reconciliations (
  id INTEGER PRIMARY KEY,
  lastAccountId TEXT NOT NULL DEFAULT '',
  checkedCount INTEGER NOT NULL DEFAULT 0,
  -- Accounts that had a change in flight, and so could not be compared.
  skippedCount INTEGER NOT NULL DEFAULT 0,
  differenceCount INTEGER NOT NULL DEFAULT 0,
  startedAt TEXT NOT NULL,
  completedAt TEXT
) STRICT;

CREATE TABLE reconciliation_differences (
  id INTEGER PRIMARY KEY,
  -- No foreign key: the partner may report an account that we do not have.
  accountId TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('account', 'cash', 'position', 'order')),
  -- The symbol of a position, the id of an order, or ''.
  subject TEXT NOT NULL,
  -- Cents for cash, a quantity for a position, and 1 or 0 for whether an order or account is open.
  ourValue TEXT NOT NULL,
  partnerValue TEXT NOT NULL,
  delta TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved', 'cleared')),
  note TEXT,
  firstSeenAt TEXT NOT NULL,
  lastSeenAt TEXT NOT NULL,
  -- When the two sides agreed again.
  clearedAt TEXT
) STRICT;

CREATE UNIQUE INDEX uncleared_differences ON reconciliation_differences (accountId, kind, subject)
  WHERE clearedAt IS NULL;
CREATE INDEX differences_by_state ON reconciliation_differences (status = 'open', id);
CREATE INDEX set_aside_events_by_state ON set_aside_events (status = 'open', id);
