import AsyncStorage from '@react-native-async-storage/async-storage';
import { installNativeModules, resetDeviceState } from './nativeModules.js';

// These libraries supply their own test doubles.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's View lacks the commands with which Android draws a ripple.
require('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
  hotspotUpdate() {},
  setPressed() {},
};

// Long timers, such as RTK Query's cache expiry, must not keep Jest running after the last test.
for (const timerName of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[timerName];
  globalThis[timerName] = (...args) => startTimer(...args).unref();
}

installNativeModules();

beforeEach(async () => {
  jest.clearAllMocks();
  resetDeviceState();
  await AsyncStorage.clear();
});
