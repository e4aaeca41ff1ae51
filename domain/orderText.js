import { formatAssetLabel } from './assets.js';
import { formatCents, formatQuantity } from './formatNumber.js';

/** Why an order was cancelled, by its closeReason. */
export const CLOSE_REASON_TEXTS = {
  user_cancelled: 'You cancelled it.',
  expired: 'It expired.',
  split: 'A stock split ended it.',
  deposit_returned: 'Your bank took back a deposit.',
  partner_cancelled: 'Our broker partner cancelled it.',
  fill_dismissed: "A fill didn't match your order, so we refused it.",
};

/** "Buy 2 INTC" or "Buy $25.00 of BTC (Coin)". */
export function describeOrder(order, assetLabel = formatAssetLabel(order.asset)) {
  const size =
    order.quantity === null
      ? `${formatCents(order.amountCents)} of`
      : formatQuantity(order.quantity);
  return `${order.side === 'buy' ? 'Buy' : 'Sell'} ${size} ${assetLabel}`;
}
