import { StyleSheet } from 'react-native';
import { Icon, IconCircle } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text, estimateMinimumWidth } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A row with an `icon` or a `leading` element, a title and subtitle, and on the right a value and
 * its note, or a `trailing` element. A pressable row with nothing on the right gets a chevron.
 * The right side moves to a line of its own before a long figure on the left would break.
 */
export function ListRow({
  icon,
  leading,
  title,
  titleBadge,
  subtitle,
  value,
  valueColor,
  note,
  noteColor = 'secondary',
  trailing,
  onPress,
  ...touchableProps
}) {
  const textWidth = Math.max(
    estimateMinimumWidth(title, 'strong'),
    estimateMinimumWidth(subtitle ?? '', 'caption'),
  );
  const row = (
    <Row gap={10} style={styles.row}>
      {icon ? <IconCircle name={icon} /> : leading}
      <Row fill wrap gap={10}>
        <Column style={[styles.text, { flexBasis: textWidth }]}>
          <Row gap={5} wrap>
            <Text variant="strong">{title}</Text>
            {titleBadge}
          </Row>
          {Boolean(subtitle) && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
        {Boolean(value) && (
          <Column align="flex-end" style={styles.figures}>
            <Text variant="strong" color={valueColor} align="right" numeric>
              {value}
            </Text>
            {Boolean(note) && (
              <Text variant="caption" color={noteColor} align="right" numeric>
                {note}
              </Text>
            )}
          </Column>
        )}
        {trailing}
      </Row>
      {onPress && !value && trailing === undefined && (
        <Icon name="chevron-right" color="secondary" />
      )}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...touchableProps}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: 8 },
  text: { flexGrow: 1, flexShrink: 1 },
  figures: { maxWidth: '100%', marginLeft: 'auto' },
});
