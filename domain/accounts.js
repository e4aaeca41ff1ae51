import { formatCents } from './formatNumber.js';

export const ACCOUNT_LABELS = {
  individual: 'Personal',
  trad_ira: 'Traditional IRA',
  roth_ira: 'Roth IRA',
};
export const ACCOUNT_TYPES = Object.keys(ACCOUNT_LABELS);

export const MINIMUM_AMOUNT_CENTS = 5_00;
export const MAXIMUM_AMOUNT_CENTS = 1_000_000_000_00;

export function isIra(account) {
  return account.type !== 'individual';
}

export function getAvailableCents({ cashCents, cashReservedCents, pendingWithdrawalCents }) {
  return cashCents - cashReservedCents - pendingWithdrawalCents;
}

export function getWithdrawableCents(availableCents, unsettledCents) {
  return Math.max(0, availableCents - unsettledCents);
}

// A check returns a refusal, { code, message, field? }, or null when the rule is met.

export function checkAccountActive(account) {
  if (account.status === 'active') return null;
  const message =
    account.status === 'opening'
      ? 'This account is still being opened. Try again in a moment.'
      : 'This account is closed.';
  return { code: 'account_not_active', message, field: 'accountId' };
}

export function checkNoDebt(account) {
  if (account.debtCents === 0) return null;
  return {
    code: 'debt_outstanding',
    message: `You owe ${formatCents(account.debtCents)} on this account. Add cash to repay it first.`,
  };
}

export function checkMinimumAmount(amountCents, field) {
  if (amountCents >= MINIMUM_AMOUNT_CENTS) return null;
  return { code: 'below_minimum', message: 'Minimum is $5', field };
}

export function checkMaximumAmount(amountCents, field) {
  if (amountCents <= MAXIMUM_AMOUNT_CENTS) return null;
  return { code: 'above_maximum', message: 'Maximum is $1,000,000,000', field };
}
