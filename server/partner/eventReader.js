import { SqliteError } from 'better-sqlite3';
import { findAsset, storeAssets } from '../market/assets.js';
import { applyEvent } from './applyEvent.js';
import { InvalidEventError, PartnerError } from './errors.js';
import { setEventAside } from './setAsideEvents.js';

const PAGE_SIZE = 200;

export function getEventSequence({ db }) {
  return db.get('SELECT eventSequence FROM partner_cursor').eventSequence;
}

function isStorageFailure(error) {
  return error instanceof SqliteError && !error.code.startsWith('SQLITE_CONSTRAINT');
}

function applyOrSetAside(context, event) {
  try {
    context.db.runInSavepoint(() => applyEvent(context, event));
  } catch (error) {
    // A storage failure is not the event's fault, so the page is read again later.
    if (isStorageFailure(error)) throw error;
    if (!(error instanceof InvalidEventError)) {
      context.logger.error({ err: error, sequence: event.sequence }, 'Event handler failed');
    }
    setEventAside(context, event, error);
  }
}

function applyNextEvent(context, event, previousSequence) {
  const eventSequence = getEventSequence(context);
  // A concurrent read has applied this event, or the write of the one before has failed.
  if (eventSequence >= event.sequence || eventSequence < previousSequence) return;
  applyOrSetAside(context, event);
  context.db.run('UPDATE partner_cursor SET eventSequence = ?', event.sequence);
}

// The writes share one commit. They are separate because SQLite walks a write's whole undo journal
// after each statement, which makes one long write quadratic.
function applyEventPage(context, events, after) {
  return Promise.all(
    events.map((event, index) =>
      context.db.write(() => applyNextEvent(context, event, events[index - 1]?.sequence ?? after)),
    ),
  );
}

/** An event can name an asset that was listed after the catalogue was last read. */
async function fetchUnknownAssets(context, events, signal) {
  const hasUnknownAsset = events.some(
    ({ symbol }) => typeof symbol === 'string' && !findAsset(context, symbol),
  );
  if (!hasUnknownAsset) return;
  try {
    const { assets } = await context.partner.listAssets({ signal });
    await context.db.write(() => storeAssets(context, assets));
  } catch (error) {
    // Without the catalogue that event is set aside, and holds up no other.
    if (!(error instanceof PartnerError)) throw error;
  }
}

/** Applies every event after the stored cursor. The cursor commits together with the effects. */
export async function readEvents(context, { signal, waitMs = 0 }) {
  const { partner } = context;
  let events;
  do {
    const after = getEventSequence(context);
    ({ events } = await partner.listEvents({ after, limit: PAGE_SIZE, waitMs, signal }));
    await fetchUnknownAssets(context, events, signal);
    await applyEventPage(context, events, after);
  } while (events.length === PAGE_SIZE);
}
