import { ACCOUNT_LABELS } from '../../../domain/accounts.js';
import { DetailRow } from '../../components/DetailRow.js';
import { FdicNote } from '../../components/FdicDisclosure.js';
import { HoldingRow } from '../../components/HoldingRow.js';
import { Card } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useOpenCash } from '../../hooks/useOpenCash.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetHoldingsQuery } from '../../store/api/accountsApi.js';
import { UnansweredOrderBanner } from '../ticket/UnansweredOrderBanner.js';

export function DashboardScreen({ navigation }) {
  const { query, selectedAccount } = useAccounts();
  const holdingsQuery = useGetHoldingsQuery();
  const { formatBalance } = useBalanceFormat();
  const openCash = useOpenCash();
  return (
    <Screen title="Truepenny" isRefreshable>
      <UnansweredOrderBanner />
      <QueryView query={query}>
        {() => (
          <Card>
            <DetailRow
              label={`Cash available, ${ACCOUNT_LABELS[selectedAccount.type]}`}
              value={formatBalance(selectedAccount.cashAvailableCents)}
              isTotal
              onPress={() => openCash(selectedAccount.id)}
            />
            <FdicNote />
          </Card>
        )}
      </QueryView>
      <ListRow
        icon="clipboard-text-outline"
        title="Orders"
        onPress={() => navigation.navigate(ROUTES.orders)}
      />
      <ListRow
        icon="history"
        title="Activity"
        onPress={() => navigation.navigate(ROUTES.activity)}
      />
      <Section title="Holdings" gap={0}>
        <QueryView query={holdingsQuery}>
          {(holdings) =>
            holdings.map((holding) => (
              <HoldingRow key={holding.accountId + holding.symbol} holding={holding} />
            ))
          }
        </QueryView>
      </Section>
    </Screen>
  );
}
