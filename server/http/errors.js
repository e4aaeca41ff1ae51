/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  constructor(status, { code, message, field }) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/** Throws the refusal returned by a check in domain/, if there is one. */
export function throwIfRefused(refusal) {
  if (refusal) throw new ApiError(422, refusal);
}

/** Returns `record`, or throws the 404 that also covers another user's records. */
export function requireFound(record, recordName) {
  if (record) return record;
  throw new ApiError(404, { code: 'not_found', message: `We couldn't find that ${recordName}.` });
}
