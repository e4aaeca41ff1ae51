// index.js builds one store, so these tests are the steps of one session and run in order.
import { EventType } from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import '@testing-library/react-native/dont-cleanup-after-each';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fillField, loadEntry, pressControl, signIn } from './support/appDriver.js';
import { deviceState, setAppState } from './support/nativeModules.js';
import { startStackProcess } from './support/startStackProcess.js';

let stack;
let investor;
let order;
let emitNetworkState;

function pressLatestNotification() {
  const event = {
    type: EventType.PRESS,
    detail: { notification: deviceState.notifications.at(-1) },
  };
  act(() => DeviceEventEmitter.emit('app.notifee.notification-event', event));
}

beforeAll(async () => {
  stack = await startStackProcess();
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '30.42' });
  investor = await stack.createInvestor({ cashCents: 100_00 });
  const App = loadEntry(stack.baseUrl);
  render(<App />);
  [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
  await screen.findByRole('button', { name: 'Sign in' });
});

afterAll(async () => {
  screen.unmount();
  await stack.stop();
});

test('signing in stores the session in encrypted storage', async () => {
  await signIn(investor);
  await screen.findByText('Total value');
  expect(JSON.parse(deviceState.encryptedItems.get('session')).user.email).toBe(investor.email);
});

test('a limit buy of 2 shares at $30 reserves $60', async () => {
  await pressControl(Platform.select({ android: 'tab', ios: 'button' }), 'Discover');
  await pressControl('button', /Intel/);
  await pressControl('button', 'Buy');
  await pressControl('button', /^Order type/);
  await pressControl('radio', /^Limit/);
  await fillField('Limit price', '30');
  await pressControl('radio', 'Shares');
  await fillField('Amount in shares', '2');
  await pressControl('button', 'Review order');
  await pressControl('button', 'Confirm buy');

  expect(await screen.findByLabelText('Cash available now: $40.00')).toBeOnTheScreen();
  [order] = (await investor.api.get('/orders')).items;
  expect(order).toMatchObject({ symbol: 'INTC', status: 'submitted', reservedCents: 60_00 });
});

test('a fill made in the background shows on return', async () => {
  act(() => setAppState('background'));
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '29', quantity: '1' });
  act(() => setAppState('active'));
  expect(await screen.findByLabelText('Cash available now: $41.00')).toBeOnTheScreen();
});

test('Back leaves the order for the asset, not the ticket', async () => {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await pressControl('button', 'Back');
  expect(await screen.findByRole('button', { name: 'Sell' })).toBeOnTheScreen();
});

test('a fill displays a notification that opens its order', async () => {
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '29' });
  await waitFor(() => expect(deviceState.notifications).toHaveLength(1));
  pressLatestNotification();
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('losing the network shows the offline banner', async () => {
  act(() => emitNetworkState({ isConnected: false }));
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
