import { expect, test } from './support/fixtures.js';
import {
  buyAndFill,
  confirmOrder,
  openTicket,
  openWithCash,
  reviewLimitBuy,
} from './support/trading.js';

test('the estimate follows what is typed, in any usual notation', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await openTicket(app, 'Buy');
  await app.fillField('Amount in dollars', ' $15,21 ');

  await expect(app.getRow('Estimated shares', '0.5')).toBeVisible();
  await expect(app.getRow('Cash available after', '$84.79')).toBeVisible();
});

test('a percentage is a share of available cash', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await openTicket(app, 'Buy');
  await app.tapButton('25%');
  await expect(app.getRow('Cash available after', '$75.00')).toBeVisible();
});

test('a collar that does not fit offers a dollar order', async ({ stack, app }) => {
  await openWithCash(stack, app, 92_00);
  await openTicket(app, 'Buy');
  await app.tapRadio('Shares');
  await app.fillField('Amount in shares', '3');
  await expect(app.getButton('Review order')).toBeDisabled();

  await app.tapButton('Buy $91.26 worth instead');
  await expect(app.getRow('Cash available after', '$0.74')).toBeVisible();
});

test('a closed market offers a limit order and says when it starts', async ({ stack, app }) => {
  await stack.sandbox.post('/clock', { now: '2027-01-09T17:00:00Z' });
  await openWithCash(stack, app);
  await openTicket(app, 'Buy');
  await app.tapButton('Use a limit order');
  await app.fillField('Amount in dollars', '20');
  await app.tapButton('Review order');
  await expect(app.getRow('Starts working', 'Mon, Jan 11 at 9:30 AM ET')).toBeVisible();
});

test('a stale quote blocks a market order', async ({ stack, app }) => {
  const investor = await stack.createInvestor({ cashCents: 100_00 });
  await stack.sandbox.post('/clock', { now: '2027-01-07T15:16:00Z' });
  await app.openAs(investor);
  await openTicket(app, 'Buy');
  await app.fillField('Amount in dollars', '20');

  await expect(app.getText('Stale price: over 15 minutes old')).toBeVisible();
  await expect(app.getButton('Review order')).toBeDisabled();
});

test('review warns that a sell limit under the price is not a stop', async ({ stack, app }) => {
  const investor = await openWithCash(stack, app);
  await buyAndFill(stack, investor, { quantity: '1', price: '30' });
  await openTicket(app, 'Sell');
  await app.selectOption('Order type', 'Limit');
  await app.fillField('Limit price', '25');
  await app.fillField('Amount in shares', '1');
  await app.tapButton('Review order');
  await expect(app.getText('A sell limit is not a stop')).toBeVisible();
});

test('a sub-cent token reads in full, and Sell all leaves nothing', async ({ stack, app }) => {
  await stack.sandbox.post('/quotes', { symbol: 'SHIB-USD', price: '0.00001234' });
  const investor = await openWithCash(stack, app);
  await app.openAsset('shib', 'Shiba Inu');
  await app.tapButton('Buy');
  await app.fillField('Amount in dollars', '5');
  await app.tapButton('Review order');
  const purchase = await confirmOrder(app, investor);
  await stack.sandbox.post(`/orders/${purchase.id}/fill`, { price: '0.00001234' });
  await expect(app.getText('405,186.38573743 SHIB filled at $0.00001234')).toBeVisible();

  await stack.sandbox.post('/quotes', { symbol: 'SHIB-USD', price: '0.00001' });
  await app.tapButton('Back');
  await app.tapButton('Sell');
  await expect(app.getRow('Available to sell', '405,186.38573743 SHIB')).toBeVisible();
  await app.tapButton('Sell all');
  await app.tapButton('Review order');
  const sale = await confirmOrder(app, investor, 'sell');
  await stack.sandbox.post(`/orders/${sale.id}/fill`, { price: '0.00001' });
  await expect(app.getRow('Cash received', '$4.05')).toBeVisible();
  expect((await investor.api.get('/holdings')).items).toEqual([]);
});

test("a refusal shows the server's reason and a way back to the ticket", async ({ stack, app }) => {
  await openWithCash(stack, app);
  await reviewLimitBuy(app);
  await stack.sandbox.post('/faults', { path: '/orders', status: 422 });
  await app.tapButton('Confirm buy');
  await expect(app.getText("We can't place this order")).toBeVisible();

  await app.tapButton('Change order');
  await expect(app.getControl('textbox', 'Amount in shares')).toHaveValue('2');
});

test('the account chosen on Cash carries into the ticket', async ({ stack, app }) => {
  const investor = await openWithCash(stack, app);
  await investor.api.post('/accounts', { type: 'roth_ira' });
  await app.tapButton(/^Cash available, Personal/);
  await app.tapRadio('Roth IRA');
  await app.tapButton('Back');
  await openTicket(app, 'Buy');
  await expect(app.getButton('Account: Roth IRA')).toBeVisible();
});

test('Back asks before it discards a typed order', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await openTicket(app, 'Buy');
  await app.fillField('Amount in dollars', '20');
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getControl('textbox', 'Amount in dollars')).toHaveValue('20');

  await app.tapButton('Back');
  await app.tapButton('Discard');
  await expect(app.getButton('Set alert')).toBeVisible();
});

test('selling an asset that is not held offers a buy instead', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await openTicket(app, 'Sell');
  await expect(app.getText('Your Personal account has no INTC to sell.')).toBeVisible();
  await app.tapButton('Buy instead');
  await expect(app.getControl('radio', 'Buy')).toBeChecked();
});
