import { showNotification } from './notificationCenter.js';

/**
 * The browser's PushService. Tests reach it through window.localPush: `registeredTokens`,
 * `shownNotices` and `fireMessage(notice)`.
 */
export function createLocalPushService({ subscribeToNotices, saveDeviceToken }) {
  const handlers = new Set();
  const registeredTokens = [];
  const shownNotices = [];
  const fireMessage = (notice) => handlers.forEach((handler) => handler(notice));
  window.localPush = { registeredTokens, shownNotices, fireMessage };

  return {
    async register(token) {
      await saveDeviceToken(token);
      registeredTokens.push(token);
    },

    onMessage(handler) {
      handlers.add(handler);
      const unsubscribe = subscribeToNotices(handler);
      return () => {
        handlers.delete(handler);
        unsubscribe();
      };
    },

    async showLocal(notice) {
      if (showNotification(notice)) shownNotices.push(notice);
    },
  };
}
