import { expect } from '@playwright/test';
import { createOpsSteps } from '../../support/opsStack.js';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** Opens the console's sign-in page in `page`. Returns the Ops test steps and the console's own. */
export async function openConsole(page, stack) {
  const ops = await createOpsSteps(stack);
  const clickButton = (name, scope = page) =>
    scope.getByRole('button', { name, exact: true }).click();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`${stack.baseUrl}/ops`);

  async function signIn({ email, password } = ops.staff) {
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password').fill(password);
    await clickButton('Sign in');
  }

  /** Clicks a button, and then the one of the same name in its dialog. */
  async function confirmAction(name, scope) {
    await clickButton(name, scope);
    await clickButton(name, page.getByRole('dialog'));
  }

  async function previewAndPost(runLabel, expectedTotal) {
    const card = page.getByRole('region', { name: runLabel });
    await clickButton('Preview', card);
    await expect(card.getByText(expectedTotal, { exact: true })).toBeVisible();
    await confirmAction('Post', card);
    await expect(card.getByText('Posted', { exact: true })).toBeVisible();
  }

  return {
    ...ops,
    ...{ clickButton, signIn, confirmAction, previewAndPost },
    openPage: (name) => page.getByRole('link', { name }).click(),
  };
}

/** Resolves to an investor who has held `cashCents` for the 30 days of April, which has ended. */
export async function holdCashThroughApril(stack, cashCents) {
  await stack.sandbox.post('/clock', { now: '2027-04-01T12:00:00-04:00' });
  const investor = await stack.createInvestor({ cashCents });
  await stack.sandbox.post('/clock', { now: '2027-05-01T09:00:00-04:00' });
  return investor;
}
