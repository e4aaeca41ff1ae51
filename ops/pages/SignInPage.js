import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { emailSchema } from '../../domain/schemas.js';
import { Banner, ErrorBanner } from '../../src/components/Banner.js';
import { Button } from '../../src/components/Button.js';
import { Column } from '../../src/components/Layout.js';
import { Text } from '../../src/components/Text.js';
import { FormTextField } from '../../src/components/TextField.js';
import { useSignInMutation } from '../../src/store/api/sessionApi.js';
import { selectSessionEndReason, sessionStarted } from '../../src/store/sessionSlice.js';
import { createThemedStyles } from '../../src/theme/theme.js';
import { Brand } from '../components/Brand.js';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});
const NOT_STAFF_MESSAGE =
  'This console is for Truepenny staff. That login is for investing, so use it in the app.';

export function SignInPage() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const hasExpired = useSelector(selectSessionEndReason) === 'expired';
  const [signIn, { isLoading }] = useSignInMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async (credentials) => {
    const { data, error } = await signIn(credentials);
    if (data?.user.role === 'staff') {
      dispatch(sessionStarted({ ...data, lastActivityMs: Date.now() }));
    } else {
      setError('root', { message: error?.message ?? NOT_STAFF_MESSAGE });
    }
  });

  return (
    <Column fill role="main" align="center" style={styles.page}>
      <Column gap={16} style={styles.form}>
        <Brand />
        <Text variant="headline" role="heading" aria-level={1}>
          Staff sign-in
        </Text>
        {hasExpired && <Banner message="Your session has ended. Sign in again to continue." />}
        <FormTextField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="username"
          autoFocus
          onSubmitEditing={submitForm}
        />
        <FormTextField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={formState.errors.root} />
        <Button label="Sign in" isLoading={isLoading} onPress={submitForm} />
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { justifyContent: 'center', backgroundColor: colors.canvas },
  form: { width: 380 },
}));
