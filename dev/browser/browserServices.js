// Stand-ins for the phone's services, as src/services/services.js describes them.
import { CssGradient } from '../../ops/CssGradient.js';
import { HtmlVideoPlayer } from './HtmlVideoPlayer.js';
import { createLocalPushService } from './localPush.js';
import { notificationCenter } from './notificationCenter.js';

function createLocalStorage(keyPrefix) {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

const connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

const consoleCrashReporter = {
  captureError: (error) => console.error(error),
  recordFailedCall: (call) => console.info('API call failed', JSON.stringify(call)),
};

async function downloadFile({ fileName, mimeType, base64 }) {
  const href = `data:${mimeType};base64,${base64}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function createBrowserServices() {
  return {
    apiUrl: location.origin,
    secureStorage: createLocalStorage('secure:'),
    cacheStorage: createLocalStorage('cache:'),
    connectivity,
    crashReporter: consoleCrashReporter,
    deviceInfo: { getPlatform: () => 'web' },
    createPushService: createLocalPushService,
    notificationCenter,
    shareFile: downloadFile,
    Gradient: CssGradient,
    VideoPlayer: HtmlVideoPlayer,
  };
}
