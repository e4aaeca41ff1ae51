import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { bankLinkRequestSchema, describeBank } from '../../../domain/bankLinks.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { DiscardPrompt } from '../../components/DiscardPrompt.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { FormTextField } from '../../components/TextField.js';
import { useToast } from '../../components/Toast.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSensitiveForm } from '../../hooks/useSensitiveForm.js';
import { ROUTES } from '../../navigation/routes.js';
import { removeRoutes } from '../../navigation/stackActions.js';
import { api } from '../../store/api/api.js';

const ACCOUNT_TYPE_OPTIONS = [
  { value: 'checking', label: 'Checking' },
  { value: 'savings', label: 'Savings' },
];

export function LinkBankScreen({ navigation }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const form = useSensitiveForm({
    schema: bankLinkRequestSchema,
    defaultValues: { routingNumber: '', accountNumber: '', accountType: 'checking' },
    onSubmit: linkBank,
  });
  const { field: accountType } = useController({ control: form.control, name: 'accountType' });

  async function linkBank(bankAccount) {
    const bankLink = await form.postRequest('/bank-links', bankAccount);
    dispatch(api.util.invalidateTags(['Transfers']));
    if (!bankLink) return;
    if (bankLink.status === 'failed') {
      const message = bankLink.failureReason ?? "We couldn't verify this account.";
      form.setError('accountNumber', { message });
      return;
    }
    showToast(`${describeBank(bankLink)} added`);
    removeRoutes(navigation, [ROUTES.linkBank]);
  }

  const footer = (
    <Button
      label="Link bank"
      isLoading={form.isSubmitting}
      disabled={!isOnline}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen title="Link a bank" error={form.error} footer={footer}>
      <Text color="secondary">
        Use a US account in your own name. Both numbers are in your bank's app, or at the bottom of
        a check.
      </Text>
      <ChipGroup
        label="Account type"
        options={ACCOUNT_TYPE_OPTIONS}
        value={accountType.value}
        onChange={accountType.onChange}
      />
      <FormTextField
        control={form.control}
        name="routingNumber"
        label="Routing number"
        placeholder="9 digits"
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={() => form.setFocus('accountNumber')}
      />
      <FormTextField
        control={form.control}
        name="accountNumber"
        label="Account number"
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={form.submitForm}
      />
      <Banner
        icon="lock-outline"
        message="We pass these to our broker partner and keep only the last 4 digits of your account number."
      />
      <DiscardPrompt hasUnsavedInput={form.isDirty} title="Stop linking this bank?" />
    </Screen>
  );
}
