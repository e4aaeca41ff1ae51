import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isOrderCancelling, isOrderOpen } from '../../../domain/orderProgress.js';
import { getRemainderValues } from '../../../domain/ticket.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { openTab } from '../../navigation/stackActions.js';
import { CancelOrderDialog } from './CancelOrderDialog.js';

export function OrderActions({ order }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [dialog, setDialog] = useState(null);
  const [isEditRequested, setIsEditRequested] = useState(false);
  const canChange = isOrderOpen(order) && !isOrderCancelling(order);

  // The new ticket opens only after the cancel is confirmed, when the remainder is final.
  useEffect(() => {
    if (!isEditRequested || order.status !== 'cancelled') return;
    setIsEditRequested(false);
    navigation.replace(ROUTES.ticket, {
      symbol: order.symbol,
      side: order.side,
      initialValues: getRemainderValues(order),
    });
  }, [isEditRequested, navigation, order]);

  return (
    <>
      {isEditRequested && isOrderOpen(order) && (
        <Banner message="Your new ticket opens as soon as our broker confirms the cancel." />
      )}
      {isEditRequested && order.status === 'filled' && (
        <Banner
          tone="warning"
          message="The order filled before it could be cancelled, so nothing is left to edit."
        />
      )}
      {canChange ? (
        <Row gap={10} align="stretch">
          {order.type === 'limit' && (
            <Button
              fill
              variant="secondary"
              label="Edit"
              disabled={!isOnline}
              onPress={() => setDialog('edit')}
            />
          )}
          <Button
            fill
            variant="destructive"
            label={order.status === 'partially_filled' ? 'Cancel the rest' : 'Cancel order'}
            disabled={!isOnline}
            onPress={() => setDialog('cancel')}
          />
        </Row>
      ) : (
        <Button label="Done" onPress={() => openTab(navigation, ROUTES.dashboard)} />
      )}
      {dialog && (
        <CancelOrderDialog
          order={order}
          isEdit={dialog === 'edit'}
          onRequested={() => setIsEditRequested(dialog === 'edit')}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
