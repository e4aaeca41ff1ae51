CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  passwordHash TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('investor', 'staff')),
  createdAt TEXT NOT NULL,
  kycState TEXT NOT NULL DEFAULT 'none'
    CHECK (kycState IN ('none', 'pending_kyc', 'approved', 'rejected')),
  kycReason TEXT,
  -- The partner's revision of the decision, so that a late event cannot undo a newer one.
  kycRevision INTEGER NOT NULL DEFAULT 0,
  kycUpdatedAt TEXT,
  brokerCustomerId TEXT,
  legalName TEXT,
  dob TEXT,
  ssnLast4 TEXT CHECK (length(ssnLast4) = 4),
  addressJson TEXT,
  employment TEXT,
  riskTolerance TEXT CHECK (riskTolerance IN ('low', 'medium', 'high'))
) STRICT;

CREATE INDEX users_awaiting_review ON users (id) WHERE kycState IN ('pending_kyc', 'rejected');

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users,
  lastActiveMs INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sessions_by_user ON sessions (userId);
CREATE INDEX sessions_by_activity ON sessions (lastActiveMs);

CREATE TABLE idempotency_records (
  userId TEXT NOT NULL REFERENCES users,
  key TEXT NOT NULL,
  requestHash TEXT NOT NULL,
  recordId TEXT NOT NULL,
  PRIMARY KEY (userId, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE notices (
  id INTEGER PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users,
  kind TEXT NOT NULL CHECK (kind IN ('order', 'transfer', 'alert', 'account')),
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  symbol TEXT,
  orderId TEXT,
  createdAt TEXT NOT NULL,
  readAt TEXT
) STRICT;

CREATE INDEX notices_by_user ON notices (userId);
