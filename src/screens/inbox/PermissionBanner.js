import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { useServices } from '../../services/services.js';

/** Asks for the notification permission, or links to the device's settings once it is denied. */
export function PermissionBanner({ canAsk = true }) {
  const { notificationCenter } = useServices();
  const [permission, setPermission] = useState(null);

  // The permission changes outside the app, so it is read again on each return.
  useFocusEffect(
    useCallback(() => {
      const readPermission = () => notificationCenter.getPermission().then(setPermission);
      readPermission();
      const subscription = AppState.addEventListener('change', readPermission);
      return () => subscription.remove();
    }, [notificationCenter]),
  );

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are off"
        message="Your alerts still work, and show in your inbox."
        actions={[{ label: 'Open settings', onPress: () => notificationCenter.openSettings() }]}
      />
    );
  }
  if (permission !== 'undetermined' || !canAsk) return null;

  const requestPermission = () => notificationCenter.requestPermission().then(setPermission);
  return (
    <Banner
      icon="bell-outline"
      message="Hear about alerts and fills as they happen."
      actions={[{ label: 'Turn on notifications', onPress: requestPermission }]}
    />
  );
}
