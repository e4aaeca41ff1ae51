-- Rows are stored in order of level, so the alerts that one quote crosses share a few pages.
CREATE TABLE alerts (
  id TEXT NOT NULL,
  userId TEXT NOT NULL REFERENCES users,
  symbol TEXT NOT NULL REFERENCES assets,
  kind TEXT NOT NULL
    CHECK (kind IN ('signal_change', 'price_above', 'price_below', 'day_move_pct')),
  threshold TEXT,
  -- threshold, encoded so that text order is exact numeric order. Empty for a signal alert.
  thresholdKey TEXT NOT NULL,
  active INTEGER NOT NULL,
  -- Only an armed alert fires. A price alert is armed again when the price crosses back.
  isArmed INTEGER NOT NULL,
  -- A quote from this time on also arms it again.
  rearmsAtMs INTEGER,
  lastFiredAt TEXT,
  createdAt TEXT NOT NULL,
  PRIMARY KEY (symbol, kind, thresholdKey, id),
  CHECK ((threshold IS NULL) = (kind = 'signal_change'))
) STRICT, WITHOUT ROWID;

CREATE UNIQUE INDEX alerts_by_user ON alerts (userId, id);
CREATE INDEX alerts_by_threshold ON alerts (symbol, kind, active, isArmed, thresholdKey);
CREATE INDEX alerts_by_rearm_time ON alerts (symbol, rearmsAtMs) WHERE rearmsAtMs IS NOT NULL;

-- Alerts that have fired and have no notice yet. causeJson is the quote or the label change.
CREATE TABLE alert_firings (
  id INTEGER PRIMARY KEY,
  userId TEXT NOT NULL,
  symbol TEXT NOT NULL,
  kind TEXT NOT NULL,
  threshold TEXT,
  causeJson TEXT NOT NULL
) STRICT;
