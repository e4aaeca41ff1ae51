import notifee from '@notifee/react-native';
import { ANDROID_CHANNEL, convertToNotification } from './notificationFormat.js';

/** Receives notices over the app's own socket, and displays them as local notifications. */
export function createPushService(link) {
  return {
    register: (token) => link.saveDeviceToken(token),
    onMessage: (handler) => link.subscribeToNotices(handler),

    async showLocal(notice) {
      // createChannel() is idempotent, and does nothing on iOS.
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification(convertToNotification(notice));
    },
  };
}
