import { expect, test } from './support/fixtures.js';
import { openWithCash, reviewLimitBuy } from './support/trading.js';

/** Confirms the limit buy, and drops the connection before or after the server has it. */
async function confirmWithoutReply({ page, stack, app }, { reachesServer }) {
  const investor = await openWithCash(stack, app);
  await reviewLimitBuy(app);
  async function dropConnection(route) {
    if (reachesServer) await route.fetch();
    await route.abort();
  }
  await page.route('**/api/orders', dropConnection, { times: 1 });
  await app.tapButton('Confirm buy');
  await expect(app.getText("We couldn't confirm this order")).toBeVisible();
  return investor;
}

async function expectOneOrder(app, investor) {
  await expect(app.getRow('Still held', '$60.00')).toBeVisible();
  await expect(app.getRow('Cash available now', '$40.00')).toBeVisible();
  expect((await investor.api.get('/orders')).items).toHaveLength(1);
}

test('tapping again after a lost reply places one order', async ({ page, stack, app }) => {
  const investor = await confirmWithoutReply({ page, stack, app }, { reachesServer: true });
  await app.tapButton('Try again');
  await expectOneOrder(app, investor);
});

test('reopening the app after a lost reply finds the order', async ({ page, stack, app }) => {
  const investor = await confirmWithoutReply({ page, stack, app }, { reachesServer: true });
  await page.reload();
  await app.tapButton('View order');
  await expectOneOrder(app, investor);
});

test('reopening the app after a lost request offers to resend it', async ({ page, stack, app }) => {
  const investor = await confirmWithoutReply({ page, stack, app }, { reachesServer: false });
  await page.reload();
  await app.tapButton('Review and resend');
  await app.tapButton('Try again');
  await expectOneOrder(app, investor);
});

test('a discarded order is refused if it arrives late', async ({ page, stack, app }) => {
  const lostRequest = page.waitForRequest('**/api/orders');
  const investor = await confirmWithoutReply({ page, stack, app }, { reachesServer: false });
  await page.reload();
  await app.tapButton('Discard');
  await expect(app.getText(/your last order/i)).toBeHidden();

  const lateReply = await page.request.fetch(await lostRequest);
  expect(lateReply.status()).toBe(409);
  expect((await investor.api.get('/orders')).items).toEqual([]);
});
