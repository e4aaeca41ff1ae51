import pino from 'pino';

// Libraries attach request bodies and credentials to errors, so only these fields are logged.
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

export function createLogger(level) {
  return pino({ level, serializers: { err: serializeError } });
}
