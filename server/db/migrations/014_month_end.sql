-- A preview is a run that adds up the amounts and posts none.
CREATE TABLE month_end_runs (
  id TEXT PRIMARY KEY,
  period TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('interest', 'fee', 'match')),
  isPreview INTEGER NOT NULL,
  status TEXT NOT NULL DEFAULT 'running' CHECK (status IN ('running', 'waiting', 'completed')),
  waitReason TEXT,
  -- Commits together with each slice's postings, so a resumed run repeats and skips no account.
  lastAccountId TEXT NOT NULL DEFAULT '',
  accountCount INTEGER NOT NULL,
  checkedCount INTEGER NOT NULL DEFAULT 0,
  postingCount INTEGER NOT NULL DEFAULT 0,
  totalCents INTEGER NOT NULL DEFAULT 0,
  staffId TEXT NOT NULL REFERENCES users,
  createdAt TEXT NOT NULL,
  termsConfirmedAt TEXT,
  completedAt TEXT,
  UNIQUE (period, kind, isPreview)
) STRICT;

-- What was earned or due, which for a fee may be more than its ledger entry took.
CREATE TABLE month_end_postings (
  runId TEXT NOT NULL REFERENCES month_end_runs,
  accountId TEXT NOT NULL REFERENCES accounts,
  amountCents INTEGER NOT NULL CHECK (amountCents > 0),
  PRIMARY KEY (runId, accountId)
) STRICT, WITHOUT ROWID;

CREATE TABLE life_cover_enrollments (
  userId TEXT PRIMARY KEY REFERENCES users,
  enrolledAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX failed_transfers_by_account ON transfers (accountId) WHERE status = 'failed';
