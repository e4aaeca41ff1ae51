import { isToken } from './assets.js';
import { formatWholeDollars } from './formatNumber.js';
import { sumBy, sumValueCents } from './portfolio.js';

const INSURED_CENTS_PER_BANK = 250_000_00;
const MAX_INSURED_CENTS = 1_000_000_00;

function getInsuredLimitCents(bankCount) {
  return Math.min(MAX_INSURED_CENTS, bankCount * INSURED_CENTS_PER_BANK);
}

/** Whether too few banks are listed to reach the advertised $1,000,000. */
export function isInsuredLimitReduced(bankCount) {
  return getInsuredLimitCents(bankCount) < MAX_INSURED_CENTS;
}

export function describeInsuredLimit(bankCount) {
  if (bankCount === 0) return 'No partner bank is listed right now, so no cash is FDIC insured.';
  const banks = bankCount === 1 ? '1 partner bank' : `${bankCount} partner banks`;
  const limit = formatWholeDollars(getInsuredLimitCents(bankCount));
  return `With ${banks}, up to ${limit} of your cash can be FDIC insured.`;
}

/**
 * Splits a user's money by what protects it. One limit spans all `accounts`. Held cash is still at
 * the banks, so it counts; a pending deposit does not. A Bitcoin ETF is a security.
 */
export function splitByProtection({ accounts, holdings, bankCount }) {
  const cashCents = sumBy(accounts, (account) => account.cashCents);
  const holdingsCents = sumValueCents(holdings);
  const tokenHoldings = holdings.filter(({ asset }) => isToken(asset));
  const tokensCents = sumValueCents(tokenHoldings);
  const insuredCashCents = Math.min(cashCents, getInsuredLimitCents(bankCount));
  return {
    insuredCashCents,
    excessCashCents: cashCents - insuredCashCents,
    securitiesCents: holdingsCents - tokensCents,
    tokensCents,
    totalCents: cashCents + holdingsCents,
  };
}
