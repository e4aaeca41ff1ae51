import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { convertToNotice } from './notificationFormat.js';
import { getPermission, openSettings, requestPermission } from './permission.js';

/** Delivers each press once, and holds the latest until a handler subscribes after sign-in. */
function createPressDispatcher() {
  const pressedIds = new Set();
  let pressHandler = null;
  let pendingNotice = null;

  function deliverPendingNotice() {
    if (!pressHandler || !pendingNotice) return;
    const notice = pendingNotice;
    pendingNotice = null;
    pressHandler(notice);
  }

  return {
    dispatchPress(notification) {
      // Android can report a cold start's press both as an event and as the initial notification.
      if (pressedIds.has(notification.id)) return;
      pressedIds.add(notification.id);
      pendingNotice = convertToNotice(notification);
      deliverPendingNotice();
    },

    subscribe(handler) {
      pressHandler = handler;
      deliverPendingNotice();
      return () => {
        pressHandler = null;
      };
    },
  };
}

/** Call this while index.js loads: a background event runs without mounting any component. */
export function createNotificationCenter(crashReporter) {
  const { dispatchPress, subscribe } = createPressDispatcher();

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) dispatchPress(detail.notification);
  }

  async function dispatchInitialPress() {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) dispatchPress(initialPress.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    openSettings,
    clearAll: () => notifee.cancelAllNotifications(),

    onPress(handler) {
      // Android reads the launching press from the activity, which may not exist while index.js
      // loads. iOS reports that press as a foreground event.
      if (Platform.OS === 'android') dispatchInitialPress().catch(crashReporter.captureError);
      return subscribe(handler);
    },
  };
}
