import {
  BANK_ACCOUNT,
  IDENTITY,
  PASSWORD,
  createEmail,
  readMailedCode,
} from '../../support/onboarding.js';

export async function signInWithPassword(app, { email, password }) {
  await app.tapButton('Sign in');
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.tapButton('Sign in');
}

/** From a screen that asks for an email: requests a code, reads the mail and enters the code. */
export async function verifyEmail(app, stack, email) {
  await app.fillField('Email', email);
  await app.tapButton('Email me a code');
  await app.getControl('heading', 'Check your email').waitFor();
  await app.fillField('6-digit code', await readMailedCode(stack, email));
  await app.tapButton('Continue');
}

/** From Welcome to the first identity step. Resolves to the new login. */
export async function signUp(app, stack) {
  const email = createEmail();
  await app.tapButton('Create an account');
  await verifyEmail(app, stack, email);
  await app.fillField('Password', PASSWORD);
  await app.tapButton('Create account');
  return { email, password: PASSWORD };
}

export async function submitIdentity(app) {
  const { legalName, ssn, address } = IDENTITY;
  await app.fillField('Full legal name', legalName);
  await app.fillField('Date of birth', '4/25/1990');
  await app.tapButton('Continue');
  await app.fillField('Social Security number', ssn);
  await app.tapButton('Continue');
  await app.fillField('Street address', address.line1);
  await app.fillField('City', address.city);
  await app.fillField('State', 'ohio');
  await app.fillField('ZIP code', address.postalCode);
  await app.tapButton('Continue');
  await app.selectOption('Employment', 'Employed');
  await app.selectOption('Risk tolerance', 'Medium');
  await app.tapButton('Verify my identity');
}

export async function linkBank(app, accountNumber = BANK_ACCOUNT.accountNumber) {
  await app.tapButton('Link a bank');
  await app.fillField('Routing number', BANK_ACCOUNT.routingNumber);
  await app.fillField('Account number', accountNumber);
  await app.tapButton('Link bank');
}

/** From Dashboard, through Transfers. `buttonLabel` is 'Add cash' or 'Withdraw'. */
export async function openTransferForm(app, buttonLabel = 'Add cash') {
  await app.tapButton('Transfers');
  await app.getControl('heading', 'Transfers').waitFor();
  await app.tapButton(buttonLabel);
}

export async function submitDeposit(app, amount) {
  await app.fillField('Amount', amount);
  await app.tapButton('Review deposit');
  await app.tapButton('Confirm deposit');
}

/** Submits a one-time deposit, and waits until the server has accepted it. */
export async function confirmDeposit(app, amount) {
  await submitDeposit(app, amount);
  await app.getText('deposit is on its way').waitFor();
}

export async function completeLatestTransfer(stack, investor) {
  const { items } = await investor.api.get('/transfers');
  await stack.sandbox.post(`/transfers/${items[0].id}/complete`);
}
