import { getNewYorkYear } from '../../domain/time.js';
import { openAccount } from '../../server/accounts/accounts.js';
import { saveGoal } from '../../server/retirement/goals.js';
import { exchangeWithPartner } from '../stack/sync.js';
import { settleTransfer } from '../stack/testUsers.js';
import { daysAgo } from './seedTimes.js';
import { executeOrder } from './trading.js';

async function startRothIra(sandbox, { investor: { userId } }) {
  const { context, clock } = sandbox;
  const account = await context.db.write(() => openAccount(context, userId, 'roth_ira'));
  await exchangeWithPartner(sandbox);

  const saver = { userId, accountId: account.id };
  await settleTransfer(sandbox, saver, 'deposit', 800_00);
  await executeOrder(sandbox, saver, {
    symbol: 'VOO',
    side: 'buy',
    type: 'market',
    amountCents: 650_00,
  });

  const goal = {
    targetCents: 500_000_00,
    targetYear: getNewYorkYear(clock.startMs) + 28,
    monthlyCents: 400_00,
    assumedReturnPct: '7',
  };
  await context.db.write(() => saveGoal(context, account, goal));
}

export const RETIREMENT_STEPS = [{ when: daysAgo(47), run: startRothIra }];
