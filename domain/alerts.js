import { z } from 'zod';
import { Decimal, PRICE_DECIMALS } from './decimal.js';
import { formatPrice, formatQuantity } from './formatNumber.js';
import { createPositiveDecimalSchema, priceSchema, symbolSchema } from './schemas.js';
import { parseTypedAmount } from './typedAmount.js';

export const MAX_ALERTS_PER_USER = 500;
export const PRICE_ALERT_KINDS = ['price_above', 'price_below'];
const PERCENT_DECIMALS = 2;

export const newAlertSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ symbol: symbolSchema, kind: z.enum(PRICE_ALERT_KINDS), threshold: priceSchema }),
    z.object({
      symbol: symbolSchema,
      kind: z.literal('day_move_pct'),
      threshold: createPositiveDecimalSchema('Percent', PERCENT_DECIMALS),
    }),
    z.object({ symbol: symbolSchema, kind: z.literal('signal_change') }),
  ],
  'Choose what the alert watches',
);

function parseTypedThreshold({ kind, threshold }) {
  if (kind === 'signal_change') return {};
  return kind === 'day_move_pct'
    ? parseTypedAmount(threshold.replace(/%\s*$/, ''), { maxDecimals: PERCENT_DECIMALS })
    : parseTypedAmount(threshold, { maxDecimals: PRICE_DECIMALS });
}

/** Like newAlertSchema, for a `threshold` as a person types it. */
export const alertFormSchema = z.preprocess((values, context) => {
  const { value, error } = parseTypedThreshold(values);
  if (error) context.addIssue({ code: 'custom', path: ['threshold'], message: error });
  return { ...values, threshold: value };
}, newAlertSchema);

export function checkAlertLimit(alertCount) {
  if (alertCount < MAX_ALERTS_PER_USER) return null;
  const message = `You can have up to ${MAX_ALERTS_PER_USER} alerts. Delete one to add another.`;
  return { code: 'too_many_alerts', message };
}

/** A price that equals the level has not crossed it. */
export function isPricePastLevel({ kind, threshold }, price) {
  if (kind === 'price_above') return Decimal(price).gt(threshold);
  return kind === 'price_below' && Decimal(price).lt(threshold);
}

/** The signed percent by which a quote differs from its previous close, as a Decimal. */
export function getDayMovePct({ price, previousClose }) {
  return Decimal(price).minus(previousClose).times(100).div(previousClose);
}

const CONDITION_TEMPLATES = {
  price_above: (threshold) => `Rises above ${formatPrice(threshold)}`,
  price_below: (threshold) => `Falls below ${formatPrice(threshold)}`,
  day_move_pct: (threshold) => `Moves ${formatQuantity(threshold)}% in a day`,
  signal_change: () => 'Meter signal changes',
};

export function describeAlertCondition({ kind, threshold }) {
  return CONDITION_TEMPLATES[kind](threshold);
}
