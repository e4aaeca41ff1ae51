import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestStack } from '../support/testStack.js';

const stack = await startTestStack({ symbols: ['INTC', 'KO'], historyYears: 0 });
after(stack.stop);

const { api, accountId } = await stack.createInvestor({ cashCents: 100_00 });
await api.post('/accounts', { type: 'roth_ira' });
for (const symbol of ['INTC', 'KO']) {
  const terms = { side: 'buy', type: 'limit', quantity: '1', limitPrice: '30' };
  const order = await api.post('/orders', { accountId, symbol, ...terms });
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '30' });
}

for (const route of [
  '/accounts',
  '/accounts/:id/holdings',
  '/accounts/:id/ledger',
  '/assets',
  '/quotes',
  '/orders',
]) {
  const path = route.replace(':id', accountId);

  test(`${route} continues from the cursor of its first page`, async () => {
    const [firstItem, ...otherItems] = (await api.get(path)).items;
    const firstPage = await api.get(`${path}?limit=1`);
    assert.deepEqual(firstPage.items, [firstItem]);
    assert.deepEqual(await api.get(`${path}?cursor=${firstPage.next}`), {
      items: otherItems,
      next: null,
    });
  });

  test(`${route} treats empty parameters as absent`, async () => {
    assert.deepEqual(await api.get(`${path}?limit=&cursor=`), await api.get(path));
  });
}
