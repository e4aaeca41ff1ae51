import { listOpenTaxYears } from '../../domain/ira.js';
import { transferRequestSchema } from '../../domain/transfers.js';
import { requireApprovedIdentity } from '../auth/sessionGuard.js';
import { createPage, pageQuerySchema } from '../http/paging.js';
import { addSubmissionRoutes } from '../http/submissionRoutes.js';
import { parseInput } from '../http/validation.js';
import { createTransfer } from './createTransfer.js';
import { handleTransferEnded } from './endTransfer.js';
import {
  findTransfer,
  getIraContributions,
  listUserTransfers,
  serializeTransfer,
} from './transferQueries.js';
import { proposeTransferOutcome } from './unreadableOutcome.js';

export function registerTransfers(context, { investor: router }) {
  addSubmissionRoutes(context, router, {
    kind: 'transfer',
    schema: transferRequestSchema,
    createRecord: createTransfer,
    findRecord: findTransfer,
    serializeRecord: serializeTransfer,
  });

  router.get('/transfers', ({ session, query }, response) => {
    const paging = parseInput(pageQuerySchema, query);
    const transfers = listUserTransfers(context, { ...paging, userId: session.userId });
    response.json(
      createPage(transfers, paging, (transfer) => serializeTransfer(context, transfer)),
    );
  });

  router.get('/ira-contributions', requireApprovedIdentity, ({ session }, response) => {
    const items = listOpenTaxYears(context.clock.now()).map((taxYear) =>
      getIraContributions(context, session.userId, taxYear),
    );
    response.json({ items, next: null });
  });

  context.partnerEventHandlers.set('transfer.ended', handleTransferEnded);
  context.events.on('eventDismissed', (dismissal) => proposeTransferOutcome(context, dismissal));
}
