import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { FormTextField } from '../../components/TextField.js';
import { FONTS } from '../../theme/typography.js';

/** A number field between minus and plus buttons. `onStep` gets -1 or 1. */
export function StepperField({ label, stepName, onStep, ...fieldProps }) {
  return (
    <FormTextField
      label={label}
      isLabelHidden
      inputMode="decimal"
      enterKeyHint="done"
      inputStyle={styles.input}
      leading={
        <IconButton
          icon="minus"
          size={20}
          label={`Decrease ${stepName}`}
          onPress={() => onStep(-1)}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          size={20}
          label={`Increase ${stepName}`}
          onPress={() => onStep(1)}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center', fontFamily: FONTS.semiBold },
});
