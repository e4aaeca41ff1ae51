import pino from 'pino';

// Libraries attach request bodies and credentials to errors, so only these fields are logged.
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

export function createLogger(level) {
  // A buffered destination retries its last flush for ever if the log's reader has gone.
  return pino({ level, serializers: { err: serializeError } }, pino.destination({ sync: true }));
}
