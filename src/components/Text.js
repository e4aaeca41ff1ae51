import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme.js';
import { FONTS, TEXT_VARIANTS } from '../theme/typography.js';

const MAX_FONT_SCALE = 1.6;

/** `color` names a theme colour, and `weight` a key of FONTS. `numeric` aligns digits. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  numeric,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        numeric && styles.numeric,
        weight && { fontFamily: FONTS[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { flexShrink: 1, letterSpacing: 0 },
  numeric: { fontVariant: ['tabular-nums'] },
});
