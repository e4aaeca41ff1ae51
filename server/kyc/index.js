import { checkAdult, kycRequestSchema } from '../../domain/identity.js';
import { findUser } from '../auth/users.js';
import { ApiError, throwIfRefused } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { applyKycDecision, handleCustomerUpdated, serializeKycStatus } from './kycDecision.js';

const ALREADY_SUBMITTED = {
  code: 'kyc_already_submitted',
  message: 'We already have your details. Contact support to change them.',
};
const IN_PROGRESS = {
  code: 'kyc_in_progress',
  message: "We're still sending your details. Try again in a moment.",
};

function saveProfile(context, userId, { ssn, address, ...profile }) {
  const user = context.db.get(
    `UPDATE users SET legalName = :legalName, dob = :dob, ssnLast4 = :ssnLast4,
       addressJson = :addressJson, employment = :employment, riskTolerance = :riskTolerance
     WHERE id = :userId AND kycState = 'none' RETURNING *`,
    { ...profile, userId, ssnLast4: ssn.slice(-4), addressJson: JSON.stringify(address) },
  );
  if (!user) throw new ApiError(409, ALREADY_SUBMITTED);
  return user;
}

// The partner is called directly, because the outbox would store the SSN.
async function submitIdentity(context, userId, identity) {
  const { db, partner } = context;
  // Saved first, because a 'customer.updated' event can overtake the partner's reply.
  const { email } = await db.write(() => saveProfile(context, userId, identity));
  const customer = await partner.submitCustomer(userId, { ...identity, email });
  await db.write(() => {
    db.run('UPDATE users SET brokerCustomerId = ? WHERE id = ?', customer.brokerCustomerId, userId);
    applyKycDecision(context, userId, customer);
  });
}

export function registerKyc(context, { investor: router }) {
  // One submission a user at a time, so that the stored profile is the one that was checked.
  const submittingUserIds = new Set();
  const getKycStatus = (userId) => serializeKycStatus(context, findUser(context, userId));

  router.post('/kyc', async ({ session: { userId }, body }, response) => {
    const identity = parseInput(kycRequestSchema, body);
    throwIfRefused(checkAdult(identity.dob, context.clock.now()));
    if (submittingUserIds.has(userId)) throw new ApiError(409, IN_PROGRESS);
    submittingUserIds.add(userId);
    try {
      await submitIdentity(context, userId, identity);
    } finally {
      submittingUserIds.delete(userId);
    }
    response.json(getKycStatus(userId));
  });

  router.get('/kyc/status', ({ session }, response) => {
    response.json(getKycStatus(session.userId));
  });

  context.partnerEventHandlers.set('customer.updated', handleCustomerUpdated);
}
