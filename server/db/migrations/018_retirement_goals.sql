CREATE TABLE retirement_goals (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL UNIQUE REFERENCES accounts,
  targetCents INTEGER NOT NULL CHECK (targetCents > 0),
  targetYear INTEGER NOT NULL,
  monthlyCents INTEGER NOT NULL CHECK (monthlyCents >= 0),
  assumedReturnPct TEXT NOT NULL
) STRICT;
