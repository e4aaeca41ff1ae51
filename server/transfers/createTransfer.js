import { isIra } from '../../domain/accounts.js';
import { checkTaxYear } from '../../domain/ira.js';
import { getNewYorkYear } from '../../domain/time.js';
import { checkDeposit, checkWithdrawal } from '../../domain/transfers.js';
import { requireUserAccount, serializeAccount } from '../accounts/accounts.js';
import { throwIfNotApproved } from '../auth/sessionGuard.js';
import { findUser } from '../auth/users.js';
import { requireVerifiedBankLink } from '../bankLinks/bankLinkQueries.js';
import { changeCash } from '../cash/cash.js';
import { getNowIso } from '../clock.js';
import { createId } from '../db/ids.js';
import { throwIfRefused } from '../http/errors.js';
import { enqueueCommand } from '../partner/outbox.js';
import { getIraContributions, publishTransfer } from './transferQueries.js';

/** Throws if the transfer is not allowed. Returns its tax year, which only an IRA deposit has. */
function validateTransfer(context, account, { direction, amountCents, taxYear: requestedYear }) {
  if (direction === 'withdrawal') {
    throwIfRefused(checkWithdrawal({ account, amountCents }));
    return null;
  }
  if (!isIra(account)) {
    throwIfRefused(checkDeposit({ account, amountCents, contributions: null }));
    return null;
  }
  const nowMs = context.clock.now();
  const taxYear = requestedYear ?? getNewYorkYear(nowMs);
  throwIfRefused(checkTaxYear(taxYear, nowMs));
  const contributions = getIraContributions(context, account.userId, taxYear);
  throwIfRefused(checkDeposit({ account, amountCents, contributions }));
  return taxYear;
}

/** The changeCash() fields that add `deltaCents` to a direction's pending amount. */
export function getPendingChange(direction, deltaCents) {
  return direction === 'deposit'
    ? { pendingDepositDeltaCents: deltaCents }
    : { pendingWithdrawalDeltaCents: deltaCents };
}

/** Inside a write: checks the transfer, marks its amount pending, and queues it for the partner. */
export function createTransfer(context, userId, request) {
  const { accountId, direction, amountCents, scheduleId = null, dueDate } = request;
  // A scheduled debit passes no route guard, and the partner can revoke an approval.
  throwIfNotApproved(findUser(context, userId));
  const account = serializeAccount(context, requireUserAccount(context, userId, accountId));
  const bankLinkId = requireVerifiedBankLink(context, userId, request.bankLinkId).id;
  const taxYear = validateTransfer(context, account, request);

  const terms = { accountId, bankLinkId, direction, amountCents, taxYear };
  const transfer = context.db.get(
    `INSERT INTO transfers
       (id, userId, accountId, bankLinkId, direction, amountCents, scheduleId, taxYear, createdAt)
     VALUES (:id, :userId, :accountId, :bankLinkId, :direction, :amountCents, :scheduleId, :taxYear,
       :createdAt)
     RETURNING *`,
    { ...terms, id: createId(), userId, scheduleId, createdAt: getNowIso(context) },
  );
  changeCash(context, accountId, getPendingChange(direction, amountCents));
  enqueueCommand(context, transfer.id, {
    type: 'transfer.create',
    transferId: transfer.id,
    // Lets the partner refuse a debit that a restored backup would repeat.
    recurrenceKey: scheduleId && `${scheduleId}:${dueDate}`,
    ...terms,
  });
  publishTransfer(context, transfer);
  return transfer;
}
