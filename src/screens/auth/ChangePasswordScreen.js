import { useDispatch } from 'react-redux';
import { passwordChangeSchema } from '../../../domain/credentials.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { SecretField } from '../../components/SecretField.js';
import { Text } from '../../components/Text.js';
import { useToast } from '../../components/Toast.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSensitiveForm } from '../../hooks/useSensitiveForm.js';
import { ROUTES } from '../../navigation/routes.js';
import { removeRoutes } from '../../navigation/stackActions.js';
import { refetchAllQueries } from '../../store/api/api.js';
import { tokenRotationEnded, tokenRotationStarted } from '../../store/sessionSlice.js';
import { NewPasswordField } from './CredentialFields.js';

export function ChangePasswordScreen({ navigation }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const form = useSensitiveForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: changePassword,
  });

  async function changePassword(passwords) {
    dispatch(tokenRotationStarted());
    const session = await form.postRequest('/auth/password/change', passwords);
    dispatch(tokenRotationEnded(session?.token));
    // Repeats the calls whose 401 was ignored, which also detects a session that really ended.
    dispatch(refetchAllQueries());
    if (!session) return;
    showToast('Password changed');
    removeRoutes(navigation, [ROUTES.changePassword]);
  }

  const footer = (
    <Button
      label="Save password"
      isLoading={form.isSubmitting}
      disabled={!isOnline}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen title="Change password" error={form.error} footer={footer}>
      <Text color="secondary">
        You stay signed in here, and we sign you out on every other device.
      </Text>
      <SecretField
        control={form.control}
        name="currentPassword"
        label="Current password"
        hint="Forgot it? Sign out, then reset it from the sign-in screen."
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
    </Screen>
  );
}
