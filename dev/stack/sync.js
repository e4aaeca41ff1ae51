import { OUTBOX_JOB_NAME } from '../../server/partner/outbox.js';

const EVENTS_JOB_NAME = 'read-events';
// In this order, and before any other job, so that the others see what the partner has to say.
const PARTNER_JOB_NAMES = [OUTBOX_JOB_NAME, EVENTS_JOB_NAME, 'read-quotes'];
// Requests from other clients can keep the database changing for ever.
const MAX_PASS_COUNT = 8;

function getChangeCount({ db }) {
  return db.get('SELECT total_changes() AS changeCount').changeCount;
}

async function repeatUntilQuiet(context, runPass) {
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const changeCount = getChangeCount(context);
    await runPass();
    if (getChangeCount(context) === changeCount) return;
  }
}

/** Sends the queued commands and books the partner's answers, and runs no other job. */
export async function exchangeWithPartner({ context }) {
  await context.scheduler.runJob(OUTBOX_JOB_NAME);
  await context.scheduler.runJob(EVENTS_JOB_NAME);
}

/** Runs the partner's due work and the server's jobs until a pass changes nothing. */
export async function syncSandbox(
  { context, partner, mailer },
  { includeLongRunning = false } = {},
) {
  const { scheduler } = context;
  const jobs = scheduler.listJobs().filter((job) => !job.isLongPoll);
  const partnerJobs = PARTNER_JOB_NAMES.map((name) => jobs.find((job) => job.name === name));
  const quickJobs = jobs.filter((job) => !job.isLongRunning && !partnerJobs.includes(job));
  // A job that fails is not retried, so that syncing ends while the partner is down.
  const failedJobs = new Set();

  async function runJob(job) {
    if (failedJobs.has(job)) return;
    await scheduler.runJob(job.name);
    if (job.failureCount > 0) failedJobs.add(job);
  }

  async function runQuickJobs() {
    await partner.runDueWork();
    for (const job of partnerJobs) await runJob(job);
    await Promise.all(quickJobs.map(runJob));
  }

  await repeatUntilQuiet(context, runQuickJobs);
  if (includeLongRunning) {
    await repeatUntilQuiet(context, async () => {
      for (const job of jobs.filter(({ isLongRunning }) => isLongRunning)) await runJob(job);
      await runQuickJobs();
    });
  }
  await mailer.waitForDeliveries();
}

/** Restarts at once the jobs that are backing off, such as long polls after an outage. */
export function retryFailedJobs({ context: { scheduler } }) {
  for (const job of scheduler.listJobs()) {
    if (job.failureCount > 0) scheduler.runJob(job.name);
  }
}
