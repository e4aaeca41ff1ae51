import { z } from 'zod';
import { ACCOUNT_LABELS, ACCOUNT_TYPES } from '../../domain/accounts.js';
import { SECOND_MS } from '../../domain/time.js';
import { requireApprovedIdentity } from '../auth/sessionGuard.js';
import { ApiError } from '../http/errors.js';
import { createOffsetPage, offsetPageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import {
  handleAccountOpened,
  listUserAccounts,
  openAccount,
  requireUserAccount,
  serializeAccount,
} from './accounts.js';
import { getCashBreakdown } from './cashBreakdown.js';
import { createSettlementPublisher } from './settlementUpdates.js';

const newAccountSchema = z.object({ type: z.enum(ACCOUNT_TYPES, 'Choose an account type.') });

function openAdditionalAccount(context, userId, type) {
  if (listUserAccounts(context, userId).some((account) => account.type === type)) {
    const message = `You already have a ${ACCOUNT_LABELS[type]} account.`;
    throw new ApiError(409, { code: 'account_exists', message, field: 'type' });
  }
  return openAccount(context, userId, type);
}

export function registerAccounts(context, { investor: router }) {
  router.get('/accounts', ({ session, query }, response) => {
    const paging = parseInput(offsetPageQuerySchema, query);
    const accounts = listUserAccounts(context, session.userId);
    response.json(
      createOffsetPage(accounts, paging, (account) => serializeAccount(context, account)),
    );
  });

  router.post('/accounts', requireApprovedIdentity, async ({ session, body }, response) => {
    const { type } = parseInput(newAccountSchema, body);
    const account = await context.db.write(() =>
      openAdditionalAccount(context, session.userId, type),
    );
    response.status(201).json(serializeAccount(context, account));
  });

  router.get('/accounts/:id/cash', ({ session, params }, response) => {
    const account = requireUserAccount(context, session.userId, params.id);
    response.json(getCashBreakdown(context, account));
  });

  context.partnerEventHandlers.set('account.opened', handleAccountOpened);
  context.scheduler.addJob({
    name: 'publish-settlements',
    intervalMs: 10 * SECOND_MS,
    run: createSettlementPublisher(context),
  });
}
