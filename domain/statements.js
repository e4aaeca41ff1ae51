import { ACCOUNT_LABELS } from './accounts.js';
import { LEDGER_KINDS } from './ledger.js';

export const POSTING_NOTE =
  "Entries are listed by the day they were posted, in New York time. A month's interest, fee and " +
  'match are posted after it ends, so they are on a later statement.';

const TOTAL_LABELS = {
  trade: 'Buys and sales',
  transfer: 'Transfers',
  dividend: 'Dividends',
  interest: 'Interest',
  fee: 'Fees',
  match: 'Match',
};

/** The { label, amountCents } lines that lead from a statement's opening to its closing cash. */
export function listStatementChanges({ totalCentsByKind }) {
  return LEDGER_KINDS.filter((kind) => kind in totalCentsByKind).map((kind) => ({
    label: TOTAL_LABELS[kind],
    amountCents: totalCentsByKind[kind],
  }));
}

export function getStatementFileName({ accountType, period }) {
  const accountName = ACCOUNT_LABELS[accountType].toLowerCase().replace(' ', '-');
  return `truepenny-${accountName}-${period}.pdf`;
}
