import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatUnits } from '../../../domain/assets.js';
import { formatApproximatePrice, formatCents } from '../../../domain/formatNumber.js';
import { formatDate, formatDateTime } from '../../../domain/formatTime.js';
import {
  getUnfilledQuantity,
  isOrderCancelling,
  isOrderOpen,
} from '../../../domain/orderProgress.js';
import { describeOrder } from '../../../domain/orderText.js';
import { OutlineButton } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { getFillProgress } from './fillProgress.js';
import { OrderHeading } from './OrderHeading.js';

function OpenOrderRows({ order, onCancel }) {
  const isOnline = useIsOnline();
  return (
    <>
      {order.side === 'buy' ? (
        <DetailRow label="Cash held" value={formatCents(order.reservedCents)} />
      ) : (
        <DetailRow
          label="Held for sale"
          value={formatUnits(getUnfilledQuantity(order), order.asset)}
        />
      )}
      {!isOrderCancelling(order) && (
        <Row spread>
          <Text variant="caption" color="secondary">
            Expires {formatDateTime(order.expiresAt)}
          </Text>
          <OutlineButton
            label="Cancel"
            aria-label={`Cancel ${describeOrder(order)}`}
            color="loss"
            disabled={!isOnline}
            onPress={() => onCancel(order)}
          />
        </Row>
      )}
    </>
  );
}

function PastOrderRows({ order }) {
  return (
    <>
      {order.avgPrice !== null && (
        <>
          <DetailRow label="Average price" value={formatApproximatePrice(order.avgPrice)} />
          <DetailRow
            label={order.side === 'buy' ? 'Paid' : 'Received'}
            value={formatCents(order.executedCents)}
          />
        </>
      )}
      <DetailRow label="Placed" value={formatDate(order.createdAt)} />
      {order.status === 'rejected' && (
        <Text variant="label" color="loss">
          {order.rejectReason}
        </Text>
      )}
    </>
  );
}

export const OrderCard = memo(function OrderCard({ order, onCancel }) {
  const navigation = useNavigation();
  return (
    <Column gap={6} style={styles.card}>
      <OrderHeading
        order={order}
        onPress={() => navigation.navigate(ROUTES.order, { orderId: order.id })}
      />
      <DetailRow label="Filled" value={getFillProgress(order).text} />
      {isOrderOpen(order) ? (
        <OpenOrderRows order={order} onCancel={onCancel} />
      ) : (
        <PastOrderRows order={order} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ card: { paddingTop: 6, paddingBottom: 12 } });
