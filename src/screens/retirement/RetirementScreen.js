import { ACCOUNT_LABELS, isIra } from '../../../domain/accounts.js';
import { Button, TextButton } from '../../components/Button.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useValuedHoldings } from '../../hooks/useValuedHoldings.js';
import { ROUTES } from '../../navigation/routes.js';
import { TransferButtons } from '../transfers/TransferButtons.js';
import { listUnopenedIraOptions } from './iraOptions.js';
import { IraOverview } from './IraOverview.js';
import { RetirementIntro } from './RetirementIntro.js';

export function RetirementScreen({ navigation, route }) {
  const isOnline = useIsOnline();
  const { query: accountsQuery, accounts, findAccount } = useAccounts();
  const holdingsQuery = useValuedHoldings();
  const iras = accounts.filter(isIra);
  const ira = findAccount(route.params?.accountId) ?? iras[0];
  const [unopenedIraOption] = listUnopenedIraOptions(accounts);
  const openIraForm = () => navigation.navigate(ROUTES.openIra);

  if (!ira) {
    const openButton = <Button label="Open an IRA" disabled={!isOnline} onPress={openIraForm} />;
    return (
      <Screen title="Retirement" isRefreshable footer={accountsQuery.data && openButton}>
        <QueryView query={accountsQuery}>{() => <RetirementIntro />}</QueryView>
      </Screen>
    );
  }

  const footer = (
    <TransferButtons
      accountId={ira.id}
      depositLabel="Contribute"
      disabled={ira.status !== 'active'}
    />
  );

  // The key resets the scroll position when another IRA is shown.
  return (
    <Screen key={ira.id} title="Retirement" isRefreshable footer={footer}>
      {iras.length > 1 && (
        <ChipGroup
          label="IRA"
          options={iras.map(({ id, type }) => ({ value: id, label: ACCOUNT_LABELS[type] }))}
          value={ira.id}
          onChange={(accountId) => navigation.setParams({ accountId })}
        />
      )}
      <QueryView query={holdingsQuery}>
        {(holdings) => <IraOverview account={ira} holdings={holdings} />}
      </QueryView>
      {unopenedIraOption && (
        <TextButton label={`Open a ${unopenedIraOption.label} too`} onPress={openIraForm} />
      )}
    </Screen>
  );
}
