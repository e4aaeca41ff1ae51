import { resolutionSchema } from '../../domain/reconciliation.js';
import { MINUTE_MS } from '../../domain/time.js';
import { parseInput } from '../http/validation.js';
import { recordStaffAction } from '../ops/auditLog.js';
import { createQueueHandler } from '../ops/queues.js';
import { resolveDifference, serializeDifference } from './differences.js';
import {
  RECONCILIATION_JOB_NAME,
  findLatestReconciliation,
  reconcileIfDue,
  startReconciliation,
} from './reconcile.js';

export function registerReconciliation(context, { staff: router }) {
  const { db, scheduler } = context;

  router.get('/reconciliations/latest', (_request, response) => {
    response.json(findLatestReconciliation(context) ?? null);
  });

  router.post('/reconciliations', async ({ session }, response) => {
    const reconciliation = await db.write(() => {
      recordStaffAction(context, {
        staffId: session.userId,
        action: 'reconciliation_started',
        description: 'Started a reconciliation',
      });
      return startReconciliation(context);
    });
    scheduler.triggerJob(RECONCILIATION_JOB_NAME);
    response.json(reconciliation);
  });

  router.get(
    '/differences',
    createQueueHandler(context, 'reconciliation_differences', serializeDifference),
  );

  router.post('/differences/:id/resolve', async ({ body, params, session }, response) => {
    const { note } = parseInput(resolutionSchema, body);
    const resolution = { id: params.id, note, staffId: session.userId };
    response.json(await db.write(() => resolveDifference(context, resolution)));
  });

  scheduler.addJob({
    name: RECONCILIATION_JOB_NAME,
    intervalMs: MINUTE_MS,
    isLongRunning: true,
    run: (options) => reconcileIfDue(context, options),
  });
}
