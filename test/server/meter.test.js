import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { getMeterLabel } from '../../domain/meter.js';
import { importBars } from '../../server/history/importBars.js';
import { createRandomBars } from '../support/randomBars.js';
import { DEFAULT_NOW, startTestStack } from '../support/testStack.js';

const NEXT_HOUR = '2027-01-07T16:00:00.000Z';

let stack;
let api;
beforeEach(async () => {
  stack = await startTestStack({ symbols: ['KO', 'SPY', 'BTC-USD'], historyYears: 2 });
  await stack.sandbox.post('/sync');
  ({ api } = await stack.createInvestor());
});
afterEach(() => stack.stop());

const getComputedAt = async (symbol) => (await api.get(`/meter/${symbol}`)).computedAt;

/** Applies `sql` to the stored scores, and returns the label changes that the next run emits. */
async function collectLabelChanges(sql) {
  const { db, events } = stack.context;
  const changes = [];
  events.on('meterLabelChanged', (change) => changes.push(change));
  await db.write(() => db.run(sql));
  await stack.sandbox.post('/sync');
  return changes;
}

test('a score has its label, and its factors by absolute contribution', async () => {
  const { symbol, score, label, factors } = await api.get('/meter/ko');
  const magnitudes = factors.map(({ contribution }) => Math.abs(contribution));
  assert.deepEqual([symbol, label], ['KO', getMeterLabel(score)]);
  assert.ok(new Set(factors.map(({ name }) => name)).size > 60);
  assert.deepEqual(
    magnitudes,
    magnitudes.toSorted((first, second) => second - first),
  );
});

test('the list has the score of every asset', async () => {
  const list = await api.get('/meter');
  const scores = await Promise.all(
    ['BTC-USD', 'KO', 'SPY'].map((name) => api.get(`/meter/${name}`)),
  );
  const items = scores.map(({ symbol, score, label }) => ({ symbol, score, label }));
  assert.deepEqual(list, { items, next: null });
});

test('a new quote reaches the score at the next hour', async () => {
  const getDayReturn = async () =>
    (await api.get('/meter/KO')).factors.find(({ id }) => id === 'return_1').value;
  const valueBefore = await getDayReturn();
  await stack.sandbox.post('/quotes', { symbol: 'KO', price: '200' });
  assert.equal(await getDayReturn(), valueBefore);
  await stack.sandbox.post('/clock', { now: NEXT_HOUR });
  assert.equal(await getDayReturn(), 3);
});

test('on a Saturday a token is scored hourly and a stock once', async () => {
  const [firstTime, secondTime] = ['2027-01-09T15:00:00.000Z', '2027-01-09T16:00:00.000Z'];
  await stack.sandbox.post('/clock', { now: firstTime });
  await stack.sandbox.post('/clock', { now: secondTime });
  assert.equal(await getComputedAt('BTC-USD'), secondTime);
  assert.equal(await getComputedAt('KO'), firstTime);
});

test('a split leaves the score unchanged', async () => {
  const { score } = await api.get('/meter/KO');
  await stack.sandbox.post('/splits', { symbol: 'KO', ratio: '10' });
  assert.equal((await api.get('/meter/KO')).score, score);
});

test('an import changes the factors at once', async () => {
  const { factors } = await api.get('/meter/KO');
  const bars = createRandomBars({ seed: 1, barCount: 300 });
  await stack.context.db.write(() => importBars(stack.context, 'KO', bars));
  assert.notDeepEqual((await api.get('/meter/KO')).factors, factors);
});

test('the stored score is served while the partner is down', async () => {
  await stack.sandbox.post('/behaviour', { partnerDown: true });
  await stack.sandbox.post('/clock', { now: '2027-01-08T15:00:00.000Z' });
  assert.equal(await getComputedAt('KO'), DEFAULT_NOW);
});

test('a changed label is emitted once', async () => {
  const { score, label } = await api.get('/meter/KO');
  const previousLabel = label === 'sell' ? 'buy' : 'sell';
  const changes = await collectLabelChanges(
    `UPDATE meter_scores SET inputVersion = '', label = '${previousLabel}' WHERE symbol = 'KO'`,
  );
  assert.deepEqual(changes, [{ symbol: 'KO', previousLabel, label, score }]);
});

test('an unchanged label is not emitted', async () => {
  assert.deepEqual(await collectLabelChanges("UPDATE meter_scores SET inputVersion = ''"), []);
});

test('a first score is not a label change', async () => {
  assert.deepEqual(await collectLabelChanges('DELETE FROM meter_scores'), []);
  assert.equal((await api.get('/meter')).items.length, 3);
});

test('too little history has a message and no label', async () => {
  await stack.stop();
  stack = await startTestStack({ symbols: ['KO'], historyYears: 0 });
  const investor = await stack.createInvestor();
  const { score, label, message } = await investor.api.get('/meter/KO');
  assert.deepEqual([score, label, message], [null, null, 'Not enough history']);
});
