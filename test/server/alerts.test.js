import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_ALERTS_PER_USER } from '../../domain/alerts.js';
import { createAlert } from '../../server/alerts/alerts.js';
import { startInvestorScenario } from '../support/investorScenario.js';

const ABOVE_50 = { symbol: 'INTC', kind: 'price_above', threshold: '50' };
const MOVE_5_PCT = { symbol: 'INTC', kind: 'day_move_pct', threshold: '5' };
const SIGNAL = { symbol: 'BTC-USD', kind: 'signal_change' };

/** On January 8 at 10:00, with INTC's price and previous close at $40. */
async function startWithAlert(testContext, request) {
  const scenario = await startInvestorScenario(testContext);
  await scenario.moveClock('2027-01-08T10:00');
  const alert = await scenario.api.post('/alerts', request);

  /** Resolves to the total number of pushes after each of `prices`. */
  async function publishPrices(...prices) {
    const pushCounts = [];
    for (const price of prices) {
      await scenario.publishQuote(price, request.symbol);
      pushCounts.push((await scenario.listPushes()).length);
    }
    return pushCounts;
  }

  const setActive = (active) => scenario.api.patch(`/alerts/${alert.id}`, { active });
  return { ...scenario, alert, publishPrices, setActive };
}

function emitLabelChange({ context }, change) {
  return context.db.write(() =>
    context.events.emit('meterLabelChanged', { symbol: 'BTC-USD', ...change }),
  );
}

function createMaximumAlerts({ context }, userId) {
  return context.db.write(() => {
    for (let index = 0; index < MAX_ALERTS_PER_USER; index += 1) {
      createAlert(context, userId, { ...ABOVE_50, threshold: String(100 + index) });
    }
  });
}

describe('a price alert', () => {
  test('fires once, on passing its level', async (t) => {
    const { publishPrices } = await startWithAlert(t, ABOVE_50);
    assert.deepEqual(await publishPrices('9', '50', '50.1', '100'), [0, 0, 1, 1]);
  });

  test('arms again when the price crosses back, but not when it touches the level', async (t) => {
    const { publishPrices } = await startWithAlert(t, ABOVE_50);
    assert.deepEqual(await publishPrices('51', '50', '51', '49.99', '51'), [1, 1, 1, 1, 2]);
  });

  test('works downwards too', async (t) => {
    const below30 = { symbol: 'INTC', kind: 'price_below', threshold: '30' };
    const { publishPrices } = await startWithAlert(t, below30);
    assert.deepEqual(await publishPrices('30', '29.99', '9', '31', '29'), [0, 1, 1, 1, 2]);
  });

  test('arms again after 24 hours', async (t) => {
    const { publishPrices, moveClock } = await startWithAlert(t, ABOVE_50);
    await publishPrices('51');
    await moveClock('2027-01-09T09:59');
    assert.deepEqual(await publishPrices('52'), [1]);
    await moveClock('2027-01-09T10:00');
    assert.deepEqual(await publishPrices('53', '54'), [2, 2]);
  });

  test('waits for a real crossing if the price is already past its level', async (t) => {
    const { publishPrices } = await startWithAlert(t, { ...ABOVE_50, threshold: '35' });
    assert.deepEqual(await publishPrices('41', '34', '36'), [0, 0, 1]);
  });

  test('compares more digits than a float holds', async (t) => {
    const request = { ...ABOVE_50, threshold: '900000.000000000001' };
    const { publishPrices } = await startWithAlert(t, request);
    assert.deepEqual(await publishPrices('900000.000000000001', '900000.000000000002'), [0, 1]);
  });

  test('scales with a split and does not fire', async (t) => {
    const { sandbox, publishPrices } = await startWithAlert(t, ABOVE_50);
    await sandbox.post('/splits', { symbol: 'INTC', ratio: '0.1' });
    assert.deepEqual(await publishPrices('499', '501'), [0, 1]);
  });

  test('ignores a crossing that happens while it is off', async (t) => {
    const { publishPrices, setActive } = await startWithAlert(t, ABOVE_50);
    await setActive(false);
    await publishPrices('51');
    await setActive(true);
    assert.deepEqual(await publishPrices('52', '49', '51'), [0, 0, 1]);
  });

  test('does not fire again after a restart', async (t) => {
    const { stack, publishPrices } = await startWithAlert(t, ABOVE_50);
    await publishPrices('51');
    await stack.restartServer();
    assert.deepEqual(await publishPrices('52'), [1]);
  });

  test('fires together with every other level that a jump passes', async (t) => {
    const { stack, userId, publishQuote, listPushes } = await startInvestorScenario(t);
    await createMaximumAlerts(stack, userId);
    await publishQuote('549.5');
    assert.equal((await listPushes()).length, 450); // The levels 100 to 549.
  });
});

describe('a day-move alert', () => {
  test('fires once a day, in either direction', async (t) => {
    const { publishPrices } = await startWithAlert(t, MOVE_5_PCT);
    assert.deepEqual(await publishPrices('41.99', '38', '40', '44'), [0, 1, 1, 1]);
  });

  test("fires on the next day, against that day's previous close", async (t) => {
    const { publishPrices, moveClock } = await startWithAlert(t, MOVE_5_PCT);
    await publishPrices('50');
    await moveClock('2027-01-11T09:30');
    assert.deepEqual(await publishPrices('52', '52.5'), [1, 2]);
  });

  test('does not fire twice in a day by being switched off and on', async (t) => {
    const { publishPrices, setActive } = await startWithAlert(t, MOVE_5_PCT);
    await publishPrices('50');
    await setActive(false);
    await setActive(true);
    assert.deepEqual(await publishPrices('51'), [1]);
  });
});

describe('a signal alert', () => {
  test('names the coin and says that it is not advice', async (t) => {
    const { stack, listPushes } = await startWithAlert(t, SIGNAL);
    await emitLabelChange(stack, { previousLabel: 'hold', label: 'sell' });
    const [{ title, body }] = await listPushes();
    assert.equal(title, 'BTC (Coin) is now rated Sell');
    assert.equal(
      body,
      'The meter for Bitcoin moved from Hold to Sell. This is not financial advice.',
    );
  });

  test('fires on every change', async (t) => {
    const { stack, listPushes } = await startWithAlert(t, SIGNAL);
    await emitLabelChange(stack, { previousLabel: 'hold', label: 'buy' });
    await emitLabelChange(stack, { previousLabel: 'buy', label: 'hold' });
    assert.equal((await listPushes()).length, 2);
  });
});

describe('the alerts API', () => {
  test('a repeated create returns the same alert', async (t) => {
    const { api, alert } = await startWithAlert(t, ABOVE_50);
    await api.post('/alerts', { ...ABOVE_50, symbol: 'intc', threshold: '50.00' });
    assert.deepEqual((await api.get('/alerts')).items, [alert]);
  });

  test('a deleted alert does not fire', async (t) => {
    const { api, alert, publishPrices } = await startWithAlert(t, ABOVE_50);
    await api.delete(`/alerts/${alert.id}`);
    assert.deepEqual(await publishPrices('51'), [0]);
  });

  test("another user's alert cannot be changed or deleted", async (t) => {
    const { stack, alert } = await startWithAlert(t, ABOVE_50);
    const { api } = await stack.createInvestor();
    for (const method of ['PATCH', 'DELETE']) {
      const { status } = await api.request(method, `/alerts/${alert.id}`, {
        body: { active: false },
      });
      assert.equal(status, 404, method);
    }
  });

  test('a malformed threshold is refused by name', async (t) => {
    const { api } = await startInvestorScenario(t);
    for (const threshold of [undefined, 50, '0', '-1', '1e3', '0.0000000000001']) {
      const { status, body } = await api.request('POST', '/alerts', {
        body: { ...ABOVE_50, threshold },
      });
      assert.deepEqual([status, body.error.field], [400, 'threshold'], String(threshold));
    }
  });

  test('an alert past the limit is refused', async (t) => {
    const { stack, api, userId } = await startInvestorScenario(t);
    await createMaximumAlerts(stack, userId);
    const { status, body } = await api.request('POST', '/alerts', { body: ABOVE_50 });
    assert.deepEqual([status, body.error.code], [422, 'too_many_alerts']);
  });
});
