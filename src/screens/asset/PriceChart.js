import { useState } from 'react';
import { Decimal } from '../../../domain/decimal.js';
import {
  formatApproximatePrice,
  formatPercent,
  formatPrice,
  formatPriceChange,
} from '../../../domain/formatNumber.js';
import { formatAsOf } from '../../../domain/formatTime.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { Column } from '../../components/Layout.js';
import { RANGE_DESCRIPTIONS, RangeChart, formatPointTime } from '../../components/RangeChart.js';
import { Text } from '../../components/Text.js';
import { getChangeColor } from '../../components/tones.js';
import { useQuote } from '../../hooks/useQuote.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { useGetAssetChartQuery } from '../../store/api/marketApi.js';

const getPointPrice = (point) => Number(point.price);

function PriceChange({ price, startPrice, caption }) {
  const change = startPrice ? Decimal(price).minus(startPrice) : null;
  return (
    <Text color="secondary">
      {change && (
        <Text variant="strong" color={getChangeColor(change)} numeric>
          {formatPriceChange(change, price)} (
          {formatPercent(change.abs().times(100).div(startPrice))}){' '}
        </Text>
      )}
      {caption}
    </Text>
  );
}

export function PriceChart({ asset }) {
  const quote = useQuote(asset.symbol);
  const nowMs = useServerTime();
  const [range, setRange] = useState('1D');
  const [scrubIndex, setScrubIndex] = useState(null);
  const chartQuery = useGetAssetChartQuery(
    { symbol: asset.symbol, range },
    { pollingInterval: range === '1D' ? MINUTE_MS : 0 },
  );

  const points = chartQuery.currentData?.points ?? [];
  const scrubbedPoint = points[scrubIndex];
  const startPrice = range === '1D' ? quote?.previousClose : points[0]?.price;
  const rangePrefix = range === '1D' ? '' : `${RANGE_DESCRIPTIONS[range]}, `;

  return (
    <Column gap={8}>
      {scrubbedPoint && (
        <Column>
          <Text variant="display" numeric>
            {formatApproximatePrice(scrubbedPoint.price)}
          </Text>
          <PriceChange
            price={scrubbedPoint.price}
            startPrice={startPrice}
            caption={formatPointTime(scrubbedPoint)}
          />
        </Column>
      )}
      {!scrubbedPoint && quote && (
        <Column>
          <Text variant="display" numeric>
            {formatPrice(quote.price)}
          </Text>
          <PriceChange
            price={quote.price}
            startPrice={startPrice}
            caption={`${rangePrefix}as of ${formatAsOf(quote.asOf, nowMs)}`}
          />
        </Column>
      )}
      {!scrubbedPoint && !quote && (
        <Text variant="display" color="secondary">
          No price yet
        </Text>
      )}
      <RangeChart
        label={`${asset.name} price, ${RANGE_DESCRIPTIONS[range]}`}
        query={chartQuery}
        range={range}
        onRangeChange={setRange}
        getValue={getPointPrice}
        isFalling={Number(quote?.price) < Number(startPrice)}
        scrubIndex={scrubIndex}
        onScrub={setScrubIndex}
      />
    </Column>
  );
}
