import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';

const SIDE_LABELS = { buy: 'Buy', sell: 'Sell' };

export function SideSwitch({ value, onChange }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Buy or sell" gap={0} style={styles.frame}>
      {Object.entries(SIDE_LABELS).map(([side, label]) => (
        <Touchable
          key={side}
          role="radio"
          aria-checked={side === value}
          onPress={() => onChange(side)}
          style={[styles.segment, side === value && styles[side]]}
        >
          <Text variant="strong" color={side === value ? 'onFill' : 'secondary'} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: 3, borderRadius: RADII.field, backgroundColor: colors.field },
  segment: { flex: 1, borderRadius: RADII.field - 2 },
  buy: { backgroundColor: colors.gainFill },
  sell: { backgroundColor: colors.lossFill },
}));
