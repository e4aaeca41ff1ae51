import { expect, test } from './support/fixtures.js';
import { openWithRothIra } from './support/retirement.js';
import { confirmOrder } from './support/trading.js';

async function fillGoalForm(app, { monthlyAmount = '500' } = {}) {
  await app.tapButton('Set a goal');
  await app.fillField('Target amount', '$1,000,000');
  await app.fillField('Target year', '2057');
  await app.fillField('Monthly contribution', monthlyAmount);
}

test('opening a Roth IRA shows the income notice first', async ({ stack, app }) => {
  await app.openAs(await stack.createInvestor());
  await app.openTab('Retirement');
  await app.tapButton('Open an IRA');

  await app.tapRadio(/^Roth IRA/);
  await expect(app.getText('Roth IRAs have income limits')).toBeVisible();
  await app.tapButton('Open Roth IRA');

  await expect(app.getText('Roth IRA value')).toBeVisible();
  await expect(app.getButton('Contribute')).toBeEnabled();
});

test('the ring draws saved and projected apart', async ({ stack, app, page }) => {
  await openWithRothIra(stack, app, 7_000_00);
  await fillGoalForm(app);
  await app.tapButton('Save goal');

  await expect(app.getRow('Saved so far', '$7,000.00')).toBeVisible();
  // With g = 1.07^(1/12) × 0.9995: $7,000 × g^360 + $500 × (g^360 − 1) / (g − 1)
  await expect(app.getRow('Projected by 2057', '$564,567')).toBeVisible();
  const arcs = page
    .getByRole('img', { name: /^Projected to reach/ })
    .locator('[stroke-dashoffset]');
  const getSweptPercents = () =>
    arcs.evaluateAll((circles) =>
      circles.map((circle) => {
        const gap =
          circle.getAttribute('stroke-dashoffset') / (2 * Math.PI * circle.r.baseVal.value);
        return (100 * (1 - gap)).toFixed(1);
      }),
    );
  await expect.poll(getSweptPercents).toEqual(['56.5', '0.7']);
});

test('a goal cannot count on more than the IRA limit', async ({ stack, app }) => {
  await openWithRothIra(stack, app);
  await fillGoalForm(app, { monthlyAmount: '700' });
  await app.tapButton('Save goal');
  await expect(app.getText('Your IRA limit allows up to $625.00 a month')).toBeVisible();
});

test('a goal can be deleted', async ({ stack, app }) => {
  await openWithRothIra(stack, app);
  await fillGoalForm(app);
  await app.tapButton('Save goal');

  await app.tapButton('Edit goal');
  await app.tapButton('Delete goal');
  await app.tapButton('Delete');

  await expect(app.getButton('Set a goal')).toBeVisible();
});

test("automatic contributions start from the goal's monthly amount", async ({ stack, app }) => {
  const { api, iraId } = await openWithRothIra(stack, app);
  await fillGoalForm(app);
  await app.tapButton('Save goal');

  await app.tapButton(/^Set up automatic contributions/);
  await app.tapButton('Review deposit');
  await app.tapButton('Confirm deposit');

  await expect(app.getButton(/^Monthly on the .*\$500\.00/)).toBeVisible();
  expect((await api.get('/schedules')).items).toMatchObject([{ accountId: iraId }]);
});

test('"Invest this cash" leads to an order in the IRA', async ({ stack, app }) => {
  const investor = await openWithRothIra(stack, app, 100_00);

  await app.tapButton('Invest this cash');
  await app.tapButton(/^VOO/);
  await app.tapButton('Buy');
  await app.fillField('Amount in dollars', '50');
  await app.tapButton('Review order');

  expect((await confirmOrder(app, investor)).accountId).toBe(investor.iraId);
});
