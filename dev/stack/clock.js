// A clock setting is { timeMs, runningSinceMs }: the sandbox's time at a system time, which is null
// while the clock stands still. Two processes with the same setting read the same time.
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { getCurrentOrNextSession } from '../../domain/calendar.js';
import { HOUR_MS } from '../../domain/time.js';

const MIN_SESSION_REMAINDER_MS = 2 * HOUR_MS;
// Late enough for a one-day chart to have a shape.
const SESSION_START_OFFSET_MS = 3 * HOUR_MS;

export function createClockSetting(timeMs, isRunning) {
  return { timeMs, runningSinceMs: isRunning ? Date.now() : null };
}

export function readClock({ timeMs, runningSinceMs }) {
  return runningSinceMs === null ? timeMs : timeMs + Math.max(0, Date.now() - runningSinceMs);
}

/** The first time from `timeMs` on that is hours into a trading session, with hours of it left. */
export function findTradingTimeMs(timeMs) {
  const { opensAtMs, closesAtMs } = getCurrentOrNextSession(timeMs);
  const candidateMs = Math.max(timeMs, opensAtMs + SESSION_START_OFFSET_MS);
  const hasHoursLeft = closesAtMs - candidateMs >= MIN_SESSION_REMAINDER_MS;
  return hasHoursLeft ? candidateMs : findTradingTimeMs(closesAtMs);
}

/**
 * Opens the clock stored in `filePath`, or a new one that stands at `freshStartMs`.
 * A running clock also runs while the process is dead, so even a kill cannot set it back.
 */
export function openClock(filePath, freshStartMs) {
  const stored = existsSync(filePath)
    ? JSON.parse(readFileSync(filePath, 'utf8'))
    : { startMs: freshStartMs, setting: createClockSetting(freshStartMs, false) };

  return {
    startMs: stored.startMs,
    now: () => readClock(stored.setting),
    isRunning: () => stored.setting.runningSinceMs !== null,
    getSetting: () => stored.setting,

    saveSetting(setting) {
      stored.setting = setting;
      writeFileSync(`${filePath}.new`, JSON.stringify(stored));
      renameSync(`${filePath}.new`, filePath);
    },
  };
}
