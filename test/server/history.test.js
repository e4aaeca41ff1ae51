import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { promisify } from 'node:util';
import { ensureHistory, findClose } from '../../server/history/dailyBars.js';
import { importBars } from '../../server/history/importBars.js';
import { PartnerError } from '../../server/partner/errors.js';
import { DEFAULT_NOW, startTestStack } from '../support/testStack.js';

const TODAY = '2027-01-07';
const NEXT_DAY_TIME = '2027-01-08T15:00:00.000Z';
const IMPORT_FILE = 'date,close\n2026-12-14,41.5\n2026-12-16,42.5\n2026-12-17,43.5\n';

let stack;
let api;
beforeEach(async () => {
  stack = await startTestStack({ symbols: ['KO', 'SHIB-USD'], historyYears: 2 });
  await stack.sandbox.post('/sync');
  ({ api } = await stack.createInvestor());
});
afterEach(() => stack.stop());

async function closeTodayAt(price) {
  await stack.sandbox.post('/quotes', { symbol: 'KO', price });
  await stack.sandbox.post('/clock', { now: NEXT_DAY_TIME });
}

async function getPoints(symbol, range) {
  return (await api.get(`/assets/${symbol}/chart?range=${range}`)).points;
}

function runImportCommand(symbol, content) {
  const filePath = join(stack.dataDirectory, 'import.csv');
  writeFileSync(filePath, content);
  return promisify(execFile)(
    process.execPath,
    ['server/history/importCommand.js', '--symbol', symbol, filePath],
    { env: { DATA_DIR: stack.dataDirectory } },
  );
}

test("a finished day's close is stored exactly", async () => {
  await closeTodayAt('61.2345');
  assert.equal(findClose(stack.context, 'KO', TODAY), '61.2345');
});

test('a date without a bar takes the close before it', () => {
  const fridayClose = findClose(stack.context, 'KO', '2026-12-11');
  assert.ok(Number(fridayClose) > 0);
  assert.equal(findClose(stack.context, 'KO', '2026-12-13'), fridayClose);
});

test('a date before the first bar has no close', () => {
  assert.equal(findClose(stack.context, 'KO', '2020-01-01'), null);
});

test('a later download asks only for the new days', async (t) => {
  const { mock } = t.mock.method(stack.context.partner, 'listDailyBars');
  await stack.sandbox.post('/clock', { now: NEXT_DAY_TIME });
  assert.deepEqual(
    mock.calls.map((call) => call.arguments[1].from),
    [TODAY, TODAY],
  );
});

test('a split scales the closes before it and not those after', async () => {
  await closeTodayAt('60');
  await stack.sandbox.post('/splits', { symbol: 'KO', ratio: '4' });
  await stack.sandbox.post('/clock', { now: '2027-01-09T15:00:00.000Z' });
  assert.deepEqual((await getPoints('KO', '1M')).slice(-2), [
    { at: TODAY, price: '15' },
    { at: '2027-01-08', price: '15' },
  ]);
});

test('bars in the unit of an unknown split are refused', async (t) => {
  const page = { splitCount: 1, simulatedFrom: null, bars: [] };
  t.mock.method(stack.context.partner, 'listDailyBars', async () => page);
  await stack.sandbox.post('/clock', { now: NEXT_DAY_TIME });
  await assert.rejects(ensureHistory(stack.context, 'KO'), PartnerError);
});

test('charts serve stored prices while the partner is down', async () => {
  const weekPoints = await getPoints('KO', '1W');
  await stack.sandbox.post('/behaviour', { partnerDown: true });
  await stack.sandbox.post('/clock', { now: NEXT_DAY_TIME });
  assert.deepEqual(await getPoints('KO', '1W'), weekPoints);
  assert.equal((await getPoints('KO', '1M')).at(-1).at, '2027-01-06');
});

test('a range without bars is flat at the last close', async (t) => {
  await closeTodayAt('60');
  const page = { splitCount: 0, simulatedFrom: null, bars: [] };
  t.mock.method(stack.context.partner, 'listDailyBars', async () => page);
  await stack.sandbox.post('/clock', { now: '2027-04-07T15:00:00.000Z' });
  assert.deepEqual(await getPoints('KO', '1M'), [
    { at: '2027-03-06', price: '60' },
    { at: '2027-04-06', price: '60' },
  ]);
});

test('every range has at most 200 points, oldest first, ending at the quote', async () => {
  await stack.sandbox.post('/quotes', { symbol: 'KO', price: '61.5' });
  for (const range of ['1D', '1W', '1M', '1Y', 'ALL']) {
    const points = await getPoints('KO', range);
    const times = points.map(({ at }) => at);
    assert.ok(points.length > 1 && points.length <= 200, range);
    assert.deepEqual(times, [...new Set(times)].sort(), range);
    assert.equal(points.at(-1).price, '61.5', range);
  }
});

test("a stock's 1D chart shows Friday's session on a Sunday", async () => {
  await stack.sandbox.post('/clock', { now: '2027-01-10T15:00:00.000Z' });
  assert.equal((await getPoints('KO', '1D'))[0].at, '2027-01-08T14:30:00.000Z');
});

test("a token's 1D chart covers the New York day", async () => {
  const points = await getPoints('SHIB-USD', '1D');
  assert.deepEqual([points[0].at, points.at(-1).at], ['2027-01-07T05:00:00.000Z', DEFAULT_NOW]);
});

test('a chart of simulated prices says so', async () => {
  assert.equal((await api.get('/assets/KO/chart?range=1Y')).isSimulated, true);
});

test('an unknown chart range gets 400', async () => {
  assert.equal((await api.request('GET', '/assets/KO/chart?range=2D')).status, 400);
});

test("the year's range covers both the bars and the live quote", async () => {
  await closeTodayAt('900');
  await stack.sandbox.post('/quotes', { symbol: 'KO', price: '0.5' });
  const { yearHigh, yearLow } = await api.get('/assets/KO/stats');
  assert.deepEqual([yearHigh, yearLow], ['900', '0.5']);
});

test('an import replaces the bars of its date range in a running server', async () => {
  await getPoints('KO', '1M');
  await runImportCommand('ko', IMPORT_FILE);
  const points = await getPoints('KO', '1M');
  assert.deepEqual(
    points.filter(({ at }) => at >= '2026-12-14' && at <= '2026-12-17').map(({ price }) => price),
    ['41.5', '42.5', '43.5'],
  );
});

test('a repeated import adds nothing', async () => {
  assert.match((await runImportCommand('KO', IMPORT_FILE)).stdout, /3 new or changed/);
  assert.match((await runImportCommand('KO', IMPORT_FILE)).stdout, / 0 new or changed/);
});

test('a failed import changes nothing', async () => {
  const closeBefore = findClose(stack.context, 'KO', '2026-12-14');
  await assert.rejects(runImportCommand('KO', `${IMPORT_FILE}2026-12-18,abc\n`), {
    code: 1,
    stderr: /Line 5: close "abc"/,
  });
  assert.equal(findClose(stack.context, 'KO', '2026-12-14'), closeBefore);
});

test('an import names a symbol that is not in the catalogue', async () => {
  await assert.rejects(runImportCommand('SHIB', IMPORT_FILE), { stderr: /SHIB is not in the/ });
});

test('a later download does not overwrite an imported bar', async () => {
  const bar = { date: TODAY, open: null, high: null, low: null, close: '7', volume: null };
  await stack.context.db.write(() => importBars(stack.context, 'KO', [bar]));
  await closeTodayAt('60');
  assert.equal(findClose(stack.context, 'KO', TODAY), '7');
});
