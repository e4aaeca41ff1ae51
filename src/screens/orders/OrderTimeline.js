import { formatUnits, isAssetMarketOpen } from '../../../domain/assets.js';
import { formatCents, formatPrice, formatQuantity } from '../../../domain/formatNumber.js';
import { formatRelativeTime, formatTimestamp } from '../../../domain/formatTime.js';
import {
  getUnfilledQuantity,
  isOrderCancelling,
  isOrderOpen,
} from '../../../domain/orderProgress.js';
import { CLOSE_REASON_TEXTS } from '../../../domain/orderText.js';
import { ListRow } from '../../components/ListRow.js';
import { Section } from '../../components/Section.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useServerTime } from '../../hooks/useServerTime.js';

function listPastSteps(order) {
  const fillSteps = order.fills.map((fill) => ({
    icon: 'check',
    title: `${formatUnits(fill.quantity, order.asset)} filled at ${formatPrice(fill.price)}`,
    at: fill.executedAt,
    availableCents: fill.availableAfterCents,
  }));
  const cancelSteps = order.cancelRequestedAt
    ? [{ icon: 'hand-back-left-outline', title: 'Cancel requested', at: order.cancelRequestedAt }]
    : [];
  const steps = [
    {
      icon: 'check',
      title: 'Order placed',
      at: order.createdAt,
      availableCents: order.availableAfterSubmitCents,
    },
    ...[...fillSteps, ...cancelSteps].sort(
      (first, second) => Date.parse(first.at) - Date.parse(second.at),
    ),
  ];
  if (isOrderOpen(order) || order.status === 'filled') return steps;
  const title =
    order.status === 'rejected' ? 'Our broker rejected it.' : CLOSE_REASON_TEXTS[order.closeReason];
  return [
    ...steps,
    { icon: 'close', title, at: order.closedAt, availableCents: order.availableAfterCloseCents },
  ];
}

function describeWait(order, nowMs) {
  if (isOrderCancelling(order)) {
    return {
      title: 'Waiting for our broker to confirm',
      subtitle: 'Until then, the order can still fill',
    };
  }
  const subtitle = `Expires ${formatRelativeTime(order.expiresAt, nowMs)}`;
  if (!isAssetMarketOpen(order.asset, nowMs))
    return { title: 'Waiting for the market to open', subtitle };
  if (order.status === 'submitted') {
    return {
      title: order.type === 'limit' ? 'Waiting for your price' : 'Waiting for a fill',
      subtitle,
    };
  }
  const remainder =
    order.quantity === null
      ? formatCents(order.reservedCents)
      : formatQuantity(getUnfilledQuantity(order));
  return { title: `Waiting for ${remainder} more`, subtitle };
}

export function OrderTimeline({ order }) {
  const nowMs = useServerTime();
  const { formatBalance } = useBalanceFormat();
  return (
    <Section title="Timeline" gap={0}>
      {listPastSteps(order).map(({ icon, title, at, availableCents }, index) => (
        <ListRow
          key={index}
          icon={icon}
          title={title}
          subtitle={formatTimestamp(at)}
          value={availableCents !== undefined && formatBalance(availableCents)}
          note="available"
        />
      ))}
      {isOrderOpen(order) && <ListRow icon="clock-outline" {...describeWait(order, nowMs)} />}
    </Section>
  );
}
