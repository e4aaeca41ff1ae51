import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { cacheStorage } from '../storage.js';
import { ANDROID_CHANNEL } from './notificationFormat.js';

const ANDROID_13_API_LEVEL = 33;
const HAS_REQUESTED_KEY = 'has-requested-notification-permission';

// Android 13 and later report DENIED before the first request as well as after a refusal.
async function isAwaitingFirstAndroidRequest() {
  const hasRuntimePermission =
    Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  return hasRuntimePermission && !(await cacheStorage.getItem(HAS_REQUESTED_KEY));
}

export async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await isAwaitingFirstAndroidRequest()) ? 'undetermined' : 'denied';
  }
  return (await notifee.isChannelBlocked(ANDROID_CHANNEL.id)) ? 'denied' : 'granted';
}

export async function requestPermission() {
  await notifee.requestPermission();
  await cacheStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermission();
}

export function openSettings() {
  // notifee's method does nothing on iOS.
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}
