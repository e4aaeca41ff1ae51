import { formatWholeDollars } from '../../domain/formatNumber.js';
import { formatDate } from '../../domain/formatTime.js';
import { METER_LABELS } from '../../domain/meter.js';
import { expect, test } from './support/fixtures.js';

const PUBLISHED_SENTENCE = '$10,000 invested in 2010 could have grown to $118,402.77*';

test.use({ stackOptions: { symbols: ['KO', 'SPY'], historyYears: 8 } });

let api;
test.beforeEach(async ({ app, stack }) => {
  await stack.sandbox.post('/sync');
  const investor = await stack.createInvestor();
  api = investor.api;
  await app.openAs(investor);
});

function getNeedleDegrees(page) {
  return page.getByTestId('gauge-needle').evaluate((needle) => {
    const matrix = new DOMMatrix(getComputedStyle(needle).transform);
    return (Math.atan2(matrix.b, matrix.a) * 180) / Math.PI;
  });
}

test('a Discover row shows the label, under the not-advice note', async ({ app }) => {
  const { label } = await api.get('/meter/KO');
  await app.openTab('Discover');
  await expect(app.getButton(/Coca-Cola/)).toContainText(METER_LABELS[label]);
  await expect(app.getText('Not financial advice')).toBeVisible();
});

test("the gauge's needle ends at the score", async ({ app, page }) => {
  const { score } = await api.get('/meter/KO');
  expect(score).not.toBe(0);
  await app.openAsset('KO', 'Coca-Cola');
  await expect.poll(() => getNeedleDegrees(page)).toBeCloseTo(score * 0.9, 1);
});

test('the meter card shows the top 5 factors and leads to all of them', async ({ app }) => {
  const { factors } = await api.get('/meter/KO');
  const factorRows = app.getControl('group', / points$/);
  await app.openAsset('KO', 'Coca-Cola');
  await expect(factorRows).toContainText([
    ...factors.slice(0, 5).map(({ description }) => description),
    `The other ${factors.length - 5} factors`,
  ]);
  await app.tapButton(`See all ${factors.length} factors`);
  await expect(factorRows).toHaveCount(factors.length);
  await expect(app.getText('This is not financial advice.')).toBeVisible();
});

test('the track record scrolls to the backtest card', async ({ app }) => {
  await app.openAsset('KO', 'Coca-Cola');
  await app.tapButton(/^In a backtest from 2020 with simulated prices/);
  await expect(app.getText(PUBLISHED_SENTENCE)).toBeInViewport();
});

test('the backtest card shows both ending values of the chosen range', async ({ app }) => {
  const { meter, hold } = await api.get('/backtest/KO?range=5Y');
  await app.openAsset('KO', 'Coca-Cola');
  await app.tapRadio('5Y');
  await expect(app.getRow('Following the meter', formatWholeDollars(meter.endCents))).toBeVisible();
  await expect(app.getRow('Buy and hold', formatWholeDollars(hold.endCents))).toBeVisible();
  await expect(app.getText('These results use simulated prices.')).toBeVisible();
});

test('the detail screen lists the trades, the years and the method', async ({ app }) => {
  const { trades, years } = await api.get('/backtest/KO?range=SINCE_2010');
  await app.openAsset('KO', 'Coca-Cola');
  await app.tapButton('See every trade and the method');
  await expect(app.getText(new RegExp(`^${formatDate(trades.at(-1).date)}$`))).toBeVisible();
  await app.openTab('Years');
  await expect(app.getControl('group', /^\d{4}: meter/)).toHaveCount(years.length);
  await app.openTab('Method');
  await expect(app.getText("Today's assets are the ones that survived")).toBeVisible();
});

test('the published sentence and its footnote show without a server', async ({ app, page }) => {
  await app.openTab('Discover');
  await expect(app.getButton(/Coca-Cola/)).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await app.tapButton(/Coca-Cola/);
  await expect(app.getText("We couldn't load this asset's backtest")).toBeVisible();
  await expect(app.getText(PUBLISHED_SENTENCE)).toBeVisible();
  await expect(app.getText(/^\* A published figure/)).toContainText(
    /not this asset's result.*hypothetical.*hindsight.*before taxes.*Past performance/,
  );
});

test.describe('with too little history', () => {
  test.use({ stackOptions: { symbols: ['KO'], historyYears: 0 } });

  test('both cards say so, and the published sentence stays', async ({ app }) => {
    await app.openAsset('KO', 'Coca-Cola');
    await expect(app.getText(/^Not enough history$/)).toHaveCount(2);
    await expect(app.getText(PUBLISHED_SENTENCE)).toBeVisible();
  });
});
