import { getContributionLimitCents } from '../../domain/ira.js';
import { findUser } from '../auth/users.js';
import { publishToUser } from '../live/publish.js';

export function findTransfer({ db }, transferId) {
  return db.get('SELECT * FROM transfers WHERE id = ?', transferId);
}

export function listPendingTransfers({ db }, accountId) {
  return db.all("SELECT * FROM transfers WHERE accountId = ? AND status = 'pending'", accountId);
}

export function listUserTransfers({ db }, { userId, cursor, limit }) {
  return db.all(
    `SELECT * FROM transfers WHERE userId = :userId AND id < :cursor
     ORDER BY id DESC LIMIT :limit + 1`,
    { userId, cursor, limit },
  );
}

/** One limit spans a user's IRAs. Pending deposits count, and withdrawals give no room back. */
export function getIraContributions(context, userId, taxYear) {
  const { contributedCents } = context.db.get(
    `SELECT coalesce(sum(amountCents), 0) AS contributedCents FROM transfers
     WHERE userId = ? AND taxYear = ? AND status IN ('pending', 'completed')`,
    userId,
    taxYear,
  );
  const { dob } = findUser(context, userId);
  const limitCents = getContributionLimitCents({
    limits: context.settings.iraLimits,
    taxYear,
    dob,
  });
  const roomCents = Math.max(0, limitCents - contributedCents);
  return { taxYear, limitCents, contributedCents, roomCents };
}

export function getTransferBank({ db }, transfer) {
  return db.get('SELECT institutionName, last4 FROM bank_links WHERE id = ?', transfer.bankLinkId);
}

export function serializeTransfer(context, { userId, ...transfer }) {
  return { ...transfer, bank: getTransferBank(context, transfer) };
}

export function publishTransfer(context, { id, userId }) {
  publishToUser(context, userId, 'transfer', () =>
    serializeTransfer(context, findTransfer(context, id)),
  );
}
