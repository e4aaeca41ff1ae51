import notifee, { EventType } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createNotificationCenter } from '../../../device/notifications/notificationCenter.js';
import { createPushService } from '../../../device/notifications/pushService.js';
import { deviceState } from '../support/nativeModules.js';

const NOTICE = {
  id: 7,
  kind: 'alert',
  title: 'KO is above $50',
  body: 'Now $50.10.',
  symbol: 'KO',
  orderId: null,
};

const link = { saveDeviceToken: jest.fn(), subscribeToNotices: jest.fn() };
const pushService = createPushService(link);
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const flushPromises = () => new Promise(setImmediate);
let notificationCenter;
let notification;
let pressHandler;

function emitForegroundEvent(type) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });
}

beforeEach(async () => {
  pressHandler = jest.fn();
  notificationCenter = createNotificationCenter({ captureError: jest.fn() });
  await pushService.showLocal(NOTICE);
  [notification] = deviceState.notifications;
});

test('register saves the token through the link', async () => {
  await pushService.register('device-token');
  expect(link.saveDeviceToken).toHaveBeenCalledWith('device-token');
});

test("onMessage subscribes to the link's notices", () => {
  const [handler, unsubscribe] = [jest.fn(), jest.fn()];
  link.subscribeToNotices.mockReturnValueOnce(unsubscribe);
  expect(pushService.onMessage(handler)).toBe(unsubscribe);
  expect(link.subscribeToNotices).toHaveBeenCalledWith(handler);
});

test("showLocal displays the notice's text", () => {
  expect(notification).toMatchObject({ id: '7', title: NOTICE.title, body: NOTICE.body });
});

test('clearAll removes the displayed notifications', async () => {
  await notificationCenter.clearAll();
  expect(deviceState.notifications).toEqual([]);
});

test('a press in the foreground delivers the notice', () => {
  notificationCenter.onPress(pressHandler);
  emitForegroundEvent(EventType.PRESS);
  expect(pressHandler.mock.calls).toEqual([[NOTICE]]);
});

test('a press in the background delivers the notice', async () => {
  notificationCenter.onPress(pressHandler);
  const [handleBackgroundEvent] = onBackgroundEvent.mock.lastCall;
  await handleBackgroundEvent({ type: EventType.PRESS, detail: { notification } });
  expect(pressHandler.mock.calls).toEqual([[NOTICE]]);
});

test('a press without a subscriber is held for the next one', () => {
  const previousHandler = jest.fn();
  const unsubscribe = notificationCenter.onPress(previousHandler);
  unsubscribe();
  emitForegroundEvent(EventType.PRESS);
  notificationCenter.onPress(pressHandler);
  expect(previousHandler).not.toHaveBeenCalled();
  expect(pressHandler.mock.calls).toEqual([[NOTICE]]);
});

test('a dismissal is not a press', () => {
  notificationCenter.onPress(pressHandler);
  emitForegroundEvent(EventType.DISMISSED);
  expect(pressHandler).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('a notification uses a created channel, our icon and a press action', () => {
    expect(notification.android).toMatchObject({
      channelId: deviceState.channels[0].id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  test('the press that started the app delivers the notice', async () => {
    deviceState.initialNotification = { notification };
    notificationCenter.onPress(pressHandler);
    await flushPromises();
    expect(pressHandler.mock.calls).toEqual([[NOTICE]]);
  });

  test('a press reported as an event and as the initial notification is delivered once', async () => {
    deviceState.initialNotification = { notification };
    emitForegroundEvent(EventType.PRESS);
    notificationCenter.onPress(pressHandler);
    await flushPromises();
    expect(pressHandler).toHaveBeenCalledTimes(1);
  });
}
