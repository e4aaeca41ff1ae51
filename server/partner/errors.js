export class PartnerError extends Error {
  /** `wasNotProcessed` is true only when the partner is certain not to have acted on the request. */
  constructor(message, { wasNotProcessed = false } = {}) {
    super(message);
    this.wasNotProcessed = wasNotProcessed;
  }
}

/** Thrown by an event handler to set the event aside for staff. */
export class InvalidEventError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
