// A quantity is in the units of a splitCount: the number of splits that its asset had had by then.
import { Decimal, floorQuantity } from '../../domain/decimal.js';

/** The units that a position is in. They lag behind the asset's while a split is pending. */
function getPositionSplitCount({ db }, { accountId, symbol }) {
  return db.get(
    `SELECT coalesce(
       (SELECT min(splitCount) - 1 FROM pending_splits WHERE accountId = ? AND symbol = assets.symbol),
       splitCount) AS splitCount
     FROM assets WHERE symbol = ?`,
    accountId,
    symbol,
  ).splitCount;
}

export function listPendingSplits({ db }, { accountId, symbol }) {
  return db.all(
    `SELECT splitCount, ratio FROM pending_splits JOIN splits USING (symbol, splitCount)
     WHERE accountId = ? AND symbol = ? ORDER BY splitCount`,
    accountId,
    symbol,
  );
}

export function scaleQuantity(quantity, { ratio }) {
  return floorQuantity(Decimal(quantity).times(ratio)).toString();
}

/** The quantity of `holding` in the units of the asset's quote. */
export function getQuantityInQuoteUnits(context, holding) {
  return listPendingSplits(context, holding).reduce(scaleQuantity, holding.quantity);
}

/** Converts `quantity` from the units of `order` to those of its position. */
export function convertToPositionUnits(context, order, quantity) {
  const splitCount = getPositionSplitCount(context, order);
  const splits = context.db.all(
    `SELECT ratio FROM splits WHERE symbol = ? AND splitCount > ? AND splitCount <= ?
     ORDER BY splitCount`,
    order.symbol,
    order.splitCount,
    splitCount,
  );
  return { quantity: splits.reduce(scaleQuantity, quantity), splitCount };
}
