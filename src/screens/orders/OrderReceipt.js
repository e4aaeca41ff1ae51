import { formatUnits } from '../../../domain/assets.js';
import { formatCents } from '../../../domain/formatNumber.js';
import { formatWeekdayDate } from '../../../domain/formatTime.js';
import { getCashReceipt, getUnfilledQuantity, isOrderOpen } from '../../../domain/orderProgress.js';
import { sumBy } from '../../../domain/portfolio.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Card, Divider } from '../../components/Layout.js';
import { Section } from '../../components/Section.js';
import { getChangeColor } from '../../components/tones.js';

function getReturnLabel(order) {
  const isCutShort = order.status === 'cancelled' || order.status === 'rejected';
  return isCutShort || order.type === 'market' ? 'Returned: not needed' : 'Returned: better price';
}

function BuyReceipt({ order }) {
  const { heldCents, paidCents, returnedCents, extraCents, stillHeldCents } = getCashReceipt(order);
  const paidLabel =
    order.filledQty === '0' ? 'Paid' : `Paid for ${formatUnits(order.filledQty, order.asset)}`;
  return (
    <Section title="Where your cash went" gap={6}>
      <DetailRow label="Held when you ordered" value={formatCents(heldCents)} />
      {extraCents > 0 && (
        <DetailRow
          label="Added after our review"
          value={formatCents(extraCents, { signed: true })}
        />
      )}
      <DetailRow label={paidLabel} value={formatCents(-paidCents)} />
      <DetailRow
        label={returnedCents > 0 ? getReturnLabel(order) : 'Returned'}
        value={formatCents(-returnedCents)}
      />
      <Divider />
      <DetailRow label="Still held" value={formatCents(stillHeldCents)} isTotal />
    </Section>
  );
}

function SaleReceipt({ order }) {
  const { asset, fills } = order;
  const unsoldQuantity = getUnfilledQuantity(order);
  const gainCents = sumBy(fills, (fill) => fill.realizedGainCents);
  const settlesOn = fills.at(-1)?.settlesOn;
  return (
    <Section title="What your sale brought in" gap={6}>
      <DetailRow label="Sold" value={formatUnits(order.filledQty, asset)} />
      {unsoldQuantity !== '0' && (
        <DetailRow
          label={isOrderOpen(order) ? 'Still held for sale' : 'Returned unsold'}
          value={formatUnits(unsoldQuantity, asset)}
        />
      )}
      {fills.length > 0 && (
        <>
          <DetailRow
            label="What it had cost you"
            value={formatCents(order.executedCents - gainCents)}
          />
          <DetailRow
            label="Realized gain"
            value={formatCents(gainCents, { signed: true })}
            valueColor={getChangeColor(gainCents)}
          />
          <DetailRow
            label="Can be withdrawn"
            value={settlesOn ? `from ${formatWeekdayDate(settlesOn)}` : 'at once'}
          />
        </>
      )}
      <Divider />
      <DetailRow label="Cash received" value={formatCents(order.executedCents)} isTotal />
    </Section>
  );
}

export function OrderReceipt({ order }) {
  return (
    <Card>
      {order.side === 'buy' ? <BuyReceipt order={order} /> : <SaleReceipt order={order} />}
    </Card>
  );
}
