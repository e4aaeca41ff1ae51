import { View } from 'react-native';
import { RADII } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';

/** `fill` takes the free space of the parent. */
export function Column({ gap, align, fill, style, ...props }) {
  const styles = useStyles();
  return <View style={[fill && styles.fill, { gap, alignItems: align }, style]} {...props} />;
}

/** `spread` pushes the children to both ends. */
export function Row({ gap = 8, align = 'center', spread, wrap, fill, style, ...props }) {
  const styles = useStyles();
  const modifiers = [spread && styles.spread, wrap && styles.wrap, fill && styles.fill];
  return (
    <View
      style={[styles.row, modifiers, { columnGap: gap, alignItems: align }, style]}
      {...props}
    />
  );
}

export function Card({ gap = 8, style, ...props }) {
  return <View style={[useStyles().card, { gap }, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  card: { backgroundColor: colors.card, borderRadius: RADII.card, padding: 14 },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
