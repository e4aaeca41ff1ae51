import { MIN_PASSWORD_LENGTH } from '../../../domain/credentials.js';
import { SecretField } from '../../components/SecretField.js';
import { FormTextField } from '../../components/TextField.js';

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <SecretField
      autoComplete="new-password"
      enterKeyHint="done"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
      {...props}
    />
  );
}
