import { once } from 'node:events';

const IDLE_SWEEP_INTERVAL_MS = 50;
const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Stops accepting connections, and resolves once the requests in flight have been answered. */
export async function drainHttpServer(httpServer) {
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  // A keep-alive connection goes idle only after its last reply, which close() does not wait for.
  const idleSweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleSweep);
  clearTimeout(timeout);
}
