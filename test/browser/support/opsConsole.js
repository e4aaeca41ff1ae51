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

/** On a stack with APRIL_STACK_OPTIONS, funds an investor and moves the clock to May 1. */
export async function holdCashThroughApril(stack, cashCents) {
  const investor = await stack.createInvestor({ cashCents });
  await stack.sandbox.post('/clock', { now: '2027-05-01T09:00:00-04:00' });
  return investor;
}
