import { formatQuantity } from '../domain/formatNumber.js';

/** "1 account" or "1,200 accounts". */
export function formatCount(count, noun) {
  return `${formatQuantity(count)} ${noun}${count === 1 ? '' : 's'}`;
}
