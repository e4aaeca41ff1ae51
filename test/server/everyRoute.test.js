// Reads the routes from the routers, so a new route is covered as soon as it exists.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createServer } from '../../server/app.js';
import { createSocketHub } from '../../server/live/socketHub.js';
import { BANK_ACCOUNT, IDENTITY, PASSWORD, signUpUser } from '../support/onboarding.js';
import { startTestStack } from '../support/testStack.js';

const ROUTES_WITHOUT_TOKEN = [
  'POST /auth/code',
  'POST /auth/code/verify',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/password/reset',
  'GET /programme',
];
const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{}',
  `${'['.repeat(5000)}${']'.repeat(5000)}`,
];
const MALFORMED_VALUES = [null, -1, 1e308, '', "' OR 1=1 --\u0000", [{}]];
const MALFORMED_PARAMETERS = ['0', '__proto__', '%E0%A4%A', '9999-99', '9'.repeat(400)];
const QUERY_NAMES =
  'limit cursor state symbols symbol q class kind range from to accountId status'.split(' ');

const stack = await startTestStack();
after(stack.stop);

function listRoutes() {
  const { routers } = createServer({ ...stack.context, sockets: createSocketHub() });
  return Object.entries(routers).flatMap(([audience, router]) =>
    router.stack.map(({ route }) => {
      const method = Object.keys(route.methods)[0].toUpperCase();
      return { audience, method, path: route.path, name: `${method} ${route.path}` };
    }),
  );
}

function buildValidBodies({ accountId }) {
  const credentials = { email: 'nobody@truepenny.example', code: '000000', password: PASSWORD };
  const schedule = { accountId, amountCents: 25_00, frequency: 'weekly', dayOfWeek: 1 };
  const lesson = {
    title: 'Fees',
    category: 'basics',
    videoUrl: '/fees.mp4',
    durationSec: 60,
    order: 1,
  };
  return {
    '/auth/login': credentials,
    '/auth/signup': credentials,
    '/kyc': IDENTITY,
    '/bank-links': BANK_ACCOUNT,
    '/accounts': { type: 'roth_ira' },
    '/accounts/:id/goal': {
      targetCents: 9_000_000,
      targetYear: 2050,
      monthlyCents: 100,
      assumedReturnPct: '7',
    },
    '/orders': {
      accountId,
      symbol: 'INTC',
      side: 'buy',
      type: 'limit',
      quantity: '1',
      limitPrice: '6',
      limitPriceCents: 6_00,
      timeInForce: 'day',
    },
    '/transfers': {
      accountId,
      direction: 'deposit',
      amountCents: 5_00,
      taxYear: 2027,
      bankLinkId: null,
    },
    '/schedules': schedule,
    '/schedules/:id': { ...schedule, active: false },
    '/alerts': { symbol: 'INTC', kind: 'price_above', threshold: '50' },
    '/alerts/:id': { active: false },
    '/devices': { token: 'device-token', platform: 'ios' },
    '/lesson-progress': { lessonId: 'unknown', positionSec: 1, playedRanges: [[0, 1]] },
    '/lessons': lesson,
    '/runs': { kind: 'fee', period: '2026-12' },
  };
}

/** An investor with one of every record. `recordIds` is keyed by a path's first segment. */
async function createInvestorWithRecords() {
  const investor = await stack.createInvestor({ cashCents: 1_000_00 });
  const bodies = buildValidBodies(investor);
  const recordIds = { 'bank-links': investor.bankLinkId };
  for (const kind of ['account', 'order', 'transfer', 'schedule', 'alert']) {
    const key = `${investor.userId}-${kind}`;
    const record = await investor.api.post(`/${kind}s`, bodies[`/${kind}s`], {
      'Idempotency-Key': key,
    });
    Object.assign(recordIds, { [`${kind}s`]: record.id, [`${kind}-submissions`]: key });
  }
  await stack.sandbox.post(`/orders/${recordIds.orders}/fill`, { quantity: '0.5', price: '6' });
  recordIds.notices = (await investor.api.get('/notices')).items[0].id;
  return { ...investor, bodies, recordIds };
}

function fillPath({ path }, recordIds = {}) {
  const recordId = recordIds[path.split('/')[1]] ?? 'unknown';
  const parameters = { symbol: 'INTC', period: '2026-12', kind: 'order' };
  return path.replace(/:(\w+)/g, (_match, name) => parameters[name] ?? recordId);
}

async function sendRequest(route, { token, path = fillPath(route), bodyText }) {
  const response = await fetch(
    `${stack.baseUrl}/api${route.audience === 'staff' ? '/ops' : ''}${path}`,
    {
      method: route.method,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': crypto.randomUUID(),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: route.method === 'GET' ? undefined : bodyText,
    },
  );
  return { status: response.status, text: await response.text() };
}

async function listRoutesWithOtherStatus(selectedRoutes, token, expectedStatus) {
  const replies = await Promise.all(selectedRoutes.map((route) => sendRequest(route, { token })));
  return selectedRoutes
    .filter((_route, index) => replies[index].status !== expectedStatus)
    .map(({ name }) => name);
}

function listMalformedRequests(route, { bodies, recordIds }) {
  const path = fillPath(route, recordIds);
  const validBody = bodies[route.path] ?? {};
  const parameterRequests = route.path.includes(':')
    ? MALFORMED_PARAMETERS.map((value) => ({
        path: route.path.replace(/:\w+/g, value),
        bodyText: JSON.stringify(validBody),
      }))
    : [];
  if (route.method === 'GET') {
    const queries = QUERY_NAMES.flatMap((name) => [`${name}=%00-1`, `${name}=1&${name}=2`]);
    return [
      ...parameterRequests,
      { path },
      ...queries.map((query) => ({ path: `${path}?${query}` })),
    ];
  }
  const corruptedBodies = Object.keys(validBody).flatMap((field) =>
    MALFORMED_VALUES.map((value) => JSON.stringify({ ...validBody, [field]: value })),
  );
  return [
    ...parameterRequests,
    ...[...MALFORMED_BODIES, ...corruptedBodies].map((bodyText) => ({ path, bodyText })),
  ];
}

const routes = listRoutes();
const investorRoutes = routes.filter(({ audience }) => audience === 'investor');
const staffRoutes = routes.filter(({ audience }) => audience === 'staff');

test('only the sign-in routes and the bank list answer without a token', async () => {
  const openRoutes = await listRoutesWithOtherStatus(routes, null, 401);
  assert.deepEqual(openRoutes.sort(), [...ROUTES_WITHOUT_TOKEN].sort());
});

test("an investor's token opens no staff route", async () => {
  const { token } = await stack.createInvestor();
  assert.deepEqual(await listRoutesWithOtherStatus(staffRoutes, token, 403), []);
});

test('a staff token opens no investor route', async () => {
  const { token } = await stack.createStaff();
  assert.deepEqual(await listRoutesWithOtherStatus(investorRoutes, token, 403), []);
});

test("no route shows or changes another user's records", async () => {
  const owner = await createInvestorWithRecords();
  const { token } = await stack.createInvestor({ cashCents: 100_00 });
  const listPaths = [
    '/accounts',
    '/orders',
    '/transfers',
    '/schedules',
    '/alerts',
    '/bank-links',
    '/notices',
    '/retirement-goals',
  ];
  const readOwnerRecords = () => Promise.all(listPaths.map((path) => owner.api.get(path)));
  const recordsBefore = await readOwnerRecords();
  const privateTexts = [owner.email, ...JSON.stringify(recordsBefore).match(/[\da-f-]{36}/g)];

  for (const route of investorRoutes) {
    const path = fillPath(route, owner.recordIds);
    const { status, text } = await sendRequest(route, {
      token,
      path,
      bodyText: JSON.stringify(owner.bodies[route.path]),
    });
    assert.ok(
      !privateTexts.some((privateText) => text.includes(privateText)),
      `${route.name} returned ${text}`,
    );
    if (route.path.includes(':id')) assert.equal(status, 404, route.name);
  }
  assert.deepEqual(await readOwnerRecords(), recordsBefore);
});

test('no route fails for a user who has no account yet', async () => {
  const { token } = await signUpUser(stack);
  for (const route of investorRoutes) {
    const { status } = await sendRequest(route, { token, bodyText: '{}' });
    assert.ok(status < 500, `${route.name} returned ${status}`);
  }
});

test('malformed input gets a message, and never a 500', async () => {
  const investor = await createInvestorWithRecords();
  const staff = await stack.createStaff();
  for (const route of routes.filter(({ path }) => path !== '/auth/logout')) {
    const { token } = route.audience === 'staff' ? staff : investor;
    const requests = listMalformedRequests(route, investor);
    const replies = await Promise.all(
      requests.map((request) => sendRequest(route, { token, ...request })),
    );
    for (const [index, { status, text }] of replies.entries()) {
      assert.ok(
        status < 500,
        `${route.method} ${JSON.stringify(requests[index])} returned ${status}`,
      );
      if (status >= 400) assert.match(JSON.parse(text).error.message, /\w/);
    }
  }
});

test('a body over 16 kB is refused', async () => {
  const { status } = await stack.api.request('POST', '/auth/login', {
    body: { email: 'a'.repeat(17_000) },
  });
  assert.equal(status, 413);
});
