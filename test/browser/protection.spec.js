// The wording is repeated here on purpose, so that a change to a disclosure fails a test.
import { PROGRAMME } from '../../dev/partner/banks.js';
import { storeProgramme } from '../../server/protection/programme.js';
import { expect, test } from './support/fixtures.js';
import { openWithCash } from './support/trading.js';

const SHORT_FORM = [
  'Cash is FDIC insured up to $1,000,000 through partner banks.',
  "Truepenny is not a bank. Insurance covers only a bank's failure, and conditions apply. Stocks, ETFs and crypto are not FDIC insured, are not deposits and may lose value.",
];
const FULL_STATEMENTS = [
  'Truepenny is not an FDIC-insured bank. FDIC insurance covers only the failure of an insured bank.',
  'This pass-through coverage depends on certain conditions being met',
  'The limit is $250,000 for each depositor, at each insured bank, in each ownership category. Other money that you keep at the same bank in that category counts toward it.',
  /^Stocks, ETFs and crypto are not FDIC insured, are not deposits and may lose value\.$/,
  'Truepenny also has its own insurance, which is not FDIC insurance.',
];
const BANK_NAMES = PROGRAMME.banks.map(({ name }) => name);
const LINK_LABEL = 'See what is protected';

async function expectTexts(app, texts) {
  for (const text of texts) await expect(app.getText(text)).toBeVisible();
}

async function expectDisclosure(app, screenTitle, texts) {
  await expect(app.getControl('heading', screenTitle)).toBeVisible();
  await expectTexts(app, texts);
  await expect(app.getButton(LINK_LABEL)).toBeVisible();
}

function changeProgramme({ context }, changes) {
  return context.db.write(() => storeProgramme(context, { ...PROGRAMME, ...changes }));
}

test('the short form is on Dashboard, Cash and the deposit form', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await expectDisclosure(app, 'Truepenny', SHORT_FORM);
  await app.tapButton(/^Cash available/);
  await expectDisclosure(app, 'Cash', SHORT_FORM);
  await app.tapButton('Add cash');
  await expectDisclosure(app, 'Add cash', SHORT_FORM);
});

const UNINSURED_ASSETS = [
  ['ETH', 'Ethereum', 'Crypto is not FDIC insured, is not a deposit and may lose value.'],
  ['IBIT', 'IBIT', 'Bitcoin ETFs are not FDIC insured, are not deposits and may lose value.'],
];
for (const [ticker, rowName, warning] of UNINSURED_ASSETS) {
  test(`${ticker} is marked not FDIC insured on its screen and on Review`, async ({
    stack,
    app,
  }) => {
    await openWithCash(stack, app);
    await app.openAsset(ticker, rowName);
    await expectDisclosure(app, ticker, [warning]);

    await app.tapButton('Buy');
    await app.fillField('Amount in dollars', '10');
    await app.tapButton('Review order');
    await expectDisclosure(app, 'Review order', [warning]);
  });
}

test('the full screen gives each required statement, the banks and SIPC', async ({
  stack,
  app,
}) => {
  await openWithCash(stack, app);
  await app.openTab('Account');
  await app.tapButton('What is protected');

  await expectTexts(app, [...FULL_STATEMENTS, ...BANK_NAMES]);
  await expect(
    app.getText(/SIPC covers .* \$500,000.* never covers market losses or crypto/),
  ).toBeVisible();
});

test('the statements show when the banks cannot be loaded', async ({ stack, app, page }) => {
  await page.route('**/api/programme', (route) => route.abort());
  await openWithCash(stack, app);
  await app.tapButton(LINK_LABEL);

  await expectTexts(app, [...FULL_STATEMENTS, "We couldn't load the banks"]);
});

test('a first visit while offline shows the banks and the split', async ({ stack, app, page }) => {
  const programmeResponse = page.waitForResponse('**/api/programme');
  await openWithCash(stack, app);
  await (await programmeResponse).finished();
  await page.context().setOffline(true);
  await app.tapButton(LINK_LABEL);

  await expectTexts(app, BANK_NAMES);
  await expect(app.getRow('Insured cash', '$100.00')).toBeVisible();
});

test('SIPC is not mentioned when the partner is not a member', async ({ stack, app }) => {
  await changeProgramme(stack, { isSipcMember: false });
  await openWithCash(stack, app);
  await app.tapButton(LINK_LABEL);

  await expectTexts(app, BANK_NAMES);
  await expect(app.getText('SIPC')).toHaveCount(0);
});

test('the Coin or ETF card says which of the two SIPC covers', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await app.openAsset('IBIT', 'IBIT');

  const expectedLabel = /^Protection\. Coin: .*Not covered by SIPC.* ETF: .*SIPC covers missing/;
  await expect(app.getControl('group', expectedLabel)).toBeVisible();
});

const SPLITS = [
  { cashCents: 0, bankCount: 5, insured: '$0.00', excess: '$0.00' },
  { cashCents: 1_000_000_00, bankCount: 4, insured: '$1,000,000.00', excess: '$0.00' },
  { cashCents: 1_200_000_00, bankCount: 5, insured: '$1,000,000.00', excess: '$200,000.00' },
  { cashCents: 1_200_000_00, bankCount: 3, insured: '$750,000.00', excess: '$450,000.00' },
];
for (const { cashCents, bankCount, insured, excess } of SPLITS) {
  test(`of ${cashCents} cents at ${bankCount} banks, ${insured} is insured`, async ({
    stack,
    app,
  }) => {
    await changeProgramme(stack, { banks: PROGRAMME.banks.slice(0, bankCount) });
    await openWithCash(stack, app, cashCents);
    await app.tapButton(LINK_LABEL);

    await expect(app.getRow('Insured cash', insured)).toBeVisible();
    await expect(app.getRow('Cash over the limit', excess)).toBeVisible();
    await expect(app.getText('The limit is lower right now')).toBeVisible({
      visible: bankCount < 4,
    });
  });
}
