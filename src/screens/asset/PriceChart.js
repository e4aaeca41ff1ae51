import { useState } from 'react';
import { Decimal } from '../../../domain/decimal.js';
import {
  formatApproximatePrice,
  formatPrice,
  formatPriceChange,
} from '../../../domain/formatNumber.js';
import { formatAsOf } from '../../../domain/formatTime.js';
import { MINUTE_MS, getNewYorkDate } from '../../../domain/time.js';
import { ChangeLine } from '../../components/KeyFigure.js';
import { Column } from '../../components/Layout.js';
import { RANGE_DESCRIPTIONS, RangeChart, formatPointTime } from '../../components/RangeChart.js';
import { Text } from '../../components/Text.js';
import { useQuote } from '../../hooks/useQuote.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { useGetAssetChartQuery } from '../../store/api/marketApi.js';

const getPointPrice = (point) => Number(point.price);

function PriceChange({ price, startPrice, caption }) {
  if (!price || !startPrice) return <Text color="secondary">{caption}</Text>;
  const change = Decimal(price).minus(startPrice);
  return (
    <ChangeLine
      change={change}
      changeText={formatPriceChange(change, price)}
      changePct={change.times(100).div(startPrice)}
      caption={caption}
    />
  );
}

/** On a weekend or before the open, the 1D range is an earlier day's. */
function describeRange({ range, quote, nowMs }) {
  const isEarlierDay = quote && getNewYorkDate(Date.parse(quote.asOf)) < getNewYorkDate(nowMs);
  return range === '1D' && isEarlierDay ? 'last trading day' : RANGE_DESCRIPTIONS[range];
}

function describePrice({ scrubbedPoint, quote, nowMs }) {
  if (scrubbedPoint)
    return {
      priceText: formatApproximatePrice(scrubbedPoint.price),
      timeText: formatPointTime(scrubbedPoint),
    };
  if (!quote) return { priceText: 'No price yet' };
  return {
    priceText: formatPrice(quote.price),
    timeText: `As of ${formatAsOf(quote.asOf, nowMs)}`,
  };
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
  const { priceText, timeText } = describePrice({ scrubbedPoint, quote, nowMs });

  return (
    <Column gap={8}>
      <Column>
        <Text variant="display" numeric>
          {priceText}
        </Text>
        <PriceChange
          price={(scrubbedPoint ?? quote)?.price}
          startPrice={startPrice}
          caption={describeRange({ range, quote, nowMs })}
        />
        <Text variant="caption" color="secondary">
          {timeText}
        </Text>
      </Column>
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
