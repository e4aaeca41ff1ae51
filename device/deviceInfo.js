import { getSystemName } from 'react-native-device-info';

export const deviceInfo = {
  // Apple devices report 'iOS' or 'iPadOS'.
  getPlatform: () => (getSystemName() === 'Android' ? 'android' : 'ios'),
};
