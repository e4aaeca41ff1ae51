import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ stack, app }) => {
  await app.openAs(await stack.createInvestor());
  await app.openTab('Account');
  await app.tapButton(/^Theme/);
  await app.getControl('heading', 'Theme').hover();
});

test('tapping above a sheet closes it', async ({ page }) => {
  await page.mouse.click(100, 100);
  await expect(page.getByRole('radiogroup')).toBeHidden();
});

test('dragging the handle down closes a sheet', async ({ page }) => {
  await page.getByTestId('DraggableIcon').hover();
  await page.mouse.down();
  await page.mouse.move(100, page.viewportSize().height - 1, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('radiogroup')).toBeHidden();
});
