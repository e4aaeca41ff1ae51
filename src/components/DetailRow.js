import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text, estimateMinimumWidth } from './Text.js';
import { Touchable } from './Touchable.js';

/** A label and its value, read together by screen readers. `isTotal` is a sum's last line. */
export function DetailRow({ label, value, valueColor, isTotal, onPress }) {
  const accessibleLabel = `${label}: ${value}`;
  const labelVariant = isTotal ? 'strong' : 'body';
  const content = (
    <Row wrap gap={12} style={styles.row}>
      <Text
        variant={labelVariant}
        color={isTotal ? 'text' : 'secondary'}
        style={[styles.label, { flexBasis: estimateMinimumWidth(label, labelVariant) }]}
      >
        {label}
      </Text>
      <Row gap={2} style={styles.value}>
        <Text variant={isTotal ? 'heading' : 'strong'} color={valueColor} align="right" numeric>
          {value}
        </Text>
        {onPress && <Icon name="chevron-right" size={18} color="secondary" />}
      </Row>
    </Row>
  );

  if (onPress) {
    return (
      <Touchable aria-label={accessibleLabel} onPress={onPress} style={styles.touchable}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" aria-label={accessibleLabel}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 22, alignContent: 'center' },
  label: { flexGrow: 1 },
  value: { maxWidth: '100%', marginLeft: 'auto' },
  // The negative margin keeps the rhythm of the plain rows around a 44-high target.
  touchable: { paddingVertical: 11, marginVertical: -11, zIndex: 1 },
});
