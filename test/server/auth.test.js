import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { MINUTE_MS, toIsoTime } from '../../domain/time.js';
import { createAttemptLimits } from '../../server/auth/attemptLimits.js';
import { MAX_QUEUED_HASH_COUNT, createHashQueue } from '../../server/auth/hashQueue.js';
import { PASSWORD, createEmail, requestCode } from '../support/onboarding.js';
import { startTestStack } from '../support/testStack.js';

let stack;
before(async () => {
  stack = await startTestStack({ symbols: ['INTC'], historyYears: 0 });
});
after(() => stack.stop());

async function postAuth(path, body, client = stack.api) {
  const response = await client.request('POST', `/auth/${path}`, { body });
  return { status: response.status, body: response.body };
}

const getLoginStatus = async (credentials) => (await postAuth('login', credentials)).status;
const getProfileStatus = async (client) => (await client.request('GET', '/me')).status;
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const runInParallel = (count, run) => Promise.all(Array.from({ length: count }, run));
const countStatus = (statuses, expected) => statuses.filter((status) => status === expected).length;

function advanceClock(durationMs, options) {
  const now = toIsoTime(stack.context.clock.now() + durationMs);
  return stack.sandbox.post('/clock', { now, ...options });
}

async function createCodeCredentials() {
  const { email } = await stack.createInvestor();
  return { email, code: await requestCode(stack, email) };
}

describe('sign-up', () => {
  it('ignores letter case and spaces in the email', async () => {
    const code = await requestCode(stack, 'riley@truepenny.example');
    const email = ' Riley@Truepenny.EXAMPLE ';
    const { body } = await postAuth('signup', { email, code, password: PASSWORD });
    assert.equal(
      (await stack.createClient(body.token).get('/me')).email,
      'riley@truepenny.example',
    );
  });

  it('keeps the code usable after a password that is too short', async () => {
    const email = createEmail();
    const code = await requestCode(stack, email);
    assert.equal((await postAuth('signup', { email, code, password: 'short' })).status, 400);
    assert.equal((await postAuth('signup', { email, code, password: PASSWORD })).status, 200);
  });

  it('consumes the code when it refuses an existing account', async () => {
    const credentials = await createCodeCredentials();
    assert.equal((await postAuth('signup', { ...credentials, password: PASSWORD })).status, 409);
    assert.equal(await getLoginStatus(credentials), 401);
  });
});

describe('account enumeration', () => {
  const unprovenRequests = [
    ['code', {}],
    ['code/verify', { code: '123456' }],
    ['login', { password: PASSWORD }],
    ['login', { code: '123456' }],
    ['signup', { code: '123456', password: PASSWORD }],
    ['password/reset', { code: '123456', password: PASSWORD }],
  ];
  for (const [path, fields] of unprovenRequests) {
    it(`answers ${path} with [${Object.keys(fields)}] alike for any email`, async () => {
      const expected = await postAuth(path, { ...fields, email: createEmail() });
      for (const { email } of [await stack.createInvestor(), await stack.createStaff()]) {
        assert.deepEqual(await postAuth(path, { ...fields, email }), expected);
      }
    });
  }
});

describe('one-time code', () => {
  it('signs in exactly one of several parallel requests', async () => {
    const credentials = await createCodeCredentials();
    const statuses = await runInParallel(4, () => getLoginStatus(credentials));
    assert.deepEqual(statuses.sort(), [200, 401, 401, 401]);
  });

  for (const [ageMs, expectedStatus] of [
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ]) {
    it(`gets ${expectedStatus} after ${ageMs} ms`, async () => {
      const credentials = await createCodeCredentials();
      await advanceClock(ageMs);
      assert.equal(await getLoginStatus(credentials), expectedStatus);
    });
  }

  for (const [guessCount, expectedStatus] of [
    [4, 200],
    [5, 401],
  ]) {
    it(`gets ${expectedStatus} after ${guessCount} parallel wrong guesses`, async () => {
      const { email, code } = await createCodeCredentials();
      await runInParallel(guessCount, () => getLoginStatus({ email, code: getWrongCode(code) }));
      assert.equal(await getLoginStatus({ email, code }), expectedStatus);
    });
  }

  it('works only for the address that it was mailed to', async () => {
    const { email } = await stack.createInvestor();
    const code = await requestCode(stack, createEmail());
    assert.equal(await getLoginStatus({ email, code }), 401);
  });

  it('reports a mail server failure', async (testContext) => {
    testContext.mock.method(stack.context.mailer, 'sendMail', () => Promise.reject(new Error()));
    const { body } = await postAuth('code', { email: createEmail() });
    assert.equal(body.error.code, 'mail_unavailable');
  });
});

describe('staff', () => {
  for (const path of ['login', 'password/reset']) {
    it(`cannot use a code for ${path}`, async () => {
      const { email } = await stack.createStaff();
      const code = await requestCode(stack, email);
      assert.equal((await postAuth(path, { email, code, password: PASSWORD })).status, 403);
    });
  }

  it('get no session when the client asks for an investor', async () => {
    const { email, password } = await stack.createStaff();
    const { body } = await postAuth('login', { email, password, role: 'investor' });
    assert.equal(body.error.code, 'staff_login');
  });
});

describe('rate limits', () => {
  const guessPasswords = (email, count) =>
    runInParallel(count, () => getLoginStatus({ email, password: 'wrong' }));

  it('verifies only 10 of 30 parallel password guesses', async () => {
    const statuses = await guessPasswords(createEmail(), 30);
    assert.deepEqual([countStatus(statuses, 401), countStatus(statuses, 429)], [10, 20]);
  });

  it('refuses even the right password until 15 minutes have passed', async () => {
    const { email, password } = await stack.createInvestor();
    await guessPasswords(email, 10);
    assert.equal(await getLoginStatus({ email, password }), 429);
    await advanceClock(15 * MINUTE_MS);
    assert.equal(await getLoginStatus({ email, password }), 200);
  });

  it('does not count successful sign-ins', async () => {
    const { email, password } = await stack.createInvestor();
    const statuses = await runInParallel(11, () => getLoginStatus({ email, password }));
    assert.equal(countStatus(statuses, 200), 11);
  });

  it('mails one address at most 5 codes', async () => {
    const email = createEmail();
    await runInParallel(8, () => postAuth('code', { email }));
    assert.equal((await stack.sandbox.get(`/mail?email=${email}`)).items.length, 5);
  });

  it('limits a client address across emails', () => {
    const { passwordFailures } = createAttemptLimits({ now: () => 0 });
    const createAttempt = () => ({ email: createEmail(), clientAddress: 'client' });
    for (let count = 0; count < 1000; count += 1) passwordFailures.recordAttempt(createAttempt());
    assert.throws(() => passwordFailures.throwIfExceeded(createAttempt()), { status: 429 });
  });

  it('refuses a task when the hash queue is full', async () => {
    const { runTask } = createHashQueue();
    const tasks = runInParallel(MAX_QUEUED_HASH_COUNT + 2, () => runTask(async () => {}));
    await assert.rejects(tasks, { status: 429 });
  });
});

describe('password change', () => {
  it('keeps the session after a wrong current password', async () => {
    const { api } = await stack.createInvestor();
    const change = { currentPassword: 'wrong', newPassword: PASSWORD };
    assert.equal((await postAuth('password/change', change, api)).status, 422);
    assert.equal(await getProfileStatus(api), 200);
  });

  const passwordReplacers = {
    change: ({ api, password }) =>
      api.post('/auth/password/change', { currentPassword: password, newPassword: PASSWORD }),
    async reset({ email }) {
      const code = await requestCode(stack, email);
      return stack.api.post('/auth/password/reset', { email, code, password: PASSWORD });
    },
  };
  for (const [name, replacePassword] of Object.entries(passwordReplacers)) {
    it(`a ${name} replaces every session with a new one`, async () => {
      const investor = await stack.createInvestor();
      const { email, password } = investor;
      const otherSession = await stack.api.post('/auth/login', { email, password });
      const newSession = await replacePassword(investor);
      const clients = [investor, otherSession, newSession].map(({ token }) =>
        stack.createClient(token),
      );
      assert.deepEqual(await Promise.all(clients.map(getProfileStatus)), [401, 401, 200]);
    });

    it(`a ${name} leaves only the new password valid`, async () => {
      const investor = await stack.createInvestor();
      const { email, password } = investor;
      await replacePassword(investor);
      assert.equal(await getLoginStatus({ email, password }), 401);
      assert.equal(await getLoginStatus({ email, password: PASSWORD }), 200);
    });
  }
});

describe('session', () => {
  it('ends at sign-out', async () => {
    const { api } = await stack.createInvestor();
    await api.post('/auth/logout');
    assert.equal(await getProfileStatus(api), 401);
  });

  for (const [description, headers, expectedStatus] of [
    ['is extended by what the user does', {}, 200],
    ['is not extended by a background call', { 'X-Background': '1' }, 401],
  ]) {
    it(description, async () => {
      const { api } = await stack.createInvestor();
      await advanceClock(10 * MINUTE_MS, { idle: true });
      await api.get('/me', headers);
      await advanceClock(5 * MINUTE_MS, { idle: true });
      assert.equal(await getProfileStatus(api), expectedStatus);
    });
  }
});
