import { AuthorizationStatus } from '@notifee/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import {
  getPermission,
  openSettings,
  requestPermission,
} from '../../../device/notifications/permission.js';
import { deviceState } from '../support/nativeModules.js';

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;

beforeEach(() => {
  deviceState.authorizationStatus = Platform.select({ android: DENIED, ios: NOT_DETERMINED });
});

test('the permission is undetermined before the first request', async () => {
  expect(await getPermission()).toBe('undetermined');
});

test.each([
  ['granted', AUTHORIZED],
  ['denied', DENIED],
])('the permission stays %s after that answer', async (expected, statusAfterRequest) => {
  deviceState.statusAfterRequest = statusAfterRequest;
  expect(await requestPermission()).toBe(expected);
  expect(await getPermission()).toBe(expected);
});

test("openSettings opens the system's settings for the app", async () => {
  await openSettings();
  const expectedMethod = Platform.select({
    android: NativeModules.NotifeeApiModule.openNotificationSettings,
    ios: Linking.openSettings,
  });
  expect(expectedMethod).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('before Android 13, disabled notifications are denied without a request', async () => {
    deviceState.platformVersion = 32;
    expect(await getPermission()).toBe('denied');
  });

  test('a blocked channel counts as denied', async () => {
    Object.assign(deviceState, { authorizationStatus: AUTHORIZED, isChannelBlocked: true });
    expect(await getPermission()).toBe('denied');
  });
}
