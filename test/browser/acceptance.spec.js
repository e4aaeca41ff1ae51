// The twelve acceptance checks of the product specification, against the real server.
import { listShownNoticeTitles } from './support/alerts.js';
import { APRIL_STACK_OPTIONS } from '../support/opsStack.js';
import { expect, test } from './support/fixtures.js';
import {
  LESSON_TITLE,
  getPlaybackStartSec,
  getSavedProgress,
  playUntil,
  startLesson,
} from './support/lessons.js';
import {
  completeLatestTransfer,
  confirmDeposit,
  openTransferForm,
  signUp,
  submitIdentity,
} from './support/onboarding.js';
import { openWithRothIra } from './support/retirement.js';
import { holdCashThroughApril, openConsole } from './support/opsConsole.js';
import { openTicket, openWithCash, placeLimitBuy } from './support/trading.js';

test('1. Signup: an approved new user sees $0 and the empty state', async ({
  page,
  stack,
  app,
}) => {
  await page.goto(stack.baseUrl);
  await signUp(app, stack);
  await submitIdentity(app);

  await expect(app.getRow('Total value', '$0.00')).toBeVisible();
  await expect(app.getButton('Add $5 to start')).toBeVisible();
});

test('2. Minimum deposit: $4.99 is refused', async ({ stack, app }) => {
  await app.openAs(await stack.createInvestor());
  await openTransferForm(app);
  await app.fillField('Amount', '4.99');

  await expect(app.getText('Minimum is $5')).toBeVisible();
  await expect(app.getButton('Review deposit')).toBeDisabled();
});

test('3. Deposit credited: a completed deposit becomes available cash', async ({ stack, app }) => {
  const investor = await stack.createInvestor();
  await app.openAs(investor);
  await app.tapButton('Add $5 to start');
  await confirmDeposit(app, '100');
  await expect(app.getRow('Cash available, Personal', '$0.00')).toBeVisible();

  await completeLatestTransfer(stack, investor);
  await expect(app.getRow('Cash available, Personal', '$100.00')).toBeVisible();
});

test('4. Limit order reserve: a limit buy holds its cost until it is cancelled', async ({
  stack,
  app,
}) => {
  const investor = await openWithCash(stack, app);
  await placeLimitBuy(app, investor);
  await expect(app.getRow('Cash available now', '$40.00')).toBeVisible();

  await app.tapButton('Cancel order');
  await app
    .getControl('dialog', 'Cancel this order?')
    .getByRole('button', { name: 'Cancel order' })
    .click();
  await expect(app.getRow('Cash available now', '$100.00')).toBeVisible();
});

test('5. Partial fill: the better price comes back and the rest stays held', async ({
  stack,
  app,
}) => {
  const investor = await openWithCash(stack, app);
  const order = await placeLimitBuy(app, investor);
  await stack.sandbox.post(`/orders/${order.id}/fill`, { quantity: '1', price: '29' });

  await expect(app.getRow('Cash available now', '$41.00')).toBeVisible();
  await expect(app.getRow('Still held', '$30.00')).toBeVisible();
});

test('6. Oversell blocked: the ticket refuses to sell more than is held', async ({
  stack,
  app,
}) => {
  const { api, accountId } = await openWithCash(stack, app);
  const purchase = { accountId, symbol: 'INTC', side: 'buy', type: 'market', quantity: '0.5' };
  const order = await api.post('/orders', purchase);
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '30' });

  await openTicket(app, 'Sell');
  await expect(app.getRow('Available to sell', '0.5 shares')).toBeVisible();
  await app.fillField('Amount in shares', '1');
  await expect(app.getText('Exceeds holdings')).toBeVisible();
  await expect(app.getButton('Review order')).toBeDisabled();
});

test.describe(() => {
  test.use({ stackOptions: APRIL_STACK_OPTIONS });

  test('7. Interest and fee: $1,000 held 30 days earns $3.08 and pays $0.50', async ({
    context,
    stack,
    app,
  }) => {
    const investor = await holdCashThroughApril(stack, 1000_00);
    const ops = await openConsole(await context.newPage(), stack);
    await ops.signIn();
    await ops.previewAndPost('Interest', '$3.08');
    await ops.previewAndPost('Account fee', '$0.50');

    await app.openAs(investor);
    await app.tapButton('Activity');
    await expect(app.getText('Interest for April 2027')).toBeVisible();
    await expect(app.getText('+$3.08')).toBeVisible();
    await expect(app.getText('Account fee for April 2027')).toBeVisible();
    await expect(app.getText('−$0.50')).toBeVisible();
  });

  test('8. Match: a month-end balance of $12,000 earns $200.00', async ({
    context,
    stack,
    app,
  }) => {
    const investor = await holdCashThroughApril(stack, 12_000_00);
    const ops = await openConsole(await context.newPage(), stack);
    await ops.signIn();
    await ops.previewAndPost('Match', '$200.00');

    await app.openAs(investor);
    await app.tapButton('Activity');
    await expect(app.getText('Match for April 2027')).toBeVisible();
    await expect(app.getText('+$200.00')).toBeVisible();
  });
});

for (const [taxYear, contributedCents] of [
  [2025, 6_900_00],
  [2027, 7_400_00],
]) {
  test.describe(() => {
    test.use({ stackOptions: { now: `${taxYear}-06-10T15:00:00.000Z` } });

    test(`9. IRA limit: a deposit past the ${taxYear} limit is blocked and the room is shown`, async ({
      stack,
      app,
    }) => {
      await openWithRothIra(stack, app, contributedCents);

      await app.tapButton('Contribute');
      await app.fillField('Amount', '200');

      await expect(
        app.getText(`over your ${taxYear} IRA limit. You have $100.00 of room left`),
      ).toBeVisible();
      await expect(app.getButton('Review deposit')).toBeDisabled();
    });
  });
}

test('10. Price alert: one push on crossing, and no second within 24 hours', async ({
  page,
  stack,
  app,
}) => {
  const { email } = await openWithCash(stack, app);
  await app.openAsset('INTC', 'Intel');
  await app.tapButton('Set alert');
  await app.fillField('Price in dollars', '50');
  await app.tapButton('Save alert');
  await app.tapButton('Allow');
  await expect(app.getText('Alert saved')).toBeVisible();

  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '50.10' });
  await expect(app.getButton('Notification: INTC rose above $50.00')).toBeVisible();

  await stack.sandbox.post('/clock', { now: '2027-01-08T14:59:00Z' });
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '51' });
  expect((await stack.sandbox.get(`/pushes?email=${email}`)).items).toHaveLength(1);
  expect(await listShownNoticeTitles(page)).toEqual(['INTC rose above $50.00']);
});

test('11. Offline: the banner shows and Buy is disabled', async ({ context, stack, app }) => {
  await openWithCash(stack, app);
  await app.openAsset('INTC', 'Intel');
  await expect(app.getButton('Buy')).toBeEnabled();

  await context.setOffline(true);
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(app.getButton('Buy')).toBeDisabled();
  await expect(app.getText('$30.42').first()).toBeVisible();
});

test('12. Lesson progress: 91 of 100 seconds completes a lesson, which resumes there', async ({
  stack,
  app,
  page,
}) => {
  const investor = await startLesson({ stack, app, page });

  await playUntil(page, 91);
  await expect(app.getText('Completed')).toBeVisible();
  await expect.poll(() => getSavedProgress(investor)).toMatchObject({ positionSec: 91 });

  await page.reload();
  await app.openTab('Learn');
  await app.tapButton(`${LESSON_TITLE}, 1:40 · Completed`);
  expect(await getPlaybackStartSec(page)).toBe(91);
});
