import { createServer as createHttpServer } from 'node:http';
import express from 'express';
import { createServer } from '../../server/app.js';
import { openDatabase } from '../../server/db/database.js';
import { createSocketHub } from '../../server/live/socketHub.js';
import { createSocketPush } from '../../server/notices/socketPush.js';
import { createPartnerClient } from '../../server/partner/client.js';
import { VIDEO_DIRECTORY, VIDEO_URL_PATH } from '../lessons/lessons.js';
import { createPanelRouter } from '../panel/panelRouter.js';
import { startWithCleanup } from './cleanup.js';
import { createControlRouter } from './controlRouter.js';
import { createDownloadGate } from './downloadGate.js';
import { closeHttpServer, listenOnLoopback } from './loopback.js';
import { syncSandbox } from './sync.js';

/**
 * Starts the real server with the stand-ins handed in. `standIns` outlive it, so that it can be
 * restarted. The port opens last, so /api/health answers only once everything is ready.
 */
export function startServer(standIns, options) {
  const { databasePath, partnerLink, port, logger, settings, prepare, attachWebApp } = options;
  const { clock, mailer, pushRecorder, faultSwitch } = standIns;

  return startWithCleanup(async (addCleanup) => {
    const db = openDatabase(databasePath);
    // The empty write resolves after every write that is still queued.
    addCleanup(() => db.write(() => {}).then(db.close));
    const downloadGate = createDownloadGate();
    const partner = downloadGate.wrapPartnerClient(createPartnerClient(partnerLink));
    const sockets = createSocketHub();
    const push = pushRecorder.wrapPush(createSocketPush(sockets));
    const { app, context } = createServer({
      db,
      partner,
      mailer,
      push,
      sockets,
      clock,
      logger,
      settings,
    });
    // Closing the client ends a job that is waiting for the partner's reply.
    addCleanup(() => Promise.all([context.scheduler.stop(), partner.close()]));

    const sandbox = { ...standIns, context, downloadGate };
    const devApp = express()
      .disable('x-powered-by')
      .use(VIDEO_URL_PATH, express.static(VIDEO_DIRECTORY))
      .use('/sandbox', createPanelRouter(sandbox), createControlRouter(sandbox));
    const httpServer = createHttpServer((request, response) => {
      if (!request.url.startsWith('/api/')) return devApp(request, response);
      faultSwitch.handleRequest(request, response, () => app(request, response));
    });
    addCleanup(() => closeHttpServer(httpServer));

    await prepare?.(sandbox);
    await syncSandbox(sandbox);
    const webApp = await attachWebApp?.(devApp, httpServer);
    addCleanup(() => webApp?.close());
    sockets.attach(httpServer);
    addCleanup(sockets.close);

    const baseUrl = await listenOnLoopback(httpServer, port);
    context.scheduler.start();
    return { baseUrl, sandbox };
  });
}
