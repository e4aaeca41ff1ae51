import { applyEvent } from '../model/events.js';

const CORRUPTED_FIELDS = {
  'order.filled': 'price',
  'order.closed': 'outcome',
  'transfer.ended': 'outcome',
};

function corruptEvent(event) {
  return { ...event, [CORRUPTED_FIELDS[event.type]]: 'n/a', isCorrupt: true };
}

/** Hands `events` to the server and to the model. */
export async function deliverEvents({ link, model, server }, events) {
  for (const event of events) {
    const isAlwaysCorrupt = model.orders.get(event.orderId)?.corruptEventType === event.type;
    const deliveredEvent = isAlwaysCorrupt ? corruptEvent(event) : event;
    link.appendToFeed(deliveredEvent);
    applyEvent(model, deliveredEvent);
  }
  await server.runJob('read-events');
}

export function sendOutbox({ server }) {
  return server.runJob('send-outbox');
}

/** Sends every command and delivers every event, as far as the link allows. */
export async function exchangeMessages(round) {
  await sendOutbox(round);
  if (round.link.mode !== 'down') await deliverEvents(round, round.link.eventsInTransit.splice(0));
}

function canCorrupt(model, { type, orderId }) {
  if (type === 'order.filled') return model.orders.get(orderId).account.investor.getsBadFills;
  return type in CORRUPTED_FIELDS;
}

/** Returns what arrives in place of `event`. Only an order's events can be replayed, and so lost. */
function applyLinkFault({ random, model, link, countOutcome }, event) {
  if (random.pickBoolean(25)) {
    countOutcome('link repeated an event');
    link.eventsInTransit.push(event);
  }
  if (event.orderId && random.pickBoolean(8)) {
    countOutcome('link lost an event');
    return [];
  }
  if (canCorrupt(model, event) && random.pickBoolean(6)) {
    countOutcome('link corrupted an event');
    return [corruptEvent(event)];
  }
  return [event];
}

export async function deliverEventsUnreliably(round) {
  const { random, link, countOutcome } = round;
  if (link.mode === 'down' || link.eventsInTransit.length === 0) return false;
  const events = [];
  const eventCount = random.pickInteger(1, link.eventsInTransit.length);
  for (let count = 0; count < eventCount; count += 1) {
    const index = random.pickInteger(0, link.eventsInTransit.length - 1);
    if (index > 0) countOutcome('link reordered an event');
    events.push(...applyLinkFault(round, link.eventsInTransit.splice(index, 1)[0]));
  }
  await deliverEvents(round, events);
}

export function changeLinkMode({ random, link, countOutcome }) {
  const startsOutage = link.mode === 'up' && random.pickBoolean(30);
  if (!startsOutage && link.mode === 'up') return false;
  link.mode = startsOutage ? random.pickItem(['down', 'down', 'requestLost', 'replyLost']) : 'up';
  if (startsOutage) countOutcome(`outage: ${link.mode}`);
}

export function restartServer({ server }) {
  server.restart();
}
