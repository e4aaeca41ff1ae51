import { ScrollView, View } from 'react-native';
import { RADII } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function Chip({ label, isSelected, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text
          variant="label"
          weight={isSelected ? 'semiBold' : 'medium'}
          color={isSelected ? 'text' : 'secondary'}
          align="center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Picks one { value, label } of `options`. `layout` is 'wrap', 'spread', 'grid' or 'scroll'. */
export function ChipGroup({ label, options, value, onChange, layout = 'wrap' }) {
  const styles = useStyles();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      wrap={layout !== 'scroll'}
      spread={layout === 'spread'}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          style={layout === 'grid' && styles.gridCell}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (layout !== 'scroll') return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: { borderRadius: RADII.chip, paddingHorizontal: 11, paddingVertical: 7 },
  selectedChip: { backgroundColor: colors.field },
  gridCell: { width: '25%' },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
