// Stand-ins for native modules, written from each library's Java and Objective-C. The libraries'
// own JavaScript, with its argument checks, runs on top of them.
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const AUTHORIZED = 1;
const ANDROID_API_LEVEL = 34;

/** What the stand-ins read and write. It is reset before each test. */
export const deviceState = {};

export function resetDeviceState() {
  Object.assign(deviceState, {
    platformVersion: Platform.select({ android: ANDROID_API_LEVEL, ios: '26.0' }),
    encryptedItems: new Map(),
    authorizationStatus: AUTHORIZED,
    statusAfterRequest: AUTHORIZED,
    isChannelBlocked: false,
    channels: [],
    notifications: [],
    initialNotification: null,
  });
}

const RNEncryptedStorage = {
  getItem: async (key) =>
    deviceState.encryptedItems.get(key) ?? (Platform.OS === 'ios' ? undefined : null),
  setItem: async (key, value) => deviceState.encryptedItems.set(key, value),
  async removeItem(key) {
    const wasPresent = deviceState.encryptedItems.delete(key);
    if (!wasPresent && Platform.OS === 'ios') {
      throw Object.assign(new Error('errSecItemNotFound'), { code: '-25300' });
    }
  },
  clear: async () => deviceState.encryptedItems.clear(),
};

const NotifeeApiModule = {
  ANDROID_API_LEVEL,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => ({ authorizationStatus: deviceState.authorizationStatus }),
  async requestPermission() {
    deviceState.authorizationStatus = deviceState.statusAfterRequest;
    return { authorizationStatus: deviceState.authorizationStatus };
  },
  isChannelBlocked: async () => deviceState.isChannelBlocked,
  createChannel: async (channel) => deviceState.channels.push(channel),
  displayNotification: async (notification) => deviceState.notifications.push(notification),
  cancelAllNotifications: async () => deviceState.notifications.splice(0),
  getInitialNotification: async () => deviceState.initialNotification,
  openNotificationSettings: jest.fn(async () => {}),
};

const RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => true,
  open: jest.fn(async () => ({ success: true, message: '' })),
};

const PermissionsAndroid = { checkPermission: async () => false };

export function setAppState(appState) {
  AppState.currentState = appState;
  DeviceEventEmitter.emit('AppState.change', appState);
}

export function installNativeModules() {
  resetDeviceState();
  setAppState('active');
  AppState.addEventListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(`AppState.${eventName}`, listener);
  jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => deviceState.platformVersion);
  Object.assign(NativeModules, {
    RNEncryptedStorage,
    NotifeeApiModule,
    RNShare,
    PermissionsAndroid,
  });
}
