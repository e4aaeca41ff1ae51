import { getNowIso } from '../clock.js';
import { ApiError, requireFound } from '../http/errors.js';
import { applyEvent } from './applyEvent.js';
import { InvalidEventError } from './errors.js';

function getContentKey({ sequence, ...event }) {
  return JSON.stringify(event, Object.keys(event).sort());
}

function getEventKey(event) {
  if (event.type === 'order.filled') return JSON.stringify([event.orderId, event.executionId]);
  return getContentKey(event);
}

function findEventOwner({ db }, event) {
  const getId = (field) => (typeof event[field] === 'string' ? event[field] : null);
  return db.get(
    `SELECT userId, id AS orderId FROM orders WHERE id = ?
     UNION ALL SELECT userId, NULL FROM transfers WHERE id = ?
     UNION ALL SELECT userId, NULL FROM accounts WHERE id = ?`,
    getId('orderId'),
    getId('transferId'),
    getId('accountId'),
  );
}

export function setEventAside(context, event, error) {
  const owner = findEventOwner(context, event);
  context.db.run(
    `INSERT INTO set_aside_events (eventKey, eventJson, reasonCode, reason, userId, orderId, createdAt)
     VALUES (:eventKey, :eventJson, :reasonCode, :reason, :userId, :orderId, :createdAt)
     ON CONFLICT (eventKey) DO NOTHING`,
    {
      // A malformed event has no trustworthy identity, so it must not shadow a corrected one.
      eventKey: error.code === 'malformed' ? getContentKey(event) : getEventKey(event),
      eventJson: JSON.stringify(event),
      reasonCode: error instanceof InvalidEventError ? error.code : 'handler_failed',
      reason: error.message,
      userId: owner?.userId ?? null,
      orderId: owner?.orderId ?? null,
      createdAt: getNowIso(context),
    },
  );
  context.events.emit('eventSetAside', { orderId: owner?.orderId ?? null });
}

/** Offers staff an event that the partner should have sent. `reason` says when to book it. */
export function proposeEvent(context, event, reason) {
  const proposal = { ...event, proposedAt: getNowIso(context) };
  setEventAside(context, proposal, new InvalidEventError('unconfirmed', reason));
}

export function isOrderUnderReview({ db }, orderId) {
  return Boolean(
    db.get("SELECT 1 FROM set_aside_events WHERE orderId = ? AND status = 'open'", orderId),
  );
}

/** Whether staff have, or had, this event. A repeated delivery must then change nothing. */
export function wasEventSetAside({ db }, event) {
  return Boolean(db.get('SELECT 1 FROM set_aside_events WHERE eventKey = ?', getEventKey(event)));
}

function markResolved(context, id, status) {
  const { db } = context;
  const row = requireFound(db.get('SELECT * FROM set_aside_events WHERE id = ?', id), 'event');
  if (row.status !== 'open') {
    const message = `This event has already been ${row.status}.`;
    throw new ApiError(409, { code: 'already_resolved', message });
  }
  return db.get(
    'UPDATE set_aside_events SET status = ?, resolvedAt = ? WHERE id = ? RETURNING *',
    status,
    getNowIso(context),
    id,
  );
}

/** Inside a write, applies a set-aside event on a staff member's word. Returns its row. */
export function bookSetAsideEvent(context, id) {
  const row = markResolved(context, id, 'booked');
  try {
    applyEvent(context, JSON.parse(row.eventJson), { isStaffOverride: true });
  } catch (error) {
    if (!(error instanceof InvalidEventError)) throw error;
    const message = `This event can only be dismissed. ${error.message}.`;
    throw new ApiError(422, { code: 'not_bookable', message });
  }
  return row;
}

/** Inside a write, discards a set-aside event. Returns its row. */
export function dismissSetAsideEvent(context, id) {
  const row = markResolved(context, id, 'dismissed');
  context.events.emit('eventDismissed', { ...row, event: JSON.parse(row.eventJson) });
  return row;
}
