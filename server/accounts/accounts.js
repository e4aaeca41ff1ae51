import { getAvailableCents, getWithdrawableCents } from '../../domain/accounts.js';
import { getNewYorkDate } from '../../domain/time.js';
import { getNowIso } from '../clock.js';
import { createId } from '../db/ids.js';
import { requireFound } from '../http/errors.js';
import { publishToUser } from '../live/publish.js';
import { InvalidEventError } from '../partner/errors.js';
import { enqueueCommand } from '../partner/outbox.js';

export function findAccount({ db }, accountId) {
  return db.get('SELECT * FROM accounts WHERE id = ?', accountId);
}

export function requireUserAccount(context, userId, accountId) {
  const account = findAccount(context, accountId);
  return requireFound(account?.userId === userId && account, 'account');
}

export function requireEventAccount(context, { accountId }) {
  const account = findAccount(context, accountId);
  if (!account) throw new InvalidEventError('unknown_account', `Account ${accountId} is unknown`);
  return account;
}

export function listUserAccounts({ db }, userId) {
  return db.all('SELECT * FROM accounts WHERE userId = ? ORDER BY type', userId);
}

function getUnsettledCents({ db, clock }, accountId) {
  return db.get(
    'SELECT coalesce(sum(amountCents), 0) AS cents FROM fills WHERE accountId = ? AND settlesOn > ?',
    accountId,
    getNewYorkDate(clock.now()),
  ).cents;
}

export function serializeAccount(context, account) {
  const cashAvailableCents = getAvailableCents(account);
  const unsettledCents = getUnsettledCents(context, account.id);
  const withdrawableCents = getWithdrawableCents(cashAvailableCents, unsettledCents);
  return { ...account, cashAvailableCents, unsettledCents, withdrawableCents };
}

export function publishAccount(context, { id, userId }) {
  publishToUser(context, userId, 'account', () =>
    serializeAccount(context, findAccount(context, id)),
  );
}

/** Inside a write, creates an account. It becomes active when the partner has opened it too. */
export function openAccount(context, userId, type) {
  const account = context.db.get(
    `INSERT INTO accounts (id, userId, type, status, openedAt)
     VALUES (?, ?, ?, 'opening', ?) RETURNING *`,
    createId(),
    userId,
    type,
    getNowIso(context),
  );
  enqueueCommand(context, account.id, {
    type: 'account.open',
    accountId: account.id,
    customerId: userId,
    accountType: type,
  });
  publishAccount(context, account);
  return account;
}

export function handleAccountOpened(context, event) {
  const account = requireEventAccount(context, event);
  if (account.status !== 'opening') return;
  context.db.run("UPDATE accounts SET status = 'active' WHERE id = ?", account.id);
  publishAccount(context, account);
}
