import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import express from 'express';
import helmet from 'helmet';

const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../dist/ops', import.meta.url));

/** Serves the console that `npm run build` wrote. */
export function serveOpsConsole(app, logger) {
  if (!existsSync(CONSOLE_DIRECTORY)) {
    logger.warn(`Directory ${CONSOLE_DIRECTORY} is missing. Run "npm run build" to serve /ops.`);
  }
  app.use('/ops', helmet(), express.static(CONSOLE_DIRECTORY));
}
