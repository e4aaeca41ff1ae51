import { findUser } from '../auth/users.js';
import { getNowIso } from '../clock.js';
import { ApiError, requireFound } from '../http/errors.js';
import { createPage, pageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import { applyKycDecision, serializeKycStatus } from '../kyc/kycDecision.js';
import { publishToUser } from '../live/publish.js';
import { createNotice } from '../notices/createNotice.js';
import { recordStaffAction } from './auditLog.js';

// Repeats the condition of the index users_awaiting_review, so that it is used.
const IS_IN_QUEUE = "kycState IN ('pending_kyc', 'rejected')";

const RESUBMISSION_NOTICE = {
  kind: 'account',
  title: 'You can send your details again',
  body: 'Sign in to Truepenny and check your name, date of birth and Social Security number, so that we can verify your identity.',
};

export function countKycCases({ db }) {
  return db.get(`SELECT count(*) AS caseCount FROM users WHERE ${IS_IN_QUEUE}`).caseCount;
}

function serializeKycCase(user) {
  const { id, email, legalName, dob, ssnLast4, kycState, kycReason, kycUpdatedAt } = user;
  return { id, email, legalName, dob, ssnLast4, kycState, reason: kycReason, kycUpdatedAt };
}

function requireKycCase(context, userId, expectedStates) {
  const user = requireFound(findUser(context, userId), 'customer');
  if (expectedStates.includes(user.kycState)) return user;
  const message = "That can't be done in the current state of this identity check.";
  throw new ApiError(409, { code: 'kyc_state_changed', message });
}

async function requestPartnerReview(context, { userId, staffId }) {
  const { email } = requireKycCase(context, userId, ['pending_kyc', 'rejected']);
  const decision = await context.partner.reviewCustomer(userId);
  await context.db.write(() => {
    // If the case was reopened during the call, the user may be sending other details.
    if (findUser(context, userId).kycState !== 'none') applyKycDecision(context, userId, decision);
    const description = `Asked the partner to check ${email} again: ${decision.status}`;
    recordStaffAction(context, { staffId, action: 'kyc_reviewed', description });
  });
}

function allowResubmission(context, { userId, staffId }) {
  const { db } = context;
  return db.write(() => {
    requireKycCase(context, userId, ['rejected']);
    const user = db.get(
      "UPDATE users SET kycState = 'none', kycReason = NULL, kycUpdatedAt = ? WHERE id = ? RETURNING *",
      getNowIso(context),
      userId,
    );
    createNotice(context, { ...RESUBMISSION_NOTICE, userId });
    publishToUser(context, userId, 'kyc', () => serializeKycStatus(context, user));
    const description = `Let ${user.email} resubmit their identity details`;
    recordStaffAction(context, { staffId, action: 'kyc_reopened', description });
  });
}

export function addKycQueueRoutes(context, router) {
  function createActionHandler(runAction) {
    return async ({ params: { userId }, session }, response) => {
      await runAction(context, { userId, staffId: session.userId });
      response.json(serializeKycCase(findUser(context, userId)));
    };
  }

  router.get('/kyc', ({ query }, response) => {
    const paging = parseInput(pageQuerySchema, query);
    const users = context.db.all(
      `SELECT * FROM users WHERE ${IS_IN_QUEUE} AND id < :cursor ORDER BY id DESC LIMIT :limit + 1`,
      paging,
    );
    response.json(createPage(users, paging, serializeKycCase));
  });
  router.post('/kyc/:userId/review', createActionHandler(requestPartnerReview));
  router.post('/kyc/:userId/reopen', createActionHandler(allowResubmission));
}
