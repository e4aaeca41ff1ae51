CREATE TABLE device_tokens (
  id INTEGER PRIMARY KEY,
  token TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL REFERENCES users,
  platform TEXT NOT NULL,
  -- The session that last registered the device. The row outlives that session's idle timeout.
  sessionTokenHash TEXT
) STRICT;

CREATE INDEX device_tokens_by_user ON device_tokens (userId);

-- A kind with no row has both channels on.
CREATE TABLE notice_settings (
  userId TEXT NOT NULL REFERENCES users,
  kind TEXT NOT NULL,
  push INTEGER NOT NULL,
  email INTEGER NOT NULL,
  PRIMARY KEY (userId, kind)
) STRICT, WITHOUT ROWID;

-- Every notice up to noticeId counts as read, whatever its readAt.
CREATE TABLE inbox_cursors (
  userId TEXT PRIMARY KEY REFERENCES users,
  noticeId INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- Every notice up to noticeId has been pushed, queued for email or turned off by its user.
CREATE TABLE push_cursor (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  noticeId INTEGER NOT NULL
) STRICT;

INSERT INTO push_cursor SELECT 1, coalesce(max(id), 0) FROM notices;

CREATE TABLE email_queue (
  userId TEXT NOT NULL,
  kind TEXT NOT NULL,
  noticeId INTEGER NOT NULL REFERENCES notices,
  PRIMARY KEY (userId, kind, noticeId)
) STRICT, WITHOUT ROWID;

-- When the queued notices of one user and kind may next be sent. A row outlives its email by one
-- interval, which limits the rate.
CREATE TABLE email_schedules (
  userId TEXT NOT NULL REFERENCES users,
  kind TEXT NOT NULL,
  dueAtMs INTEGER NOT NULL,
  PRIMARY KEY (userId, kind)
) STRICT, WITHOUT ROWID;

CREATE INDEX email_schedules_by_due_time ON email_schedules (dueAtMs);
