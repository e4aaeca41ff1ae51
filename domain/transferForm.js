// The transfer form's rules. Its `values` are { direction, accountId, bankLinkId, amount, frequency,
// dayOfWeek, dayOfMonth }, where amount is typed text and frequency is 'once', 'weekly' or 'monthly'.
import { checkDeposit, checkWithdrawal } from './transfers.js';
import { parseTypedCents } from './typedAmount.js';

/** Returns { kind, request }, where `kind` says whether a 'transfer' or a 'schedule' is created. */
function buildSubmission(values, amountCents, contributions) {
  const { direction, accountId, bankLinkId, frequency, dayOfWeek, dayOfMonth } = values;
  const terms = { accountId, bankLinkId, amountCents };
  if (frequency === 'once') {
    const taxYear = contributions?.taxYear ?? null;
    return { kind: 'transfer', request: { ...terms, direction, taxYear } };
  }
  const day = frequency === 'weekly' ? { dayOfWeek } : { dayOfMonth };
  return { kind: 'schedule', request: { ...terms, frequency, ...day } };
}

function checkAmount({ direction, frequency }, amountCents, { account, contributions }) {
  if (direction === 'deposit') {
    // A recurring deposit is checked against the IRA limit at each run instead.
    return checkDeposit({
      account,
      amountCents,
      contributions: frequency === 'once' ? contributions : null,
    });
  }
  if (amountCents === 0) return { field: 'amountCents', message: 'Enter more than $0' };
  return checkWithdrawal({ account, amountCents });
}

/**
 * Returns { submission }, { amountError } or { refusal }, or {} while the amount is empty.
 * `contributions` is the chosen tax year's room for an IRA deposit, and null otherwise.
 */
export function evaluateTransferForm(values, { account, contributions }) {
  if (values.amount.trim() === '') return {};
  const { cents, error } = parseTypedCents(values.amount);
  if (error) return { amountError: error };
  const refusal = checkAmount(values, cents, { account, contributions });
  if (!refusal) return { submission: buildSubmission(values, cents, contributions) };
  return refusal.field === 'amountCents' ? { amountError: refusal.message } : { refusal };
}
