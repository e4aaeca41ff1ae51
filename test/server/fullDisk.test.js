import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestStack } from '../support/testStack.js';

const UNLIMITED_PAGE_COUNT = 1_000_000_000;

test('a full disk refuses an order clearly and loses nothing', async (testContext) => {
  const stack = await startTestStack();
  testContext.after(stack.stop);
  const { api, accountId } = await stack.createInvestor({ cashCents: 100_000_00 });
  await stack.sandbox.post('/sync');
  const body = {
    accountId,
    symbol: 'INTC',
    side: 'buy',
    type: 'limit',
    quantity: '1',
    limitPrice: '10',
  };

  // SQLite raises the limit to the file's present size, and then fails as on a full disk.
  stack.context.db.get('PRAGMA max_page_count = 1');
  let acceptedCount = 0;
  let reply = await api.request('POST', '/orders', { body });
  while (reply.status === 201) {
    acceptedCount += 1;
    reply = await api.request('POST', '/orders', { body });
  }
  assert.deepEqual([reply.status, reply.body.error.code], [503, 'storage_full']);

  stack.context.db.get(`PRAGMA max_page_count = ${UNLIMITED_PAGE_COUNT}`);
  await stack.sandbox.post('/sync');
  const [account] = (await api.get('/accounts')).items;
  assert.equal(account.cashReservedCents, acceptedCount * 10_00);
  assert.equal(stack.partner.listOrders({ accountId }).length, acceptedCount);
});
