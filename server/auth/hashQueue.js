import pLimit from 'p-limit';
import { ApiError } from '../http/errors.js';

export const MAX_QUEUED_HASH_COUNT = 64;

/** Runs password hashing one task at a time, so that a burst of sign-ins leaves a core free. */
export function createHashQueue() {
  const limitConcurrency = pLimit(1);
  return {
    async runTask(task) {
      if (limitConcurrency.pendingCount >= MAX_QUEUED_HASH_COUNT) {
        const message = 'A lot of people are signing in. Try again in a moment.';
        throw new ApiError(429, { code: 'sign_in_busy', message });
      }
      return limitConcurrency(task);
    },
  };
}
