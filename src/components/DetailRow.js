import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A label and its value, read together by screen readers. `isTotal` is a sum's last line. */
export function DetailRow({ label, value, valueColor, isTotal, onPress }) {
  const accessibleLabel = `${label}: ${value}`;
  const content = (
    <>
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Row gap={2} style={styles.value}>
        <Text variant={isTotal ? 'heading' : 'strong'} color={valueColor} align="right" numeric>
          {value}
        </Text>
        {onPress && <Icon name="chevron-right" size={18} color="secondary" />}
      </Row>
    </>
  );

  if (onPress) {
    return (
      <Touchable aria-label={accessibleLabel} onPress={onPress} style={styles.touchable}>
        <Row spread gap={12}>
          {content}
        </Row>
      </Touchable>
    );
  }
  return (
    <Row spread gap={12} accessible role="group" aria-label={accessibleLabel} style={styles.row}>
      {content}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 22 },
  // The negative margin keeps the rhythm of the plain rows around a 44-high target.
  touchable: { paddingVertical: 11, marginVertical: -11, zIndex: 1 },
  value: { maxWidth: '68%' },
});
