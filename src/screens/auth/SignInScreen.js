import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { passwordCredentialsSchema } from '../../../domain/credentials.js';
import { Button, TextButton } from '../../components/Button.js';
import { FormHeading } from '../../components/FormHeading.js';
import { Column } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { SecretField } from '../../components/SecretField.js';
import { TextTabs } from '../../components/TextTabs.js';
import { useSensitiveForm } from '../../hooks/useSensitiveForm.js';
import { ROUTES } from '../../navigation/routes.js';
import { startSession } from '../../store/sessionThunks.js';
import { CodeRequestForm } from './CodeRequestForm.js';
import { EmailField } from './CredentialFields.js';

const METHOD_OPTIONS = [
  { value: 'password', label: 'Password' },
  { value: 'code', label: 'One-time code' },
];

function PasswordSignInForm({ navigation, initialEmail, renderHeading }) {
  const dispatch = useDispatch();
  const form = useSensitiveForm({
    schema: passwordCredentialsSchema,
    defaultValues: { email: initialEmail, password: '' },
    onSubmit: signIn,
  });

  async function signIn(credentials) {
    const session = await form.postRequest('/auth/login', { ...credentials, role: 'investor' });
    if (session) await dispatch(startSession(session));
  }

  function openPasswordReset() {
    navigation.navigate(ROUTES.forgotPassword, { email: form.getValues('email') });
  }

  return (
    <Screen
      error={form.error}
      footer={<Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      {renderHeading(form)}
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <SecretField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <TextButton label="Forgot your password?" onPress={openPasswordReset} />
    </Screen>
  );
}

export function SignInScreen({ navigation }) {
  const [{ method, email }, setChoice] = useState({ method: 'password', email: '' });

  function renderHeading(form) {
    return (
      <Column gap={4}>
        <FormHeading title="Welcome back" />
        <TextTabs
          options={METHOD_OPTIONS}
          value={method}
          onChange={(newMethod) => setChoice({ method: newMethod, email: form.getValues('email') })}
        />
      </Column>
    );
  }

  return method === 'password' ? (
    <PasswordSignInForm
      navigation={navigation}
      initialEmail={email}
      renderHeading={renderHeading}
    />
  ) : (
    <CodeRequestForm initialEmail={email} renderHeading={renderHeading} />
  );
}
