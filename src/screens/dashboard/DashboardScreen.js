import { IconButton } from '../../components/Button.js';
import { Column } from '../../components/Layout.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton, SkeletonCard } from '../../components/Skeleton.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { InboxButton } from '../inbox/InboxButton.js';
import { UnansweredOrderBanner } from '../ticket/UnansweredOrderBanner.js';
import { UnansweredTransferBanner } from '../transfers/UnansweredTransferBanner.js';
import { CashCard } from './CashCard.js';
import { HoldingsByAccount } from './HoldingsByAccount.js';
import { InsightCard } from './InsightCard.js';
import { CHART_HEIGHT, PortfolioOverview } from './PortfolioOverview.js';
import { PricesAsOf } from './PricesAsOf.js';
import { Shortcuts } from './Shortcuts.js';
import { StartCard } from './StartCard.js';
import { useDashboardQuery } from './useDashboardQuery.js';

function DashboardSkeleton() {
  return (
    <Column gap={10}>
      <Skeleton width={90} />
      <Skeleton width={180} height={34} />
      <Skeleton width={140} />
      <Skeleton height={CHART_HEIGHT} />
      <Skeleton height={52} />
      <Shortcuts />
      <SkeletonCard height={240} />
    </Column>
  );
}

function Dashboard({ dashboard, holdings }) {
  const isOnline = useIsOnline();
  const { positions, insights, cashAvailableCents } = dashboard;
  return (
    <>
      {!isOnline && <PricesAsOf positions={positions} />}
      <PortfolioOverview dashboard={dashboard} />
      {positions.length === 0 && <StartCard cashAvailableCents={cashAvailableCents} />}
      <Shortcuts />
      <CashCard dashboard={dashboard} />
      {insights.length > 0 && (
        <Column gap={8}>
          {insights.map((insight) => (
            <InsightCard key={insight.kind} insight={insight} />
          ))}
        </Column>
      )}
      <HoldingsByAccount holdings={holdings} />
      {isOnline && <PricesAsOf positions={positions} />}
    </>
  );
}

export function DashboardScreen({ navigation }) {
  const query = useDashboardQuery();

  const actions = (
    <>
      <IconButton
        icon="magnify"
        label="Search"
        onPress={() => navigation.navigate(ROUTES.discover)}
      />
      <InboxButton />
    </>
  );

  return (
    <Screen title="Truepenny" hasLogo actions={actions} isRefreshable>
      <UnansweredOrderBanner />
      <UnansweredTransferBanner />
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {(data) => <Dashboard {...data} />}
      </QueryView>
    </Screen>
  );
}
