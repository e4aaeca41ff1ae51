import { fillPriceAlert } from './support/alerts.js';
import { expect, test } from './support/fixtures.js';
import { linkBank } from './support/onboarding.js';
import { openWithCash } from './support/trading.js';

const PAST_TIMEOUT_DELAY_MS = 11_000;
const TIMEOUT_TEXT = 'This is taking longer than it should.';

async function saveAlertWithFault(stack, app, fault) {
  const investor = await openWithCash(stack, app);
  await fillPriceAlert(app);
  await stack.sandbox.post('/faults', { path: '/alerts', method: 'POST', ...fault });
  await app.tapButton('Save alert');
  return investor;
}

async function retrySave(app) {
  await app.tapButton('Try again');
  await app.tapButton('Allow');
  await expect(app.getText('Alert saved')).toBeVisible();
}

test('a 401 signs the user out', async ({ stack, app }) => {
  await saveAlertWithFault(stack, app, { status: 401 });
  await expect(app.getButton('Sign in')).toBeVisible();
});

test("a 422 shows the server's reason and leaves the form usable", async ({ stack, app }) => {
  await saveAlertWithFault(stack, app, { status: 422, message: 'Alerts are paused for INTC.' });
  await expect(app.getText('Alerts are paused for INTC.')).toBeVisible();
  expect(await app.getText("You're offline").count()).toBe(0);
  await expect(app.getControl('textbox', 'Price in dollars')).toHaveValue('$50');
});

test('a save that times out offers a retry', async ({ stack, app }) => {
  const { api } = await saveAlertWithFault(stack, app, { delayMs: PAST_TIMEOUT_DELAY_MS });
  await expect(app.getText(TIMEOUT_TEXT)).toBeVisible();
  await retrySave(app);
  expect((await api.get('/alerts')).items).toHaveLength(1);
});

test('retrying a save whose reply was lost does not double it', async ({ page, stack, app }) => {
  const { api } = await openWithCash(stack, app);
  await fillPriceAlert(app);
  await page.route('**/api/alerts', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await app.tapButton('Save alert');
  await retrySave(app);
  expect((await api.get('/alerts')).items).toHaveLength(1);
});

test('a screen whose data times out offers a retry', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await stack.sandbox.post('/faults', { path: '/alerts', delayMs: PAST_TIMEOUT_DELAY_MS });
  await app.tapButton('Alerts');
  await expect(app.getText(TIMEOUT_TEXT)).toBeVisible();
  await app.tapButton('Try again');
  await expect(app.getText('No alerts yet')).toBeVisible();
});

test('a failed submit is in view on a scrolled form', async ({ page, stack, app }) => {
  await page.setViewportSize({ width: 320, height: 360 });
  await app.openAs(await stack.createInvestor());
  await app.tapButton('Transfers');
  const fault = { path: '/bank-links', method: 'POST', status: 503, message: 'Try again later.' };
  await stack.sandbox.post('/faults', fault);
  await linkBank(app);
  await expect(app.getText(fault.message)).toBeInViewport({ ratio: 1 });
});
