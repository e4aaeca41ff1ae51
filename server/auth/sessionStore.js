import { hash, randomBytes } from 'node:crypto';
import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/session.js';

const TOKEN_BYTE_COUNT = 32;

function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

export function createSessionStore({ db, clock, sockets }) {
  // Activity is saved in batches so that reads need no commit. A crash can only shorten a session.
  const unsavedActivityMs = new Map();

  function isExpired({ tokenHash, lastActiveMs }) {
    const latestActivityMs = Math.max(lastActiveMs, unsavedActivityMs.get(tokenHash) ?? 0);
    return clock.now() - latestActivityMs >= SESSION_IDLE_TIMEOUT_MS;
  }

  function deleteSession(tokenHash) {
    db.run('DELETE FROM sessions WHERE tokenHash = ?', tokenHash);
    db.afterCommit(() => sockets.disconnectSession(tokenHash));
  }

  return {
    deleteSession,

    /** Returns the bearer token. Only its hash is stored. */
    createSession(userId) {
      const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
      db.run('INSERT INTO sessions VALUES (?, ?, ?)', hashToken(token), userId, clock.now());
      return token;
    },

    /** Returns { tokenHash, userId, role, kycState } for a live session, or null. */
    findSession(token) {
      const session = db.get(
        `SELECT tokenHash, lastActiveMs, userId, role, kycState
         FROM sessions JOIN users ON users.id = userId WHERE tokenHash = ?`,
        hashToken(token),
      );
      return session && !isExpired(session) ? session : null;
    },

    recordActivity(tokenHash) {
      unsavedActivityMs.set(tokenHash, clock.now());
    },

    saveActivity() {
      for (const [tokenHash, activityMs] of unsavedActivityMs) {
        db.run(
          'UPDATE sessions SET lastActiveMs = max(lastActiveMs, ?) WHERE tokenHash = ?',
          activityMs,
          tokenHash,
        );
      }
      db.afterCommit(() => unsavedActivityMs.clear());
    },

    deleteUserSessions(userId) {
      const sessions = db.all('SELECT tokenHash FROM sessions WHERE userId = ?', userId);
      for (const { tokenHash } of sessions) deleteSession(tokenHash);
    },

    deleteExpiredSessions() {
      const idleSessions = db.all(
        'SELECT tokenHash, lastActiveMs FROM sessions WHERE lastActiveMs <= ?',
        clock.now() - SESSION_IDLE_TIMEOUT_MS,
      );
      for (const { tokenHash } of idleSessions.filter(isExpired)) deleteSession(tokenHash);
    },
  };
}
