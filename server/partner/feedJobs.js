import { SECOND_MS } from '../../domain/time.js';

const LONG_POLL_WAIT_MS = 25 * SECOND_MS;

/**
 * Follows a partner feed with a long poll, which is prompt, and with a plain read, which limits
 * the delay when the long poll's connection has silently died.
 */
export function addFeedJobs({ scheduler }, feedName, readFeed) {
  scheduler.addJob({ name: `read-${feedName}`, intervalMs: 10 * SECOND_MS, run: readFeed });
  scheduler.addJob({
    name: `long-poll-${feedName}`,
    intervalMs: 0,
    isLongPoll: true,
    run: ({ signal }) => readFeed({ signal, waitMs: LONG_POLL_WAIT_MS }),
  });
}
