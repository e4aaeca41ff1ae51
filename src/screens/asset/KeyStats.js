import { ASSET_CLASS_LABELS } from '../../../domain/assets.js';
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

function HistoryStats({ stats: { yearHigh, yearLow, yearChangePct, averageVolume } }) {
  return (
    <>
      {yearHigh !== null && (
        <DetailRow label="52-week high" value={formatApproximatePrice(yearHigh)} />
      )}
      {yearLow !== null && (
        <DetailRow label="52-week low" value={formatApproximatePrice(yearLow)} />
      )}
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
        {(stats) => <HistoryStats stats={stats} />}
      </QueryView>
      <DetailRow label="Smallest buy" value={asset.fractional ? '$5' : '1 whole share'} />
    </Section>
  );
}
