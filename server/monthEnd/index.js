import { z } from 'zod';
import { RUN_KINDS } from '../../domain/monthEnd.js';
import { SECOND_MS } from '../../domain/time.js';
import { requireFound } from '../http/errors.js';
import { createPage, pageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import { getMatchStatus, setLifeCover } from './matchStatus.js';
import { processUnfinishedRuns } from './processRuns.js';
import {
  MONTH_END_JOB_NAME,
  findPeriodRun,
  findRun,
  listRuns,
  serializeRun,
  startPreview,
  startRun,
} from './runs.js';

const PERIOD_MESSAGE = 'period must be a month, like 2027-01.';
const monthSchema = z.object({
  period: z.string(PERIOD_MESSAGE).regex(/^2\d{3}-(0[1-9]|1[0-2])$/, PERIOD_MESSAGE),
});
const runRequestSchema = monthSchema.extend({
  kind: z.enum(RUN_KINDS, 'kind must be interest, fee or match.'),
});
const lifeCoverSchema = z.object({ enrolled: z.boolean('enrolled must be true or false.') });

function addStaffRoutes(context, router) {
  const serialize = (run) => (run ? serializeRun(context, run) : null);

  function createStartHandler(start) {
    return async ({ body, session }, response) => {
      const request = { ...parseInput(runRequestSchema, body), staffId: session.userId };
      response.json(serialize(await context.db.write(() => start(context, request))));
    };
  }

  router.post('/runs', createStartHandler(startRun));
  router.post('/run-previews', createStartHandler(startPreview));

  router.get('/runs', ({ query }, response) => {
    const paging = parseInput(pageQuerySchema, query);
    response.json(createPage(listRuns(context, paging), paging, serialize));
  });

  router.get('/runs/:id', ({ params }, response) => {
    response.json(serialize(requireFound(findRun(context, params.id), 'run')));
  });

  router.get('/months/:period', ({ params }, response) => {
    const { period } = parseInput(monthSchema, params);
    const items = RUN_KINDS.map((kind) => ({
      kind,
      period,
      run: serialize(findPeriodRun(context, { period, kind })),
      preview: serialize(findPeriodRun(context, { period, kind, isPreview: true })),
    }));
    response.json({ items, next: null });
  });
}

function addInvestorRoutes(context, router) {
  router.get('/match', ({ session }, response) => {
    response.json(getMatchStatus(context, session.userId));
  });

  router.put('/match/life-cover', async ({ body, session }, response) => {
    const { enrolled } = parseInput(lifeCoverSchema, body);
    await context.db.write(() => setLifeCover(context, session.userId, enrolled));
    response.json(getMatchStatus(context, session.userId));
  });
}

export function registerMonthEnd(context, routers) {
  addStaffRoutes(context, routers.staff);
  addInvestorRoutes(context, routers.investor);
  context.scheduler.addJob({
    name: MONTH_END_JOB_NAME,
    intervalMs: 15 * SECOND_MS,
    isLongRunning: true,
    run: (options) => processUnfinishedRuns(context, options),
  });
}
