import { requireApprovedIdentity } from '../auth/sessionGuard.js';
import { requireFound } from './errors.js';
import {
  createRecordOnce,
  findIdempotencyRecord,
  readIdempotencyKey,
  revokeIdempotencyKey,
} from './idempotency.js';
import { parseInput } from './validation.js';

/**
 * Adds the routes of a request that must take effect at most once. For the `kind` 'order' they are
 * POST /orders, and GET and DELETE /order-submissions/:key, with which an app that lost the reply
 * learns the outcome or gives the request up.
 */
export function addSubmissionRoutes(
  context,
  router,
  { kind, schema, createRecord, findRecord, serializeRecord },
) {
  const { db } = context;

  router.post(`/${kind}s`, requireApprovedIdentity, async (request, response) => {
    const { userId } = request.session;
    const key = readIdempotencyKey(request);
    const input = parseInput(schema, request.body);
    const record = await db.write(() =>
      createRecordOnce(context, {
        userId,
        key,
        input,
        createRecord: () => createRecord(context, userId, input),
        findRecord: (recordId) => findRecord(context, recordId),
      }),
    );
    response.status(201).json(serializeRecord(context, record));
  });

  router.get(`/${kind}-submissions/:key`, ({ session, params }, response) => {
    const submission = findIdempotencyRecord(context, session.userId, params.key);
    const record = requireFound(submission && findRecord(context, submission.recordId), kind);
    response.json(serializeRecord(context, record));
  });

  router.delete(`/${kind}-submissions/:key`, async ({ session, params }, response) => {
    await db.write(() => revokeIdempotencyKey(context, session.userId, params.key));
    response.status(204).end();
  });
}
