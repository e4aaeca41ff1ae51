import { formatCents, formatQuantity } from '../../../domain/formatNumber.js';

/** How much of an order has filled, in the unit that it was placed in. */
export function getFillProgress({ quantity, filledQty, amountCents, executedCents }) {
  if (quantity === null) {
    return {
      text: `${formatCents(executedCents)} of ${formatCents(amountCents)}`,
      fraction: executedCents / amountCents,
    };
  }
  return {
    text: `${formatQuantity(filledQty)} of ${formatQuantity(quantity)}`,
    fraction: Number(filledQty) / Number(quantity),
  };
}
