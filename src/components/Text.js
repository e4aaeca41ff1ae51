import { PixelRatio, Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme.js';
import { FONTS, TEXT_VARIANTS } from '../theme/typography.js';

const MAX_FONT_SCALE = 1.6;

// The width of one of Inter's digits, as a share of the font size.
const DIGIT_WIDTH_RATIO = 0.6;

/** The width that `text` needs so that none of its words or figures breaks across lines. */
export function estimateMinimumWidth(text, variant) {
  const longestWordLength = Math.max(...text.split(/\s/).map((word) => word.length));
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return longestWordLength * DIGIT_WIDTH_RATIO * TEXT_VARIANTS[variant].fontSize * fontScale;
}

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
  base: { flexShrink: 1, minWidth: 0, letterSpacing: 0 },
  numeric: { fontVariant: ['tabular-nums'] },
});
