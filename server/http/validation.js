import { ApiError } from './errors.js';

function describeIssue(issue) {
  const field = issue.path?.join('.');
  return field ? `The value of ${field} is missing or not valid.` : 'The request is not valid.';
}

/** Returns `input` as parsed by the zod `schema`, or throws a 400 naming the first bad field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  throw new ApiError(400, { code: 'invalid_request', message, field: path.join('.') || undefined });
}
