import { ApiError } from '../http/errors.js';
import { sendPasswordChangedMail } from './authMail.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { INVALID_CREDENTIALS, WRONG_CURRENT_PASSWORD, WRONG_ROLE } from './refusals.js';
import { findUser, findUserByEmail, serializeUser } from './users.js';

/** Inside a write, creates a session. Returns the reply to a sign-in. */
export function startUserSession({ sessions }, user) {
  return { token: sessions.createSession(user.id), user: serializeUser(user) };
}

/** Inside a write, stores `passwordHash` and ends all of the user's sessions. */
export function replacePassword(context, user, passwordHash) {
  const { db, sessions, attemptLimits } = context;
  db.run('UPDATE users SET passwordHash = ? WHERE id = ?', passwordHash, user.id);
  sessions.deleteUserSessions(user.id);
  db.afterCommit(() => {
    attemptLimits.passwordFailures.resetEmail(user.email);
    sendPasswordChangedMail(context, user.email);
  });
}

/** Resolves to the user with this email and password, or to null after counting the failure. */
function authenticatePassword(context, attempt) {
  const { passwordFailures } = context.attemptLimits;
  passwordFailures.throwIfExceeded(attempt);
  return context.hashQueue.runTask(async () => {
    // Checked again, because parallel guesses are all queued before the first one fails.
    passwordFailures.throwIfExceeded(attempt);
    const user = findUserByEmail(context, attempt.email);
    if (await verifyPassword(attempt.password, user?.passwordHash)) return user;
    passwordFailures.recordAttempt(attempt);
    return null;
  });
}

/** False also when the password was replaced while it was being verified. */
function isStillAuthenticated(context, user) {
  return user !== null && findUser(context, user.id).passwordHash === user.passwordHash;
}

export async function signInWithPassword(context, attempt) {
  const user = await authenticatePassword(context, attempt);
  return context.db.write(() => {
    if (!isStillAuthenticated(context, user)) throw new ApiError(401, INVALID_CREDENTIALS);
    if (attempt.role && attempt.role !== user.role) throw new ApiError(403, WRONG_ROLE[user.role]);
    return startUserSession(context, user);
  });
}

export async function changePassword(
  context,
  userId,
  { currentPassword, newPassword, clientAddress },
) {
  const { email } = findUser(context, userId);
  const user = await authenticatePassword(context, {
    email,
    password: currentPassword,
    clientAddress,
  });
  // Not a 401, which would sign the app out.
  if (!user) throw new ApiError(422, WRONG_CURRENT_PASSWORD);
  const passwordHash = await context.hashQueue.runTask(() => hashPassword(newPassword));
  return context.db.write(() => {
    if (!isStillAuthenticated(context, user)) throw new ApiError(422, WRONG_CURRENT_PASSWORD);
    replacePassword(context, user, passwordHash);
    return startUserSession(context, user);
  });
}
