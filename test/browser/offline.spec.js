import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/session.js';
import { allowNotifications } from './support/alerts.js';
import { expect, test } from './support/fixtures.js';
import { buyAndFill, openWithCash } from './support/trading.js';

const OFFLINE_TEXT = "You're offline";

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(Object.values(localStorage)));
}

/** Returns setBlocked(isBlocked), which cuts off the API and new sockets but not the app's files. */
async function createServerBlocker(page) {
  let isBlocked = false;
  await page.route('**/api/**', (route) => (isBlocked ? route.abort() : route.fallback()));
  await page.routeWebSocket(/\/api\/socket/, (socket) =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  return (value) => {
    isBlocked = value;
  };
}

/** Opens the app with 2 INTC, $40 in cash and an open buy of 1 KO at $25, all in the cache. */
async function openWithCachedData(page, stack, app) {
  const investor = await openWithCash(stack, app);
  await buyAndFill(stack, investor, { quantity: '2', price: '30' });
  const terms = { symbol: 'KO', side: 'buy', type: 'limit', quantity: '1', limitPrice: '25' };
  const order = await investor.api.post('/orders', { accountId: investor.accountId, ...terms });
  await expect(app.getButton('Cash available, Personal: $15.00')).toBeVisible();
  for (const expectedText of [order.id, 'cashAvailableCents\\":1500', 'totalValueCents\\":10084']) {
    await expect.poll(() => readStorage(page)).toContain(expectedText);
  }
  return { investor, order };
}

async function restartWithoutServer(page, stack, app) {
  const setBlocked = await createServerBlocker(page);
  const cachedData = await openWithCachedData(page, stack, app);
  setBlocked(true);
  await page.reload();
  await expect(app.getText(OFFLINE_TEXT)).toBeVisible();
  return { ...cachedData, setBlocked };
}

test('a cold start with no server shows saved holdings and their time', async ({
  page,
  stack,
  app,
}) => {
  await restartWithoutServer(page, stack, app);
  await expect(app.getRow('Total value', '$100.84')).toBeVisible();
  await expect(app.getButton(/^INTC 2 shares \$60\.84/)).toBeVisible();
  await expect(app.getText('Prices as of 10:00 AM ET')).toBeVisible();
});

test('a cold start with no server shows the saved cash', async ({ page, stack, app }) => {
  await restartWithoutServer(page, stack, app);
  await app.tapButton(/^Cash available/);
  await expect(app.getRow('Total cash', '$40.00')).toBeVisible();
  await expect(app.getRow('Held for open orders', '−$25.00')).toBeVisible();
  await expect(app.getRow('Available to withdraw', '$15.00')).toBeVisible();
});

test('a cold start with no server disables whatever needs it', async ({ page, stack, app }) => {
  await restartWithoutServer(page, stack, app);
  await expect(app.getButton('Add cash')).toBeDisabled();
  for (const [linkName, actionName] of [
    ['Orders', /^Cancel Buy 1 KO/],
    ['Alerts', 'New alert'],
    [/^INTC 2 shares/, 'Sell'],
  ]) {
    await app.tapButton(linkName);
    await expect(app.getButton(actionName)).toBeDisabled();
    await app.tapButton('Back');
  }
});

test('the app catches up with a fill when the server returns', async ({ page, stack, app }) => {
  const { order, setBlocked } = await restartWithoutServer(page, stack, app);
  await stack.sandbox.post('/quotes', { symbol: 'KO', price: '26' });
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '24' });
  setBlocked(false);
  await expect(app.getButton(/^KO 1 share \$26\.00/)).toBeVisible();
  await expect(app.getButton('Cash available, Personal: $16.00')).toBeVisible();
  await expect(app.getRow('Total value', '$102.84')).toBeVisible();
  await expect(app.getText(OFFLINE_TEXT)).toBeHidden();
});

test('an open screen catches up with a fill after airplane mode', async ({ page, stack, app }) => {
  const { order } = await openWithCachedData(page, stack, app);
  await app.tapButton('Orders');
  await page.context().setOffline(true);
  await expect(app.getButton(/^Cancel Buy 1 KO/)).toBeDisabled();
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '24' });
  await page.context().setOffline(false);
  await expect(app.getText('No open orders')).toBeVisible();
});

test('live prices resume after a server restart', async ({ page, stack, app }) => {
  await openWithCachedData(page, stack, app);
  await stack.restartServer();
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '31' });
  await expect(app.getRow('Total value', '$102.00')).toBeVisible();
});

test('the idle lock wins over the cache while offline', async ({ page, stack, app }) => {
  await page.clock.install();
  await openWithCachedData(page, stack, app);
  await page.context().setOffline(true);
  await page.clock.fastForward(SESSION_IDLE_TIMEOUT_MS);
  await expect(app.getButton('Sign in')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('INTC');
});

test('the idle lock wins over the cache at a cold start', async ({ page, stack, app }) => {
  await restartWithoutServer(page, stack, app);
  // Any other page of this origin closes the app and keeps its storage.
  await page.goto(`${stack.baseUrl}/sandbox/mail`);
  await page.clock.install({ time: Date.now() + SESSION_IDLE_TIMEOUT_MS });
  await page.goto(stack.baseUrl);
  await expect(app.getButton('Sign in')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('INTC');
});

test("the device's next user sees nothing of the last one's", async ({ page, stack, app }) => {
  const { investor, order } = await openWithCachedData(page, stack, app);
  const nextUser = await stack.createInvestor({ cashCents: 7_00 });
  await allowNotifications(app);
  await app.tapButton(/^Cash available/);
  await app.tapButton('Back');
  await app.openTab('Account');
  await app.tapButton('Sign out');
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '24' });
  await expect(app.getButton(/^Notification: /)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(new RegExp(`INTC|${investor.email}|${investor.accountId}`));
  expect(await app.getButton(/^Notification: /).count()).toBe(0);

  // With the next user's own data held back, anything left over would be on screen.
  await page.route('**/api/dashboard', (route) => route.abort());
  await app.tapButton('Sign in');
  await app.fillField('Email', nextUser.email);
  await app.fillField('Password', nextUser.password);
  await app.tapButton('Sign in');
  await expect(app.getButton('Inbox')).toBeVisible();
  expect(await app.getText(/INTC|\$\d/).count()).toBe(0);
  await page.unroute('**/api/dashboard');
  await page.reload();
  await expect(app.getRow('Total value', '$7.00')).toBeVisible();
});
