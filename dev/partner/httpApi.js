import express from 'express';
import { PartnerRefusal } from './errors.js';

const MAX_WAIT_MS = 60_000;

/** Resolves on the signal, after `waitMs`, or when the client disconnects. */
function waitForSignal(signals, signalName, waitMs, response) {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, Math.min(waitMs, MAX_WAIT_MS));
    function stopWaiting() {
      clearTimeout(timer);
      signals.off(signalName, stopWaiting);
      resolve();
    }
    signals.on(signalName, stopWaiting);
    response.on('close', stopWaiting);
  });
}

function sendRefusal(error, _request, response, next) {
  if (!(error instanceof PartnerRefusal)) return next(error);
  response.status(error.status).json({ error: { code: error.code, message: error.message } });
}

/** Serves docs/partner-contract.md for a partner from createPartner. */
export function createPartnerApp({ contract, behaviour, signals }, apiKey) {
  function assertAvailable() {
    if (behaviour.partnerDown) throw new PartnerRefusal(503, 'unavailable', 'The partner is down.');
  }

  function guardRequest(request, _response, next) {
    if (request.headers.authorization !== `Bearer ${apiKey}`) {
      throw new PartnerRefusal(401, 'unauthorized', 'The API key is not valid.');
    }
    assertAvailable();
    next();
  }

  function receiveCommands(request, response) {
    contract.sendCommands(request.body?.commands);
    if (behaviour.commandReply === 'normal') response.status(204).end();
    if (behaviour.commandReply === 'drop') response.destroy();
  }

  const serveFeed =
    (feedName, readPage) =>
    async ({ query, socket }, response) => {
      const page = readPage(query);
      const waitMs = Number(query.waitMs ?? 0);
      if (page[feedName].length > 0 || waitMs === 0) return response.json(page);
      await waitForSignal(signals, feedName, waitMs, response);
      if (socket.destroyed) return;
      assertAvailable();
      response.json(readPage(query));
    };

  const serveJson = (getBody) => (request, response) => response.json(getBody(request));

  const router = express
    .Router()
    .post('/commands', receiveCommands)
    .get('/events', serveFeed('events', contract.listEvents))
    .get('/quotes', serveFeed('quotes', contract.listQuotes))
    .put(
      '/customers/:id',
      serveJson(({ params, body }) => contract.submitCustomer(params.id, body)),
    )
    .post(
      '/customers/:id/review',
      serveJson(({ params }) => contract.reviewCustomer(params.id)),
    )
    .put(
      '/bank-links/:id',
      serveJson(({ params, body }) => contract.linkBank(params.id, body)),
    )
    .get(
      '/assets',
      serveJson(() => contract.listAssets()),
    )
    .get(
      '/assets/:symbol/daily-bars',
      serveJson(({ params, query }) => contract.listDailyBars(params.symbol, query)),
    )
    .get(
      '/assets/:symbol/intraday-prices',
      serveJson(({ params, query }) => contract.listIntradayPrices(params.symbol, query)),
    )
    .get(
      '/programme',
      serveJson(() => contract.getProgramme()),
    )
    .get(
      '/match-terms/:period',
      serveJson(({ params }) => contract.getMatchTerms(params.period)),
    )
    .get(
      '/snapshot',
      serveJson(({ query }) => contract.getSnapshot(query)),
    );

  return express()
    .disable('etag')
    .use('/v1', express.json({ limit: '1mb' }), guardRequest, router, sendRefusal);
}
