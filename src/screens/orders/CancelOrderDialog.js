import { formatCents } from '../../../domain/formatNumber.js';
import { describeOrder } from '../../../domain/orderText.js';
import { MutationDialog } from '../../components/MutationDialog.js';
import { ordersApi } from '../../store/api/ordersApi.js';

function getDialogText(order, isEdit) {
  if (isEdit) {
    return {
      title: 'Edit this order?',
      message: "We'll cancel it first, then open a new ticket with whatever hasn't filled.",
      confirmLabel: 'Cancel and edit',
    };
  }
  const release =
    order.side === 'buy'
      ? `the ${formatCents(order.reservedCents)} it holds`
      : 'what it has not sold';
  return {
    title: 'Cancel this order?',
    message: `${describeOrder(order)}. We release ${release} once our broker confirms. Until then it can still fill.`,
    confirmLabel: 'Cancel order',
  };
}

export function CancelOrderDialog({ order, isEdit, onRequested, onClose }) {
  return (
    <MutationDialog
      {...getDialogText(order, isEdit)}
      cancelLabel="Keep order"
      isDestructive={!isEdit}
      endpoint={ordersApi.endpoints.cancelOrder}
      argument={order.id}
      onSuccess={onRequested}
      onClose={onClose}
    />
  );
}
