-- score and label are null when the asset has too little history. A score is recomputed when
-- inputVersion no longer matches.
CREATE TABLE meter_scores (
  symbol TEXT PRIMARY KEY REFERENCES assets,
  score INTEGER CHECK (score BETWEEN -100 AND 100),
  label TEXT CHECK (label IN ('buy', 'hold', 'sell')),
  inputVersion TEXT NOT NULL,
  responseJson TEXT NOT NULL
) STRICT;
