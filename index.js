import { AppRegistry } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import appConfig from './app.json';
import { createConnectivity } from './device/connectivity.js';
import { createCrashReporter } from './device/crashReporter.js';
import { deviceInfo } from './device/deviceInfo.js';
import { createNotificationCenter } from './device/notifications/notificationCenter.js';
import { createPushService } from './device/notifications/pushService.js';
import { API_URL, SENTRY_DSN } from './device/settings.js';
import { shareFile } from './device/shareFile.js';
import { cacheStorage, createSecureStorage } from './device/storage.js';
import { VideoPlayer } from './device/VideoPlayer.js';
import { createApp } from './src/App.js';

const crashReporter = createCrashReporter(SENTRY_DSN);

const { App } = createApp({
  apiUrl: API_URL,
  secureStorage: createSecureStorage(crashReporter),
  cacheStorage,
  connectivity: createConnectivity(API_URL),
  crashReporter,
  deviceInfo,
  shareFile,
  createPushService,
  notificationCenter: createNotificationCenter(crashReporter),
  Gradient: LinearGradient,
  VideoPlayer,
});

AppRegistry.registerComponent(appConfig.name, () => App);
