CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users,
  type TEXT NOT NULL CHECK (type IN ('individual', 'trad_ira', 'roth_ira')),
  status TEXT NOT NULL CHECK (status IN ('opening', 'active', 'closed')),
  cashCents INTEGER NOT NULL DEFAULT 0,
  cashReservedCents INTEGER NOT NULL DEFAULT 0 CHECK (cashReservedCents >= 0),
  pendingWithdrawalCents INTEGER NOT NULL DEFAULT 0 CHECK (pendingWithdrawalCents >= 0),
  pendingDepositCents INTEGER NOT NULL DEFAULT 0 CHECK (pendingDepositCents >= 0),
  debtCents INTEGER NOT NULL DEFAULT 0 CHECK (debtCents >= 0),
  feeOwedCents INTEGER NOT NULL DEFAULT 0 CHECK (feeOwedCents >= 0),
  -- Deposits less withdrawals. Value above this is gain.
  netDepositCents INTEGER NOT NULL DEFAULT 0,
  openedAt TEXT NOT NULL,
  UNIQUE (userId, type),
  -- Above 2^53 a JavaScript number no longer holds every integer.
  CONSTRAINT balances_are_safe_integers
    CHECK (max(cashCents, debtCents, pendingDepositCents, abs(netDepositCents)) < 1 << 53),
  CONSTRAINT available_cash_is_not_negative
    CHECK (cashCents >= cashReservedCents + pendingWithdrawalCents)
) STRICT;

CREATE TABLE orders (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users,
  accountId TEXT NOT NULL REFERENCES accounts,
  symbol TEXT NOT NULL REFERENCES assets,
  side TEXT NOT NULL CHECK (side IN ('buy', 'sell')),
  type TEXT NOT NULL CHECK (type IN ('market', 'limit')),
  timeInForce TEXT CHECK (timeInForce IN ('gtc', 'day')),
  amountCents INTEGER CHECK (amountCents > 0),
  quantity TEXT,
  capPrice TEXT NOT NULL,
  splitCount INTEGER NOT NULL,
  status TEXT NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'partially_filled', 'filled', 'rejected', 'cancelled')),
  filledQty TEXT NOT NULL DEFAULT '0',
  exactCost TEXT NOT NULL DEFAULT '0',
  initialReservedCents INTEGER NOT NULL,
  reservedCents INTEGER NOT NULL CHECK (reservedCents >= 0),
  -- What the partner reported on closing. The order closes once fills reach finalQuantity.
  partnerOutcome TEXT,
  finalQuantity TEXT,
  -- A malformed fill has no usable quantity, so it sets only hasDismissedFill.
  dismissedQuantity TEXT NOT NULL DEFAULT '0',
  hasDismissedFill INTEGER NOT NULL DEFAULT 0,
  rejectReason TEXT,
  cancelReason TEXT,
  closeReason TEXT,
  availableAfterSubmitCents INTEGER NOT NULL,
  availableAfterCloseCents INTEGER,
  createdAt TEXT NOT NULL,
  expiresAt TEXT NOT NULL,
  -- When to ask the partner about the order if it is still open.
  followUpAt TEXT NOT NULL,
  replayCount INTEGER NOT NULL DEFAULT 0,
  cancelRequestedAt TEXT,
  closedAt TEXT,
  CHECK ((amountCents IS NULL) != (quantity IS NULL)),
  CHECK ((closedAt IS NULL) = (status IN ('submitted', 'partially_filled'))),
  CONSTRAINT closed_order_holds_nothing CHECK (closedAt IS NULL OR reservedCents = 0)
) STRICT;

CREATE INDEX orders_by_user ON orders (userId, closedAt IS NULL, id);
CREATE INDEX open_sells_by_position ON orders (accountId, symbol)
  WHERE closedAt IS NULL AND side = 'sell';
CREATE INDEX open_orders_by_follow_up ON orders (followUpAt) WHERE closedAt IS NULL;

CREATE TABLE fills (
  id INTEGER PRIMARY KEY,
  orderId TEXT NOT NULL REFERENCES orders,
  executionId TEXT NOT NULL,
  accountId TEXT NOT NULL REFERENCES accounts,
  quantity TEXT NOT NULL,
  price TEXT NOT NULL,
  amountCents INTEGER NOT NULL CHECK (amountCents >= 0),
  realizedGainCents INTEGER,
  availableAfterCents INTEGER NOT NULL,
  executedAt TEXT NOT NULL,
  -- Set only for the sale of a security.
  settlesOn TEXT,
  UNIQUE (orderId, executionId)
) STRICT;

CREATE INDEX sales_by_settlement ON fills (accountId, settlesOn) WHERE settlesOn IS NOT NULL;

CREATE TABLE holdings (
  accountId TEXT NOT NULL REFERENCES accounts,
  symbol TEXT NOT NULL REFERENCES assets,
  quantity TEXT NOT NULL CHECK (quantity NOT LIKE '-%'),
  costBasisCents INTEGER NOT NULL CHECK (costBasisCents >= 0),
  realizedGainCents INTEGER NOT NULL,
  PRIMARY KEY (accountId, symbol)
) STRICT, WITHOUT ROWID;

CREATE TABLE lots (
  id INTEGER PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts,
  symbol TEXT NOT NULL REFERENCES assets,
  quantity TEXT NOT NULL CHECK (quantity != '0' AND quantity NOT LIKE '-%'),
  costCents INTEGER NOT NULL CHECK (costCents >= 0),
  acquiredAt TEXT NOT NULL
) STRICT;

CREATE INDEX lots_by_position ON lots (accountId, symbol, acquiredAt);

-- The quantity held from each instant on, in the units of splitCount.
CREATE TABLE holding_history (
  accountId TEXT NOT NULL REFERENCES accounts,
  symbol TEXT NOT NULL REFERENCES assets,
  changedAt TEXT NOT NULL,
  quantity TEXT NOT NULL,
  splitCount INTEGER NOT NULL,
  PRIMARY KEY (accountId, symbol, changedAt)
) STRICT, WITHOUT ROWID;

-- A position that is scaled once its open orders have closed.
CREATE TABLE pending_splits (
  accountId TEXT NOT NULL REFERENCES accounts,
  symbol TEXT NOT NULL,
  splitCount INTEGER NOT NULL,
  -- 0 once its open orders have been asked to cancel.
  isQueued INTEGER NOT NULL DEFAULT 1,
  PRIMARY KEY (accountId, symbol, splitCount),
  FOREIGN KEY (symbol, splitCount) REFERENCES splits
) STRICT, WITHOUT ROWID;

CREATE INDEX queued_splits ON pending_splits (isQueued) WHERE isQueued = 1;

CREATE TABLE bank_links (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users,
  institutionName TEXT NOT NULL,
  last4 TEXT NOT NULL CHECK (length(last4) = 4),
  status TEXT NOT NULL CHECK (status IN ('pending', 'verified', 'failed')),
  failureReason TEXT,
  createdAt TEXT NOT NULL,
  removedAt TEXT
) STRICT;

CREATE INDEX bank_links_by_user ON bank_links (userId);

CREATE TABLE transfers (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users,
  accountId TEXT NOT NULL REFERENCES accounts,
  bankLinkId TEXT NOT NULL REFERENCES bank_links,
  direction TEXT NOT NULL CHECK (direction IN ('deposit', 'withdrawal')),
  amountCents INTEGER NOT NULL CHECK (amountCents > 0),
  status TEXT NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'completed', 'failed', 'cancelled')),
  scheduleId TEXT,
  -- Set only for a deposit into an IRA.
  taxYear INTEGER,
  failureReason TEXT,
  createdAt TEXT NOT NULL,
  -- A failed transfer with completedAt set was returned by the bank.
  completedAt TEXT
) STRICT;

CREATE INDEX transfers_by_user ON transfers (userId, id);
CREATE INDEX pending_transfers_by_account ON transfers (accountId) WHERE status = 'pending';
CREATE INDEX contributions_by_tax_year ON transfers (userId, taxYear) WHERE taxYear IS NOT NULL;

CREATE TABLE ledger_entries (
  id INTEGER PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts,
  kind TEXT NOT NULL CHECK (kind IN ('interest', 'fee', 'match', 'trade', 'transfer', 'dividend')),
  amountCents INTEGER NOT NULL,
  description TEXT NOT NULL,
  period TEXT NOT NULL,
  -- Running balances, so that the balance at any instant is one index lookup.
  cashAfterCents INTEGER NOT NULL CHECK (cashAfterCents >= 0),
  debtAfterCents INTEGER NOT NULL,
  netDepositAfterCents INTEGER NOT NULL,
  symbol TEXT,
  orderId TEXT REFERENCES orders,
  transferId TEXT REFERENCES transfers,
  -- Names a posting that may happen only once, such as 'interest:2027-01'.
  reference TEXT,
  createdAt TEXT NOT NULL
) STRICT;

CREATE INDEX ledger_by_account ON ledger_entries (accountId, createdAt);
-- Trades are most of a long ledger, so ledger_by_account finds them, and a fill writes a page less.
CREATE INDEX ledger_by_kind ON ledger_entries (accountId, kind, createdAt) WHERE kind != 'trade';
CREATE UNIQUE INDEX ledger_by_reference ON ledger_entries (reference, accountId)
  WHERE reference IS NOT NULL;

CREATE TRIGGER ledger_entries_are_never_updated BEFORE UPDATE ON ledger_entries
BEGIN
  SELECT RAISE(ABORT, 'ledger_entries is append-only');
END;

CREATE TRIGGER ledger_entries_are_never_deleted BEFORE DELETE ON ledger_entries
BEGIN
  SELECT RAISE(ABORT, 'ledger_entries is append-only');
END;
