CREATE TABLE lessons (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  summary TEXT NOT NULL,
  category TEXT NOT NULL CHECK (category IN ('basics', 'advanced')),
  videoUrl TEXT NOT NULL,
  durationSec INTEGER NOT NULL CHECK (durationSec > 0),
  "order" INTEGER NOT NULL,
  published INTEGER NOT NULL CHECK (published IN (0, 1))
) STRICT;

CREATE TABLE lesson_progress (
  userId TEXT NOT NULL REFERENCES users,
  lessonId TEXT NOT NULL REFERENCES lessons ON DELETE CASCADE,
  positionSec INTEGER NOT NULL CHECK (positionSec >= 0),
  -- Merged [startSec, endSec] ranges.
  playedRangesJson TEXT NOT NULL,
  completed INTEGER NOT NULL CHECK (completed IN (0, 1)),
  updatedAt TEXT NOT NULL,
  PRIMARY KEY (lessonId, userId)
) STRICT, WITHOUT ROWID;
