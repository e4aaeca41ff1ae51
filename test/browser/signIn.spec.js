import { PASSWORD, createEmail, readMailedCode, requestCode } from '../support/onboarding.js';
import { expect, test } from './support/fixtures.js';
import { signInWithPassword, verifyEmail } from './support/onboarding.js';

const expectDashboard = (app) => expect(app.getRow('Total value', '$0.00')).toBeVisible();

test.describe('signed out', () => {
  test.beforeEach(({ page, stack }) => page.goto(stack.baseUrl));

  test('the account fee is one tap from "Commission-free"', async ({ app }) => {
    await app.tapButton(/^Commission-free/);
    await expect(app.getText(/0\.05% of your balance a month, which is 0\.60%/)).toBeVisible();
  });

  test('a staff login is pointed to the Ops console', async ({ stack, app }) => {
    await signInWithPassword(app, await stack.createStaff());
    await expect(app.getText('This is a staff login.')).toBeVisible();
  });

  test('a code signs in, even one requested before the app restarted', async ({ stack, app }) => {
    const { email } = await stack.createInvestor();
    const code = await requestCode(stack, email);
    await app.tapButton('Sign in');
    await app.fillField('Email', email.toUpperCase());
    await app.openTab('One-time code');
    await app.tapButton('I already have a code');
    await app.fillField('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
    await app.tapButton('Continue');
    await expectDashboard(app);
  });

  test('a new code can be requested after the countdown', async ({ page, stack, app }) => {
    const email = createEmail();
    await app.tapButton('Create an account');
    await app.fillField('Email', email);
    await app.tapButton('I already have a code');
    await app.getText('get a new code in').waitFor();
    await page.clock.setSystemTime(Date.now() + 30_000);
    await app.tapButton('Send a new code');
    await app.getText('New code sent').waitFor();
    await app.fillField('6-digit code', await readMailedCode(stack, email));
    await app.tapButton('Continue');
    await expect(app.getControl('heading', 'Choose a password')).toBeVisible();
  });

  test('a forgotten password is replaced through a mailed code', async ({ stack, app }) => {
    const { email } = await stack.createInvestor();
    await app.tapButton('Sign in');
    await app.tapButton('Forgot your password?');
    await verifyEmail(app, stack, email);
    await app.fillField('Password', PASSWORD);
    await app.tapButton('Save password');
    await expectDashboard(app);
    expect(await stack.api.post('/auth/login', { email, password: PASSWORD })).toHaveProperty(
      'token',
    );
  });
});

test('a 401 leads to Welcome, also from a screen that needs no session', async ({ stack, app }) => {
  const investor = await stack.createInvestor();
  await app.openAs(investor);
  await app.tapButton('See what is protected');
  await investor.api.post('/auth/logout');
  await expect(app.getText('We signed you out')).toBeVisible();
});

test('a password change survives the 401s that overtake its reply', async ({
  page,
  stack,
  app,
}) => {
  const investor = await stack.createInvestor();
  await app.openAs(investor);
  await page.route('**/api/auth/password/change', async (route) => {
    const [response] = await Promise.all([
      route.fetch(),
      page.waitForResponse((otherResponse) => otherResponse.status() === 401),
    ]);
    await route.fulfill({ response });
  });
  await app.openTab('Account');
  await app.tapButton(/^Change password/);
  await app.fillField('Current password', investor.password);
  await app.fillField('New password', PASSWORD);
  await app.tapButton('Save password');
  await app.getText('Password changed').waitFor();
  await page.reload();
  await expectDashboard(app);
});
