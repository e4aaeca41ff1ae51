import express from 'express';
import { findUserByEmail } from '../../server/auth/users.js';
import { getNowIso } from '../../server/clock.js';
import { createErrorHandler } from '../../server/http/errorHandler.js';
import { ApiError } from '../../server/http/errors.js';
import { parseInput } from '../../server/http/validation.js';
import { PartnerRefusal } from '../partner/errors.js';
import * as schemas from './controlSchemas.js';
import { moveClock } from './moveClock.js';
import { retryFailedJobs, syncSandbox } from './sync.js';
import { createInvestor, createStaff } from './testUsers.js';

const FULL_SYNC = { includeLongRunning: true };

function refuseUnknownControl() {
  throw new ApiError(404, { code: 'not_found', message: 'There is no such sandbox control.' });
}

function convertPartnerRefusal(error, _request, _response, next) {
  next(error instanceof PartnerRefusal ? new ApiError(error.status, error) : error);
}

/** The controls under /sandbox. docs/sandbox.md describes each. */
export function createControlRouter(sandbox) {
  const { context, partner, mailbox, pushRecorder, faultSwitch } = sandbox;
  const { runWithDownloadsPaused } = sandbox.downloadGate;
  const router = express.Router().use(express.json());

  async function runBetweenSyncs(action, syncOptions) {
    await syncSandbox(sandbox, syncOptions);
    const result = await action();
    await syncSandbox(sandbox, syncOptions);
    return result ?? { now: getNowIso(context) };
  }

  function addControl(path, schema, runControl) {
    router.post(path, async ({ body, params }, response) => {
      const input = parseInput(schema, { ...body, ...params });
      response.json(await runWithDownloadsPaused(() => runBetweenSyncs(() => runControl(input))));
    });
  }

  function addList(path, listItems) {
    router.get(path, async ({ query }, response) => {
      const { email } = parseInput(schemas.recipientSchema, query);
      await runWithDownloadsPaused(() => syncSandbox(sandbox));
      response.json({ items: listItems(email), next: null });
    });
  }

  async function setBehaviour(changes) {
    const behaviour = await partner.setBehaviour(changes);
    if (changes.partnerDown === false) retryFailedJobs(sandbox);
    return behaviour;
  }

  function listPushes(email) {
    const userId = email && findUserByEmail(context, email)?.id;
    return pushRecorder.listPushes().filter((push) => !email || push.userId === userId);
  }

  router.post('/sync', async (_request, response) => {
    await syncSandbox(sandbox, FULL_SYNC);
    response.json({ now: getNowIso(context) });
  });
  router.post('/clock', async ({ body }, response) => {
    const { now, idle } = parseInput(schemas.clockSchema, body);
    response.json(
      await runBetweenSyncs(() => moveClock(sandbox, Date.parse(now), { idle }), FULL_SYNC),
    );
  });
  addControl('/investors', schemas.investorSchema, (input) => createInvestor(sandbox, input));
  addControl('/staff', schemas.emptySchema, () => createStaff(sandbox));
  addControl('/quotes', schemas.quoteSchema, partner.publishQuote);
  addControl('/orders/:orderId/fill', schemas.fillSchema, partner.fillOrder);
  addControl('/orders/:orderId/reject', schemas.rejectionSchema, partner.rejectOrder);
  addControl(
    '/transfers/:transferId/complete',
    schemas.transferEndSchema,
    partner.completeTransfer,
  );
  addControl('/transfers/:transferId/fail', schemas.transferEndSchema, partner.failTransfer);
  addControl('/splits', schemas.splitSchema, partner.splitAsset);
  addControl('/dividends', schemas.dividendSchema, partner.payDividend);
  addControl('/behaviour', schemas.behaviourSchema, setBehaviour);
  addControl('/events', schemas.rawEventSchema, partner.emitEvent);
  addControl('/events/withhold', schemas.emptySchema, partner.withholdEvents);
  addControl('/events/release', schemas.releaseSchema, partner.releaseEvents);
  addControl('/faults', schemas.faultSchema, faultSwitch.addFault);
  addList('/mail', mailbox.listMails);
  addList('/pushes', listPushes);

  return router.use(refuseUnknownControl, convertPartnerRefusal, createErrorHandler(context));
}
