// Interest, the account fee and the match. Each result is rounded half-up, once.
import { Decimal, convertToDollars, roundToCents } from './decimal.js';

export const YEARLY_INTEREST_PCT = '3.75';
export const MONTHLY_FEE_PCT = '0.05';
export const YEARLY_FEE_PCT = Decimal(MONTHLY_FEE_PCT).times(12).toFixed(2);
export const MATCH_PCT = '10';
export const MATCH_THRESHOLD_CENTS = 10_000_00;
export const LIFE_COVER_CENTS = 1_000_00;

const DAYS_PER_YEAR = 365;

function getPercentInDollars(cents, percent) {
  return convertToDollars(Math.max(0, cents)).times(percent).times('0.01');
}

/** `centDays` is the sum of a period's end-of-day cash balances. */
export function calculateInterestCents(centDays) {
  return roundToCents(getPercentInDollars(centDays, YEARLY_INTEREST_PCT).div(DAYS_PER_YEAR));
}

export function calculateMonthlyFeeCents(balanceCents) {
  return roundToCents(getPercentInDollars(balanceCents, MONTHLY_FEE_PCT));
}

/** `balanceCents` is the sum of a user's accounts. */
export function calculateMatchCents(balanceCents) {
  return roundToCents(getPercentInDollars(balanceCents - MATCH_THRESHOLD_CENTS, MATCH_PCT));
}
