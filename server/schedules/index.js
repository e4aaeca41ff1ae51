import { z } from 'zod';
import { scheduleRequestSchema } from '../../domain/schedules.js';
import { MINUTE_MS } from '../../domain/time.js';
import { createOffsetPage, offsetPageQuerySchema } from '../http/paging.js';
import { addSubmissionRoutes } from '../http/submissionRoutes.js';
import { parseInput } from '../http/validation.js';
import { cancelSchedule, createSchedule, updateSchedule } from './editSchedule.js';
import { pauseAfterRepeatedFailures, pauseSchedulesOfBank } from './pauseSchedule.js';
import { runDueSchedules } from './runSchedules.js';
import {
  findSchedule,
  listUserSchedules,
  requireUserSchedule,
  serializeSchedule,
} from './scheduleQueries.js';

// The other fields are validated after they are merged into the stored terms.
const scheduleChangesSchema = z.looseObject({ active: z.boolean().optional() });

function addScheduleRoutes(context, router) {
  router.get('/schedules', ({ session, query }, response) => {
    const paging = parseInput(offsetPageQuerySchema, query);
    const schedules = listUserSchedules(context, session.userId);
    response.json(createOffsetPage(schedules, paging, serializeSchedule));
  });

  addSubmissionRoutes(context, router, {
    kind: 'schedule',
    schema: scheduleRequestSchema,
    createRecord: createSchedule,
    findRecord: findSchedule,
    serializeRecord: (_context, schedule) => serializeSchedule(schedule),
  });

  router.patch('/schedules/:id', async ({ session, params, body }, response) => {
    const changes = parseInput(scheduleChangesSchema, body);
    const schedule = await context.db.write(() =>
      updateSchedule(context, requireUserSchedule(context, session.userId, params.id), changes),
    );
    response.json(serializeSchedule(schedule));
  });

  router.delete('/schedules/:id', async ({ session, params }, response) => {
    const schedule = await context.db.write(() =>
      cancelSchedule(context, requireUserSchedule(context, session.userId, params.id)),
    );
    response.json(serializeSchedule(schedule));
  });
}

export function registerSchedules(context, routers) {
  addScheduleRoutes(context, routers.investor);
  context.events.on('transferEnded', (transfer) => pauseAfterRepeatedFailures(context, transfer));
  context.events.on('bankLinkRemoved', (bankLink) => pauseSchedulesOfBank(context, bankLink));
  context.scheduler.addJob({
    name: 'run-schedules',
    intervalMs: MINUTE_MS,
    run: (options) => runDueSchedules(context, options),
  });
}
