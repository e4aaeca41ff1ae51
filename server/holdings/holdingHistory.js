import { Decimal } from '../../domain/decimal.js';
import { listAppliedSplits } from '../history/barStore.js';

// Not rounded to 8 places, so that a later split does not change a past value.
function scaleQuantityToCurrentUnit(context, { symbol, quantity, splitCount }) {
  return listAppliedSplits(context, symbol)
    .filter((split) => split.splitCount > splitCount)
    .reduce((scaledQuantity, { ratio }) => scaledQuantity.times(ratio), Decimal(quantity))
    .toString();
}

/** The open { symbol, quantity } positions strictly before `isoTime`, in today's split units. */
export function listPositionsBefore(context, accountId, isoTime) {
  // holdings keeps a row for every symbol ever held. CROSS JOIN makes it the outer loop, so the
  // cost is one index look-up a symbol, whatever the number of fills.
  const rows = context.db.all(
    `SELECT holdings.symbol, history.quantity, history.splitCount,
       history.splitCount < assets.splitCount AS hasLaterSplit
     FROM holdings
     CROSS JOIN holding_history AS history
       ON history.accountId = holdings.accountId AND history.symbol = holdings.symbol
       AND history.changedAt = (
         SELECT max(changedAt) FROM holding_history
         WHERE accountId = holdings.accountId AND symbol = holdings.symbol AND changedAt < :isoTime)
     CROSS JOIN assets ON assets.symbol = holdings.symbol
     WHERE holdings.accountId = :accountId AND history.quantity != '0'
     ORDER BY holdings.symbol`,
    { accountId, isoTime },
  );
  return rows.map((row) => ({
    symbol: row.symbol,
    quantity: row.hasLaterSplit ? scaleQuantityToCurrentUnit(context, row) : row.quantity,
  }));
}
