import { ACCOUNT_LABELS } from '../../domain/accounts.js';
import { formatCents } from '../../domain/formatNumber.js';
import { changeCash, chargeFee } from '../cash/cash.js';
import { createNotice } from '../notices/createNotice.js';

function postInterest(context, account, entry) {
  changeCash(context, account.id, { entry });
}

function postFee(context, account, entry) {
  const owedCents = entry.amountCents - chargeFee(context, account.id, entry.amountCents, entry);
  if (owedCents === 0) return;
  createNotice(context, {
    userId: account.userId,
    kind: 'account',
    title: `${entry.description}: ${formatCents(owedCents)} owed`,
    body: `Your ${ACCOUNT_LABELS[account.type]} account didn't have enough cash available. We'll take it from your next deposit, and we never sell anything to pay a fee.`,
  });
}

function postMatch(context, account, entry) {
  changeCash(context, account.id, { entry });
  createNotice(context, {
    userId: account.userId,
    kind: 'account',
    title: entry.description,
    body: `${formatCents(entry.amountCents)} added to your ${ACCOUNT_LABELS[account.type]} account.`,
  });
}

const POST_FUNCTIONS = { interest: postInterest, fee: postFee, match: postMatch };

/** Inside a write, posts a positive amount. A second posting by the same run fails a constraint. */
export function postAmount(context, { id, kind, period }, { account, amountCents, description }) {
  context.db.run('INSERT INTO month_end_postings VALUES (?, ?, ?)', id, account.id, amountCents);
  const entry = { kind, amountCents, description, period, reference: `${kind}:${period}` };
  POST_FUNCTIONS[kind](context, account, entry);
}
