import { expect, test } from './support/fixtures.js';
import { buyAndFill, openWithCash } from './support/trading.js';

/** $40 in cash, and 2 INTC bought at $30 and quoted at $30.42. */
async function openWithHolding(stack, app) {
  const investor = await openWithCash(stack, app);
  await buyAndFill(stack, investor, { quantity: '2', price: '30' });
  await expect(app.getRow('Total value', '$100.84')).toBeVisible();
  return investor;
}

test('the empty state fits a small phone without scrolling', async ({ page, stack, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openAs(await stack.createInvestor());
  await expect(app.getButton('Add $5 to start')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Cash available, Personal: $0.00')).toBeVisible();
});

test("the total and today's change follow a live price", async ({ stack, app }) => {
  await openWithHolding(stack, app);
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '25' });
  await expect(app.getRow('Total value', '$90.00')).toBeVisible();
  await expect(app.getText('−$10.00 (10.00%) today')).toBeVisible();
});

test('scrubbing the chart shows the total on that day', async ({ page, stack, app }) => {
  await openWithHolding(stack, app);
  await stack.sandbox.post('/clock', { now: '2027-01-08T16:00:00Z' });
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '35' });
  await app.tapRadio('ALL');
  await expect(app.getText('+$10.00 (10.00%) all time')).toBeVisible();

  await app.getControl('img', 'Your gains and losses, all time').hover();
  await page.mouse.down();
  await expect(app.getRow('Total value', '$100.84')).toBeVisible();
  await expect(app.getText('+$0.84 (0.84%) Jan 7, 2027')).toBeVisible();
});

test('hiding balances leaves no amount on the screen', async ({ stack, app }) => {
  await openWithHolding(stack, app);
  await app.tapButton('Hide balances');
  await expect(app.getRow('Total value', '••••')).toBeVisible();
  await expect(app.getText(/\$[\d,]+\.\d\d/)).toHaveCount(0);
});

test('a hidden gain keeps its sign', async ({ stack, app }) => {
  await openWithHolding(stack, app);
  await app.tapButton('Hide balances');
  await expect(app.getText('+•••• (0.84%) today')).toBeVisible();
});

test('the cash card switches to an IRA', async ({ stack, app }) => {
  const { api } = await openWithCash(stack, app);
  await api.post('/accounts', { type: 'roth_ira' });
  await app.tapRadio('Roth IRA');
  await expect(app.getButton('Cash available, Roth IRA: $0.00')).toBeVisible();
  await expect(app.getRow('Total value', '$100.00')).toBeVisible();
});

test('a holding keeps its value while a split waits for an open order', async ({
  page,
  stack,
  app,
}) => {
  const investor = await openWithHolding(stack, app);
  const terms = { symbol: 'INTC', side: 'buy', type: 'limit', quantity: '1', limitPrice: '30' };
  const order = await investor.api.post('/orders', { accountId: investor.accountId, ...terms });
  // A fill past its limit is set aside, which keeps the order open through the split.
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '31' });
  await stack.sandbox.post('/splits', { symbol: 'INTC', ratio: '10' });
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '3.50' });
  await page.reload();
  await expect(app.getButton(/^INTC 2 shares \$70\.00/)).toBeVisible();
});
