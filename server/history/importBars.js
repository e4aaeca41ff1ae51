import { findAsset } from '../market/assets.js';
import { incrementHistoryRevision, upsertBar } from './barStore.js';

/**
 * Inside a write, makes `bars` the asset's only bars from their first date to their last.
 * Their prices must be in today's unit. Returns the number of bars added or changed.
 */
export function importBars(context, symbol, bars) {
  const { db } = context;
  const { splitCount } = findAsset(context, symbol);
  const range = { symbol, firstDate: bars[0].date, lastDate: bars.at(-1).date };
  db.run('INSERT OR IGNORE INTO imported_ranges VALUES (:symbol, :firstDate, :lastDate)', range);

  const { changes: deletedCount } = db.run(
    `DELETE FROM daily_bars WHERE symbol = :symbol AND date BETWEEN :firstDate AND :lastDate
       AND date NOT IN (SELECT value FROM json_each(:dates))`,
    { ...range, dates: JSON.stringify(bars.map((bar) => bar.date)) },
  );
  const changedBars = bars.filter((bar) =>
    upsertBar(context, bar, { symbol, splitCount, isSimulated: false }),
  );
  if (deletedCount + changedBars.length > 0) incrementHistoryRevision(context, symbol);
  return changedBars.length;
}
