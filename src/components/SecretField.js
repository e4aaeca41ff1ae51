import { useState } from 'react';
import { IconButton } from './Button.js';
import { FormTextField } from './TextField.js';

/** A FormTextField whose text is masked until the user reveals it. */
export function SecretField({ label, ...fieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      label={label}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      spellCheck={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${label}`}
          color="secondary"
          size={20}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
