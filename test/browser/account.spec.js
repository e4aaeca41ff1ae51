import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.js';
import { openWithCash } from './support/trading.js';

const NEXT_MONTH = '2027-02-01T15:00:00Z';

async function openAccountRow(app, rowName) {
  await app.openTab('Account');
  await app.tapButton(rowName);
}

async function openJanuaryStatement(stack, app) {
  const investor = await stack.createInvestor({ cashCents: 100_00 });
  await stack.sandbox.post('/clock', { now: NEXT_MONTH });
  await app.openAs(investor);
  await openAccountRow(app, 'Statements');
  await app.tapButton(/^January 2027/);
}

test('a statement leads from opening to closing cash', async ({ stack, app }) => {
  await openJanuaryStatement(stack, app);

  await expect(app.getRow('Opening cash', '$0.00')).toBeVisible();
  await expect(app.getRow('Transfers', '+$100.00')).toBeVisible();
  await expect(app.getRow('Closing cash', '$100.00')).toBeVisible();
  await expect(app.getText('Deposit from ••4821')).toBeVisible();
});

test('a statement is saved as a PDF', async ({ stack, app, page }) => {
  await openJanuaryStatement(stack, app);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Save as PDF'),
  ]);

  expect(download.suggestedFilename()).toBe('truepenny-personal-2027-01.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a new account is told when its first statement is due', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await openAccountRow(app, 'Statements');
  await expect(app.getText('first statement will be ready on Feb 1, 2027')).toBeVisible();
});

test("the fee is given as rates and in the user's dollars", async ({ stack, app }) => {
  await openWithCash(stack, app, 1_000_00);
  await openAccountRow(app, 'Fees');

  await expect(app.getText('0.05% a month')).toBeVisible();
  await expect(app.getText('0.60% a year')).toBeVisible();
  await expect(app.getRow('Fee for a month', '$0.50')).toBeVisible();
  await expect(app.getRow('Fee for a year', '$6.00')).toBeVisible();
});

test("a month's match is unconfirmed until it is credited", async ({ stack, app }) => {
  const investor = await stack.createInvestor({ cashCents: 12_000_00 });
  await stack.sandbox.post('/clock', { now: NEXT_MONTH });
  await app.openAs(investor);
  await openAccountRow(app, 'Match and life insurance');
  await expect(app.getText(/January 2027\s*Unconfirmed\s*\$200\.00/)).toBeVisible();

  const staff = await stack.createStaff();
  await staff.api.post('/ops/runs', { kind: 'match', period: '2027-01' });
  await stack.sandbox.post('/sync');

  await expect(app.getText(/January 2027\s*Credited\s*\+\$200\.00/)).toBeVisible();
});

test('life insurance starts with an opt-in', async ({ stack, app }) => {
  const { api } = await openWithCash(stack, app);
  await openAccountRow(app, 'Match and life insurance');

  await app.getControl('switch', /^Free life insurance/).click();

  await expect(app.getText("You're enrolled for $1,000")).toBeVisible();
  expect((await api.get('/match')).enrolled).toBe(true);
});

test('the chosen theme outlasts a restart', async ({ stack, app, page }) => {
  await openWithCash(stack, app);
  await app.openTab('Account');
  await app.selectOption('Theme', 'Dark');

  await page.reload();

  await expect(app.getControl('heading', 'Truepenny')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('each row opens its screen', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await app.openTab('Account');
  const rows = [
    ['Profile: Jordan Ellis', 'Profile'],
    ['Transfers and banks', 'Transfers'],
    ['Activity', 'Activity'],
    ['Notifications', /^Notification/],
    ['Change password', 'Change password'],
    ['Disclosures', 'Disclosures'],
  ];
  for (const [rowName, expectedTitle] of rows) {
    await app.tapButton(rowName);
    await expect(app.getControl('heading', expectedTitle)).toBeVisible();
    await app.tapButton('Back');
  }
});
