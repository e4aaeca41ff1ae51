import AxeBuilder from '@axe-core/playwright';
import { MAGIC_INPUTS } from '../../dev/partner/magicInputs.js';
import { WRONG_ROLE } from '../../server/auth/refusals.js';
import { APRIL_STACK_OPTIONS, getAccount } from '../support/opsStack.js';
import { test as appTest, expect } from './support/fixtures.js';
import { openConsole } from './support/opsConsole.js';

const test = appTest.extend({
  // `app` is requested for its check on uncaught page errors.
  ops: async ({ page, stack, app: _app }, runTest) => runTest(await openConsole(page, stack)),
});
test.use({ stackOptions: APRIL_STACK_OPTIONS });

test("an investor's login is told that the console is for staff", async ({ page, stack, ops }) => {
  await ops.signIn(await stack.createInvestor());
  await expect(page.getByRole('alert')).toContainText(WRONG_ROLE.investor.message);
});

test('a session survives a reload, and ends after 15 idle minutes', async ({ page, ops }) => {
  await ops.signIn();
  await ops.openPage('Staff log');
  await page.reload();
  await expect(page.getByText('No staff actions yet')).toBeVisible();

  await ops.openPage('Month end');
  await ops.sandbox.post('/clock', { now: '2027-04-01T15:16:00Z', idle: true });
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('staff let a rejected user resubmit', async ({ page, ops }) => {
  await ops.createApplicant(MAGIC_INPUTS.rejectedSsn);
  await ops.signIn();
  await ops.openPage('KYC queue, 1 to do');
  await expect(page.getByRole('row', { name: 'Priya Raman' })).toContainText("couldn't match");
  await ops.confirmAction('Allow resubmit');
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
});

test("staff see the partner's answer to a new review", async ({ page, ops }) => {
  await ops.createApplicant(MAGIC_INPUTS.pendingSsn);
  await ops.signIn();
  await ops.openPage('KYC queue');
  await ops.clickButton('Ask partner again');
  await expect(page.getByText('Priya Raman was approved')).toBeVisible();
});

test('staff book a fill past its limit', async ({ page, ops }) => {
  const investor = await ops.createFillPastLimit();
  await ops.signIn();
  await ops.openPage('Set-aside events');
  await expect(page.getByRole('row', { name: investor.email })).toContainText('2 at $31.00');
  await ops.confirmAction('Book');
  await expect(page.getByText('No events need a decision')).toBeVisible();
  expect((await getAccount(investor)).cashAvailableCents).toBe(38_00);
});

test('staff reconcile, and resolve a difference with a note', async ({ page, stack, ops }) => {
  const { accountId } = await stack.createInvestor({ cashCents: 100_00 });
  const journal = { type: 'journal.post', journalId: 'unknown', accountId, amountCents: 7 };
  await stack.context.partner.sendCommands([journal]);
  await ops.signIn();
  await ops.openPage('Reconciliation');
  await ops.clickButton('Reconcile now');
  await ops.clickButton('Resolve');
  await page.getByLabel('Note').fill('The partner will reverse it');
  await ops.clickButton('Resolve', page.getByRole('dialog'));
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('row', { name: '$100.07' })).toContainText('will reverse it');
});

test('a lesson survives navigation and a failed save, and is published', async ({
  page,
  stack,
  ops,
}) => {
  await ops.signIn();
  await ops.openPage('Lessons');
  await ops.clickButton('New lesson');
  await page.getByLabel('Title').fill('What a limit order does');
  await ops.openPage('Staff log');
  await ops.openPage('Lessons');
  await page.getByLabel('Video address').fill('/videos/limits.mp4');
  await page.getByLabel('Length in seconds').fill('95');
  await page.getByLabel('Order').fill('1');
  await page.getByRole('switch', { name: 'Published' }).click();
  const fault = { path: '/ops/lessons', method: 'POST', status: 503, message: 'Try again later.' };
  await ops.sandbox.post('/faults', fault);
  await ops.clickButton('Save lesson');
  await expect(page.getByRole('alert')).toContainText('Try again later.');
  await ops.clickButton('Save lesson');

  await expect(page.getByRole('row', { name: 'What a limit order does' })).toContainText('1:35');
  const { api } = await stack.createInvestor();
  expect((await api.get('/lessons')).items).toMatchObject([{ title: 'What a limit order does' }]);
});

test('staff edit and then delete a lesson', async ({ page, ops }) => {
  const lesson = { category: 'basics', videoUrl: '/videos/fees.mp4', durationSec: 60, order: 1 };
  await ops.staff.api.post('/ops/lessons', { ...lesson, title: 'Fees' });
  await ops.signIn();
  await ops.openPage('Lessons');
  await ops.clickButton('Edit');
  await page.getByLabel('Title').fill('What fees cost');
  await ops.clickButton('Save lesson');
  await ops.confirmAction('Delete', page.getByRole('row', { name: 'What fees cost' }));
  await expect(page.getByText('No lessons yet')).toBeVisible();
});

test('actions pause while the console is offline', async ({ page, context, ops }) => {
  await ops.signIn();
  const previewButton = page.getByRole('button', { name: 'Preview' }).first();
  await expect(previewButton).toBeEnabled();
  await context.setOffline(true);
  await expect(previewButton).toBeDisabled();
  await context.setOffline(false);
  await expect(previewButton).toBeEnabled();
});

test('the tables and run cards have no accessibility violations', async ({ page, ops }) => {
  await ops.createApplicant(MAGIC_INPUTS.rejectedSsn);
  await ops.postRun('interest', '2027-03');
  await ops.signIn();
  for (const [pageName, tableName] of [
    ['Month end', 'Runs'],
    ['KYC queue', 'Identity checks'],
  ]) {
    await ops.openPage(pageName);
    await page.getByRole('table', { name: tableName }).waitFor();
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
});
