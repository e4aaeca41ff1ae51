import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { GUTTER } from '../theme/metrics.js';
import { Banner } from './Banner.js';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="You're offline"
        message="Showing saved data. Trades, transfers and new alerts are paused."
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: GUTTER, paddingBottom: 10 } });
