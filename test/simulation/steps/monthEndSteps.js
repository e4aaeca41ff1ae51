import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { getNewYorkPeriod } from '../../../domain/time.js';
import { postRunAmount } from '../model/monthEnd.js';

const JOB_NAME = 'post-month-end';

/** Staff start a run for a recent month. It may be unfinished, or have been run before. */
export async function startMonthEndRun({ random, model, server, staff, countOutcome }) {
  const period = random.pickItem([...model.months.keys()].slice(-4));
  if (!period) return false;
  const kind = random.pickItem(['interest', 'fee', 'match']);
  const { record } = await server.sendRequest(staff, 'POST', '/runs', { body: { kind, period } });
  assert.equal(Boolean(record), period < getNewYorkPeriod(model.nowMs), `Run for ${period}`);
  if (!record) return countOutcome('run refused: month unfinished');

  const isRepeat = model.runs.some((run) => run.kind === kind && run.period === period);
  if (!isRepeat) model.runs.push({ id: record.id, kind, period, accounts: [...model.accounts] });
  countOutcome(isRepeat ? 'run repeated' : 'run started');
}

export function listUnfinishedRuns(model) {
  return model.runs.filter((run) => run.accounts.length > 0);
}

/** The model takes from the server only how far each run has got. */
function postProcessedAccounts({ model, server }) {
  for (const run of listUnfinishedRuns(model)) {
    const progress = server.db.get('SELECT lastAccountId FROM month_end_runs WHERE id = ?', run.id);
    while (run.accounts[0]?.id <= progress.lastAccountId) {
      postRunAmount(model, run, run.accounts.shift());
    }
  }
}

export async function processMonthEndRuns(round) {
  await round.server.runJob(JOB_NAME);
  postProcessedAccounts(round);
}

export async function interruptMonthEndRun(round) {
  const { model, server, countOutcome } = round;
  if (listUnfinishedRuns(model).length === 0) return false;
  const job = server.runJob(JOB_NAME);
  // One turn of the event loop commits at most one slice.
  await setImmediate();
  server.restart();
  await job;
  postProcessedAccounts(round);
  if (listUnfinishedRuns(model).some((run) => run.accounts.length < model.accounts.length)) {
    countOutcome('run interrupted partway');
  }
}
