import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../../domain/formatNumber.js';
import { ErrorBanner } from '../../components/Banner.js';
import { TextButton } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Column } from '../../components/Layout.js';
import { QueryView } from '../../components/QueryView.js';
import { SelectField } from '../../components/SelectField.js';
import { SkeletonCard } from '../../components/Skeleton.js';
import { FormTextField } from '../../components/TextField.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useOpenCash } from '../../hooks/useOpenCash.js';
import { FONTS } from '../../theme/typography.js';
import { BankField } from './BankField.js';
import { IraRoomCard } from './IraRoomCard.js';
import { RecurrenceFields } from './RecurrenceFields.js';

function AccountField({ form, label }) {
  const { accountOptions } = useAccounts();
  return (
    <SelectField
      label={label}
      options={accountOptions}
      value={form.values.accountId}
      onChange={(accountId) => form.changeValue('accountId', accountId)}
    />
  );
}

function AmountField({ form, ...fieldProps }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount"
        placeholder="$0.00"
        inputMode="decimal"
        autoComplete="off"
        inputStyle={styles.amount}
        errorMessage={form.amountError}
        {...fieldProps}
      />
      <ErrorBanner error={form.refusal} />
    </>
  );
}

export function DepositFields({ form, isRecurringOnly }) {
  return (
    <>
      <Column gap={10}>
        <BankField form={form} label="From" />
        <AccountField form={form} label="To" />
      </Column>
      <AmountField form={form} hint="$5 or more, with no fee." />
      <RecurrenceFields form={form} isRecurringOnly={isRecurringOnly} />
      {form.isContribution && (
        <QueryView
          query={form.contributionsQuery}
          skeleton={<SkeletonCard height={170} />}
          errorTitle="We couldn't load your IRA limit"
        >
          {(openYears) => <IraRoomCard form={form} openYears={openYears} />}
        </QueryView>
      )}
    </>
  );
}

export function WithdrawalFields({ form }) {
  const { formatBalance } = useBalanceFormat();
  const openCash = useOpenCash();
  const { id: accountId, withdrawableCents } = form.account;
  const maxButton = (
    <View style={styles.maxButton}>
      <TextButton
        label="Max"
        onPress={() => form.changeValue('amount', formatCents(withdrawableCents))}
      />
    </View>
  );

  return (
    <>
      <Column gap={10}>
        <AccountField form={form} label="From" />
        <BankField form={form} label="To" />
      </Column>
      <AmountField
        form={form}
        hint="Withdraw settled cash at any time, with no fee."
        trailing={maxButton}
      />
      <DetailRow
        label="Available to withdraw"
        value={formatBalance(withdrawableCents)}
        onPress={() => openCash(accountId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: FONTS.semiBold, fontSize: 20 },
  maxButton: { paddingLeft: 8 },
});
