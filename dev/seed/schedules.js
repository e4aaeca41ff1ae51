import { scheduleRequestSchema } from '../../domain/schedules.js';
import { createSchedule } from '../../server/schedules/editSchedule.js';
import { atStart } from './seedTimes.js';

function createWeeklyDeposit({ context }, { investor: { userId, accountId } }) {
  const terms = scheduleRequestSchema.parse({
    accountId,
    amountCents: 25_00,
    frequency: 'weekly',
    dayOfWeek: 1,
  });
  return context.db.write(() => createSchedule(context, userId, terms));
}

export const SCHEDULE_STEPS = [{ when: atStart, run: createWeeklyDeposit }];
