import { ipKeyGenerator } from 'express-rate-limit';
import {
  codeCredentialsSchema,
  codeRequestSchema,
  passwordChangeSchema,
  passwordCredentialsSchema,
  passwordSetupSchema,
} from '../../domain/credentials.js';
import { SECOND_MS } from '../../domain/time.js';
import { parseInput } from '../http/validation.js';
import { deleteSessionDevices } from '../notices/devices.js';
import { createAttemptLimits } from './attemptLimits.js';
import { requestCode, resetPassword, signInWithCode, signUp, verifyCode } from './codeSignIn.js';
import { createHashQueue } from './hashQueue.js';
import { deleteExpiredCodes } from './oneTimeCodes.js';
import { changePassword, signInWithPassword } from './passwordSignIn.js';
import { createSessionGuard } from './sessionGuard.js';
import { findUser, serializeUser } from './users.js';

/** The parsed body, plus the `clientAddress` that attempt limits count by. */
function parseAttempt(schema, { body, ip }) {
  return { ...parseInput(schema, body), clientAddress: ipKeyGenerator(ip) };
}

function addSignInRoutes(context, router) {
  router.post('/auth/code', async (request, response) => {
    await requestCode(context, parseAttempt(codeRequestSchema, request));
    response.status(202).json({});
  });

  router.post('/auth/code/verify', async (request, response) => {
    response.json(await verifyCode(context, parseAttempt(codeCredentialsSchema, request)));
  });

  router.post('/auth/signup', async (request, response) => {
    response.json(await signUp(context, parseAttempt(passwordSetupSchema, request)));
  });

  router.post('/auth/login', async (request, response) => {
    const reply =
      request.body?.code == null
        ? await signInWithPassword(context, parseAttempt(passwordCredentialsSchema, request))
        : await signInWithCode(context, parseAttempt(codeCredentialsSchema, request));
    response.json(reply);
  });

  router.post('/auth/password/reset', async (request, response) => {
    response.json(await resetPassword(context, parseAttempt(passwordSetupSchema, request)));
  });
}

// These serve investors and staff alike, so they carry their own guard.
function addSessionRoutes(context, router) {
  const requireSession = createSessionGuard(context);

  router.post('/auth/password/change', requireSession, async (request, response) => {
    const attempt = parseAttempt(passwordChangeSchema, request);
    response.json(await changePassword(context, request.session.userId, attempt));
  });

  router.post('/auth/logout', requireSession, async ({ session }, response) => {
    await context.db.write(() => {
      context.sessions.deleteSession(session.tokenHash);
      deleteSessionDevices(context, session);
    });
    response.status(204).end();
  });

  router.get('/me', requireSession, (request, response) => {
    response.json(serializeUser(findUser(context, request.session.userId)));
  });
}

export function registerAuth(serverContext, routers) {
  const { db, clock, sessions, scheduler } = serverContext;
  const context = {
    ...serverContext,
    attemptLimits: createAttemptLimits(clock),
    hashQueue: createHashQueue(),
  };
  addSignInRoutes(context, routers.public);
  addSessionRoutes(context, routers.public);

  scheduler.addJob({
    name: 'expire-sessions',
    intervalMs: 5 * SECOND_MS,
    async run() {
      await sessions.sweepSessions();
      await db.write(() => deleteExpiredCodes(context));
    },
  });
}
