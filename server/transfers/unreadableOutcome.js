import { proposeEvent } from '../partner/setAsideEvents.js';
import { findTransfer } from './transferQueries.js';

function getOutcomeToPropose({ reasonCode, event }) {
  if (reasonCode === 'malformed') return 'completed';
  return reasonCode === 'unconfirmed' && event.outcome === 'completed' ? 'cancelled' : null;
}

/**
 * The partner reports a transfer's outcome once. If that event was malformed, staff are asked
 * whether the transfer completed, and if not, whether it has ended, so that it cannot stay pending.
 */
export function proposeTransferOutcome(context, dismissal) {
  const { type, transferId } = dismissal.event;
  if (type !== 'transfer.ended' || typeof transferId !== 'string') return;
  const outcome = getOutcomeToPropose(dismissal);
  if (!outcome || findTransfer(context, transferId)?.status !== 'pending') return;
  const condition = outcome === 'completed' ? 'the money moved' : 'it ended with no money moved';
  proposeEvent(
    context,
    { type, transferId, outcome },
    `This transfer's outcome was unreadable. Book this if the partner confirms that ${condition}`,
  );
}
