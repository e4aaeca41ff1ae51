import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { CODE_LIFETIME_MINUTES, codeCredentialsSchema } from '../../../domain/credentials.js';
import { SECOND_MS } from '../../../domain/time.js';
import { Button, TextButton } from '../../components/Button.js';
import { FormHeading } from '../../components/FormHeading.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useToast } from '../../components/Toast.js';
import { useSensitiveForm } from '../../hooks/useSensitiveForm.js';
import { startSession } from '../../store/sessionThunks.js';
import { CodeField } from './CodeField.js';

const RESEND_DELAY_MS = 30 * SECOND_MS;
const codeFormSchema = codeCredentialsSchema.pick({ code: true });

// Counts down to a deadline, because timers stop while the user is in their mail app.
function ResendButton({ onResend }) {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const [remainingMs, setRemainingMs] = useState(RESEND_DELAY_MS);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingMs(Math.max(0, deadlineMs - Date.now())),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [deadlineMs]);

  function handlePress() {
    setDeadlineMs(Date.now() + RESEND_DELAY_MS);
    setRemainingMs(RESEND_DELAY_MS);
    onResend();
  }

  if (remainingMs === 0) return <TextButton label="Send a new code" onPress={handlePress} />;
  return (
    <Text variant="label" color="secondary" numeric>
      No email? Check your spam, or get a new code in {Math.ceil(remainingMs / SECOND_MS)}s.
    </Text>
  );
}

/** Signs in with the mailed code, or calls `onPasswordNeeded({ code, hasAccount })`. */
export function CodeEntryForm({ email, isPasswordReset, onPasswordNeeded }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const form = useSensitiveForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: verifyCode,
  });

  async function verifyCode({ code }) {
    const verification = await form.postRequest('/auth/code/verify', { email, code });
    if (!verification) return;
    if (isPasswordReset || !verification.hasAccount) {
      onPasswordNeeded({ ...verification, code });
      return;
    }
    const session = await form.postRequest('/auth/login', { email, code });
    if (!session) return;
    showToast('Welcome back');
    await dispatch(startSession(session));
  }

  async function resendCode() {
    if (!(await form.postRequest('/auth/code', { email }))) return;
    form.reset();
    showToast('New code sent');
  }

  return (
    <Screen
      error={form.error}
      footer={<Button label="Continue" isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <FormHeading
        title="Check your email"
        message={`Enter the code we sent to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      />
      <CodeField control={form.control} onSubmitEditing={form.submitForm} />
      <ResendButton onResend={resendCode} />
    </Screen>
  );
}
