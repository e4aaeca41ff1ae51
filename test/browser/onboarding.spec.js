import { signUpUser } from '../support/onboarding.js';
import { expect, test } from './support/fixtures.js';
import {
  completeLatestTransfer,
  confirmDeposit,
  linkBank,
  signUp,
  submitIdentity,
} from './support/onboarding.js';
import { confirmOrder, openTicket } from './support/trading.js';

test('an empty install reaches a first $5 trade', async ({ page, stack, app }) => {
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '25' });
  await page.goto(stack.baseUrl);
  const login = await signUp(app, stack);
  await submitIdentity(app);
  await app.tapButton('Add $5 to start');
  await linkBank(app);
  await confirmDeposit(app, '5');

  const api = stack.createClient((await stack.api.post('/auth/login', login)).token);
  await completeLatestTransfer(stack, { api });
  await openTicket(app, 'Buy');
  await app.fillField('Amount in dollars', '5');
  await app.tapButton('Review order');
  const order = await confirmOrder(app, { api });
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '25' });
  await expect(app.getText('0.2 shares filled at $25.00')).toBeVisible();
});

test('going back a step keeps what was typed', async ({ stack, app }) => {
  await app.openAs(await signUpUser(stack));
  await app.fillField('Full legal name', 'Riley Navarro');
  await app.fillField('Date of birth', '04251990');
  await app.tapButton('Continue');
  await app.fillField('Social Security number', '536');
  await app.tapButton('Back');
  await app.tapButton('Continue');
  await expect(app.getControl('textbox', 'Social Security number')).toHaveValue('536');
});

test('Pending polls its way to Dashboard without a socket', async ({ page, stack, app }) => {
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await stack.sandbox.post('/behaviour', { kyc: 'pending' });
  await app.openAs(await signUpUser(stack));
  await submitIdentity(app);
  await app.getText("We're checking your details").waitFor();
  await stack.sandbox.post('/behaviour', { kyc: 'approved' });
  await expect(app.getButton('Add $5 to start')).toBeVisible();
});

test('Rejected shows the reason until staff allow a new submission', async ({ stack, app }) => {
  await stack.sandbox.post('/behaviour', { kyc: 'rejected' });
  const user = await signUpUser(stack);
  await app.openAs(user);
  await submitIdentity(app);
  await expect(app.getText("We couldn't match your name")).toBeVisible();
  await expect(app.getButton('Contact support')).toBeVisible();

  const staff = await stack.createStaff();
  await staff.api.post(`/ops/kyc/${user.userId}/reopen`, { note: 'The user mistyped the SSN.' });
  await expect(app.getControl('heading', 'Step 1 of 4')).toBeVisible();
});
