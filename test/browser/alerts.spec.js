import { allowNotifications, fillPriceAlert, listShownNoticeTitles } from './support/alerts.js';
import { expect, test } from './support/fixtures.js';
import { buyAndFill, openWithCash } from './support/trading.js';

const ALERT_NAME = 'INTC: Rises above $50.00';
const KO_NOTICE = { id: 1, kind: 'alert', title: 'KO rose', body: '', symbol: 'KO', orderId: null };

async function openAlertList(stack, app) {
  const { api } = await openWithCash(stack, app);
  await api.post('/alerts', { symbol: 'INTC', kind: 'price_above', threshold: '50' });
  await app.tapButton('Alerts');
  return api;
}

test('with permission denied, an alert saves and a banner links to settings', async ({
  stack,
  app,
}) => {
  await openWithCash(stack, app);
  await fillPriceAlert(app);
  await app.tapButton('Save alert');
  await app.tapButton("Don't allow");
  await expect(app.getControl('switch', ALERT_NAME)).toBeChecked();

  await app.tapButton('Open settings');
  await app.tapButton('Allow');
  await expect(app.getText('Notifications are off')).toBeHidden();
});

test('a typed price is not carried over as a percent', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await fillPriceAlert(app);
  await app.selectOption('Alert me when', 'Price moves in a day');
  await app.tapButton('Save alert');
  await expect(app.getText('Enter an amount')).toBeVisible();
});

test('a signal alert saves without a level', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await fillPriceAlert(app);
  await app.selectOption('Alert me when', 'Meter signal changes');
  await app.tapButton('Save alert');
  await app.tapButton('Allow');
  await expect(app.getControl('switch', 'INTC: Meter signal changes')).toBeChecked();
});

test('an alert can be switched off', async ({ stack, app }) => {
  const api = await openAlertList(stack, app);
  await app.getControl('switch', ALERT_NAME).click();
  await expect(app.getControl('switch', ALERT_NAME)).not.toBeChecked();
  expect((await api.get('/alerts')).items).toMatchObject([{ active: false }]);
});

test('an alert can be deleted', async ({ stack, app }) => {
  await openAlertList(stack, app);
  await app.tapButton(`Delete ${ALERT_NAME}`);
  await app.tapButton('Delete');
  await expect(app.getText('No alerts yet')).toBeVisible();
});

test('the app registers its device token with its platform', async ({ page, stack, app }) => {
  const { userId } = await openWithCash(stack, app);
  const tokenHandle = await page.waitForFunction(() => window.localPush?.registeredTokens[0]);
  const device = stack.context.db.get(
    'SELECT * FROM device_tokens WHERE token = ?',
    await tokenHandle.jsonValue(),
  );
  expect(device).toMatchObject({ userId, platform: 'web' });
});

test('tapping a notification opens its asset', async ({ page, stack, app }) => {
  await openWithCash(stack, app);
  await allowNotifications(app);
  await page.evaluate((notice) => window.localPush.fireMessage(notice), KO_NOTICE);
  await app.tapButton('Notification: KO rose');
  await expect(app.getControl('heading', 'KO')).toBeVisible();
});

test('a notification that launches the app opens its asset', async ({ page, stack, app }) => {
  await page.addInitScript((launchNotice) => Object.assign(window, { launchNotice }), KO_NOTICE);
  await openWithCash(stack, app);
  await expect(app.getControl('heading', 'KO')).toBeVisible();
});

test('opening a fill from the inbox shows its order and marks it as read', async ({
  stack,
  app,
}) => {
  const investor = await openWithCash(stack, app);
  await buyAndFill(stack, investor, { quantity: '2', price: '30' });
  await app.tapButton('Inbox, unread notifications');
  await app.tapButton(/^Bought 2 INTC.*New$/);
  await expect(app.getControl('heading', 'Timeline')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getButton(/^Bought 2 INTC.*ET$/)).toBeVisible();
});

test('a kind that is switched off reaches the inbox with no notification', async ({
  page,
  stack,
  app,
}) => {
  const investor = await openWithCash(stack, app);
  await allowNotifications(app);
  await app.tapButton('Inbox');
  await app.tapButton('Notification settings');
  await app.getControl('switch', 'On your phone: Orders').click();
  await expect(app.getControl('switch', 'On your phone: Orders')).not.toBeChecked();
  await app.tapButton('Back');

  await buyAndFill(stack, investor, { quantity: '2', price: '30' });
  await app.tapButton('Mark all as read');
  await expect(app.getButton(/^Bought 2 INTC.*ET$/)).toBeVisible();
  expect(await listShownNoticeTitles(page)).toEqual([]);
});
