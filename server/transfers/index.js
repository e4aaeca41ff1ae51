import { listOpenTaxYears } from '../../domain/ira.js';
import { transferRequestSchema } from '../../domain/transfers.js';
import { requireApprovedIdentity } from '../auth/sessionGuard.js';
import { requireFound } from '../http/errors.js';
import {
  createRecordOnce,
  findIdempotencyRecord,
  readIdempotencyKey,
  revokeIdempotencyKey,
} from '../http/idempotency.js';
import { createPage, pageQuerySchema } from '../http/paging.js';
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
  router.post('/transfers', requireApprovedIdentity, async (request, response) => {
    const { userId } = request.session;
    const key = readIdempotencyKey(request);
    const input = parseInput(transferRequestSchema, request.body);
    const transfer = await context.db.write(() =>
      createRecordOnce(context, {
        userId,
        key,
        input,
        createRecord: () => createTransfer(context, userId, input),
        findRecord: (transferId) => findTransfer(context, transferId),
      }),
    );
    response.status(201).json(serializeTransfer(context, transfer));
  });

  router.get('/transfers', ({ session, query }, response) => {
    const paging = parseInput(pageQuerySchema, query);
    const transfers = listUserTransfers(context, { ...paging, userId: session.userId });
    response.json(
      createPage(transfers, paging, (transfer) => serializeTransfer(context, transfer)),
    );
  });

  // Tells an app that lost the reply whether its transfer was made, without making it.
  router.get('/transfer-submissions/:key', ({ session, params }, response) => {
    const record = findIdempotencyRecord(context, session.userId, params.key);
    const transfer = requireFound(record && findTransfer(context, record.recordId), 'transfer');
    response.json(serializeTransfer(context, transfer));
  });

  router.delete('/transfer-submissions/:key', async ({ session, params }, response) => {
    await context.db.write(() => revokeIdempotencyKey(context, session.userId, params.key));
    response.status(204).end();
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
