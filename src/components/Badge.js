import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics.js';
import { useTheme } from '../theme/theme.js';
import { Text } from './Text.js';
import { TONES } from './tones.js';

export function Badge({ label, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="micro" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.badge, paddingHorizontal: 6, paddingVertical: 2 },
});
