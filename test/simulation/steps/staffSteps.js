import assert from 'node:assert/strict';
import { applyStaffBooking, applyStaffDismissal, canStaffBook } from '../model/events.js';

export function listSetAsideEvents({ server }) {
  return server.db
    .all("SELECT id, eventJson FROM set_aside_events WHERE status = 'open' ORDER BY id")
    .map(({ id, eventJson }) => ({ id, event: JSON.parse(eventJson) }));
}

/** Staff ask the partner about a transfer. About an order with bad fills they decide at random. */
function shouldBook({ random, model, link }, event) {
  if (event.orderId) {
    const { getsBadFills } = model.orders.get(event.orderId).account.investor;
    return getsBadFills ? random.pickBoolean(50) : event.type === 'order.filled';
  }
  const trueOutcome = link.transferOutcomes.get(event.transferId);
  return event.outcome === 'cancelled'
    ? trueOutcome !== 'completed'
    : event.outcome === trueOutcome;
}

export async function resolveSetAsideEvent(round) {
  const { random, model, server, staff, countOutcome } = round;
  const { id, event } = random.pickItem(listSetAsideEvents(round)) ?? {};
  if (!event) return false;
  const sendDecision = (action) =>
    server.sendRequest(staff, 'POST', `/set-aside-events/${id}/${action}`);

  if (shouldBook(round, event)) {
    const { refusalCode } = await sendDecision('book');
    assert.equal(refusalCode, canStaffBook(model, event) ? undefined : 'not_bookable');
    countOutcome(refusalCode ? 'staff booking refused' : `staff booked ${event.type}`);
    if (!refusalCode) return applyStaffBooking(model, event);
  }
  assert.equal((await sendDecision('dismiss')).refusalCode, undefined);
  countOutcome(`staff dismissed ${event.type}`);
  applyStaffDismissal(model, event);
}
