import { EventEmitter } from 'node:events';
import express from 'express';
import helmet from 'helmet';
import { createSessionStore } from './auth/sessionStore.js';
import { FEATURES } from './features.js';
import { createApiRouter } from './http/apiRouter.js';
import { parseQueryString } from './http/queryString.js';
import { createScheduler } from './jobs/scheduler.js';

/**
 * Builds the server from the services that an entry point hands in. `context` carries them to
 * every feature. Listeners on context.events run synchronously inside the emitter's write, so
 * their changes commit or roll back with it.
 */
export function createServer({ db, partner, mailer, push, sockets, clock, logger, settings }) {
  db.onAfterCommitError((error) => logger.error({ err: error }, 'afterCommit callback failed'));
  const scheduler = createScheduler({ logger });
  const sessions = createSessionStore({ db, clock, sockets });
  const context = {
    ...{ db, partner, mailer, push, sockets, clock, logger, settings },
    scheduler,
    sessions,
    events: new EventEmitter(),
    partnerEventHandlers: new Map(),
  };

  const routers = { public: express.Router(), investor: express.Router(), staff: express.Router() };
  for (const registerFeature of FEATURES) registerFeature(context, routers);
  sockets.acceptConnections(sessions.findSession);

  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('query parser', parseQueryString);
  app.set('trust proxy', settings.trustedProxyCount);
  app.use('/api', helmet(), createApiRouter(context, routers));

  return { app, context, routers };
}
