import { scalePriceForSplit } from '../../domain/decimal.js';

export function getHistoryRevision({ db }, symbol) {
  return db.get('SELECT revision FROM history_states WHERE symbol = ?', symbol)?.revision ?? 0;
}

export function incrementHistoryRevision({ db }, symbol) {
  db.run(
    `INSERT INTO history_states (symbol, revision) VALUES (?, 1)
     ON CONFLICT (symbol) DO UPDATE SET revision = revision + 1`,
    symbol,
  );
}

/** Inside a write, stores `bar`. Returns whether it was new or differed from the stored one. */
export function upsertBar({ db }, bar, { symbol, splitCount, isSimulated }) {
  const { changes } = db.run(
    `INSERT INTO daily_bars VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (symbol, date) DO UPDATE
     SET (open, high, low, close, volume, splitCount, isSimulated) = (excluded.open, excluded.high,
       excluded.low, excluded.close, excluded.volume, excluded.splitCount, excluded.isSimulated)
     WHERE (open, high, low, close, volume, isSimulated) IS NOT (excluded.open, excluded.high,
       excluded.low, excluded.close, excluded.volume, excluded.isSimulated)`,
    ...[symbol, bar.date, bar.open, bar.high, bar.low, bar.close, bar.volume],
    ...[splitCount, Number(isSimulated)],
  );
  return changes > 0;
}

/** The splits that the books already reflect, oldest first. */
export function listAppliedSplits({ db }, symbol) {
  return db.all(
    `SELECT splits.splitCount, ratio FROM splits JOIN assets USING (symbol)
     WHERE symbol = ? AND splits.splitCount <= assets.splitCount ORDER BY splits.splitCount`,
    symbol,
  );
}

/** Converts `price`, which is in the unit of `splitCount`, to the unit after all of `splits`. */
export function scaleToCurrentUnit(price, splitCount, splits) {
  return splits
    .filter((split) => split.splitCount > splitCount)
    .reduce((scaledPrice, { ratio }) => scalePriceForSplit(scaledPrice, ratio), price);
}

export function findFirstBarDate({ db }, symbol) {
  return db.get('SELECT min(date) AS date FROM daily_bars WHERE symbol = ?', symbol).date;
}
