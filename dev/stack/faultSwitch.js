import { setTimeout as delay } from 'node:timers/promises';

const DEFAULT_ERROR = { code: 'internal', message: 'Something went wrong on our side.' };
const ERRORS_BY_STATUS = {
  401: { code: 'signed_out', message: 'Sign in again to continue.' },
  422: { code: 'refused', message: 'The sandbox refused this request on purpose.' },
  429: { code: 'rate_limited', message: 'Too many requests. Try again in a minute.' },
};

/** Reduces "/api/orders/?state=open" and "orders" alike to "orders". */
function normalizePath(path) {
  const segments = path.split('?')[0].split('/').filter(Boolean);
  return segments.slice(segments[0] === 'api' ? 1 : 0).join('/');
}

/**
 * Fails or delays the next API call that matches a fault, which is
 * { path, method?, status?, message?, delayMs?, dropReply? }.
 * With `dropReply` the server handles the call, and the connection closes in place of its reply.
 */
export function createFaultSwitch() {
  const faults = [];

  function takeFault({ method, url }) {
    const index = faults.findIndex(
      (fault) => fault.path === normalizePath(url) && (fault.method ?? method) === method,
    );
    return index === -1 ? null : faults.splice(index, 1)[0];
  }

  async function applyFault({ status, message, delayMs, dropReply }, response, next) {
    if (delayMs) await delay(delayMs, undefined, { ref: false });
    if (dropReply) response.end = () => response.destroy();
    if (!status) return next();
    const error = ERRORS_BY_STATUS[status] ?? DEFAULT_ERROR;
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ error: { ...error, message: message ?? error.message } }));
  }

  return {
    addFault(fault) {
      faults.push({ ...fault, path: normalizePath(fault.path) });
    },

    handleRequest(request, response, next) {
      const fault = takeFault(request);
      return fault ? applyFault(fault, response, next) : next();
    },
  };
}
