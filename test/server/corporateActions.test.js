import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { POSITIONS_PER_BATCH } from '../../server/corporateActions/pendingSplits.js';
import { recordPurchase } from '../../server/holdings/holdings.js';
import { DEFAULT_NOW } from '../support/testStack.js';
import { setUpTradingStack } from '../support/tradingStack.js';

describe('corporate actions', () => {
  const steps = setUpTradingStack();
  const { createTrader, fillOrder, getStack, postControl, resolveEvent } = steps;
  const splitStock = (ratio) => postControl('/splits', { symbol: 'INTC', ratio });

  async function getPosition(trader) {
    const { quantity, costBasisCents } = await trader.getHolding();
    return [quantity, costBasisCents];
  }

  it('a 10-for-1 split turns 5 shares at $1,190 into 50 with the same basis', async () => {
    const trader = await createTrader(6_000_00);
    await trader.completeTrade({ quantity: '5', limitPrice: '1190' });
    await splitStock('10');
    assert.deepEqual(await getPosition(trader), ['50', 5_950_00]);
  });

  it('a reverse split rounds down to 8 places', async () => {
    const trader = await createTrader();
    await trader.completeTrade({ quantity: '1.99999999' });
    await splitStock('0.01');
    assert.deepEqual(await getPosition(trader), ['0.01999999', 60_00]);
  });

  it('a split cancels open orders with a notice', async () => {
    const trader = await createTrader();
    const order = await trader.placeOrder();
    await splitStock('10');
    assert.deepEqual(await trader.getOrderState(order), ['cancelled', 100_00, 0]);
    assert.match((await trader.listItems('/notices'))[0].body, /stock split/);
  });

  it('splits that arrive twice, reversed and ahead of a fill apply once and in order', async () => {
    const trader = await createTrader();
    const order = await trader.placeOrder();
    await postControl('/events/withhold');
    await fillOrder(order, { quantity: '1.00000009', price: '29' });
    await splitStock('0.1');
    await splitStock('20');
    await postControl('/events/release', { indexes: [3, 2, 1, 0, 2, 3] });
    assert.deepEqual(await getPosition(trader), ['2', 29_01]);
  });

  it('a position keeps its value while a set-aside fill delays its split', async () => {
    const trader = await createTrader(200_00);
    await postControl('/quotes', { symbol: 'INTC', price: '30' });
    await trader.completeTrade();
    await fillOrder(await trader.placeOrder(), { price: '31' });
    await splitStock('10');
    assert.equal((await trader.getHolding()).valueCents, 60_00);
  });

  it('a fill that staff book after a split is converted to the new units', async () => {
    const trader = await createTrader();
    await fillOrder(await trader.completeTrade(), { quantity: '1', price: '30' });
    await splitStock('10');
    await resolveEvent(trader, 'book');
    assert.deepEqual(await getPosition(trader), ['30', 90_00]);
  });

  it('a split reaches more positions than fit in one batch', async () => {
    const { context, createInvestor } = getStack();
    const investors = await Promise.all(
      Array.from({ length: POSITIONS_PER_BATCH + 1 }, () => createInvestor()),
    );
    const trade = { quantity: '1', splitCount: 0, amountCents: 40_00, executedAt: DEFAULT_NOW };
    await context.db.write(() => {
      for (const { accountId } of investors) {
        recordPurchase(context, { accountId, symbol: 'BTC' }, trade);
      }
    });
    await postControl('/splits', { symbol: 'BTC', ratio: '5' });
    const rows = context.db.all("SELECT DISTINCT quantity FROM holdings WHERE symbol = 'BTC'");
    assert.deepEqual(rows, [{ quantity: '5' }]);
  });

  it('a dividend that arrives twice is one ledger entry of its own kind', async () => {
    const trader = await createTrader();
    await trader.completeTrade();
    await postControl('/events/withhold');
    await postControl('/dividends', { symbol: 'INTC', amountPerShare: '0.125' });
    const { events } = await postControl('/events/release');
    await postControl(
      '/events',
      events.find(({ accountId }) => accountId === trader.accountId),
    );
    const entries = await trader.listItems('/activity?kind=dividend');
    assert.deepEqual(
      entries.map(({ amountCents }) => amountCents),
      [25],
    );
  });
});
