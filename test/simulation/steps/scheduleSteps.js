import assert from 'node:assert/strict';
import { addTransfer, findTransferRefusal } from '../model/transfers.js';
import { submitRequest } from './submissions.js';

function activateSchedule(schedule) {
  return Object.assign(schedule, { isActive: true, dueDateCount: 0, debits: [] });
}

async function createSchedule(round, account) {
  const { random, model } = round;
  const terms = {
    amountCents: random.pickInteger(5_00, account.investor.maxDepositCents),
    frequency: random.pickItem(['weekly', 'weekly', 'monthly']),
    dayOfWeek: random.pickInteger(1, 7),
    dayOfMonth: random.pickInteger(1, 28),
  };
  const { record } = await submitRequest(round, account, '/schedules', terms);
  model.schedules.push(activateSchedule({ ...terms, id: record.id, account }));
}

/** Gives an investor a schedule, or else pauses or resumes the one that they have. */
export async function editSchedule(round) {
  const { random, model, server } = round;
  const account = random.pickItem(model.accounts);
  const { investor } = account;
  const schedule = model.schedules.find((candidate) => candidate.account.investor === investor);
  if (!schedule) return createSchedule(round, account);

  const active = random.pickBoolean(85);
  await server.sendRequest(investor, 'PATCH', `/schedules/${schedule.id}`, { body: { active } });
  if (active && !schedule.isActive) activateSchedule(schedule);
  schedule.isActive = active;
}

async function recordDebit({ model, server, countOutcome }, schedule) {
  const { account, amountCents } = schedule;
  const terms = { account, direction: 'deposit', amountCents, schedule };
  if (findTransferRefusal(model, terms)) return countOutcome('schedule skipped at the IRA limit');

  const query = { limit: '1' };
  const { record } = await server.sendRequest(account.investor, 'GET', '/transfers', { query });
  const [transfer] = record.items;
  const isNewDebit = transfer?.scheduleId === schedule.id && !model.transfers.has(transfer.id);
  assert.ok(isNewDebit, 'A due schedule made no debit');
  addTransfer(model, { ...terms, id: transfer.id });
  countOutcome(`schedule debited${schedule.dueDateCount > 1 ? ' once for several dates' : ''}`);
}

export async function runSchedules(round) {
  await round.server.runJob('run-schedules');
  for (const schedule of round.model.schedules) {
    if (schedule.isActive && schedule.dueDateCount > 0) await recordDebit(round, schedule);
    schedule.dueDateCount = 0;
  }
}
