import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { FIELD_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../theme/metrics.js';
import { createThemedStyles, useTheme } from '../theme/theme.js';
import { FONTS } from '../theme/typography.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="label" color="loss" role="alert">
      {message}
    </Text>
  );
}

/** A labelled input. `leading` and `trailing` sit inside it. Other props go to TextInput. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  leading,
  trailing,
  compact,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <Text variant="label" weight="semiBold" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        gap={0}
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(errorMessage) && styles.invalidFrame,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(errorMessage)}
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.secondary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, compact && styles.compactInput, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** A TextField bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, errorMessage, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={errorMessage ?? fieldState.error?.message}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.field,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
  focusedFrame: { borderColor: colors.text },
  invalidFrame: { borderColor: colors.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingHorizontal: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  compactInput: { minHeight: MIN_TOUCH_SIZE, fontSize: 15 },
}));
