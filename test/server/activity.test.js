import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parse } from 'csv-parse/sync';
import pino from 'pino';
import { changeCash } from '../../server/cash/cash.js';
import { setUpTradingStack } from '../support/tradingStack.js';

async function listAllPages({ api }, path) {
  let page = await api.get(`${path}?limit=2`);
  const items = [...page.items];
  while (page.next) {
    page = await api.get(`${path}?limit=2&cursor=${page.next}`);
    items.push(...page.items);
  }
  return items;
}

describe('history', () => {
  const errorLines = [];
  const logger = pino({ level: 'error' }, { write: (line) => errorLines.push(line) });
  const { createTrader, getStack, syncPartner } = setUpTradingStack({ logger });
  const readCsv = async ({ api }) => parse(await api.get('/activity.csv'), { columns: true });

  function postEntries({ accountId }, entryCount, description) {
    const { context } = getStack();
    const entry = { kind: 'dividend', amountCents: 1, description };
    return context.db.write(() => {
      for (let count = 0; count < entryCount; count += 1) changeCash(context, accountId, { entry });
    });
  }

  it('pages through orders, activity and lots without a gap or a repeat', async () => {
    const trader = await createTrader(1_000_00);
    for (let count = 0; count < 3; count += 1) {
      await trader.completeTrade();
      await trader.placeOrder();
    }
    for (const [path, expectedCount] of [
      ['/orders', 6],
      ['/activity', 4],
      [`/accounts/${trader.accountId}/holdings/INTC/lots`, 3],
    ]) {
      const items = await listAllPages(trader, path);
      assert.equal(items.length, expectedCount);
      assert.deepEqual(items, await trader.listItems(path));
    }
  });

  it('filters activity by kind and by symbol, newest first', async () => {
    const trader = await createTrader();
    await trader.completeTrade();
    await trader.completeTrade({ symbol: 'BTC', quantity: '1' });
    for (const [query, expectedAmounts] of [
      ['', [-30_00, -60_00, 100_00]],
      ['kind=transfer', [100_00]],
      ['kind=trade&symbol=intc', [-60_00]],
      ['symbol=BTC-USD', []],
    ]) {
      const entries = await trader.listItems(`/activity?${query}`);
      assert.deepEqual(
        entries.map(({ amountCents }) => amountCents),
        expectedAmounts,
      );
    }
  });

  it('exports a trade with its signed amount and an unambiguous symbol', async () => {
    const trader = await createTrader();
    await trader.completeTrade({ symbol: 'BTC' });
    const [row] = await readCsv(trader);
    assert.deepEqual([row.Symbol, row.Amount, row['Cash after']], ['BTC (ETF)', '-60.00', '40.00']);
  });

  it('exports text so that a spreadsheet cannot run it', async () => {
    const trader = await createTrader(0);
    await postEntries(trader, 1, '=SUM(A1,"B")');
    assert.equal((await readCsv(trader))[0].Description, `'=SUM(A1,"B")`);
  });

  it('exports more rows than one page holds', async () => {
    const trader = await createTrader(0);
    await postEntries(trader, 450, 'Dividend');
    assert.equal(new Set((await readCsv(trader)).map((row) => row['Cash after'])).size, 450);
  });

  it('logs no failure when the client disconnects during an export', async () => {
    const trader = await createTrader(0);
    await postEntries(trader, 4000, 'Dividend');
    const response = await fetch(`${getStack().baseUrl}/api/activity.csv`, {
      headers: { Authorization: `Bearer ${trader.token}` },
    });
    await response.body.cancel();
    await syncPartner();
    assert.doesNotMatch(errorLines.join(), /Request failed/);
  });
});
