import { getSystemName } from 'react-native-device-info';
import { deviceInfo } from '../../../device/deviceInfo.js';

test.each([
  ['Android', 'android'],
  ['iOS', 'ios'],
  ['iPadOS', 'ios'],
])('the system name %s is the platform %s', (systemName, expected) => {
  getSystemName.mockReturnValueOnce(systemName);
  expect(deviceInfo.getPlatform()).toBe(expected);
});
