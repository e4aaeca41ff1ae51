import { setClock } from '../stack/moveClock.js';
import { syncSandbox } from '../stack/sync.js';
import { createInvestor, createStaff } from '../stack/testUsers.js';
import { HISTORY_DAY_COUNT, daysAgo } from './seedTimes.js';
import { SEED_STEPS } from './steps.js';
import { TEST_LOGINS } from './testLogins.js';

async function advanceTo(sandbox, timeMs) {
  if (timeMs === sandbox.clock.now()) return;
  await setClock(sandbox, timeMs);
  await syncSandbox(sandbox);
}

/** On an empty database, sets the clock back, and plays the seed steps up to its fresh-start value. */
export async function seedSandbox(sandbox) {
  const { startMs } = sandbox.clock;
  const timedSteps = SEED_STEPS.flatMap(({ when, run }) =>
    when(startMs).map((timeMs) => ({ timeMs, run })),
  ).sort((first, second) => first.timeMs - second.timeMs);

  const [firstMs] = daysAgo(HISTORY_DAY_COUNT)(startMs);
  await advanceTo(sandbox, firstMs);
  const users = {
    investor: await createInvestor(sandbox, TEST_LOGINS.investor),
    newcomer: await createInvestor(sandbox, TEST_LOGINS.newcomer),
    staff: await createStaff(sandbox, TEST_LOGINS.staff),
  };
  for (const { timeMs, run } of timedSteps) {
    await advanceTo(sandbox, Math.min(timeMs, startMs));
    await run(sandbox, users);
  }
  await advanceTo(sandbox, startMs);
}
