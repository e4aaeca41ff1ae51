import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getGainCents } from '../../../domain/portfolio.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { Button } from '../../components/Button.js';
import { Column, Row } from '../../components/Layout.js';
import { RANGE_DESCRIPTIONS, RangeChart, formatPointTime } from '../../components/RangeChart.js';
import { Text } from '../../components/Text.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetPortfolioChartQuery } from '../../store/api/dashboardApi.js';
import { HideBalancesButton, TotalValue, ValueChange } from './TotalValue.js';

export const CHART_HEIGHT = 116;

function AddCashButton() {
  const navigation = useNavigation();
  const accountId = useAccounts().selectedAccount?.id;
  return (
    <Button
      compact
      label="Add cash"
      disabled={!useIsOnline()}
      onPress={() => navigation.navigate(ROUTES.newTransfer, { direction: 'deposit', accountId })}
    />
  );
}

/** The total, its change and the chart. The line is the gain, so that a transfer does not move it. */
export function PortfolioOverview({ dashboard }) {
  const [range, setRange] = useState('1D');
  const [scrubIndex, setScrubIndex] = useState(null);
  const chartQuery = useGetPortfolioChartQuery(range, {
    skip: !dashboard.hasHistory,
    pollingInterval: MINUTE_MS,
  });

  const points = chartQuery.currentData?.points ?? [];
  const scrubbedPoint = points[scrubIndex];
  // Today's change shows without waiting for the chart.
  const rangePoints = range === '1D' ? [dashboard.dayStart, ...points] : points;

  return (
    <Column gap={6}>
      <Column>
        <HideBalancesButton />
        <Row>
          <TotalValue dashboard={dashboard} scrubbedPoint={scrubbedPoint} />
          <AddCashButton />
        </Row>
        <ValueChange
          dashboard={dashboard}
          isLive={!scrubbedPoint}
          points={scrubbedPoint ? points.slice(0, scrubIndex + 1) : rangePoints}
          caption={scrubbedPoint ? formatPointTime(scrubbedPoint) : RANGE_DESCRIPTIONS[range]}
        />
      </Column>
      {dashboard.hasHistory && (
        <Column>
          <RangeChart
            label={`Your gains and losses, ${RANGE_DESCRIPTIONS[range]}`}
            height={CHART_HEIGHT}
            query={chartQuery}
            range={range}
            onRangeChange={setRange}
            getValue={getGainCents}
            isFalling={points.length > 0 && getGainCents(points.at(-1)) < getGainCents(points[0])}
            scrubIndex={scrubIndex}
            onScrub={setScrubIndex}
          />
          <Text variant="caption" color="secondary" align="center">
            The chart shows gains and losses, not transfers
          </Text>
        </Column>
      )}
    </Column>
  );
}
