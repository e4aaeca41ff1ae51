import { toIsoTime } from '../domain/time.js';

export const systemClock = { now: () => Date.now() };

export function getNowIso({ clock }) {
  return toIsoTime(clock.now());
}
