import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getGainCents } from '../../domain/portfolio.js';
import { startInvestorScenario } from '../support/investorScenario.js';

/** 10 INTC bought at $100 on January 7, and quoted at $110 on January 8. */
async function startWithGain(testContext) {
  const scenario = await startInvestorScenario(testContext);
  await scenario.executeTrade({ quantity: '10', price: '100' });
  await scenario.moveClock('2027-01-08T11:00');
  await scenario.publishQuote('110');
  return scenario;
}

async function getTotalAndChange(api) {
  const { totalValueCents, todayChangeCents } = await api.get('/dashboard');
  return [totalValueCents, todayChangeCents];
}

async function listChartPoints(api, range) {
  return (await api.get(`/dashboard/chart?range=${range}`)).points;
}

async function listInsightTexts(api) {
  return (await api.get('/dashboard')).insights.map(({ text }) => text);
}

describe("total value and today's change", () => {
  test('a deposit is not a gain', async (t) => {
    const { api, completeTransfer } = await startWithGain(t);
    await completeTransfer({ amountCents: 900_00 });
    assert.deepEqual(await getTotalAndChange(api), [2000_00, 100_00]);
  });

  test('a withdrawal is not a loss', async (t) => {
    const { api, moveClock, completeTransfer } = await startInvestorScenario(t);
    await moveClock('2027-01-08T11:00');
    await completeTransfer({ direction: 'withdrawal', amountCents: 300_00 });
    assert.deepEqual(await getTotalAndChange(api), [700_00, 0]);
  });

  test('the debt from a returned deposit lowers the total and is not a loss', async (t) => {
    const { api, sandbox, completeTransfer, executeTrade } = await startInvestorScenario(t);
    const deposit = await completeTransfer({ amountCents: 500_00 });
    await executeTrade({ quantity: '15', price: '100' });
    await sandbox.post(`/transfers/${deposit.id}/fail`);
    assert.deepEqual(await getTotalAndChange(api), [1000_00, 0]);
  });

  test('shares bought today gain from their fill price, not from the last close', async (t) => {
    const { api, moveClock, executeTrade, publishQuote } = await startInvestorScenario(t);
    await moveClock('2027-01-08T11:00');
    await executeTrade({ quantity: '2', price: '50' });
    await publishQuote('51');
    assert.deepEqual(await getTotalAndChange(api), [1002_00, 2_00]);
  });

  test("Friday's move is not counted again on Saturday", async (t) => {
    const { api, moveClock } = await startWithGain(t);
    await moveClock('2027-01-09T11:00');
    assert.deepEqual(await getTotalAndChange(api), [1100_00, 0]);
  });

  test('the total spans all accounts', async (t) => {
    const { api, sandbox, completeTransfer } = await startInvestorScenario(t);
    const ira = await api.post('/accounts', { type: 'roth_ira' });
    await sandbox.post('/sync');
    await completeTransfer({ accountId: ira.id, amountCents: 250_00 });
    assert.deepEqual(await getTotalAndChange(api), [1250_00, 0]);
  });

  test('a split changes neither figure', async (t) => {
    const { api, sandbox } = await startWithGain(t);
    await sandbox.post('/splits', { symbol: 'INTC', ratio: '10' });
    assert.deepEqual(await getTotalAndChange(api), [1100_00, 100_00]);
  });

  test('a split that waits for an open order changes neither figure', async (t) => {
    const { api, sandbox, placeOrder } = await startWithGain(t);
    await placeOrder({ side: 'sell', quantity: '1', price: '200' });
    await sandbox.post('/behaviour', { holdCancels: true });
    await sandbox.post('/splits', { symbol: 'INTC', ratio: '10' });
    assert.deepEqual(await getTotalAndChange(api), [1100_00, 100_00]);
  });
});

describe('interest and match', () => {
  test('interest counts each finished day of this month at its closing cash', async (t) => {
    const { api, moveClock, completeTransfer } = await startInvestorScenario(t);
    await moveClock('2027-02-11T23:59');
    await completeTransfer({ amountCents: 1000_00 });
    await moveClock('2027-02-21T12:00');
    // (10 × $1,000 + 10 × $2,000) × 0.0375 / 365 = $3.082
    assert.equal((await api.get('/dashboard')).interestThisMonthCents, 3_08);
  });

  test('the match estimate is 10% of the balance over $10,000', async (t) => {
    const { api, completeTransfer } = await startInvestorScenario(t);
    await completeTransfer({ amountCents: 11_000_00 });
    assert.equal((await api.get('/dashboard')).matchEstimateCents, 200_00);
  });
});

describe('chart', () => {
  test("a daily range values each day's position at that day's close", async (t) => {
    const { api, moveClock, executeTrade, publishQuote } = await startWithGain(t);
    await moveClock('2027-01-11T11:00');
    await executeTrade({ side: 'sell', quantity: '5', price: '120' });
    await publishQuote('130');
    const points = await listChartPoints(api, 'ALL');
    assert.deepEqual(
      points.map(({ at, valueCents }) => [at, valueCents]),
      [
        ['2027-01-06', 0],
        ['2027-01-07', 1000_00],
        ['2027-01-08', 1100_00],
        ['2027-01-09', 1100_00],
        ['2027-01-10', 1100_00],
        ['2027-01-11', 600_00 + 650_00],
      ],
    );
  });

  test('every range shows the same gain around a deposit', async (t) => {
    const { api, completeTransfer } = await startWithGain(t);
    await completeTransfer({ amountCents: 900_00 });
    for (const range of ['1D', '1W', '1M', '1Y', 'ALL']) {
      const gains = (await listChartPoints(api, range)).map(getGainCents);
      assert.deepEqual([...new Set(gains)], [0, 100_00], range);
    }
  });

  test('a split leaves past points as they were', async (t) => {
    const { api, sandbox, moveClock } = await startWithGain(t);
    await moveClock('2027-01-11T11:00');
    const listCharts = () =>
      Promise.all(['1D', '1W', 'ALL'].map((range) => listChartPoints(api, range)));
    const expectedCharts = await listCharts();
    await sandbox.post('/splits', { symbol: 'INTC', ratio: '0.01' });
    assert.deepEqual(await listCharts(), expectedCharts);
  });

  test('a long history is sampled at a bounded number of points', async (t) => {
    const { api, moveClock } = await startWithGain(t);
    await moveClock('2027-12-01T11:00');
    assert.equal((await listChartPoints(api, 'ALL')).length, 79);
  });
});

describe('insights', () => {
  test('a holding that the meter rates Sell is pointed out', async (t) => {
    const { stack, api, executeTrade } = await startInvestorScenario(t);
    const { db, scheduler } = stack.context;
    await executeTrade({ quantity: '1', price: '30' });
    await scheduler.stop();
    await db.write(() =>
      db.run("REPLACE INTO meter_scores VALUES ('INTC', -40, 'sell', '', '{}')"),
    );
    assert.deepEqual(await listInsightTexts(api), [
      'INTC is 100% of your holdings',
      'You hold INTC, which the meter rates Sell. This is not financial advice.',
    ]);
  });

  test("they come from the user's holdings, orders and cash", async (t) => {
    const { api, executeTrade, placeOrder, moveClock } = await startInvestorScenario(t);
    await executeTrade({ symbol: 'INTC', quantity: '1', price: '30' });
    await executeTrade({ symbol: 'MSFT', quantity: '1', price: '32' });
    await executeTrade({ symbol: 'KO', quantity: '1', price: '38' });
    await placeOrder({ quantity: '2', price: '25' });
    await moveClock('2027-01-17T11:00');
    assert.deepEqual(await listInsightTexts(api), [
      'Tech is 62% of your holdings',
      'An order from 10 days ago holds $50.00',
      'Cash earned $0.92 this month', // 10 × $900 × 0.0375 / 365
    ]);
  });
});
