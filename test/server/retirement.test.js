import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestStack } from '../support/testStack.js';

const GOAL = {
  targetCents: 600_000_00,
  targetYear: 2057,
  monthlyCents: 500_00,
  assumedReturnPct: '6.5',
};

let stack;
before(async () => {
  stack = await startTestStack({ symbols: ['AAPL'], historyYears: 0 });
});
after(() => stack.stop());

async function createSaver(options) {
  const { api } = await stack.createInvestor(options);
  const ira = await api.post('/accounts', { type: 'roth_ira' });
  const listGoals = async () => (await api.get('/retirement-goals')).items;
  return { api, ira, listGoals, goalPath: `/accounts/${ira.id}/goal` };
}

test('a saved goal is listed', async () => {
  const { api, ira, goalPath, listGoals } = await createSaver();
  const { id } = await api.put(goalPath, GOAL);
  assert.deepEqual(await listGoals(), [{ ...GOAL, id, accountId: ira.id }]);
});

test('saving again replaces the goal', async () => {
  const { api, goalPath, listGoals } = await createSaver();
  const goal = await api.put(goalPath, GOAL);
  await api.put(goalPath, { ...GOAL, targetYear: 2060 });
  assert.deepEqual(await listGoals(), [{ ...goal, targetYear: 2060 }]);
});

test('a deleted goal is no longer listed', async () => {
  const { api, goalPath, listGoals } = await createSaver();
  await api.put(goalPath, GOAL);
  await api.delete(goalPath);
  assert.deepEqual(await listGoals(), []);
});

test('a personal account takes no goal', async () => {
  const { api, accountId } = await stack.createInvestor();
  await assert.rejects(api.put(`/accounts/${accountId}/goal`, GOAL), /422.*not_an_ira/);
});

test("the monthly contribution is capped by the user's own IRA limit", async () => {
  const goal = { ...GOAL, monthlyCents: 700_00 };
  const younger = await createSaver({ dob: '1990-04-12' });
  const older = await createSaver({ dob: '1970-04-12' });
  await assert.rejects(younger.api.put(younger.goalPath, goal), /422.*ira_limit_exceeded/);
  assert.equal((await older.api.put(older.goalPath, goal)).monthlyCents, 700_00);
});

test("another user's goal cannot be read, changed or deleted", async () => {
  const owner = await createSaver();
  const stranger = await createSaver();
  await owner.api.put(owner.goalPath, GOAL);
  assert.deepEqual(await stranger.listGoals(), []);
  await assert.rejects(stranger.api.put(owner.goalPath, GOAL), /returned 404/);
  await assert.rejects(stranger.api.delete(owner.goalPath), /returned 404/);
});
