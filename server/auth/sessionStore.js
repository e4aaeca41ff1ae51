import { hash, randomBytes } from 'node:crypto';
import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/session.js';

const TOKEN_BYTE_COUNT = 32;
const SESSIONS_PER_WRITE = 200;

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

  function deleteIfExpired({ tokenHash }) {
    const session = db.get('SELECT * FROM sessions WHERE tokenHash = ?', tokenHash);
    if (session && isExpired(session)) deleteSession(tokenHash);
  }

  function saveActivity(tokenHashes) {
    for (const tokenHash of tokenHashes) {
      db.run(
        'UPDATE sessions SET lastActiveMs = max(lastActiveMs, ?) WHERE tokenHash = ?',
        unsavedActivityMs.get(tokenHash) ?? 0,
        tokenHash,
      );
      db.afterCommit(() => unsavedActivityMs.delete(tokenHash));
    }
  }

  async function writeInSlices(items, writeSlice) {
    for (let startIndex = 0; startIndex < items.length; startIndex += SESSIONS_PER_WRITE) {
      await db.write(() => writeSlice(items.slice(startIndex, startIndex + SESSIONS_PER_WRITE)));
    }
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

    deleteUserSessions(userId) {
      const sessions = db.all('SELECT tokenHash FROM sessions WHERE userId = ?', userId);
      for (const { tokenHash } of sessions) deleteSession(tokenHash);
    },

    /** Saves recorded activity and deletes expired sessions, in short writes. */
    async sweepSessions() {
      // In key order, so that one write changes neighboring pages.
      await writeInSlices([...unsavedActivityMs.keys()].sort(), saveActivity);
      const idleSessions = db.all(
        'SELECT tokenHash FROM sessions WHERE lastActiveMs <= ?',
        clock.now() - SESSION_IDLE_TIMEOUT_MS,
      );
      await writeInSlices(idleSessions, (slice) => slice.forEach(deleteIfExpired));
    },
  };
}
