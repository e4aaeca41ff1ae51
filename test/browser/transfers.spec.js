import { MAGIC_INPUTS } from '../../dev/partner/magicInputs.js';
import { expect, test } from './support/fixtures.js';
import {
  completeLatestTransfer,
  confirmDeposit,
  linkBank,
  openTransferForm,
  submitDeposit,
} from './support/onboarding.js';

const listItems = async ({ api }, path) => (await api.get(path)).items;

async function openWithFundedIra(stack, app, amountCents) {
  const investor = await stack.createInvestor();
  const ira = await investor.api.post('/accounts', { type: 'roth_ira' });
  await stack.sandbox.post('/sync');
  await investor.api.post('/transfers', { accountId: ira.id, direction: 'deposit', amountCents });
  await completeLatestTransfer(stack, investor);
  await app.openAs(investor);
  return investor;
}

/** Confirms a $20 deposit, and drops the connection before or after the server has it. */
async function depositWithoutReply({ page, stack, app }, { path, frequency, reachesServer }) {
  const investor = await stack.createInvestor();
  await app.openAs(investor);
  await openTransferForm(app);
  await app.tapRadio(frequency);
  await page.route(`**/api${path}`, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    if (reachesServer) await route.fetch();
    await route.abort();
  });
  await submitDeposit(app, '20');
  await app.getText("We couldn't confirm this deposit").waitFor();
  await page.unrouteAll({ behavior: 'wait' });
  return investor;
}

for (const [path, frequency] of [
  ['/transfers', 'One time'],
  ['/schedules', 'Weekly'],
]) {
  test(`retrying after a lost reply adds one item to ${path}`, async ({ page, stack, app }) => {
    const options = { path, frequency, reachesServer: true };
    const investor = await depositWithoutReply({ page, stack, app }, options);
    await app.tapButton('Try again');
    await app.getControl('heading', 'Transfers').waitFor();
    expect(await listItems(investor, path)).toHaveLength(1);
  });
}

for (const { reachesServer, action, expectedCount } of [
  { reachesServer: true, action: 'Dismiss', expectedCount: 2 },
  { reachesServer: false, action: 'Discard', expectedCount: 1 },
]) {
  test(`an identical deposit is a new one after "${action}"`, async ({ page, stack, app }) => {
    const options = { path: '/transfers', frequency: 'One time', reachesServer };
    const investor = await depositWithoutReply({ page, stack, app }, options);
    await page.reload();
    await openTransferForm(app);
    await app.fillField('Amount', '20');
    await expect(app.getButton('Review deposit')).toBeDisabled();
    await app.tapButton(action);
    await confirmDeposit(app, '20');
    expect(await listItems(investor, '/transfers')).toHaveLength(expectedCount);
  });
}

test("a deposit over this year's IRA room can name the year before", async ({ stack, app }) => {
  const investor = await openWithFundedIra(stack, app, 7_400_00);
  await openTransferForm(app);
  await app.selectOption('To', 'Roth IRA');
  await app.fillField('Amount', '200');
  await expect(app.getText('You have $100.00 of room left')).toBeVisible();
  await app.tapRadio('2026');
  await confirmDeposit(app, '200');
  expect((await listItems(investor, '/transfers'))[0].taxYear).toBe(2026);
});

test('an IRA withdrawal warns of tax before it is confirmed', async ({ stack, app }) => {
  await openWithFundedIra(stack, app, 100_00);
  await openTransferForm(app, 'Withdraw');
  await app.selectOption('From', 'Roth IRA');
  await app.tapButton('Max');
  await app.tapButton('Review withdrawal');
  await expect(app.getText('This withdrawal may be taxed')).toBeVisible();
  await app.tapButton('Confirm withdrawal');
  await expect(app.getText('Withdrawal from Roth IRA')).toBeVisible();
});

test('a bank that fails verification says why', async ({ stack, app }) => {
  await app.openAs(await stack.createInvestor());
  await app.tapButton('Transfers');
  await linkBank(app, MAGIC_INPUTS.failedBankAccountNumber);
  await expect(app.getText("The bank couldn't find that account.")).toBeVisible();
});

test('a deposit cannot be reviewed offline', async ({ context, stack, app }) => {
  await app.openAs(await stack.createInvestor());
  await app.tapButton('Add $5 to start');
  await expect(app.getButton('Review deposit')).toBeEnabled();
  await context.setOffline(true);
  await expect(app.getButton('Review deposit')).toBeDisabled();
});

test.describe('a recurring deposit', () => {
  test.beforeEach(async ({ stack, app }) => {
    const investor = await stack.createInvestor();
    const { api, accountId } = investor;
    await api.post('/schedules', {
      accountId,
      amountCents: 25_00,
      frequency: 'weekly',
      dayOfWeek: 1,
    });
    await app.openAs(investor);
    await app.tapButton('Transfers');
  });

  test('can be edited', async ({ app }) => {
    await app.tapButton('Edit $25.00 weekly deposit');
    await app.tapRadio('Monthly');
    await app.selectOption('Day of the month', '22nd');
    await app.tapButton('Save changes');
    await expect(app.getText('Monthly on the 22nd · Next on Fri, Jan 22')).toBeVisible();
  });

  test('can be paused and resumed', async ({ app }) => {
    await app.tapButton('Pause $25.00 weekly deposit');
    await app.tapButton('Resume $25.00 weekly deposit');
    await expect(app.getText('Every Monday · Next on Mon, Jan 11')).toBeVisible();
  });

  test('can be cancelled', async ({ app }) => {
    await app.tapButton('Cancel $25.00 weekly deposit');
    await app.tapButton('Cancel it');
    await expect(app.getText('Add $5 or more automatically')).toBeVisible();
  });

  test('is paused when its bank is removed', async ({ app }) => {
    await app.tapButton(/^Remove .* ••4821/);
    await app.tapButton('Remove');
    await expect(app.getButton('Resume $25.00 weekly deposit')).toBeVisible();
  });
});
