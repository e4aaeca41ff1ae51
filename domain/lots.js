// A lot is { quantity, costCents }, and lots are listed oldest first.
import { Decimal, floorQuantity } from './decimal.js';

/**
 * Takes `soldQuantity` from an iterable of lots, first in, first out, and reads no further.
 * Returns the cost basis of what was sold, and the affected lots with what remains of them.
 */
export function consumeLots(lots, soldQuantity) {
  const changedLots = [];
  let remainingQuantity = Decimal(soldQuantity);
  let basisCents = 0;
  for (const lot of lots) {
    const takenQuantity = remainingQuantity.lt(lot.quantity) ? remainingQuantity : lot.quantity;
    const takenCents = Decimal(lot.costCents)
      .times(takenQuantity)
      .div(lot.quantity)
      .round(0, Decimal.roundHalfUp)
      .toNumber();
    changedLots.push({
      ...lot,
      quantity: Decimal(lot.quantity).minus(takenQuantity).toString(),
      costCents: lot.costCents - takenCents,
    });
    basisCents += takenCents;
    remainingQuantity = remainingQuantity.minus(takenQuantity);
    if (remainingQuantity.eq(0)) return { basisCents, changedLots };
  }
  throw new RangeError(`soldQuantity ${soldQuantity} exceeds the lots by ${remainingQuantity}`);
}

/**
 * Scales lots by a split ratio. Rounding the running total keeps their sum equal to the rounded
 * position. A lot that rounds to zero passes its cost to the oldest lot that survives.
 */
export function splitLots(lots, ratio) {
  let runningQuantity = Decimal(0);
  const scaledLots = lots.map((lot) => {
    const scaledBefore = floorQuantity(runningQuantity.times(ratio));
    runningQuantity = runningQuantity.plus(lot.quantity);
    const quantity = floorQuantity(runningQuantity.times(ratio)).minus(scaledBefore).toString();
    return { ...lot, quantity };
  });
  const survivingLot = scaledLots.find((lot) => lot.quantity !== '0');
  for (const emptyLot of scaledLots.filter((lot) => lot.quantity === '0')) {
    if (survivingLot) survivingLot.costCents += emptyLot.costCents;
    emptyLot.costCents = 0;
  }
  return scaledLots;
}
