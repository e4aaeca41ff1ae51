import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { TEST_PASSWORD } from '../../dev/stack/testUsers.js';
import { createApiClient } from '../support/apiClient.js';
import { BANK_ACCOUNT, IDENTITY, PASSWORD, createEmail } from '../support/onboarding.js';
import { startProductionServer, startProductionServices } from '../support/productionServer.js';
import { waitUntil } from '../support/waitUntil.js';

async function startProduction(testContext, settings) {
  const services = await startProductionServices();
  const servers = [];
  testContext.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await services.stop();
  });

  async function startServer(overrides) {
    const server = await startProductionServer({ ...services.environment, ...overrides });
    servers.push(server);
    return { ...server, createClient: (token) => createApiClient(`${server.baseUrl}/api`, token) };
  }

  return { ...services, startServer, server: await startServer(settings) };
}

async function getAccount(api) {
  return (await api.get('/accounts')).items[0];
}

/** Goes through sign-up, identity, bank and a $100 deposit, as the app does. */
async function signUpAndFund({ server, mailbox, partner }) {
  const email = createEmail();
  await server.createClient().post('/auth/code', { email });
  const [code] = mailbox.listMails(email)[0].text.match(/\d{6}/);
  const { token } = await server
    .createClient()
    .post('/auth/signup', { email, code, password: PASSWORD });
  const api = server.createClient(token);
  await api.post('/kyc', IDENTITY);
  await api.post('/bank-links', BANK_ACCOUNT);
  await waitUntil(async () => (await getAccount(api)).status === 'active');

  const accountId = (await getAccount(api)).id;
  const deposit = await api.post('/transfers', {
    accountId,
    direction: 'deposit',
    amountCents: 100_00,
  });
  await waitUntil(async () => {
    await partner.completeTransfer({ transferId: deposit.id });
    return true;
  });
  await waitUntil(async () => (await getAccount(api)).cashCents === 100_00);
  const orderRequest = {
    accountId,
    symbol: 'ETH-USD',
    side: 'buy',
    type: 'limit',
    quantity: '0.02',
    limitPrice: '3000',
  };
  return { api, email, token, orderRequest };
}

test('a new user signs up and trades on the production entry', async (testContext) => {
  const production = await startProduction(testContext);
  const { api, orderRequest } = await signUpAndFund(production);
  const order = await api.post('/orders', orderRequest);
  await waitUntil(() => production.partner.listOrders().length === 1);
  production.partner.fillOrder({ orderId: order.id, price: '2900' });

  await waitUntil(async () => (await api.get(`/orders/${order.id}`)).status === 'filled');
  // $100 − 0.02 × $2,900
  assert.equal((await getAccount(api)).cashAvailableCents, 42_00);
});

test('production has no sandbox and no test logins', async (testContext) => {
  const { server } = await startProduction(testContext);
  const control = await fetch(`${server.baseUrl}/sandbox/staff`, { method: 'POST' });
  assert.equal(control.status, 404);
  for (const email of ['maya@truepenny.example', 'ops@truepenny.example']) {
    const login = await server
      .createClient()
      .request('POST', '/auth/login', { body: { email, password: TEST_PASSWORD } });
    assert.equal(login.status, 401);
  }
});

test('log lines are JSON and hold no secret', async (testContext) => {
  const production = await startProduction(testContext, { LOG_LEVEL: 'debug' });
  const { email, token } = await signUpAndFund(production);
  const { server, environment } = production;
  await server.stop();

  assert.ok(server.logLines.map((line) => JSON.parse(line).route).includes('/kyc'));
  const secrets = [
    email,
    token,
    PASSWORD,
    IDENTITY.ssn,
    BANK_ACCOUNT.accountNumber,
    environment.PARTNER_API_KEY,
  ];
  assert.deepEqual(
    secrets.filter((secret) => server.logLines.join().includes(secret)),
    [],
  );
});

test('replies carry security headers and are never cached', async (testContext) => {
  const { server } = await startProduction(testContext);
  const { headers } = await fetch(`${server.baseUrl}/api/accounts`);
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(headers.get('Cache-Control'), 'no-store');
  assert.match(headers.get('Strict-Transport-Security'), /max-age/);
});

test('behind a proxy the rate limit counts each client apart', async (testContext) => {
  const { server } = await startProduction(testContext, {
    TRUSTED_PROXY_COUNT: '1',
    REQUESTS_PER_MINUTE: '2',
  });
  // The proxy appends the real address, so what a client puts before it must not count.
  const forwardedHeaders = ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
  const statuses = [];
  for (const forwardedFor of forwardedHeaders) {
    const response = await fetch(`${server.baseUrl}/api/accounts`, {
      headers: { 'X-Forwarded-For': forwardedFor },
    });
    statuses.push(response.status);
  }
  assert.deepEqual(statuses, [401, 401, 429, 401]);
});

test('a shutdown answers the request in flight and exits cleanly', async (testContext) => {
  const production = await startProduction(testContext);
  const { server } = production;
  const { token, orderRequest } = await signUpAndFund(production);
  const request = createRequest(`${server.baseUrl}/api/orders`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': 'in-flight',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exit = server.stop();
  await waitUntil(() => server.logLines.join().includes('Server stopping'));
  const [response] = await once(request.end(JSON.stringify(orderRequest)), 'response');
  assert.equal(response.resume().statusCode, 201);
  assert.equal(await exit, 0);
});

test('a backup of the live database restores, and catches up with the partner', async (testContext) => {
  const production = await startProduction(testContext);
  const { api, token, orderRequest } = await signUpAndFund(production);
  const order = await api.post('/orders', orderRequest);
  const backupPath = join(production.directory, 'backup.db');
  await promisify(execFile)(process.execPath, ['server/db/backupCommand.js', backupPath], {
    env: production.environment,
  });
  await waitUntil(() => production.partner.listOrders().length === 1);
  production.partner.fillOrder({ orderId: order.id, price: '2900' });
  await production.server.stop();

  const restoredApi = (await production.startServer({ DATABASE_PATH: backupPath })).createClient(
    token,
  );
  await waitUntil(async () => (await restoredApi.get(`/orders/${order.id}`)).status === 'filled');
  assert.equal((await getAccount(restoredApi)).cashAvailableCents, 42_00);
});
