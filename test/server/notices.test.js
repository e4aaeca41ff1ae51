import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { io } from 'socket.io-client';
import { createNotice } from '../../server/notices/createNotice.js';
import { listDeviceTokens } from '../../server/notices/devices.js';
import { startInvestorScenario } from '../support/investorScenario.js';

async function startNoticeScenario(testContext) {
  const scenario = await startInvestorScenario(testContext);
  const { stack, sandbox, userId, api } = scenario;
  return {
    ...scenario,
    storeNotices: (...titles) =>
      stack.context.db.write(() => {
        for (const title of titles) {
          createNotice(stack.context, { userId, kind: 'alert', title, body: 'Details.' });
        }
      }),
    async listMailSubjects() {
      await sandbox.post('/sync');
      return (await scenario.listMails()).map(({ subject }) => subject);
    },
    listInbox: async () => (await api.get('/notices')).items,
  };
}

async function connectDevice(testContext, { baseUrl }, token) {
  const socket = io(baseUrl, {
    path: '/api/socket',
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  testContext.after(() => socket.close());
  await once(socket, 'connect');
  return socket;
}

describe('delivery', () => {
  test('a connected device gets a fill, and no email is sent', async (t) => {
    const { stack, token, executeTrade, listMailSubjects } = await startNoticeScenario(t);
    const received = once(await connectDevice(t, stack, token), 'notice');
    const order = await executeTrade({ quantity: '1', price: '40' });
    const [notice] = await received;
    assert.equal(notice.orderId, order.id);
    assert.deepEqual(await listMailSubjects(), []);
  });

  test('with no device connected, a fill goes by email', async (t) => {
    const { executeTrade, listMailSubjects } = await startNoticeScenario(t);
    await executeTrade({ quantity: '1', price: '40' });
    assert.deepEqual(await listMailSubjects(), ['Bought 1 INTC at $40.00']);
  });

  test('notices within a minute of an email share the next one', async (t) => {
    const { storeNotices, moveClock, listMailSubjects } = await startNoticeScenario(t);
    await storeNotices('First');
    await listMailSubjects();
    await storeNotices('Second', 'Third');
    assert.deepEqual(await listMailSubjects(), ['First']);
    await moveClock('2027-01-07T10:01');
    assert.deepEqual(await listMailSubjects(), ['Third, and 1 more', 'First']);
  });

  test('a kind with both channels off reaches only the inbox', async (t) => {
    const { api, storeNotices, listPushes, listMailSubjects, listInbox } =
      await startNoticeScenario(t);
    await api.patch('/notice-settings/alert', { push: false });
    await api.patch('/notice-settings/alert', { email: false });
    await storeNotices('First');
    assert.deepEqual([await listPushes(), await listMailSubjects()], [[], []]);
    assert.equal((await listInbox()).length, 1);
  });

  test('a notice stored just before a restart is delivered once', async (t) => {
    const { stack, storeNotices, listPushes, listMailSubjects } = await startNoticeScenario(t);
    await stack.context.scheduler.stop();
    await storeNotices('First');
    await stack.restartServer();
    await stack.restartServer();
    assert.equal((await listPushes()).length, 1);
    assert.deepEqual(await listMailSubjects(), ['First']);
  });

  test('a failed email is retried', async (t) => {
    const { stack, storeNotices, moveClock, listMailSubjects } = await startNoticeScenario(t);
    const rejectMail = () => Promise.reject(new Error('Connection refused'));
    t.mock.method(stack.context.mailer, 'sendMail', rejectMail, { times: 1 });
    await storeNotices('First');
    assert.deepEqual(await listMailSubjects(), []);
    await moveClock('2027-01-07T10:01');
    assert.deepEqual(await listMailSubjects(), ['First']);
  });

  test('a mail server that does not answer holds up neither fills nor pushes', async (t) => {
    const { stack, storeNotices, executeTrade, listPushes } = await startNoticeScenario(t);
    const timeout = new AbortController();
    const sendMail = t.mock.method(stack.context.mailer, 'sendMail', () =>
      once(timeout.signal, 'abort'),
    );
    await storeNotices('First');
    await executeTrade({ quantity: '1', price: '40' });
    const counts = { mails: sendMail.mock.callCount(), pushes: (await listPushes()).length };
    sendMail.mock.restore();
    timeout.abort();
    assert.deepEqual(counts, { mails: 1, pushes: 2 });
  });

  test("a device token moves to the device's next user", async (t) => {
    const { stack, api, storeNotices, listPushes } = await startNoticeScenario(t);
    const device = { token: 'shared-phone', platform: 'android' };
    const nextUser = await stack.createInvestor();
    const hasToken = async () => (await listPushes())[0].deviceTokens.includes(device.token);
    await api.post('/devices', device);
    await storeNotices('First');
    assert.equal(await hasToken(), true);
    await nextUser.api.post('/devices', device);
    await storeNotices('Second');
    assert.equal(await hasToken(), false);
  });

  test("signing out removes that device's token and keeps the other", async (t) => {
    const { api, stack, userId } = await startNoticeScenario(t);
    const otherTokens = listDeviceTokens(stack.context, userId);
    await api.post('/devices', { token: 'tablet', platform: 'android' });
    await api.post('/auth/logout');
    assert.equal(otherTokens.length, 1);
    assert.deepEqual(listDeviceTokens(stack.context, userId), otherTokens);
  });

  test("a device token outlives its session's idle timeout", async (t) => {
    const { api, sandbox, stack, userId } = await startNoticeScenario(t);
    await api.post('/devices', { token: 'tablet', platform: 'android' });
    await sandbox.post('/clock', { now: '2027-01-07T16:00:00Z', idle: true });
    assert.ok(listDeviceTokens(stack.context, userId).includes('tablet'));
  });
});

describe('inbox', () => {
  test('it pages newest first', async (t) => {
    const { api, storeNotices } = await startNoticeScenario(t);
    await storeNotices('First', 'Second', 'Third');
    const firstPage = await api.get('/notices?limit=2');
    const lastPage = await api.get(`/notices?limit=2&cursor=${firstPage.next}`);
    const titles = [...firstPage.items, ...lastPage.items].map(({ title }) => title);
    assert.deepEqual([titles, lastPage.next], [['Third', 'Second', 'First'], null]);
  });

  test('reading the last unread notice clears the unread status', async (t) => {
    const { api, storeNotices, listInbox } = await startNoticeScenario(t);
    await storeNotices('First');
    assert.deepEqual(await api.get('/notices/status'), { hasUnread: true });
    await api.post(`/notices/${(await listInbox())[0].id}/read`);
    assert.deepEqual(await api.get('/notices/status'), { hasUnread: false });
  });

  test('marking all as read leaves later notices unread', async (t) => {
    const { api, storeNotices, listInbox } = await startNoticeScenario(t);
    await storeNotices('First', 'Second');
    await api.post('/notices/read', { throughId: 1_000_000 });
    await storeNotices('Third');
    assert.deepEqual(
      (await listInbox()).map(({ isRead }) => isRead),
      [false, true, true],
    );
  });

  test('another user can neither list nor mark a notice', async (t) => {
    const { stack, storeNotices, listInbox } = await startNoticeScenario(t);
    await storeNotices('First');
    const [{ id }] = await listInbox();
    const { api } = await stack.createInvestor();
    assert.deepEqual((await api.get('/notices')).items, []);
    assert.equal((await api.request('POST', `/notices/${id}/read`)).status, 404);
  });
});
