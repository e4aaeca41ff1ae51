import { createContext, useContext } from 'react';

/**
 * What the app needs from the device. An entry point builds these and hands them to createApp().
 *
 * @typedef {object} Services
 * @property {string} apiUrl The server's origin. The API is under /api.
 * @property {KeyValueStorage} secureStorage Encrypted. Holds the session and unanswered requests.
 * @property {KeyValueStorage} cacheStorage Holds preferences and the offline cache.
 * @property {Connectivity} connectivity
 * @property {CrashReporter} crashReporter
 * @property {{ getPlatform: () => string }} deviceInfo
 * @property {(file: { fileName: string, mimeType: string, base64: string }) => Promise<void>} shareFile
 * @property {(link: PushLink) => PushService} createPushService
 * @property {NotificationCenter} notificationCenter
 * @property {Function} Gradient A component without children: { colors, start, end, style }.
 * @property {Function} VideoPlayer A component with its own controls: { url, label,
 *   startPositionSec, style, onProgress(positionSec), onPause(), onEnd(), onError() }.
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem Succeeds if the key is absent.
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribe
 *   Reports the current state and each change. Returns the function that unsubscribes.
 */

/**
 * @typedef {object} CrashReporter
 * @property {(error: Error) => void} captureError
 * @property {(call: { endpoint: string, status: number | string }) => void} recordFailedCall
 */

/**
 * @typedef {object} PushLink What the app lends to a push service.
 * @property {(handler: (notice: object) => void) => () => void} subscribeToNotices
 * @property {(token: string) => Promise<void>} saveDeviceToken Stores the token on the server.
 */

/**
 * @typedef {object} PushService A notice is { id, kind, title, body, symbol, orderId }.
 * @property {(token: string) => Promise<void>} register
 * @property {(handler: (notice: object) => void) => () => void} onMessage
 * @property {(notice: object) => Promise<void>} showLocal
 */

/**
 * @typedef {object} NotificationCenter
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {() => Promise<void>} openSettings
 * @property {(handler: (notice: object) => void) => () => void} onPress
 * @property {() => Promise<void>} clearAll Removes the app's notifications from the device.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
