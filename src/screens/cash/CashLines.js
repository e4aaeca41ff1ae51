import { useNavigation } from '@react-navigation/native';
import { formatUnits, getTicker } from '../../../domain/assets.js';
import { formatPrice } from '../../../domain/formatNumber.js';
import { formatWeekdayDate } from '../../../domain/formatTime.js';
import { getUnfilledQuantity, isOrderCancelling } from '../../../domain/orderProgress.js';
import { describeOrder } from '../../../domain/orderText.js';
import { TickerTag } from '../../components/AssetIdentity.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Column, Divider } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { ROUTES } from '../../navigation/routes.js';

function describeHold(order) {
  if (isOrderCancelling(order)) return 'Held until the cancel is confirmed';
  const cap = `up to ${formatPrice(order.capPrice)}`;
  if (order.quantity === null) return `Held to buy at ${cap}`;
  return `${formatUnits(getUnfilledQuantity(order), order.asset)} left at ${cap}`;
}

/** From total cash down to what can be invested, and on to what can be withdrawn. */
export function CashLines({ breakdown: { account, holds, pendingTransfers, unsettledSales } }) {
  const navigation = useNavigation();
  const { formatBalance } = useBalanceFormat();
  const openOrder = (orderId) => navigation.push(ROUTES.order, { orderId });
  const withdrawals = pendingTransfers.filter(({ direction }) => direction === 'withdrawal');
  const reinvestedCents = Math.max(0, account.unsettledCents - account.cashAvailableCents);

  return (
    <Column gap={10}>
      <Column gap={2}>
        <DetailRow label="Total cash" value={formatBalance(account.cashCents)} />
        {holds.map((order) => (
          <ListRow
            key={order.id}
            icon="lock-outline"
            title={describeOrder(order, getTicker(order.symbol))}
            titleBadge={<TickerTag asset={order.asset} />}
            subtitle={describeHold(order)}
            value={formatBalance(-order.reservedCents)}
            note="View"
            noteColor="accent"
            onPress={() => openOrder(order.id)}
          />
        ))}
        {withdrawals.map(({ id, bank, amountCents }) => (
          <ListRow
            key={id}
            icon="bank-outline"
            title={`Withdrawal to ••${bank.last4}`}
            subtitle="Pending"
            value={formatBalance(-amountCents)}
          />
        ))}
      </Column>
      <Divider />
      <Column gap={2}>
        <DetailRow
          label="Available to invest"
          value={formatBalance(account.cashAvailableCents)}
          isTotal
        />
        {unsettledSales.map((sale) => (
          <ListRow
            key={sale.orderId + sale.settlesOn}
            icon="clock-outline"
            title={`Sale of ${getTicker(sale.symbol)}`}
            titleBadge={<TickerTag asset={sale.asset} />}
            subtitle={`Settles ${formatWeekdayDate(sale.settlesOn)}`}
            value={formatBalance(-sale.amountCents)}
            note="View"
            noteColor="accent"
            onPress={() => openOrder(sale.orderId)}
          />
        ))}
        {reinvestedCents > 0 && (
          <ListRow
            icon="swap-horizontal"
            title="Sale money already in use"
            subtitle="Spent or held before it settled"
            value={formatBalance(reinvestedCents, { signed: true })}
          />
        )}
      </Column>
      <Divider />
      <DetailRow
        label="Available to withdraw"
        value={formatBalance(account.withdrawableCents)}
        isTotal
      />
    </Column>
  );
}
