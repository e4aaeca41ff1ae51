import { expect, test } from './support/fixtures.js';
import { buyAndFill, openWithCash } from './support/trading.js';

test('a row follows its live price', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await app.openTab('Discover');
  await expect(app.getButton(/^INTC.*\$30\.42/)).toBeVisible();
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '31.07' });
  await expect(app.getButton(/^INTC.*\$31\.07/)).toBeVisible();
});

test('a Bitcoin ETF is listed under both ETFs and Crypto', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await app.openTab('Discover');
  for (const filterName of ['ETFs', 'Crypto']) {
    await app.tapRadio('Stocks');
    await expect(app.getButton(/^IBIT/)).toBeHidden();
    await app.tapRadio(filterName);
    await expect(app.getButton(/^IBIT/)).toBeVisible();
  }
});

test('the coin and the fund named BTC are told apart', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await app.openTab('Discover');
  await app.fillField('Search by name or symbol', 'btc');
  await expect(app.getButton(/^BTC.*Coin · Bitcoin/)).toBeVisible();
  await expect(app.getButton(/^BTC.*ETF · /)).toBeVisible();
});

test('a starred asset joins the watchlist', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await app.openAsset('intel', 'Intel');
  await app.tapButton('Add to watchlist');
  await app.tapButton('Back');
  await app.tapButton('Clear search');
  await app.getControl('switch', 'Watchlist only').click();

  await expect(app.getButton(/^AAPL/)).toBeHidden();
  await expect(app.getButton(/^INTC/)).toBeVisible();
});

test('scrubbing the chart shows the time under the finger', async ({ page, stack, app }) => {
  await openWithCash(stack, app);
  await app.openAsset('intel', 'Intel');
  await app.getControl('img', 'Intel price, today').hover({ position: { x: 1, y: 50 } });
  await page.mouse.down();
  await expect(app.getText('Jan 7, 9:30 AM ET')).toBeVisible();
  await page.mouse.up();
  await expect(app.getText('Jan 7, 9:30 AM ET')).toBeHidden();
});

test('"Coin or ETF?" gives the fund fee in dollars', async ({ stack, app }) => {
  await openWithCash(stack, app);
  await app.openAsset('ibit', 'iShares');
  await expect(app.getText('$2.50 (0.25%)')).toBeVisible();
});

test('a split scales the position on screen and keeps its cost', async ({ stack, app }) => {
  await buyAndFill(stack, await openWithCash(stack, app), { quantity: '2', price: '30' });
  await app.openAsset('intel', 'Intel');
  await app.tapButton('Each purchase: See lots');
  await stack.sandbox.post('/splits', { symbol: 'INTC', ratio: '10' });

  await expect(app.getRow('You own', '20 shares')).toBeVisible();
  await expect(app.getRow('Total cost', '$60.00')).toBeVisible();
});

test('the 52-week high follows a live price past it', async ({ stack, app }) => {
  await app.openAs(await stack.createInvestor());
  await app.openAsset('INTC', 'Intel');
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '999' });
  await expect(app.getRow('52-week high', '$999.00')).toBeVisible();
});
