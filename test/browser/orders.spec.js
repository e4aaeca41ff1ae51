import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.js';
import { buyAndFill, openWithCash, placeLimitBuy } from './support/trading.js';

function confirmCancel(app) {
  return app
    .getControl('dialog', 'Cancel this order?')
    .getByRole('button', { name: 'Cancel order' })
    .click();
}

test('an order keeps its hold while cancelling, and can still fill', async ({ stack, app }) => {
  const order = await placeLimitBuy(app, await openWithCash(stack, app));
  await stack.sandbox.post('/behaviour', { holdCancels: true });
  await app.tapButton('Cancel order');
  await confirmCancel(app);
  await expect(app.getText('Cancelling')).toBeVisible();
  await expect(app.getRow('Still held', '$60.00')).toBeVisible();

  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '30' });
  await expect(app.getRow('Paid for 2 shares', '−$60.00')).toBeVisible();
});

test('Edit waits for the cancel, then opens a ticket with the remainder', async ({
  stack,
  app,
}) => {
  const order = await placeLimitBuy(app, await openWithCash(stack, app));
  await stack.sandbox.post('/behaviour', { holdCancels: true });
  await app.tapButton('Edit');
  await app.tapButton('Cancel and edit');
  await expect(app.getText('Your new ticket opens as soon as')).toBeVisible();

  await stack.sandbox.post(`/orders/${order.id}/fill`, { quantity: '0.5', price: '30' });
  await stack.sandbox.post('/behaviour', { holdCancels: false });
  await expect(app.getControl('textbox', 'Amount in shares')).toHaveValue('1.5');
  await expect(app.getControl('textbox', 'Limit price')).toHaveValue('$30.00');
});

test('a rejected order shows its reason and returns its hold', async ({ stack, app }) => {
  const order = await placeLimitBuy(app, await openWithCash(stack, app));
  await stack.sandbox.post(`/orders/${order.id}/reject`, { reason: 'Trading is halted.' });
  await expect(app.getText(/^Trading is halted\.$/)).toBeVisible();
  await expect(app.getRow('Returned: not needed', '−$60.00')).toBeVisible();
});

test('cancelling from the list moves the order to Past', async ({ page, stack, app }) => {
  await placeLimitBuy(app, await openWithCash(stack, app));
  await page.reload();
  await app.tapButton('Orders');
  await app.tapButton('Cancel Buy 2 INTC');
  await confirmCancel(app);
  await expect(app.getText('No open orders')).toBeVisible();

  await app.openTab('Past');
  await expect(app.getButton(/^Buy 2 INTC.*Cancelled$/)).toBeVisible();
});

test('the Cash screen adds up from total cash to what can be withdrawn', async ({ stack, app }) => {
  const investor = await openWithCash(stack, app);
  const { api, accountId } = investor;
  const limitOrder = { accountId, symbol: 'INTC', type: 'limit', quantity: '1' };
  await buyAndFill(stack, investor, { quantity: '1', price: '30' });
  const sale = await api.post('/orders', { ...limitOrder, side: 'sell', limitPrice: '31' });
  await stack.sandbox.post(`/orders/${sale.id}/fill`, { price: '31' });
  await api.post('/orders', { ...limitOrder, side: 'buy', limitPrice: '20' });
  await api.post('/transfers', { accountId, direction: 'withdrawal', amountCents: 10_00 });
  await app.tapButton(/^Cash available, Personal/);

  await expect(app.getRow('Total cash', '$101.00')).toBeVisible();
  await expect(app.getButton(/^Buy 1 INTC.*−\$20\.00/)).toBeVisible();
  await expect(app.getText('−$10.00')).toBeVisible();
  await expect(app.getRow('Available to invest', '$71.00')).toBeVisible();
  await expect(app.getButton(/^Sale of INTC Settles Fri, Jan 8 −\$31\.00/)).toBeVisible();
  await expect(app.getRow('Available to withdraw', '$40.00')).toBeVisible();
});

test('Activity exports the filtered entries as CSV', async ({ page, stack, app }) => {
  await buyAndFill(stack, await openWithCash(stack, app), { quantity: '1', price: '29' });
  await app.tapButton('Activity');
  await app.tapRadio('Trades');
  await expect(app.getButton(/^Bought 1 INTC at \$29\.00 Jan 7/)).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Export as CSV'),
  ]);
  const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\n');
  expect(rows).toEqual([
    expect.stringContaining('Bought 1 INTC at $29.00,INTC,Intel,-29.00,71.00'),
  ]);
});
