import { useNavigation } from '@react-navigation/native';
import { codeRequestSchema } from '../../../domain/credentials.js';
import { Button, TextButton } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { useSensitiveForm } from '../../hooks/useSensitiveForm.js';
import { ROUTES } from '../../navigation/routes.js';
import { EmailField } from './CredentialFields.js';

/** Asks for an email address and mails it a code. `renderHeading` is given the form. */
export function CodeRequestForm({ initialEmail = '', isPasswordReset = false, renderHeading }) {
  const navigation = useNavigation();
  const form = useSensitiveForm({
    schema: codeRequestSchema,
    defaultValues: { email: initialEmail },
    onSubmit: requestCode,
  });

  function openCodeEntry({ email }) {
    navigation.navigate(ROUTES.verifyEmail, { email, isPasswordReset });
  }

  async function requestCode(values) {
    if (await form.postRequest('/auth/code', values)) openCodeEntry(values);
  }

  return (
    <Screen
      error={form.error}
      footer={
        <Button label="Email me a code" isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      {renderHeading(form)}
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submitForm} />
      {/* The phone may have closed the app while the user was reading the mail. */}
      <TextButton label="I already have a code" onPress={form.handleSubmit(openCodeEntry)} />
    </Screen>
  );
}
