import { BACKTEST_RANGES } from '../../../domain/backtestRanges.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { Divider } from '../../components/Layout.js';
import { QueryView } from '../../components/QueryView.js';
import { SkeletonCard, SkeletonDetails } from '../../components/Skeleton.js';
import { BacktestChart } from './BacktestChart.js';
import { MetricsTable } from './ComparisonTable.js';
import { NotEnoughHistory } from './NotEnoughHistory.js';

/** The chart, range chips and figures that the card and the detail screen share. */
export function BacktestResults({ query, range, onRangeChange }) {
  if (query.currentData === null) return <NotEnoughHistory />;
  const isLoading = query.isFetching && !query.currentData;
  return (
    <>
      <QueryView
        query={query}
        skeleton={<SkeletonCard height={234} />}
        errorTitle="We couldn't load this asset's backtest"
      >
        {(backtest) => <BacktestChart backtest={backtest} />}
      </QueryView>
      <ChipGroup
        label="Backtest range"
        layout="spread"
        options={BACKTEST_RANGES}
        value={range}
        onChange={onRangeChange}
      />
      {isLoading && <SkeletonDetails />}
      {query.currentData && (
        <>
          <Divider />
          <MetricsTable backtest={query.currentData} />
        </>
      )}
    </>
  );
}
