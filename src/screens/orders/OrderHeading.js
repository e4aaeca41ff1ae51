import { getTicker } from '../../../domain/assets.js';
import { formatPrice } from '../../../domain/formatNumber.js';
import { isOrderCancelling } from '../../../domain/orderProgress.js';
import { describeOrder } from '../../../domain/orderText.js';
import { AssetAvatar, TickerTag } from '../../components/AssetIdentity.js';
import { Badge } from '../../components/Badge.js';
import { ListRow } from '../../components/ListRow.js';
import { useAccounts } from '../../hooks/useAccounts.js';

const STATUS_BADGES = {
  submitted: { label: 'Submitted', tone: 'warning' },
  partially_filled: { label: 'Partially filled', tone: 'warning' },
  filled: { label: 'Filled', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

function getStatusBadge(order) {
  if (isOrderCancelling(order)) return { label: 'Cancelling', tone: 'warning' };
  if (order.closeReason === 'expired') return { label: 'Expired', tone: 'neutral' };
  return STATUS_BADGES[order.status];
}

export function OrderHeading({ order, onPress }) {
  const { getAccountLabel } = useAccounts();
  const typeText = order.type === 'limit' ? `Limit ${formatPrice(order.limitPrice)}` : 'Market';
  return (
    <ListRow
      leading={<AssetAvatar symbol={order.symbol} />}
      title={describeOrder(order, getTicker(order.symbol))}
      titleBadge={<TickerTag asset={order.asset} />}
      subtitle={`${typeText} · ${getAccountLabel(order.accountId)}`}
      trailing={<Badge {...getStatusBadge(order)} />}
      onPress={onPress}
    />
  );
}
