import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Polls until `predicate` is true, for a server without sandbox controls. A throw counts as false. */
export async function waitUntil(predicate) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  let cause;
  while (Date.now() < deadlineMs) {
    try {
      if (await predicate()) return;
    } catch (error) {
      cause = error;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Predicate was still false after ${TIMEOUT_MS} ms: ${predicate}`, { cause });
}
