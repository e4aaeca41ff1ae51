import { setMaxListeners } from 'node:events';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 5000;

/**
 * Runs background jobs. A job is { name, intervalMs, run, isLongRunning?, isLongPoll? }.
 * `run({ signal })` does whatever is due by context.clock, so an extra run is always harmless.
 * Runs of one job never overlap.
 */
export function createScheduler({ logger }) {
  const jobs = new Map();
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  let isStarted = false;

  function getDelayMs(job) {
    if (job.failureCount === 0) return job.intervalMs;
    return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (job.failureCount - 1));
  }

  async function executeJob(job) {
    job.isQueued = false;
    clearTimeout(job.timer);
    if (shutdown.signal.aborted) return;
    try {
      await job.run({ signal: shutdown.signal });
      if (job.failureCount > 0) logger.info({ job: job.name }, 'Job recovered');
      job.failureCount = 0;
    } catch (error) {
      const isNewFailure = job.failureCount === 0 && !shutdown.signal.aborted;
      if (isNewFailure) logger.error({ err: error, job: job.name }, 'Job failed');
      job.failureCount += 1;
    }
    if (isStarted) job.timer = setTimeout(() => runJob(job.name), getDelayMs(job));
  }

  /** Resolves when a run that began after this call has ended. Failures are logged, not thrown. */
  function runJob(name) {
    const job = jobs.get(name);
    if (!job.isQueued) {
      job.isQueued = true;
      job.lastRun = job.lastRun.then(() => executeJob(job));
    }
    return job.lastRun;
  }

  return {
    runJob,

    addJob(job) {
      jobs.set(job.name, { ...job, failureCount: 0, isQueued: false, lastRun: Promise.resolve() });
    },

    /** Runs a job ahead of its interval, unless it is backing off after a failure. */
    triggerJob(name) {
      if (isStarted && jobs.get(name).failureCount === 0) runJob(name);
    },

    listJobs: () => [...jobs.values()],

    start() {
      isStarted = true;
      for (const name of jobs.keys()) runJob(name);
    },

    async stop() {
      isStarted = false;
      shutdown.abort();
      for (const job of jobs.values()) clearTimeout(job.timer);
      await Promise.all([...jobs.values()].map((job) => job.lastRun));
    },
  };
}
