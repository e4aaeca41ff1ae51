import { RUN_KINDS, listFinishedPeriods } from '../../domain/monthEnd.js';
import { createPage, pageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import { findPeriodRun } from '../monthEnd/runs.js';
import { listStaffActions } from './auditLog.js';
import { addKycQueueRoutes, countKycCases } from './kycQueue.js';
import { countOpenRows } from './queues.js';
import { addSetAsideRoutes } from './setAsideRoutes.js';

/** How much work each queue holds. */
function getSummary(context) {
  const [period] = listFinishedPeriods(context.clock.now(), 1);
  const isUnposted = (kind) => findPeriodRun(context, { period, kind })?.status !== 'completed';
  return {
    lastFinishedPeriod: period,
    unpostedRunCount: RUN_KINDS.filter(isUnposted).length,
    kycCaseCount: countKycCases(context),
    differenceCount: countOpenRows(context, 'reconciliation_differences'),
    setAsideEventCount: countOpenRows(context, 'set_aside_events'),
  };
}

export function registerOps(context, { staff: router }) {
  addKycQueueRoutes(context, router);
  addSetAsideRoutes(context, router);

  router.get('/summary', (_request, response) => response.json(getSummary(context)));

  router.get('/staff-actions', ({ query }, response) => {
    const paging = parseInput(pageQuerySchema, query);
    response.json(createPage(listStaffActions(context, paging), paging));
  });
}
