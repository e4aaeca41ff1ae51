import { toIsoTime } from '../../domain/time.js';
import { ApiError } from '../../server/http/errors.js';
import { createClockSetting } from './clock.js';

/** The partner's clock changes first, so that no job asks it about a day that it has not ended. */
export async function setClock({ clock, partner }, timeMs, isRunning = clock.isRunning()) {
  const setting = createClockSetting(timeMs, isRunning);
  await partner.setClock(setting);
  clock.saveSetting(setting);
}

async function extendLiveSessions({ db, sessions }, timeMs) {
  await sessions.sweepSessions();
  await db.write(() => db.run('UPDATE sessions SET lastActiveMs = ?', timeMs));
}

/** Moves time forward. A sync then runs what fell due. */
export async function moveClock(sandbox, timeMs, { idle = false } = {}) {
  const nowMs = sandbox.clock.now();
  if (timeMs < nowMs) {
    const message = `The clock only moves forward, and it is already ${toIsoTime(nowMs)}.`;
    throw new ApiError(422, { code: 'clock_backwards', message, field: 'now' });
  }
  if (!idle) await extendLiveSessions(sandbox.context, timeMs);
  await setClock(sandbox, Math.max(timeMs, sandbox.clock.now()));
}
