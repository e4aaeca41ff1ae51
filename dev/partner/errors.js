/** A request or a control that the sandbox partner refuses. */
export class PartnerRefusal extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function requireRecord(record, description) {
  if (record) return record;
  throw new PartnerRefusal(404, 'not_found', `The partner has no ${description}.`);
}
