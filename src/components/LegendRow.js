import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme.js';
import { ListRow } from './ListRow.js';

/** Names the part of a bar or ring that is drawn in `color`, and gives its value. */
export function LegendRow({ color, label, description, value }) {
  const { colors } = useTheme();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} accessibilityHint={description}>
      <ListRow
        leading={<View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
        title={label}
        subtitle={description}
        value={value}
      />
    </View>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 5 } });
