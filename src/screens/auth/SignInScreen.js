import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { emailSchema } from '../../../domain/schemas.js';
import { Banner, ErrorBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { FormTextField } from '../../components/TextField.js';
import { useSignInMutation } from '../../store/api/sessionApi.js';
import { selectSessionEndReason } from '../../store/sessionSlice.js';
import { startSession } from '../../store/sessionThunks.js';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export function SignInScreen() {
  const dispatch = useDispatch();
  const endReason = useSelector(selectSessionEndReason);
  const [signIn, { error, isLoading }] = useSignInMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(async (credentials) => {
    const { data: session } = await signIn(credentials);
    if (session) await dispatch(startSession(session));
  });

  return (
    <Screen
      title="Sign in"
      footer={<Button label="Sign in" isLoading={isLoading} onPress={submitForm} />}
    >
      {endReason === 'expired' && <Banner message="We signed you out to keep your account safe." />}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
