import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Underlined tabs. Each of `options` is { value, label }. */
export function TextTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap={20} wrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <Text
                variant={isSelected ? 'strong' : 'body'}
                color={isSelected ? 'text' : 'secondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    alignSelf: 'flex-start',
    paddingVertical: 6,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accentGraphic },
}));
