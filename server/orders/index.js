import { z } from 'zod';
import { isOrderOpen } from '../../domain/orderProgress.js';
import { orderRequestSchema } from '../../domain/orderRequest.js';
import { SECOND_MS } from '../../domain/time.js';
import { ApiError } from '../http/errors.js';
import { createPage, pageQuerySchema } from '../http/paging.js';
import { addSubmissionRoutes } from '../http/submissionRoutes.js';
import { parseInput } from '../http/validation.js';
import { handleOrderFilled } from './bookFill.js';
import { handleCommandNotProcessed, requestCancel } from './cancelOrder.js';
import { handleOrderClosed } from './closeOrder.js';
import { followUpOverdueOrders, handleEventDismissed } from './followUpOrders.js';
import { findOrder, listUserOrders, requireUserOrder } from './orderQueries.js';
import { placeOrder } from './placeOrder.js';
import { publishOrder, serializeOrder, serializeOrderDetail } from './serializeOrder.js';

const orderListQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'past'], 'state must be open or past.').optional(),
});

function cancelUserOrder(context, userId, orderId) {
  const order = requireUserOrder(context, userId, orderId);
  if (order.status === 'cancelled') return order;
  if (!isOrderOpen(order)) {
    const message = `This order was already ${order.status}, so it can't be cancelled.`;
    throw new ApiError(409, { code: 'order_closed', message });
  }
  requestCancel(context, order, 'user_cancelled');
  return findOrder(context, orderId);
}

function addOrderRoutes(context, router) {
  addSubmissionRoutes(context, router, {
    kind: 'order',
    schema: orderRequestSchema,
    createRecord: placeOrder,
    findRecord: findOrder,
    serializeRecord: serializeOrder,
  });

  router.get('/orders', ({ session, query }, response) => {
    const filters = parseInput(orderListQuerySchema, query);
    const orders = listUserOrders(context, { ...filters, userId: session.userId });
    response.json(createPage(orders, filters, (order) => serializeOrder(context, order)));
  });

  router.get('/orders/:id', ({ session, params }, response) => {
    const order = requireUserOrder(context, session.userId, params.id);
    response.json(serializeOrderDetail(context, order));
  });

  router.delete('/orders/:id', async ({ session, params }, response) => {
    const order = await context.db.write(() => cancelUserOrder(context, session.userId, params.id));
    response.json(serializeOrder(context, order));
  });
}

export function registerOrders(context, routers) {
  addOrderRoutes(context, routers.investor);
  context.partnerEventHandlers.set('order.filled', handleOrderFilled);
  context.partnerEventHandlers.set('order.closed', handleOrderClosed);
  context.events.on('commandNotProcessed', (command) =>
    handleCommandNotProcessed(context, command),
  );
  context.events.on('eventDismissed', (dismissal) => handleEventDismissed(context, dismissal));
  context.events.on('eventSetAside', ({ orderId }) => {
    if (orderId) publishOrder(context, findOrder(context, orderId));
  });
  context.scheduler.addJob({
    name: 'follow-up-orders',
    intervalMs: 5 * SECOND_MS,
    run: (options) => followUpOverdueOrders(context, options),
  });
}
