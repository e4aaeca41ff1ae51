import { randomUUID } from 'node:crypto';

export const PASSWORD = 'violet-kettle-73';
export const IDENTITY = {
  legalName: 'Riley Navarro',
  dob: '1990-04-25',
  ssn: '536-84-7219',
  address: { line1: '12 Alder Way', city: 'Dayton', state: 'OH', postalCode: '45402' },
  employment: 'employed',
  riskTolerance: 'medium',
};
export const BANK_ACCOUNT = { routingNumber: '123456780', accountNumber: '918273646655' };

export function createEmail() {
  return `${randomUUID()}@truepenny.example`;
}

export async function readMailedCode(stack, email) {
  const { items } = await stack.sandbox.get(`/mail?email=${encodeURIComponent(email)}`);
  return items[0].text.match(/\d{6}/)[0];
}

export async function requestCode(stack, email) {
  await stack.api.post('/auth/code', { email });
  return readMailedCode(stack, email);
}

/** Signs up through the API. The user has not submitted an identity yet. */
export async function signUpUser(stack, email = createEmail()) {
  const code = await requestCode(stack, email);
  const { token, user } = await stack.api.post('/auth/signup', { email, code, password: PASSWORD });
  return { email, token, userId: user.id, api: stack.createClient(token) };
}
