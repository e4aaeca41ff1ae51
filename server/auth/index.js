import { z } from 'zod';
import { emailSchema } from '../../domain/schemas.js';
import { SECOND_MS } from '../../domain/time.js';
import { ApiError } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { verifyPassword } from './passwords.js';
import { createSessionGuard } from './sessionGuard.js';
import { findUser, findUserByEmail, serializeUser } from './users.js';

const loginSchema = z.object({
  email: emailSchema,
  password: z.string('Enter your password').min(1).max(200),
});

export function registerAuth(context, routers) {
  const { db, sessions, scheduler } = context;
  const requireSession = createSessionGuard(context);

  routers.public.post('/auth/login', async (request, response) => {
    const { email, password } = parseInput(loginSchema, request.body);
    const user = findUserByEmail(context, email);
    if (!(await verifyPassword(password, user?.passwordHash))) {
      const message = "That email and password don't match.";
      throw new ApiError(401, { code: 'invalid_credentials', message });
    }
    const token = await db.write(() => sessions.createSession(user.id));
    response.json({ token, user: serializeUser(user) });
  });

  routers.public.post('/auth/logout', requireSession, async (request, response) => {
    await db.write(() => sessions.deleteSession(request.session.tokenHash));
    response.status(204).end();
  });

  routers.public.get('/me', requireSession, (request, response) => {
    response.json(serializeUser(findUser(context, request.session.userId)));
  });

  scheduler.addJob({
    name: 'expire-sessions',
    intervalMs: 5 * SECOND_MS,
    run: () =>
      db.write(() => {
        sessions.saveActivity();
        sessions.deleteExpiredSessions();
      }),
  });
}
