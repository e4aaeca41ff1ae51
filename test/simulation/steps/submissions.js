import assert from 'node:assert/strict';

/** POSTs `body` under a new idempotency key, and remembers the request for retrySubmission. */
export async function submitRequest({ server, submissions }, account, path, body) {
  const options = { body: { ...body, accountId: account.id }, key: `key-${submissions.length}` };
  const submission = { investor: account.investor, path, options };
  submissions.push(submission);
  const reply = await server.sendRequest(account.investor, 'POST', path, options);
  submission.recordId = reply.record?.id;
  return reply;
}

export async function retrySubmission({ random, server, submissions }) {
  const submission = random.pickItem(submissions.slice(-20).filter(({ recordId }) => recordId));
  if (!submission) return false;
  const { investor, path, options, recordId } = submission;
  const { record } = await server.sendRequest(investor, 'POST', path, options);
  assert.equal(record?.id, recordId, `A retry of POST ${path} returned another record`);
}
