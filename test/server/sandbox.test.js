import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { seedSandbox } from '../../dev/seed/seedSandbox.js';
import { TEST_LOGINS } from '../../dev/seed/testLogins.js';
import { createClockSetting, findTradingTimeMs, openClock } from '../../dev/stack/clock.js';
import { createDownloadGate } from '../../dev/stack/downloadGate.js';
import { startTestStack } from '../support/testStack.js';

async function startStackForTest(testContext, options) {
  const stack = await startTestStack({ symbols: ['INTC'], historyYears: 0, ...options });
  testContext.after(stack.stop);
  return stack;
}

function createTemporaryDirectory(testContext) {
  const directory = mkdtempSync(join(tmpdir(), 'truepenny-sandbox-'));
  testContext.after(() => rmSync(directory, { recursive: true }));
  return directory;
}

describe('sandbox clock', () => {
  it('starts on Monday morning when it is Sunday night', () => {
    const startMs = findTradingTimeMs(Date.parse('2027-01-10T22:00:00-05:00'));
    assert.equal(startMs, Date.parse('2027-01-11T12:30:00-05:00'));
  });

  it('keeps running while no process has it open', (testContext) => {
    const filePath = join(createTemporaryDirectory(testContext), 'clock.json');
    testContext.mock.timers.enable({ apis: ['Date'] });
    openClock(filePath, 1000).saveSetting(createClockSetting(5000, true));
    testContext.mock.timers.tick(700);
    assert.equal(openClock(filePath, 1000).now(), 5700);
  });

  it('refuses to move backwards', async (testContext) => {
    const { sandbox } = await startStackForTest(testContext);
    await assert.rejects(sandbox.post('/clock', { now: '2027-01-07T14:59:59Z' }), /422/);
  });

  it('ends sessions only when moved with idle', async (testContext) => {
    const { sandbox, createInvestor } = await startStackForTest(testContext);
    const { api } = await createInvestor();
    await sandbox.post('/clock', { now: '2027-01-20T15:00:00Z' });
    assert.equal((await api.request('GET', '/accounts')).status, 200);
    await sandbox.post('/clock', { now: '2027-01-20T15:15:00Z', idle: true });
    assert.equal((await api.request('GET', '/accounts')).status, 401);
  });
});

describe('sandbox controls', () => {
  it('makes an investor with less cash than the minimum deposit', async (testContext) => {
    const { createInvestor } = await startStackForTest(testContext);
    const { api } = await createInvestor({ cashCents: 1 });
    assert.equal((await api.get('/accounts')).items[0].withdrawableCents, 1);
  });

  it('delivers a quote published during an outage when the outage ends', async (testContext) => {
    const { sandbox, createInvestor } = await startStackForTest(testContext);
    const { api } = await createInvestor();
    const getPrice = async () => (await api.get('/quotes?symbols=INTC')).items[0].price;
    await sandbox.post('/behaviour', { partnerDown: true });
    await sandbox.post('/quotes', { symbol: 'INTC', price: '31' });
    assert.equal(await getPrice(), '30.25');
    await sandbox.post('/behaviour', { partnerDown: false });
    assert.equal(await getPrice(), '31');
  });

  it('fails one API call, named with or without /api', async (testContext) => {
    const { sandbox, api } = await startStackForTest(testContext);
    for (const path of ['/health', '/api/health']) {
      await sandbox.post('/faults', { path, status: 503 });
      assert.equal((await api.request('GET', '/health')).status, 503);
      assert.equal((await api.request('GET', '/health')).status, 204);
    }
  });

  it('records a push only for a user with a device token', async (testContext) => {
    const { sandbox, context, createInvestor } = await startStackForTest(testContext);
    const { userId, email } = await createInvestor();
    await context.push.sendNotice({ userId, deviceTokens: [], notice: { title: 'Skipped' } });
    await context.push.sendNotice({
      userId,
      deviceTokens: ['phone'],
      notice: { title: 'Recorded' },
    });
    const { items } = await sandbox.get(`/pushes?email=${email}`);
    assert.deepEqual(
      items.map(({ title }) => title),
      ['Recorded'],
    );
  });

  it('lists mail that the server is still sending', async (testContext) => {
    const { sandbox, context } = await startStackForTest(testContext);
    context.mailer.sendMail({ to: 'ada@example.com', subject: 'Your code', text: '123456' });
    const { items } = await sandbox.get('/mail?email=Ada@example.com');
    assert.deepEqual(
      items.map(({ subject, text }) => [subject, text.trim()]),
      [['Your code', '123456']],
    );
  });
});

describe('download gate', () => {
  it('starts a download only after the control in progress has ended', async () => {
    const { wrapPartnerClient, runWithDownloadsPaused } = createDownloadGate();
    const calls = [];
    const client = wrapPartnerClient({ listDailyBars: () => calls.push('download') });
    runWithDownloadsPaused(() => setImmediate().then(() => calls.push('control')));
    await client.listDailyBars('INTC');
    assert.deepEqual(calls, ['control', 'download']);
  });
});

describe('data directory', () => {
  it('is refused while another stack uses it', async (testContext) => {
    const { dataDirectory } = await startStackForTest(testContext);
    await assert.rejects(
      startStackForTest(testContext, { dataDirectory }),
      /in use by another server/,
    );
  });
});

describe('recorded history', () => {
  it('replaces simulated bars up to the start, and goes on from the last close', async (testContext) => {
    const historyDirectory = createTemporaryDirectory(testContext);
    mkdirSync(join(historyDirectory, 'history'));
    writeFileSync(
      join(historyDirectory, 'assets.csv'),
      'symbol,name,class,sector\nINTC,Intel,stock,Chips',
    );
    writeFileSync(
      join(historyDirectory, 'history', 'INTC.csv'),
      'date,close\n2027-01-05,10\n2027-01-06,11\n2027-01-07,12',
    );
    const { partner } = (await startStackForTest(testContext, { historyDirectory })).context;

    const { bars, simulatedFrom } = await partner.listDailyBars('INTC');
    assert.deepEqual(
      bars.map(({ close }) => close),
      ['10', '11'],
    );
    assert.equal(simulatedFrom, '2027-01-07');
    assert.equal((await partner.listQuotes()).quotes[0].price, '11');
  });
});

describe('seeding', () => {
  for (const now of ['2025-01-01T05:00:00.000Z', '2027-01-07T15:00:00.000Z']) {
    it(`builds the lived-in portfolio and ends at ${now}`, async (testContext) => {
      const options = { now, symbols: null, historyYears: 2, seed: seedSandbox };
      const stack = await startStackForTest(testContext, options);
      const { email, password } = TEST_LOGINS.investor;
      const api = stack.createClient(
        (await stack.api.post('/auth/login', { email, password })).token,
      );

      const [account] = (await api.get('/accounts')).items;
      const openOrders = (await api.get('/orders?state=open')).items;
      assert.equal((await api.get('/market')).now, now);
      assert.deepEqual(
        openOrders.map(({ status }) => status),
        ['partially_filled', 'submitted'],
      );
      assert.equal(account.pendingWithdrawalCents, 150_00);
      assert.ok(account.unsettledCents > 0);
      const partnerAccount = stack.partner
        .getSnapshot()
        .accounts.find(({ accountId }) => accountId === account.id);
      assert.equal(partnerAccount.cashCents, account.cashCents);
    });
  }
});
