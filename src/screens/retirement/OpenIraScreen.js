import { useState } from 'react';
import { ACCOUNT_LABELS } from '../../../domain/accounts.js';
import { MONTHLY_FEE_PCT } from '../../../domain/rates.js';
import { Button } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { FormHeading } from '../../components/FormHeading.js';
import { Card } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { OptionList } from '../../components/SelectField.js';
import { Text } from '../../components/Text.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { useOpenAccountMutation } from '../../store/api/retirementApi.js';
import { listUnopenedIraOptions } from './iraOptions.js';
import { RothIncomeNotice } from './RothIncomeNotice.js';

export function OpenIraScreen({ navigation }) {
  const isOnline = useIsOnline();
  const { accounts } = useAccounts();
  // Fixed on mount, so that the choice does not vanish while the screen closes.
  const [options] = useState(listUnopenedIraOptions(accounts));
  const [type, setType] = useState(options.length === 1 ? options[0].value : null);
  const [openAccount, { isLoading, error }] = useOpenAccountMutation();

  async function submitChoice() {
    const { data: account } = await openAccount(type);
    if (!account) return;
    navigation.popTo(ROUTES.tabs, { screen: ROUTES.retirement, params: { accountId: account.id } });
  }

  const footer = (
    <Button
      label={type ? `Open ${ACCOUNT_LABELS[type]}` : 'Open IRA'}
      disabled={!type || !isOnline}
      isLoading={isLoading}
      onPress={submitChoice}
    />
  );

  return (
    <Screen title="Open an IRA" error={error} footer={footer}>
      <FormHeading title="Choose your IRA" />
      <OptionList label="IRA type" options={options} value={type} onChange={setType} />
      <RothIncomeNotice accountType={type} tone="warning" />
      <Card gap={12}>
        <DetailRow label="Cost to open" value="$0" />
        <DetailRow label="Minimum balance" value="None" />
        <DetailRow
          label="Account fee"
          value={`${MONTHLY_FEE_PCT}% a month`}
          onPress={() => navigation.navigate(ROUTES.fees)}
        />
      </Card>
      <Text variant="caption" color="secondary">
        One yearly IRS limit covers all your IRAs together. Withdrawing before age 59½ can mean
        income tax and an extra 10% tax. This is not tax advice.
      </Text>
    </Screen>
  );
}
