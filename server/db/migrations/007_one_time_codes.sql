-- The latest code mailed to an address, which need not have an account.
CREATE TABLE one_time_codes (
  email TEXT PRIMARY KEY,
  codeHash TEXT NOT NULL,
  expiresAtMs INTEGER NOT NULL,
  failureCount INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

CREATE INDEX one_time_codes_by_expiry ON one_time_codes (expiresAtMs);
