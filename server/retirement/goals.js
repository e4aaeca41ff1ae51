import { checkGoalAccount, listGoalRefusals } from '../../domain/retirement.js';
import { getNewYorkYear } from '../../domain/time.js';
import { createId } from '../db/ids.js';
import { requireFound, throwIfRefused } from '../http/errors.js';
import { getIraContributions } from '../transfers/transferQueries.js';

export function listUserGoals({ db }, userId) {
  return db.all(
    `SELECT goals.* FROM accounts JOIN retirement_goals AS goals ON goals.accountId = accounts.id
     WHERE accounts.userId = ?`,
    userId,
  );
}

/** Inside a write, creates or replaces the one goal that an IRA can have. */
export function saveGoal(context, account, goal) {
  throwIfRefused(checkGoalAccount(account));
  const nowMs = context.clock.now();
  const { limitCents } = getIraContributions(context, account.userId, getNewYorkYear(nowMs));
  const [firstRefusal] = listGoalRefusals(goal, { nowMs, yearlyLimitCents: limitCents });
  throwIfRefused(firstRefusal);
  return context.db.get(
    `INSERT INTO retirement_goals
     VALUES (:id, :accountId, :targetCents, :targetYear, :monthlyCents, :assumedReturnPct)
     ON CONFLICT (accountId) DO UPDATE SET targetCents = :targetCents, targetYear = :targetYear,
       monthlyCents = :monthlyCents, assumedReturnPct = :assumedReturnPct
     RETURNING *`,
    { ...goal, id: createId(), accountId: account.id },
  );
}

export function deleteGoal({ db }, account) {
  const goal = db.get('DELETE FROM retirement_goals WHERE accountId = ? RETURNING *', account.id);
  return requireFound(goal, 'goal');
}
