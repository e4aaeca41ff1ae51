import { once } from 'node:events';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the server's base URL. Port 0 picks a free port. */
export async function listenOnLoopback(httpServer, port = 0) {
  await once(httpServer.listen(port, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${httpServer.address().port}`;
}

export function closeHttpServer(httpServer) {
  return new Promise((resolve) => {
    httpServer.close(() => resolve());
    httpServer.closeAllConnections();
  });
}
