CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users,
  accountId TEXT NOT NULL REFERENCES accounts,
  bankLinkId TEXT NOT NULL REFERENCES bank_links,
  amountCents INTEGER NOT NULL CHECK (amountCents > 0),
  frequency TEXT NOT NULL CHECK (frequency IN ('weekly', 'monthly')),
  dayOfWeek INTEGER CHECK (dayOfWeek BETWEEN 1 AND 7),
  dayOfMonth INTEGER CHECK (dayOfMonth BETWEEN 1 AND 28),
  nextRun TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'paused', 'cancelled')),
  -- Null when the user paused it.
  pauseReason TEXT CHECK (pauseReason IN ('debits_failed', 'bank_removed')),
  -- When it was created or last resumed. Earlier failed debits no longer count.
  activatedAt TEXT NOT NULL,
  CHECK ((dayOfWeek IS NOT NULL) = (frequency = 'weekly')),
  CHECK ((dayOfMonth IS NOT NULL) = (frequency = 'monthly'))
) STRICT;

CREATE INDEX schedules_by_user ON schedules (userId, id) WHERE status != 'cancelled';
CREATE INDEX active_schedules_by_next_run ON schedules (nextRun) WHERE status = 'active';
CREATE INDEX transfers_by_schedule ON transfers (scheduleId, createdAt)
  WHERE scheduleId IS NOT NULL;
