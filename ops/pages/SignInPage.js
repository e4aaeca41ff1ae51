import { useDispatch, useSelector } from 'react-redux';
import { passwordCredentialsSchema } from '../../domain/credentials.js';
import { Banner, ErrorBanner } from '../../src/components/Banner.js';
import { Button } from '../../src/components/Button.js';
import { Column } from '../../src/components/Layout.js';
import { Text } from '../../src/components/Text.js';
import { FormTextField } from '../../src/components/TextField.js';
import { useSensitiveForm } from '../../src/hooks/useSensitiveForm.js';
import { selectSessionEndReason, sessionStarted } from '../../src/store/sessionSlice.js';
import { createThemedStyles } from '../../src/theme/theme.js';
import { Brand } from '../components/Brand.js';

export function SignInPage() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const hasExpired = useSelector(selectSessionEndReason) === 'expired';
  const { control, error, isSubmitting, postRequest, submitForm } = useSensitiveForm({
    schema: passwordCredentialsSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit(credentials) {
      const session = await postRequest('/auth/login', { ...credentials, role: 'staff' });
      if (session) dispatch(sessionStarted({ ...session, lastActivityMs: Date.now() }));
    },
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
        <ErrorBanner error={error} />
        <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { justifyContent: 'center', backgroundColor: colors.canvas },
  form: { width: 380 },
}));
