import { AndroidImportance, AndroidStyle } from '@notifee/react-native';
import { LIGHT_COLORS } from '../../src/theme/colors.js';

export const ANDROID_CHANNEL = {
  id: 'notices',
  name: 'Alerts and account activity',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export function convertToNotification(notice) {
  return {
    // A notice that arrives twice replaces its own notification.
    id: String(notice.id),
    title: notice.title,
    body: notice.body,
    // notifee rejects null values in `data`, so the notice travels as one string.
    data: { notice: JSON.stringify(notice) },
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.accent,
      style: { type: AndroidStyle.BIGTEXT, text: notice.body },
      // Without a pressAction, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function convertToNotice(notification) {
  return JSON.parse(notification.data.notice);
}
