import { getStatementFileName } from '../../domain/statements.js';
import { requireUserAccount } from '../accounts/accounts.js';
import { requireFound } from '../http/errors.js';
import { createOffsetPage, offsetPageQuerySchema, pageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import { exportStatement } from './exportStatement.js';
import {
  getEntryPage,
  getStatement,
  getStatementSummary,
  listStatementPeriods,
} from './statements.js';

export function registerStatements(context, { investor: router }) {
  function parseStatementRequest({ session, params: { id, period } }) {
    const account = requireUserAccount(context, session.userId, id);
    requireFound(listStatementPeriods(context, account).includes(period), 'statement');
    return { account, period };
  }

  router.get('/accounts/:id/statements', ({ session, params, query }, response) => {
    const account = requireUserAccount(context, session.userId, params.id);
    const paging = parseInput(offsetPageQuerySchema, query);
    response.json(
      createOffsetPage(listStatementPeriods(context, account), paging, (period) =>
        getStatementSummary(context, account, period),
      ),
    );
  });

  router.get('/accounts/:id/statements/:period', (request, response) => {
    const { account, period } = parseStatementRequest(request);
    response.json(getStatement(context, account, period));
  });

  router.get('/accounts/:id/statements/:period/entries', (request, response) => {
    const { account, period } = parseStatementRequest(request);
    const paging = parseInput(pageQuerySchema, request.query);
    response.json(getEntryPage(context, { accountId: account.id, period }, paging));
  });

  router.get('/accounts/:id/statements/:period/pdf', async (request, response) => {
    const { account, period } = parseStatementRequest(request);
    const statement = getStatement(context, account, period);
    const pdf = await exportStatement(context, account.userId, statement);
    response.attachment(getStatementFileName(statement)).send(pdf);
  });
}
