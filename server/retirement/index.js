import { goalSchema } from '../../domain/retirement.js';
import { requireUserAccount } from '../accounts/accounts.js';
import { parseInput } from '../http/validation.js';
import { deleteGoal, listUserGoals, saveGoal } from './goals.js';

export function registerRetirement(context, { investor: router }) {
  router.get('/retirement-goals', ({ session }, response) => {
    response.json({ items: listUserGoals(context, session.userId), next: null });
  });

  router.put('/accounts/:id/goal', async ({ session, params, body }, response) => {
    const account = requireUserAccount(context, session.userId, params.id);
    const goal = parseInput(goalSchema, body);
    response.json(await context.db.write(() => saveGoal(context, account, goal)));
  });

  router.delete('/accounts/:id/goal', async ({ session, params }, response) => {
    const account = requireUserAccount(context, session.userId, params.id);
    response.json(await context.db.write(() => deleteGoal(context, account)));
  });
}
