import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../domain/time.js';
import { ApiError } from '../http/errors.js';

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_KEY_COUNT = 100_000;

/** Counts attempts for each key in a fixed window that opens with the key's first attempt. */
function createWindowCounter(clock, maxCount) {
  const windows = new LRUCache({ maxSize: MAX_KEY_COUNT, sizeCalculation: () => 1 });

  function getWindow(key) {
    const stored = windows.get(key);
    return stored?.endMs > clock.now() ? stored : { count: 0, endMs: clock.now() + WINDOW_MS };
  }

  return {
    getWaitMs(key) {
      const { count, endMs } = getWindow(key);
      return count < maxCount ? 0 : endMs - clock.now();
    },
    incrementCount(key) {
      const { count, endMs } = getWindow(key);
      windows.set(key, { count: count + 1, endMs });
    },
    resetCount: (key) => windows.delete(key),
  };
}

/** An attempt is { email, clientAddress }. Whether the email has an account plays no part. */
function createAttemptLimit(clock, { maxPerEmail, maxPerAddress }) {
  const emailCounter = createWindowCounter(clock, maxPerEmail);
  const addressCounter = createWindowCounter(clock, maxPerAddress);

  return {
    throwIfExceeded({ email, clientAddress }) {
      const waitMs = Math.max(
        emailCounter.getWaitMs(email),
        addressCounter.getWaitMs(clientAddress),
      );
      if (waitMs <= 0) return;
      const minuteCount = Math.ceil(waitMs / MINUTE_MS);
      const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
      const message = `Too many attempts. Try again in ${delay}.`;
      throw new ApiError(429, { code: 'rate_limited', message });
    },
    recordAttempt({ email, clientAddress }) {
      emailCounter.incrementCount(email);
      addressCounter.incrementCount(clientAddress);
    },
    resetEmail: emailCounter.resetCount,
  };
}

// Passwords and codes are counted apart, so that guessing a user's password cannot lock them out.
// Address limits are high, because one address can be a whole office or mobile network.
export function createAttemptLimits(clock) {
  return {
    codeRequests: createAttemptLimit(clock, { maxPerEmail: 5, maxPerAddress: 2000 }),
    codeFailures: createAttemptLimit(clock, { maxPerEmail: 10, maxPerAddress: 1000 }),
    passwordFailures: createAttemptLimit(clock, { maxPerEmail: 10, maxPerAddress: 1000 }),
  };
}
