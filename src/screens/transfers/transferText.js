import { formatCents } from '../../../domain/formatNumber.js';

/** "$25.00 withdrawal" for a transfer, and "$25.00 weekly deposit" for a schedule. */
export function describeTransfer({ amountCents, direction, frequency }) {
  return `${formatCents(amountCents)} ${frequency ? `${frequency} deposit` : direction}`;
}
