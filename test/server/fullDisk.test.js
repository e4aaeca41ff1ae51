import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SqliteError } from 'better-sqlite3';
import { startTestStack } from '../support/testStack.js';

const UNLIMITED_PAGE_COUNT = 1_000_000_000;
const LIMIT_BUY = { symbol: 'INTC', side: 'buy', type: 'limit', quantity: '1', limitPrice: '10' };

test('a full disk refuses an order clearly and loses nothing', async (testContext) => {
  const stack = await startTestStack();
  testContext.after(stack.stop);
  const { api, accountId } = await stack.createInvestor({ cashCents: 100_000_00 });
  await stack.sandbox.post('/sync');
  const body = { ...LIMIT_BUY, accountId };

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

test('an event whose write fails is not skipped by the next event', async (testContext) => {
  const stack = await startTestStack();
  testContext.after(stack.stop);
  const { api, accountId } = await stack.createInvestor({ cashCents: 100_00 });
  const order = await api.post('/orders', { ...LIMIT_BUY, accountId });
  await stack.sandbox.post('/events/withhold');
  await stack.sandbox.post(`/orders/${order.id}/fill`, { quantity: '0.1', price: '10' });
  await stack.sandbox.post(`/orders/${order.id}/fill`, { quantity: '0.2', price: '10' });

  const { partnerEventHandlers } = stack.context;
  const handleFill = testContext.mock.fn(partnerEventHandlers.get('order.filled'));
  handleFill.mock.mockImplementationOnce(() => {
    throw new SqliteError('database or disk is full', 'SQLITE_FULL');
  });
  partnerEventHandlers.set('order.filled', handleFill);
  await stack.sandbox.post('/events/release');
  await stack.sandbox.post('/sync');

  assert.equal((await api.get(`/orders/${order.id}`)).filledQty, '0.3');
});
