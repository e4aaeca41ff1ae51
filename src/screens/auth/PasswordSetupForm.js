import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { passwordSetupSchema } from '../../../domain/credentials.js';
import { Banner, ErrorBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { FormHeading } from '../../components/FormHeading.js';
import { Screen } from '../../components/Screen.js';
import { useSensitiveForm } from '../../hooks/useSensitiveForm.js';
import { startSession } from '../../store/sessionThunks.js';
import { NewPasswordField } from './CredentialFields.js';

const passwordFormSchema = passwordSetupSchema.pick({ password: true });

const SIGN_UP = {
  url: '/auth/signup',
  title: 'Choose a password',
  message: "Your email is confirmed. It's new to Truepenny, so this creates your account.",
  submitLabel: 'Create account',
};
const PASSWORD_RESET = {
  url: '/auth/password/reset',
  title: 'Choose a new password',
  message: "We'll sign you out on every other device.",
  submitLabel: 'Save password',
};

export function PasswordSetupForm({ email, code, hasAccount }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { url, title, message, submitLabel } = hasAccount ? PASSWORD_RESET : SIGN_UP;
  const form = useSensitiveForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    onSubmit: savePassword,
  });

  async function savePassword({ password }) {
    const session = await form.postRequest(url, { email, code, password });
    if (session) await dispatch(startSession(session));
  }

  return (
    <Screen
      footer={
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <FormHeading title={title} message={message} />
      {form.error?.code === 'invalid_code' ? (
        <Banner
          tone="error"
          message="The code from your email no longer works."
          actions={[{ label: 'Get a new code', onPress: () => navigation.goBack() }]}
        />
      ) : (
        <ErrorBanner error={form.error} />
      )}
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </Screen>
  );
}
