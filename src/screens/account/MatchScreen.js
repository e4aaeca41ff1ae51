import { formatWholeDollars } from '../../../domain/formatNumber.js';
import { formatMonth } from '../../../domain/formatTime.js';
import {
  LIFE_COVER_CENTS,
  MATCH_PCT,
  MATCH_THRESHOLD_CENTS,
  calculateMatchCents,
} from '../../../domain/rates.js';
import { Badge } from '../../components/Badge.js';
import { ErrorBanner } from '../../components/Banner.js';
import { DetailRow } from '../../components/DetailRow.js';
import { KeyFigure } from '../../components/KeyFigure.js';
import { Card, Divider } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useGetDashboardQuery } from '../../store/api/dashboardApi.js';
import { useGetMatchStatusQuery, useSetLifeCoverMutation } from '../../store/api/matchApi.js';
import { useTotalValueCents } from '../dashboard/useTotalValueCents.js';

const THRESHOLD_TEXT = formatWholeDollars(MATCH_THRESHOLD_CENTS);

function MatchEstimate({ dashboard }) {
  const { formatBalance } = useBalanceFormat();
  const totalValueCents = useTotalValueCents(dashboard);
  const excessCents = totalValueCents - MATCH_THRESHOLD_CENTS;
  return (
    <>
      <KeyFigure
        label="This month's estimate"
        badge={<Badge tone="warning" label="Unconfirmed" />}
        value={formatBalance(calculateMatchCents(totalValueCents))}
      />
      <Card gap={10}>
        <DetailRow label="Your balance today" value={formatBalance(totalValueCents)} />
        <DetailRow
          label={`${excessCents < 0 ? 'Left to reach' : 'Amount over'} ${THRESHOLD_TEXT}`}
          value={formatBalance(Math.abs(excessCents))}
        />
        <Text variant="caption" color="secondary">
          The match is {MATCH_PCT}% of your month-end balance over {THRESHOLD_TEXT}, across all your
          accounts. It is credited to your personal account only after our broker partner confirms
          that month's terms.
        </Text>
      </Card>
    </>
  );
}

function LifeCoverSwitch({ status: { enrolled, lifeCoverCents } }) {
  const isOnline = useIsOnline();
  const [setLifeCover, { isLoading, error }] = useSetLifeCoverMutation();
  return (
    <>
      <SwitchRow
        icon="heart-outline"
        title="Free life insurance"
        subtitle={
          enrolled
            ? `You're enrolled for ${formatWholeDollars(lifeCoverCents)}`
            : `Opt in for up to ${formatWholeDollars(LIFE_COVER_CENTS)}, at any balance`
        }
        isOn={enrolled}
        disabled={!isOnline || isLoading}
        onChange={setLifeCover}
      />
      <ErrorBanner error={error} />
    </>
  );
}

function describeMatchState({ credited, confirmed }) {
  if (credited) return 'Credited';
  return confirmed ? 'Confirmed, not credited yet' : 'Unconfirmed';
}

function MatchHistory({ status: { items, totalMatchCents } }) {
  const { formatBalance } = useBalanceFormat();
  return (
    <Section title="Recent months" gap={4}>
      {items.length === 0 && (
        <Text color="secondary">
          Each month that you end above {THRESHOLD_TEXT} is listed here.
        </Text>
      )}
      {items.map((match) => (
        <ListRow
          key={match.period}
          icon={match.credited ? 'check' : 'clock-outline'}
          title={formatMonth(match.period)}
          subtitle={describeMatchState(match)}
          value={formatBalance(match.amountCents, { signed: match.credited })}
          valueColor={match.credited ? 'gain' : 'secondary'}
        />
      ))}
      {totalMatchCents > 0 && (
        <DetailRow label="Total credited" value={formatBalance(totalMatchCents)} isTotal />
      )}
    </Section>
  );
}

export function MatchScreen() {
  const dashboardQuery = useGetDashboardQuery();
  const statusQuery = useGetMatchStatusQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen title="Match" isRefreshable>
      <QueryView query={dashboardQuery}>
        {(dashboard) => <MatchEstimate dashboard={dashboard} />}
      </QueryView>
      <QueryView query={statusQuery}>
        {(status) => (
          <>
            <LifeCoverSwitch status={status} />
            <Divider />
            <MatchHistory status={status} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
