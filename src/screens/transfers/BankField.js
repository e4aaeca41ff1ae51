import { useNavigation } from '@react-navigation/native';
import { describeBank } from '../../../domain/bankLinks.js';
import { Banner } from '../../components/Banner.js';
import { SelectField } from '../../components/SelectField.js';
import { ROUTES } from '../../navigation/routes.js';

/** The choice of verified banks or, without one, what stands in the way. */
export function BankField({ form: { bankLinks, verifiedBanks, values, changeValue }, label }) {
  const navigation = useNavigation();
  if (verifiedBanks.length > 0) {
    return (
      <SelectField
        label={label}
        options={verifiedBanks.map((bank) => ({ value: bank.id, label: describeBank(bank) }))}
        value={values.bankLinkId}
        onChange={(bankLinkId) => changeValue('bankLinkId', bankLinkId)}
      />
    );
  }

  const pendingBank = bankLinks.find(({ status }) => status === 'pending');
  if (pendingBank) {
    return (
      <Banner
        icon="timer-sand"
        title={`Verifying ${describeBank(pendingBank)}`}
        message="You can continue as soon as your bank confirms it."
      />
    );
  }

  const actions = [{ label: 'Link a bank', onPress: () => navigation.navigate(ROUTES.linkBank) }];
  const [failedBank] = bankLinks;
  return failedBank ? (
    <Banner
      tone="error"
      title={`We couldn't verify ${describeBank(failedBank)}`}
      message={failedBank.failureReason}
      actions={actions}
    />
  ) : (
    <Banner
      tone="warning"
      icon="bank-outline"
      title="First, link your bank"
      message="You'll need its routing number and your account number."
      actions={actions}
    />
  );
}
