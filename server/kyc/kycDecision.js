import { listUserAccounts, openAccount } from '../accounts/accounts.js';
import { findUser } from '../auth/users.js';
import { getNowIso } from '../clock.js';
import { publishToUser } from '../live/publish.js';
import { InvalidEventError } from '../partner/errors.js';

const KYC_STATES_BY_STATUS = { pending: 'pending_kyc', approved: 'approved', rejected: 'rejected' };

export function serializeKycStatus({ settings }, { kycState, kycReason }) {
  const reason = kycState === 'rejected' ? kycReason : undefined;
  return { kycState, reason, supportEmail: settings.supportEmail };
}

/**
 * Inside a write, stores the partner's identity decision, and opens the personal account on
 * approval. A decision whose `revision` is not newer than the stored one changes nothing.
 */
export function applyKycDecision(context, userId, { status, reason = null, revision }) {
  const user = context.db.get(
    `UPDATE users SET kycState = :kycState, kycReason = :reason, kycRevision = :revision,
       kycUpdatedAt = :now
     WHERE id = :userId AND kycRevision < :revision RETURNING *`,
    { userId, kycState: KYC_STATES_BY_STATUS[status], reason, revision, now: getNowIso(context) },
  );
  if (!user) return;
  if (status === 'approved' && listUserAccounts(context, userId).length === 0) {
    openAccount(context, userId, 'individual');
  }
  publishToUser(context, userId, 'kyc', () => serializeKycStatus(context, user));
}

export function handleCustomerUpdated(context, { customerId, ...decision }) {
  if (!findUser(context, customerId)?.legalName) {
    throw new InvalidEventError('unknown_customer', `Customer ${customerId} is unknown`);
  }
  applyKycDecision(context, customerId, decision);
}
