import { proposeEvent } from '../partner/setAsideEvents.js';
import { findTransfer } from './transferQueries.js';

const PROPOSALS = [
  { status: 'pending', outcome: 'completed', condition: 'the money moved' },
  { status: 'pending', outcome: 'cancelled', condition: 'it ended with no money moved' },
  { status: 'completed', outcome: 'returned', condition: 'the bank returned it' },
];

/**
 * The partner cannot replay a transfer's outcome. When staff dismiss a malformed one, they are
 * offered each possible outcome in turn, so that the transfer cannot stay pending for ever.
 */
export function proposeTransferOutcome(context, { reasonCode, event }) {
  const { type, transferId } = event;
  if (type !== 'transfer.ended' || typeof transferId !== 'string') return;
  if (reasonCode !== 'malformed' && reasonCode !== 'unconfirmed') return;

  const dismissedIndex =
    reasonCode === 'malformed'
      ? -1
      : PROPOSALS.findIndex(({ outcome }) => outcome === event.outcome);
  const transfer = findTransfer(context, transferId);
  const proposal = PROPOSALS.slice(dismissedIndex + 1).find(
    ({ status }) => status === transfer?.status,
  );
  if (!proposal) return;
  proposeEvent(
    context,
    { type, transferId, outcome: proposal.outcome },
    `This transfer's outcome was unreadable. Book this if the partner confirms that ${proposal.condition}`,
  );
}
