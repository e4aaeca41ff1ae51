-- Commands that the partner has not acknowledged yet.
CREATE TABLE outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  type TEXT NOT NULL,
  subjectId TEXT NOT NULL,
  commandJson TEXT NOT NULL,
  expiresAt TEXT,
  -- Attempts that may have reached the partner. At 0 the command can still be withdrawn.
  attemptCount INTEGER NOT NULL DEFAULT 0,
  UNIQUE (subjectId, type)
) STRICT;

CREATE TABLE partner_cursor (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  eventSequence INTEGER NOT NULL
) STRICT;

INSERT INTO partner_cursor VALUES (1, 0);

CREATE TABLE set_aside_events (
  id INTEGER PRIMARY KEY,
  -- Equal for every delivery of the same fact.
  eventKey TEXT NOT NULL UNIQUE,
  eventJson TEXT NOT NULL,
  reasonCode TEXT NOT NULL,
  reason TEXT NOT NULL,
  userId TEXT REFERENCES users,
  orderId TEXT REFERENCES orders,
  status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'booked', 'dismissed')),
  createdAt TEXT NOT NULL,
  resolvedAt TEXT
) STRICT;

CREATE INDEX set_aside_events_by_order ON set_aside_events (orderId) WHERE status = 'open';
