// Nothing here reads the users table until the mailed code has proved the address.
import { ApiError } from '../http/errors.js';
import { sendCodeMail } from './authMail.js';
import { attemptCode, consumeCode, issueCode } from './oneTimeCodes.js';
import { hashPassword } from './passwords.js';
import { replacePassword, startUserSession } from './passwordSignIn.js';
import { ACCOUNT_EXISTS, INVALID_CODE, NO_ACCOUNT, WRONG_ROLE } from './refusals.js';
import { createUser, findUserByEmail } from './users.js';

export async function requestCode(context, attempt) {
  const { codeRequests } = context.attemptLimits;
  codeRequests.throwIfExceeded(attempt);
  codeRequests.recordAttempt(attempt);
  const code = await context.db.write(() => issueCode(context, attempt.email));
  if (!(await sendCodeMail(context, attempt.email, code))) {
    const message = "We couldn't send the email. Check the address, or try again in a few minutes.";
    throw new ApiError(503, { code: 'mail_unavailable', message });
  }
}

/** Checks the code without consuming it. Resolves to { hasAccount }. */
export async function verifyCode(context, attempt) {
  const { codeFailures } = context.attemptLimits;
  // One synchronous step checks and counts, so parallel guesses cannot exceed either limit.
  const isValid = await context.db.write(() => {
    codeFailures.throwIfExceeded(attempt);
    if (attemptCode(context, attempt)) return true;
    codeFailures.recordAttempt(attempt);
    return false;
  });
  if (!isValid) throw new ApiError(401, INVALID_CODE);

  const user = findUserByEmail(context, attempt.email);
  if (user?.role === 'staff') throw new ApiError(403, WRONG_ROLE.staff);
  return { hasAccount: Boolean(user) };
}

/**
 * Consumes a verified code, in a write of its own so that no later refusal can restore it.
 * Resolves to the address's user, if it has one.
 */
async function redeemCode(context, attempt) {
  const wasConsumed = await context.db.write(() => consumeCode(context, attempt));
  if (!wasConsumed) throw new ApiError(401, INVALID_CODE);
  return findUserByEmail(context, attempt.email);
}

async function redeemCodeAndHashPassword(context, attempt) {
  await verifyCode(context, attempt);
  // Redeemed inside the task, so that a refusal by a full queue leaves the code usable.
  return context.hashQueue.runTask(async () => {
    const user = await redeemCode(context, attempt);
    return { user, passwordHash: await hashPassword(attempt.password) };
  });
}

export async function signInWithCode(context, attempt) {
  await verifyCode(context, attempt);
  const user = await redeemCode(context, attempt);
  if (!user) throw new ApiError(401, NO_ACCOUNT);
  return context.db.write(() => startUserSession(context, user));
}

export async function signUp(context, attempt) {
  const { email } = attempt;
  const { passwordHash } = await redeemCodeAndHashPassword(context, attempt);
  return context.db.write(() => {
    if (findUserByEmail(context, email)) throw new ApiError(409, ACCOUNT_EXISTS);
    return startUserSession(context, createUser(context, { email, passwordHash }));
  });
}

export async function resetPassword(context, attempt) {
  const { user, passwordHash } = await redeemCodeAndHashPassword(context, attempt);
  if (!user) throw new ApiError(401, NO_ACCOUNT);
  return context.db.write(() => {
    replacePassword(context, user, passwordHash);
    return startUserSession(context, user);
  });
}
