import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme.js';
import { ListRow } from './ListRow.js';

/** A ListRow that is a switch as a whole, so that its target is as large as the row. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 44,
    height: 24,
    borderRadius: 12,
    padding: 2,
    backgroundColor: colors.neutralGraphic,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.onFill },
}));
