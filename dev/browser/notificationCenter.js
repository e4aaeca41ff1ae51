// Stands in for the phone's notification banners, permission prompt and settings page.
import './notificationCenter.css';

const PERMISSION_KEY = 'device:notification-permission';
const BANNER_DURATION_MS = 8000;

const pressHandlers = new Set();
let currentBanner = null;

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function readPermission() {
  return localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';
}

function promptForPermission(title) {
  const dialog = createElement('dialog', { className: 'system-prompt', ariaLabel: title }, [
    createElement('strong', { textContent: title }),
    createElement('form', { method: 'dialog' }, [
      createElement('button', { value: 'denied', textContent: "Don't allow" }),
      createElement('button', { value: 'granted', textContent: 'Allow' }),
    ]),
  ]);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      localStorage.setItem(PERMISSION_KEY, dialog.returnValue || 'denied');
      dialog.remove();
      resolve(readPermission());
    });
  });
}

/** Shows `notice` as a banner if the permission is granted. Returns whether it did. */
export function showNotification(notice) {
  if (readPermission() !== 'granted') return false;
  const banner = createElement(
    'button',
    { className: 'system-notification', ariaLabel: `Notification: ${notice.title}` },
    [
      createElement('small', { textContent: 'Truepenny · now' }),
      createElement('strong', { textContent: notice.title }),
      notice.body,
    ],
  );
  banner.addEventListener('click', () => {
    banner.remove();
    pressHandlers.forEach((handler) => handler(notice));
  });
  currentBanner?.remove();
  currentBanner = banner;
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  return true;
}

export const notificationCenter = {
  getPermission: async () => readPermission(),
  requestPermission: () => promptForPermission('Allow Truepenny to send you notifications?'),

  async openSettings() {
    await promptForPermission('Settings: notifications from Truepenny');
    // On a phone, returning from Settings changes AppState, which follows this event here.
    document.dispatchEvent(new Event('visibilitychange'));
  },

  /** A test sets window.launchNotice to start the app as a press on that notification would. */
  onPress(handler) {
    pressHandlers.add(handler);
    if (window.launchNotice) handler(window.launchNotice);
    delete window.launchNotice;
    return () => pressHandlers.delete(handler);
  },

  clearAll: async () => currentBanner?.remove(),
};
