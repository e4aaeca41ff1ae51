import { ROUTES } from '../../src/navigation/routes.js';
import { listScreenProblems } from './everyScreen/audit.js';
import { INVESTOR_VISITS_BY_AREA } from './everyScreen/investorVisits.js';
import { STACK_OPTIONS, createLargeInvestor } from './everyScreen/largeInvestor.js';
import { ONBOARDING_VISITS } from './everyScreen/onboardingVisits.js';
import { OPS_VISITS, openConsoleWithCases } from './everyScreen/opsVisits.js';
import { runVisits } from './everyScreen/steps.js';
import { expect, test } from './support/fixtures.js';

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
];

/** Resolves to the problems of every visit, and the console errors on the way. */
async function auditVisits(context, visits) {
  const problems = [];
  await runVisits(context, visits, async (visitName) => {
    const screenProblems = await listScreenProblems(context.page);
    problems.push(...screenProblems.map((problem) => `${visitName}: ${problem}`));
  });
  const messages = await context.page.consoleMessages();
  const errors = messages.filter((message) => message.type() === 'error');
  return [...problems, ...errors.map((error) => `console error: ${error.text()}`)];
}

test.use({ stackOptions: STACK_OPTIONS });
// A test audits up to 17 views.
test.describe.configure({ timeout: 240_000 });

test('every route has a visit', () => {
  const visits = [ONBOARDING_VISITS, ...Object.values(INVESTOR_VISITS_BY_AREA)].flat();
  // The tab navigator has no view of its own.
  const screenRoutes = Object.values(ROUTES).filter((route) => route !== ROUTES.tabs);
  expect(new Set(visits.map(({ route }) => route))).toEqual(new Set(screenRoutes));
});

test('the audit reports each kind of problem', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Problems</title>
    <input style="height: 50px" />
    <button style="height: 30px">Buy</button>
    <p style="width: 30px; overflow: hidden">$1,234.56</p>
    <p style="width: 2000px">Wide</p>`);
  expect(await listScreenProblems(page)).toEqual([
    'label: <input style="height: 50px">',
    'small control: Buy',
    'clipped figure: $1,234.56',
    'horizontal overflow: Wide',
  ]);
});

for (const display of DISPLAYS) {
  test.describe(`${display.colorScheme} theme, ${display.viewport.width} wide`, () => {
    test.use(display);

    test('the onboarding screens pass the audit', async ({ app, page, stack }) => {
      await page.goto(stack.baseUrl);
      expect(await auditVisits({ app, page, stack }, ONBOARDING_VISITS)).toEqual([]);
    });

    for (const [area, visits] of Object.entries(INVESTOR_VISITS_BY_AREA)) {
      test(`the ${area} screens pass the audit`, async ({ app, page, stack }) => {
        await app.openAs(await createLargeInvestor(stack));
        expect(await auditVisits({ app, page, stack }, visits)).toEqual([]);
      });
    }
  });

  test(`every Ops page passes the audit in the ${display.colorScheme} theme`, async ({
    app,
    page,
    stack,
  }) => {
    await page.emulateMedia({ colorScheme: display.colorScheme });
    const ops = await openConsoleWithCases(page, stack);
    expect(await auditVisits({ app, page, ops }, OPS_VISITS)).toEqual([]);

    const visitedLabels = new RegExp(OPS_VISITS.map(({ route }) => route).join('|'));
    await expect(page.getByRole('link').filter({ hasNotText: visitedLabels })).toHaveCount(0);
  });
}
