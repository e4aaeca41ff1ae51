import { ApiError, requireFound } from '../http/errors.js';
import { publishToUser } from '../live/publish.js';

export function findBankLink({ db }, bankLinkId) {
  return db.get('SELECT * FROM bank_links WHERE id = ?', bankLinkId);
}

export function listUserBankLinks({ db }, userId) {
  return db.all(
    'SELECT * FROM bank_links WHERE userId = ? AND removedAt IS NULL ORDER BY id DESC',
    userId,
  );
}

/** The named bank link, or the user's newest verified one when `bankLinkId` is null. */
export function requireVerifiedBankLink(context, userId, bankLinkId) {
  const bankLinks = listUserBankLinks(context, userId);
  const bankLink = bankLinkId
    ? requireFound(
        bankLinks.find(({ id }) => id === bankLinkId),
        'bank account',
      )
    : bankLinks.find(({ status }) => status === 'verified');
  if (bankLink?.status === 'verified') return bankLink;
  const message = 'Link a bank account and wait for it to be verified first.';
  throw new ApiError(422, { code: 'bank_not_verified', message, field: 'bankLinkId' });
}

export function serializeBankLink({ removedAt, ...bankLink }) {
  return bankLink;
}

export function publishBankLink(context, bankLink) {
  publishToUser(context, bankLink.userId, 'bankLink', () => serializeBankLink(bankLink));
}
