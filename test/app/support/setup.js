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

installNativeModules();

beforeEach(async () => {
  jest.clearAllMocks();
  resetDeviceState();
  await AsyncStorage.clear();
});
