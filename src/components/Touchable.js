import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics.js';

/** The base of everything that can be tapped: large enough for a thumb, and dimmed when pressed. */
export function Touchable({ role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
