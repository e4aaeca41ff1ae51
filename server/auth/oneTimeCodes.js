// Every function here runs inside a write.
import { hash, randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../domain/credentials.js';
import { MINUTE_MS } from '../../domain/time.js';

const MAX_ATTEMPT_COUNT = 5;

function hashCode(email, code) {
  return hash('sha256', `${email}:${code}`, 'base64url');
}

/** Returns a new code, which replaces any earlier one for `email`. */
export function issueCode({ db, clock }, email) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  db.run(
    'REPLACE INTO one_time_codes (email, codeHash, expiresAtMs) VALUES (?, ?, ?)',
    email,
    hashCode(email, code),
    clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  );
  return code;
}

/** Returns whether `code` is valid, and counts a wrong guess. Throwing would roll the count back. */
export function attemptCode({ db, clock }, { email, code }) {
  const stored = db.get(
    'SELECT codeHash FROM one_time_codes WHERE email = ? AND expiresAtMs > ? AND failureCount < ?',
    email,
    clock.now(),
    MAX_ATTEMPT_COUNT,
  );
  if (stored?.codeHash === hashCode(email, code)) return true;
  db.run('UPDATE one_time_codes SET failureCount = failureCount + 1 WHERE email = ?', email);
  return false;
}

/** Deletes a code that attemptCode accepted. Returns false if it has since been used or replaced. */
export function consumeCode({ db }, { email, code }) {
  const { changes } = db.run(
    'DELETE FROM one_time_codes WHERE email = ? AND codeHash = ?',
    email,
    hashCode(email, code),
  );
  return changes > 0;
}

export function deleteExpiredCodes({ db, clock }) {
  db.run('DELETE FROM one_time_codes WHERE expiresAtMs <= ?', clock.now());
}
