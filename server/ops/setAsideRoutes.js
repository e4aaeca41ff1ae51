import { findOrder } from '../orders/orderQueries.js';
import { serializeOrder } from '../orders/serializeOrder.js';
import { bookSetAsideEvent, dismissSetAsideEvent } from '../partner/setAsideEvents.js';
import { recordStaffAction } from './auditLog.js';
import { describeCustomer, findCustomer } from './customers.js';
import { createQueueHandler } from './queues.js';

function serializeSetAsideEvent(context, { eventKey, eventJson, userId, ...row }) {
  return {
    ...row,
    event: JSON.parse(eventJson),
    customer: findCustomer(context, userId),
    order: row.orderId && serializeOrder(context, findOrder(context, row.orderId)),
  };
}

export function addSetAsideRoutes(context, router) {
  function createDecisionHandler(applyDecision, pastTenseVerb) {
    return async ({ params, session }, response) => {
      const decidedEvent = await context.db.write(() => {
        const record = serializeSetAsideEvent(context, applyDecision(context, params.id));
        recordStaffAction(context, {
          staffId: session.userId,
          action: `event_${record.status}`,
          description: `${pastTenseVerb} set-aside event ${record.id} for ${describeCustomer(record.customer)}: ${record.reason}`,
        });
        return record;
      });
      response.json(decidedEvent);
    };
  }

  router.get(
    '/set-aside-events',
    createQueueHandler(context, 'set_aside_events', serializeSetAsideEvent),
  );
  router.post('/set-aside-events/:id/book', createDecisionHandler(bookSetAsideEvent, 'Booked'));
  router.post(
    '/set-aside-events/:id/dismiss',
    createDecisionHandler(dismissSetAsideEvent, 'Dismissed'),
  );
}
