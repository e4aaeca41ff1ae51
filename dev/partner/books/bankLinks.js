import { SECOND_MS } from '../../../domain/time.js';
import { getInstitutionName } from '../banks.js';
import { MAGIC_INPUTS, matchesMagicInput } from '../magicInputs.js';
import { emitEvent } from './events.js';

const VERIFICATION_DURATION_MS = 3 * SECOND_MS;

function describeStatus({ outcome, dueAtMs }) {
  const status = dueAtMs === null ? outcome : 'pending';
  return { status, reason: status === 'failed' ? "The bank couldn't find that account." : null };
}

export function linkBank(state, bankLinkId, { routingNumber, accountNumber }) {
  const { db, clock } = state;
  db.run(
    'INSERT OR IGNORE INTO bank_links VALUES (?, ?, ?, ?)',
    bankLinkId,
    getInstitutionName(routingNumber),
    matchesMagicInput(accountNumber, MAGIC_INPUTS.failedBankAccountNumber) ? 'failed' : 'verified',
    state.isLive() ? clock.now() + VERIFICATION_DURATION_MS : null,
  );
  const bankLink = db.get('SELECT * FROM bank_links WHERE id = ?', bankLinkId);
  return { institutionName: bankLink.institutionName, ...describeStatus(bankLink) };
}

export function verifyDueBankLinks(state) {
  const bankLinks = state.db.all(
    'UPDATE bank_links SET dueAtMs = NULL WHERE dueAtMs <= ? RETURNING *',
    state.clock.now(),
  );
  for (const bankLink of bankLinks) {
    emitEvent(state, {
      type: 'bank_link.updated',
      bankLinkId: bankLink.id,
      ...describeStatus(bankLink),
    });
  }
}
