import { once } from 'node:events';
import { createServer } from './app.js';
import { systemClock } from './clock.js';
import { moveCheckpointsToWorker } from './db/checkpoints.js';
import { openDatabase } from './db/database.js';
import { acquireServerLock } from './db/serverLock.js';
import { drainHttpServer } from './http/drainHttpServer.js';
import { createHttpServer } from './http/httpServer.js';
import { serveOpsConsole } from './http/opsConsole.js';
import { createSocketHub } from './live/socketHub.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createSocketPush } from './notices/socketPush.js';
import { createPartnerClient } from './partner/client.js';
import { readSettings } from './settings.js';

const OWNER_ONLY_UMASK = 0o077;

async function runServer(settings) {
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const logger = createLogger(settings.logLevel);
  const releaseLock = acquireServerLock(settings.databasePath);
  const db = openDatabase(settings.databasePath);
  const sockets = createSocketHub();
  const { app, context } = createServer({
    db,
    sockets,
    logger,
    settings,
    partner: createPartnerClient(settings.partner),
    mailer: createSmtpMailer(settings.mail),
    push: createSocketPush(sockets),
    clock: systemClock,
  });
  serveOpsConsole(app, logger);
  moveCheckpointsToWorker(context);

  const httpServer = createHttpServer(app);
  sockets.attach(httpServer);
  await once(httpServer.listen(settings.port, settings.host), 'listening');
  context.scheduler.start();
  logger.info({ host: settings.host, port: httpServer.address().port }, 'Server listening');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  sockets.close();
  await drainHttpServer(httpServer);
  await context.scheduler.stop();
  // The empty write resolves after every write that is still queued.
  await db.write(() => {});
  db.close();
  releaseLock();
  logger.info('Server stopped');
}

try {
  process.umask(OWNER_ONLY_UMASK);
  await runServer(readSettings(process.env));
  process.exit(0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
