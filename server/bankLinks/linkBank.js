import { describeBank } from '../../domain/bankLinks.js';
import { getNowIso } from '../clock.js';
import { createId } from '../db/ids.js';
import { ApiError } from '../http/errors.js';
import { createNotice } from '../notices/createNotice.js';
import { InvalidEventError } from '../partner/errors.js';
import { findBankLink, listUserBankLinks, publishBankLink } from './bankLinkQueries.js';

const MAX_BANK_LINK_COUNT = 10;

function throwIfAtLinkLimit(context, userId) {
  if (listUserBankLinks(context, userId).length < MAX_BANK_LINK_COUNT) return;
  const message = `You can link up to ${MAX_BANK_LINK_COUNT} bank accounts. Remove one first.`;
  throw new ApiError(422, { code: 'too_many_bank_links', message });
}

function throwIfAlreadyLinked(context, userId, bank) {
  const isLinked = listUserBankLinks(context, userId).some(
    (bankLink) => bankLink.status !== 'failed' && describeBank(bankLink) === describeBank(bank),
  );
  if (!isLinked) return;
  const message = `${describeBank(bank)} is already linked.`;
  throw new ApiError(409, { code: 'bank_already_linked', message, field: 'accountNumber' });
}

/** removedAt hides the row until the partner replies, and for good if no reply comes. */
function insertHiddenLink(context, userId, last4) {
  throwIfAtLinkLimit(context, userId);
  return context.db.get(
    `INSERT INTO bank_links (id, userId, institutionName, last4, status, createdAt, removedAt)
     VALUES (:id, :userId, '', :last4, 'pending', :now, :now) RETURNING *`,
    { id: createId(), userId, last4, now: getNowIso(context) },
  );
}

/** A link is decided once. Returns the updated row, or undefined if it was not pending. */
function saveStatus({ db }, bankLinkId, { status, reason }) {
  return db.get(
    `UPDATE bank_links SET status = :status, failureReason = :reason
     WHERE id = :bankLinkId AND status = 'pending' RETURNING *`,
    { bankLinkId, status, reason },
  );
}

function savePartnerReply(context, { id, userId, last4 }, { institutionName, ...outcome }) {
  throwIfAtLinkLimit(context, userId);
  throwIfAlreadyLinked(context, userId, { institutionName, last4 });
  saveStatus(context, id, outcome);
  const bankLink = context.db.get(
    'UPDATE bank_links SET institutionName = ?, removedAt = NULL WHERE id = ? RETURNING *',
    institutionName,
    id,
  );
  publishBankLink(context, bankLink);
  return bankLink;
}

/** Calls the partner directly, because the outbox would store the account number. */
export async function linkBank(context, userId, bankAccount) {
  const { db, partner } = context;
  const last4 = bankAccount.accountNumber.slice(-4);
  // Inserted first, because a 'bank_link.updated' event can overtake the partner's reply.
  const bankLink = await db.write(() => insertHiddenLink(context, userId, last4));
  const reply = await partner.linkBank(bankLink.id, { ...bankAccount, customerId: userId });
  return db.write(() => savePartnerReply(context, bankLink, reply));
}

export function handleBankLinkUpdated(context, { bankLinkId, status, reason }) {
  if (!findBankLink(context, bankLinkId)) {
    throw new InvalidEventError('unknown_bank_link', `Bank link ${bankLinkId} is unknown`);
  }
  const bankLink = saveStatus(context, bankLinkId, { status, reason });
  if (!bankLink || bankLink.removedAt) return;

  const isVerified = status === 'verified';
  createNotice(context, {
    userId: bankLink.userId,
    kind: 'transfer',
    title: `${describeBank(bankLink)} ${isVerified ? 'is verified' : "couldn't be verified"}`,
    body: isVerified ? 'You can add cash now.' : (reason ?? 'Check the numbers and link it again.'),
  });
  publishBankLink(context, bankLink);
}
