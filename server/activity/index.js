import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { LEDGER_KINDS } from '../../domain/ledger.js';
import { idSchema, symbolSchema } from '../../domain/schemas.js';
import { listUserAccounts, requireUserAccount } from '../accounts/accounts.js';
import { createPage, pageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import { createActivityCsvStream } from './activityCsv.js';
import { listLedgerEntries } from './ledgerQueries.js';

const activityQuerySchema = pageQuerySchema.extend({
  accountId: idSchema.optional(),
  kind: z.enum(LEDGER_KINDS).optional(),
  symbol: symbolSchema.optional(),
});

export function registerActivity(context, { investor: router }) {
  function parseActivityRequest({ session, params, query }) {
    const filters = parseInput(activityQuerySchema, query);
    const accountId = params.id ?? filters.accountId;
    const accounts = accountId
      ? [requireUserAccount(context, session.userId, accountId)]
      : listUserAccounts(context, session.userId);
    return { accounts, filters };
  }

  function sendLedgerPage(request, response) {
    const { accounts, filters } = parseActivityRequest(request);
    response.json(createPage(listLedgerEntries(context, accounts, filters), filters));
  }

  router.get('/accounts/:id/ledger', sendLedgerPage);
  router.get('/activity', sendLedgerPage);

  router.get('/activity.csv', async (request, response) => {
    const { accounts, filters } = parseActivityRequest(request);
    response.attachment('truepenny-activity.csv');
    try {
      await pipeline(createActivityCsvStream(context, accounts, filters), response);
    } catch (error) {
      const hasClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!hasClientDisconnected) throw error;
    }
  });
}
