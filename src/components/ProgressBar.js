import { View } from 'react-native';
import { sumBy } from '../../domain/portfolio.js';
import { createThemedStyles, useTheme } from '../theme/theme.js';

/** A bar of proportional parts. Each of `segments` is { color, size }. */
export function SegmentedBar({ segments, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const totalSize = sumBy(segments, ({ size }) => size);
  return (
    <View style={[styles.bar, totalSize === 0 && styles.emptyBar]} {...props}>
      {segments
        .filter(({ size }) => size > 0)
        .map(({ color, size }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { flex: (100 * size) / totalSize, backgroundColor: colors[color] },
            ]}
          />
        ))}
    </View>
  );
}

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction, color = 'gainGraphic' }) {
  const percent = Math.min(100, Math.max(0, fraction * 100));
  return (
    <SegmentedBar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      segments={[
        { color, size: percent },
        { color: 'field', size: 100 - percent },
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.field },
  segment: { minWidth: 3 },
}));
