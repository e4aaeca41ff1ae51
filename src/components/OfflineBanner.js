import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { selectKycState } from '../store/sessionSlice.js';
import { GUTTER } from '../theme/metrics.js';
import { Banner } from './Banner.js';

export function OfflineBanner() {
  const hasAccounts = useSelector(selectKycState) === 'approved';
  if (useIsOnline()) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="You're offline"
        message={
          hasAccounts
            ? 'Showing saved data. Trades, transfers and new alerts are paused.'
            : 'Check your connection, then try again.'
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: GUTTER, paddingBottom: 10 } });
