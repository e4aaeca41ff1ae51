import { ASSET_CLASS_LABELS } from '../../../domain/assets.js';
import { Decimal } from '../../../domain/decimal.js';
import {
  formatApproximatePrice,
  formatPercent,
  formatPrice,
  formatQuantity,
} from '../../../domain/formatNumber.js';
import { DetailRow } from '../../components/DetailRow.js';
import { QueryView } from '../../components/QueryView.js';
import { Section } from '../../components/Section.js';
import { SkeletonDetails } from '../../components/Skeleton.js';
import { getChangeColor } from '../../components/tones.js';
import { useQuote } from '../../hooks/useQuote.js';
import { useGetAssetStatsQuery } from '../../store/api/marketApi.js';

function PreviousClose({ symbol }) {
  const quote = useQuote(symbol);
  return quote ? (
    <DetailRow label="Previous close" value={formatPrice(quote.previousClose)} />
  ) : null;
}

/** The stats end at the last close, and the live price may have passed them. */
function YearRange({ symbol, yearHigh, yearLow }) {
  const price = Decimal(useQuote(symbol)?.price ?? yearHigh);
  return (
    <>
      <DetailRow
        label="52-week high"
        value={formatApproximatePrice(price.gt(yearHigh) ? price : yearHigh)}
      />
      <DetailRow
        label="52-week low"
        value={formatApproximatePrice(price.lt(yearLow) ? price : yearLow)}
      />
    </>
  );
}

function HistoryStats({ symbol, stats: { yearHigh, yearLow, yearChangePct, averageVolume } }) {
  return (
    <>
      {yearHigh !== null && <YearRange symbol={symbol} yearHigh={yearHigh} yearLow={yearLow} />}
      {yearChangePct !== null && (
        <DetailRow
          label="1-year change"
          value={formatPercent(yearChangePct, { signed: true })}
          valueColor={getChangeColor(yearChangePct)}
        />
      )}
      {averageVolume !== null && (
        <DetailRow label="Average daily volume" value={formatQuantity(Math.round(averageVolume))} />
      )}
    </>
  );
}

export function KeyStats({ asset }) {
  const statsQuery = useGetAssetStatsQuery(asset.symbol);
  return (
    <Section title="Key stats">
      <DetailRow label="Name" value={asset.name} />
      <DetailRow label="Type" value={ASSET_CLASS_LABELS[asset.class]} />
      <DetailRow label="Sector" value={asset.sector} />
      {asset.fundFeePct !== null && (
        <DetailRow label="Fund fee" value={`${formatPercent(asset.fundFeePct)} a year`} />
      )}
      <PreviousClose symbol={asset.symbol} />
      <QueryView
        query={statsQuery}
        skeleton={<SkeletonDetails />}
        errorTitle="We couldn't load the other stats"
      >
        {(stats) => <HistoryStats symbol={asset.symbol} stats={stats} />}
      </QueryView>
      <DetailRow label="Smallest buy" value={asset.fractional ? '$5' : '1 whole share'} />
    </Section>
  );
}
