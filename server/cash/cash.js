// The only module that writes an account's balances or its ledger. Call it inside a write.
import { getAvailableCents } from '../../domain/accounts.js';
import { getNewYorkPeriod } from '../../domain/time.js';
import { findAccount, publishAccount } from '../accounts/accounts.js';
import { getNowIso } from '../clock.js';
import { createId, deriveId } from '../db/ids.js';
import { enqueueCommand } from '../partner/outbox.js';

// The partner learns of these from us. It is the source of every other kind.
const JOURNAL_KINDS = ['interest', 'fee', 'match'];

/** Records `entry` and applies it to the in-memory `account`. */
function appendLedgerEntry(context, account, entry) {
  account.cashCents += entry.amountCents;
  context.db.run(
    `INSERT INTO ledger_entries (accountId, kind, amountCents, description, period, cashAfterCents,
       debtAfterCents, netDepositAfterCents, symbol, orderId, transferId, reference, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    account.id,
    entry.kind,
    entry.amountCents,
    entry.description,
    entry.period ?? getNewYorkPeriod(context.clock.now()),
    account.cashCents,
    account.debtCents,
    account.netDepositCents,
    entry.symbol ?? null,
    entry.orderId ?? null,
    entry.transferId ?? null,
    entry.reference ?? null,
    getNowIso(context),
  );
}

function changeDebt(context, account, amountCents, description) {
  account.debtCents += amountCents;
  appendLedgerEntry(context, account, { kind: 'transfer', amountCents, description });
}

// Repeatable, so that the partner ignores a posting made again after a backup is restored.
function createJournalId(account, { reference }) {
  return reference ? deriveId(`${account.id}:${reference}`) : createId();
}

function postEntry(context, account, entry) {
  const { kind, amountCents } = entry;
  if (entry.transferId) account.netDepositCents += amountCents;
  appendLedgerEntry(context, account, entry);
  if (JOURNAL_KINDS.includes(kind)) {
    const journalId = createJournalId(account, entry);
    const command = { type: 'journal.post', journalId, accountId: account.id, kind, amountCents };
    enqueueCommand(context, journalId, command);
  }
}

/**
 * Applies one change to an account, repays debt from any cash that it frees, and returns the
 * account. A change that would overdraw fails a CHECK constraint, unless `allowDebt` is set.
 *
 * `entry` is { kind, amountCents (signed), description, period?, symbol?, orderId?, transferId?,
 * reference? }, and is left out when only a hold or a pending amount changes.
 */
export function changeCash(
  context,
  accountId,
  {
    entry,
    reservedDeltaCents = 0,
    pendingWithdrawalDeltaCents = 0,
    pendingDepositDeltaCents = 0,
    feeOwedDeltaCents = 0,
    allowDebt = false,
  },
) {
  const account = findAccount(context, accountId);
  account.cashReservedCents += reservedDeltaCents;
  account.pendingWithdrawalCents += pendingWithdrawalDeltaCents;
  account.pendingDepositCents += pendingDepositDeltaCents;
  account.feeOwedCents += feeOwedDeltaCents;

  const shortfallCents = -(getAvailableCents(account) + (entry?.amountCents ?? 0));
  if (allowDebt && shortfallCents > 0) {
    changeDebt(context, account, shortfallCents, 'Shortfall covered by Truepenny, to be repaid');
  }
  if (entry) postEntry(context, account, entry);
  const repaymentCents = Math.min(account.debtCents, getAvailableCents(account));
  if (repaymentCents > 0) changeDebt(context, account, -repaymentCents, 'Shortfall repaid');

  context.db.run(
    `UPDATE accounts SET cashCents = :cashCents, cashReservedCents = :cashReservedCents,
       pendingWithdrawalCents = :pendingWithdrawalCents, pendingDepositCents = :pendingDepositCents,
       debtCents = :debtCents, feeOwedCents = :feeOwedCents, netDepositCents = :netDepositCents
     WHERE id = :id`,
    account,
  );
  publishAccount(context, account);
  return account;
}

/**
 * Takes a fee from available cash and records the rest as owed.
 * `entry` is { description, period, reference }. Returns the cents taken now.
 */
export function chargeFee(context, accountId, feeCents, entry) {
  const takenCents = Math.min(feeCents, getAvailableCents(findAccount(context, accountId)));
  changeCash(context, accountId, {
    entry: takenCents > 0 ? { ...entry, kind: 'fee', amountCents: -takenCents } : undefined,
    feeOwedDeltaCents: feeCents - takenCents,
  });
  return takenCents;
}

/** Takes owed fees from a deposit that has just completed, as far as it reaches. */
export function collectOwedFee(context, account, deposit) {
  const takenCents = Math.min(
    account.feeOwedCents,
    deposit.amountCents,
    getAvailableCents(account),
  );
  if (takenCents === 0) return;
  changeCash(context, account.id, {
    entry: {
      kind: 'fee',
      amountCents: -takenCents,
      description: 'Account fee owed from before',
      reference: `owed-fee:${deposit.id}`,
    },
    feeOwedDeltaCents: -takenCents,
  });
}

export function isReferencePosted({ db }, accountId, reference) {
  return Boolean(
    db.get(
      'SELECT 1 FROM ledger_entries WHERE reference = ? AND accountId = ?',
      reference,
      accountId,
    ),
  );
}
