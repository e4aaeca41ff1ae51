import { ActivityIndicator, StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, RADII } from '../theme/metrics.js';
import { useTheme } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANT_COLORS = {
  primary: { background: 'primary', label: 'onPrimary' },
  secondary: { background: 'field', label: 'text' },
  destructive: { background: 'field', label: 'loss' },
  plain: { background: 'transparent', label: 'accent' },
  buy: { background: 'gainFill', label: 'onFill' },
  sell: { background: 'lossFill', label: 'onFill' },
};

/** `fill` shares a row's width equally. `compact` is the 44-high form. */
export function Button({
  label,
  variant = 'primary',
  isLoading,
  disabled,
  fill,
  compact,
  ...props
}) {
  const { colors } = useTheme();
  const variantColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        !compact && styles.fullHeight,
        fill && styles.fill,
        { backgroundColor: colors[variantColors.background] },
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[variantColors.label]} aria-hidden />
      ) : (
        <Text variant={compact ? 'strong' : 'heading'} color={variantColors.label} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function OutlineButton({ label, color = 'text', fill, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.outline, fill && styles.fill, { borderColor: colors.hairline }]}
      {...props}
    >
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, color, size = 24, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.icon} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

export function TextButton({ label, color = 'accent', align = 'flex-start', ...props }) {
  return (
    <Touchable style={{ alignSelf: align }} {...props}>
      <Text variant="label" weight="semiBold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill, paddingHorizontal: 20, paddingVertical: 4 },
  fullHeight: { minHeight: BUTTON_HEIGHT },
  fill: { flex: 1, paddingHorizontal: 6 },
  outline: { borderWidth: 1, borderRadius: RADII.chip, paddingHorizontal: 14 },
  icon: { alignItems: 'center' },
});
