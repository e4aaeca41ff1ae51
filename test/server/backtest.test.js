import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { measurePerformance } from '../../server/backtest/performance.js';
import { importBars } from '../../server/history/importBars.js';
import { createRandomBars } from '../support/randomBars.js';
import { startTestStack } from '../support/testStack.js';

const HISTORY = { barCount: 2600, lastDate: '2026-06-30' };
const BARS = createRandomBars({ seed: 1, ...HISTORY });

let stack;
let api;
const storeBars = (symbol, bars) =>
  stack.context.db.write(() => importBars(stack.context, symbol, bars));

before(async () => {
  stack = await startTestStack({ symbols: ['KO', 'INTC', 'SPY'], historyYears: 2 });
  await storeBars('KO', BARS);
  await storeBars('SPY', createRandomBars({ seed: 2, ...HISTORY }));
  ({ api } = await stack.createInvestor());
});
after(() => stack.stop());

/** The ending value as a product of price ratios and fees, without a day-by-day simulation. */
function computeEndCents(bars, { from, to }, trades) {
  const periodBars = bars.filter(({ date }) => date >= from && date <= to);
  const monthCount = new Set(periodBars.map(({ date }) => date.slice(0, 7))).size;
  let amount = 1_000_000 * 0.9995 ** (monthCount - 1);
  for (const { date, side } of trades) {
    const { open, close } = periodBars.find((bar) => bar.date === date);
    const price = open ?? close;
    amount = side === 'buy' ? amount / (price * 1.001) : amount * price * 0.999;
  }
  return Math.round(trades.at(-1).side === 'buy' ? amount * periodBars.at(-1).close : amount);
}

test("the meter's ending value follows from its trades and the bars", async () => {
  const backtest = await api.get('/backtest/KO?from=2021-03-15&to=2025-10-10');
  assert.ok(backtest.trades.length > 4);
  assert.equal(backtest.meter.endCents, computeEndCents(BARS, backtest, backtest.trades));
});

test('buy-and-hold covers exactly the requested dates', async () => {
  const dateRange = { from: '2021-03-15', to: '2025-10-10' };
  const { from, to, hold } = await api.get(`/backtest/KO?${new URLSearchParams(dateRange)}`);
  assert.deepEqual({ from, to }, dateRange);
  assert.equal(hold.endCents, computeEndCents(BARS, dateRange, [{ date: from, side: 'buy' }]));
});

test('a cached backtest gives way to imported closes, which serve as opens', async () => {
  const path = '/backtest/INTC?to=2026-06-30';
  await api.get(path);
  const bars = BARS.map((bar) => ({ ...bar, open: null, high: null, low: null, volume: null }));
  await storeBars('INTC', bars);
  const backtest = await api.get(path);
  assert.equal(backtest.meter.endCents, computeEndCents(bars, backtest, backtest.trades));
});

test('all history runs from the first score to the last finished day', async () => {
  const { from, to } = await api.get('/backtest/KO?from=&to=');
  assert.deepEqual([from, to], [BARS[251].date, '2027-01-06']);
});

test('a named range counts back from the last finished day', async () => {
  assert.equal((await api.get('/backtest/KO?range=5Y')).from, '2022-01-06');
});

test('the curve ends at both ending values', async () => {
  const { to, curve, meter, hold } = await api.get('/backtest/KO');
  assert.deepEqual(curve.at(-1), {
    date: to,
    meterCents: meter.endCents,
    holdCents: hold.endCents,
  });
});

test('the yearly returns compound to the ending value', async () => {
  const { years, startCents, meter } = await api.get('/backtest/KO');
  const endCents = years.reduce(
    (cents, year) => cents * (1 + year.meterReturnPct / 100),
    startCents,
  );
  assert.ok(Math.abs(endCents / meter.endCents - 1) < 0.001);
});

test('a result says from when its prices are simulated', async () => {
  assert.equal((await api.get('/backtest/KO?to=2026-06-30')).simulatedFrom, null);
  assert.equal((await api.get('/backtest/KO')).simulatedFrom, '2026-07-01');
});

test('a split changes no earlier trade', async (t) => {
  // Decades of prices in whole cents have many ties between one day and the next.
  const splitStack = await startTestStack({
    now: '2027-01-12T15:00:00Z',
    symbols: ['MSFT', 'SPY'],
    historyYears: null,
  });
  t.after(splitStack.stop);
  const investor = await splitStack.createInvestor();
  const listTradeDates = async () =>
    (await investor.api.get('/backtest/MSFT')).trades.map(({ date }) => date);
  const expectedDates = await listTradeDates();
  await splitStack.sandbox.post('/splits', { symbol: 'MSFT', ratio: '10' });
  assert.deepEqual(await listTradeDates(), expectedDates);
});

test('performance gives the compound yearly return and the worst fall', () => {
  const dates = ['2020-01-01', '2021-01-01', '2022-01-01', '2024-01-01'];
  const values = Float64Array.of(10_000, 16_000, 12_000, 14_641);
  const { yearlyReturnPct, worstFallPct } = measurePerformance(dates, { values, trades: [] });
  // 1.1⁴ = 1.4641, and 12,000 is 25% under 16,000.
  assert.deepEqual([yearlyReturnPct, worstFallPct], [10, 25]);
});

for (const [path, expectedStatus] of [
  ['/backtest/KO?from=01/02/2020', 400],
  ['/backtest/KO?from=2025-02-30', 400],
  ['/backtest/KO?from=2025-01-02&to=2024-01-02', 400],
  ['/backtest/KO?to=2001-01-02', 422],
  ['/backtest/UNKNOWN', 404],
]) {
  test(`${path} gets ${expectedStatus}`, async () => {
    assert.equal((await api.request('GET', path)).status, expectedStatus);
  });
}
