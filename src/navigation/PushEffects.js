import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { useOpenNotice } from '../screens/inbox/useOpenNotice.js';
import { useServices } from '../services/services.js';
import { noticesApi } from '../store/api/noticesApi.js';
import { selectSessionUser } from '../store/sessionSlice.js';

const DEVICE_TOKEN_KEY = 'device-token';

/** The token names this installation, so it stays the same for the device's next user. */
async function getDeviceToken({ cacheStorage }) {
  const storedToken = await cacheStorage.getItem(DEVICE_TOKEN_KEY);
  if (storedToken) return storedToken;
  const token = nanoid();
  await cacheStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

function createPushLink({ liveConnection, deviceInfo }, dispatch) {
  return {
    subscribeToNotices: (handler) => liveConnection.subscribe('notice', handler),
    async saveDeviceToken(token) {
      const device = { token, platform: deviceInfo.getPlatform() };
      await dispatch(noticesApi.endpoints.registerDevice.initiate(device, { track: false }));
    },
  };
}

function useIsNavigationReady() {
  const navigation = useNavigation();
  return useSyncExternalStore(
    (listener) => navigation.addListener('ready', listener),
    navigation.isReady,
  );
}

/** Registers the device, shows incoming notices, and opens the one that the user taps. */
export function PushEffects() {
  const dispatch = useDispatch();
  const services = useServices();
  const isOnline = useIsOnline();
  const openNotice = useOpenNotice();
  const isApproved = useSelector((state) => selectSessionUser(state)?.kycState === 'approved');
  const canOpenNotices = useIsNavigationReady() && isApproved;
  const [pushService] = useState(() =>
    services.createPushService(createPushLink(services, dispatch)),
  );

  useEffect(() => {
    if (!isOnline) return;
    getDeviceToken(services)
      .then((token) => pushService.register(token))
      .catch(services.crashReporter.captureError);
  }, [services, pushService, isOnline]);

  useEffect(
    () =>
      pushService.onMessage((notice) =>
        pushService.showLocal(notice).catch(services.crashReporter.captureError),
      ),
    [services, pushService],
  );

  // The press that launched the app is delivered on subscribing, so its screen must exist by then.
  useEffect(() => {
    if (canOpenNotices) return services.notificationCenter.onPress(openNotice);
  }, [services, openNotice, canOpenNotices]);

  return null;
}
