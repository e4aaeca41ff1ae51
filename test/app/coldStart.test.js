import { EventType } from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { convertToNotification } from '../../device/notifications/notificationFormat.js';
import { createSecureStorage } from '../../device/storage.js';
import { SESSION_KEY } from '../../src/store/persistence.js';
import { loadEntry } from './support/appDriver.js';
import { startStackProcess } from './support/startStackProcess.js';

let stack;

beforeAll(async () => {
  stack = await startStackProcess();
});

afterAll(() => stack.stop());

async function storeSession({ token, api }) {
  const session = { token, user: await api.get('/me'), lastActivityMs: Date.now() };
  await createSecureStorage({}).setItem(SESSION_KEY, JSON.stringify(session));
}

async function createRejectionNotice({ api, accountId }) {
  const order = await api.post('/orders', {
    accountId,
    symbol: 'INTC',
    side: 'buy',
    type: 'market',
    amountCents: 10_00,
  });
  await stack.sandbox.post(`/orders/${order.id}/reject`, { reason: 'Trading is halted' });
  return (await api.get('/notices')).items[0];
}

test('a notification press that arrives before the first render opens its order', async () => {
  const investor = await stack.createInvestor({ cashCents: 100_00 });
  await storeSession(investor);
  const notification = convertToNotification(await createRejectionNotice(investor));

  const App = loadEntry(stack.baseUrl);
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification },
  });
  render(<App />);

  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});
