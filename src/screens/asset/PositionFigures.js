import { formatUnits } from '../../../domain/assets.js';
import { formatApproximatePrice, formatPercent } from '../../../domain/formatNumber.js';
import { DetailRow } from '../../components/DetailRow.js';
import { getChangeColor } from '../../components/tones.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useHoldingValue } from '../../hooks/useHoldingValue.js';

export function PositionFigures({ holding }) {
  const { formatBalance, maskText } = useBalanceFormat();
  const { valueCents, gainCents, gainPct } = useHoldingValue(holding);
  return (
    <>
      <DetailRow label="You own" value={maskText(formatUnits(holding.quantity, holding.asset))} />
      <DetailRow label="Value now" value={formatBalance(valueCents)} />
      {holding.averageCost !== null && (
        <DetailRow label="Average cost" value={formatApproximatePrice(holding.averageCost)} />
      )}
      <DetailRow
        label="Unrealized gain"
        value={`${formatBalance(gainCents, { signed: true })} (${formatPercent(Math.abs(gainPct))})`}
        valueColor={getChangeColor(gainCents)}
      />
    </>
  );
}
