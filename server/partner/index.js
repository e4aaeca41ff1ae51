import { SECOND_MS } from '../../domain/time.js';
import { readEvents } from './eventReader.js';
import { addFeedJobs } from './feedJobs.js';
import { OUTBOX_JOB_NAME, sendOutbox } from './outbox.js';

export function registerPartnerLink(context) {
  context.scheduler.addJob({
    name: OUTBOX_JOB_NAME,
    intervalMs: 5 * SECOND_MS,
    run: (options) => sendOutbox(context, options),
  });
  addFeedJobs(context, 'events', (options) => readEvents(context, options));
}
