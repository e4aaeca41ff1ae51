import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../../domain/credentials.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { FieldError } from '../../components/TextField.js';
import { FIELD_HEIGHT, RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';

/** One cell for each digit, under a single transparent input that takes paste and autofill. */
export function CodeField({ control, onSubmitEditing }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'code' });
  return (
    <Column gap={6}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                fieldState.invalid && styles.invalidCell,
                index === field.value.length && styles.activeCell,
              ]}
            >
              <Text variant="headline" numeric>
                {field.value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={`${CODE_LENGTH}-digit code`}
          aria-invalid={fieldState.invalid}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={field.value}
          onChangeText={(text) => field.onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onSubmitEditing={onSubmitEditing}
          style={styles.input}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.field,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
  activeCell: { borderColor: colors.text },
  invalidCell: { borderColor: colors.loss },
  // iOS delivers no touches to a view whose opacity is under 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.field,
  },
}));
