import { DAY_MS, SECOND_MS } from '../../../domain/time.js';
import { PartnerRefusal, requireRecord } from '../errors.js';
import { addCash, hasAccount } from './accounts.js';
import { emitEvent } from './events.js';

const LIVE_DURATION_MS = 4 * SECOND_MS;
// A transfer made while seeding, or in manual mode, stays pending when live mode begins.
const BANK_DURATION_MS = 3 * DAY_MS;

function findTransfer({ db }, transferId) {
  return db.get('SELECT * FROM transfers WHERE id = ?', transferId);
}

function endTransfer(state, transfer, outcome, reason = null) {
  state.db.run('UPDATE transfers SET outcome = ? WHERE id = ?', outcome, transfer.id);
  if (outcome === 'completed') addCash(state, transfer.accountId, transfer.amountCents);
  if (outcome === 'returned') addCash(state, transfer.accountId, -transfer.amountCents);
  emitEvent(state, { type: 'transfer.ended', transferId: transfer.id, outcome, reason });
}

/** Returns whether `recurrenceKey` was unused until now. */
function claimRecurrenceKey({ db }, recurrenceKey) {
  return db.run('INSERT OR IGNORE INTO recurrence_keys VALUES (?)', recurrenceKey).changes === 1;
}

export function createTransfer(
  state,
  { transferId, accountId, direction, amountCents, recurrenceKey },
) {
  const transfer = state.db.get(
    'INSERT INTO transfers VALUES (?, ?, ?, ?, NULL) ON CONFLICT DO NOTHING RETURNING *',
    transferId,
    accountId,
    direction === 'deposit' ? amountCents : -amountCents,
    state.clock.now() + (state.isLive() ? LIVE_DURATION_MS : BANK_DURATION_MS),
  );
  if (!transfer) return;
  if (!hasAccount(state, accountId)) {
    endTransfer(state, transfer, 'failed', 'This account is not open for transfers.');
  } else if (recurrenceKey && !claimRecurrenceKey(state, recurrenceKey)) {
    endTransfer(state, transfer, 'cancelled', 'This recurring deposit was already made.');
  }
}

export function cancelTransfer(state, { transferId }) {
  const transfer = findTransfer(state, transferId);
  if (transfer?.outcome === null) endTransfer(state, transfer, 'cancelled');
}

export function completeTransfer(state, { transferId }) {
  const transfer = requireRecord(findTransfer(state, transferId), `transfer ${transferId}`);
  if (transfer.outcome === null) {
    endTransfer(state, transfer, 'completed');
  } else if (transfer.outcome !== 'completed') {
    const message = `The transfer has already ended as ${transfer.outcome}.`;
    throw new PartnerRefusal(409, 'transfer_ended', message);
  }
}

/** Fails a pending transfer, or returns a completed one. */
export function failTransfer(state, { transferId, reason = 'The bank declined it.' }) {
  const transfer = requireRecord(findTransfer(state, transferId), `transfer ${transferId}`);
  if (transfer.outcome === null) endTransfer(state, transfer, 'failed', reason);
  if (transfer.outcome === 'completed') endTransfer(state, transfer, 'returned', reason);
}

export function completeDueTransfers(state) {
  const transfers = state.db.all(
    'SELECT * FROM transfers WHERE outcome IS NULL AND dueAtMs <= ?',
    state.clock.now(),
  );
  for (const transfer of transfers) endTransfer(state, transfer, 'completed');
}
