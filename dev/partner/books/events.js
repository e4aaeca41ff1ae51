import { requireRecord } from '../errors.js';

function appendEvent({ db, signals }, event) {
  db.run('INSERT INTO events (eventJson) VALUES (?)', JSON.stringify(event));
  signals.emit('events');
}

export function emitEvent(state, event) {
  if (state.withheldEvents) state.withheldEvents.push(event);
  else appendEvent(state, event);
}

/** Keeps new events out of the feed until releaseEvents. Returns those withheld so far. */
export function withholdEvents(state) {
  state.withheldEvents ??= [];
  return { events: [...state.withheldEvents] };
}

/**
 * Sends the withheld events, and stops withholding. `indexes` lists the ones to send, in order,
 * so it can reorder, repeat and lose them. `reverse` sends them newest first.
 */
export function releaseEvents(state, { indexes, reverse = false } = {}) {
  const withheldEvents = state.withheldEvents ?? [];
  const events =
    indexes?.map((index) => requireRecord(withheldEvents[index], `withheld event ${index}`)) ??
    withheldEvents;
  if (reverse) events.reverse();
  state.withheldEvents = null;
  for (const event of events) appendEvent(state, event);
  return { events };
}

export function listEvents({ db }, { after = 0, limit = 200 } = {}) {
  const rows = db.all(
    'SELECT * FROM events WHERE sequence > ? ORDER BY sequence LIMIT ?',
    Number(after),
    Number(limit),
  );
  return {
    events: rows.map(({ sequence, eventJson }) => ({ ...JSON.parse(eventJson), sequence })),
  };
}

export function getLatestSequence({ db }) {
  return db.get('SELECT coalesce(max(sequence), 0) AS sequence FROM events').sequence;
}
