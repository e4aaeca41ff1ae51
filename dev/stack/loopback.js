import { once } from 'node:events';

export const LOOPBACK_HOST = '127.0.0.1';

// closeAllConnections() misses WebSockets, which would keep a closing server open.
const openSocketsByServer = new WeakMap();

/** Returns the server's base URL. Port 0 picks a free port. */
export async function listenOnLoopback(httpServer, port = 0) {
  const openSockets = new Set();
  openSocketsByServer.set(httpServer, openSockets);
  httpServer.on('connection', (socket) => {
    openSockets.add(socket);
    socket.on('close', () => openSockets.delete(socket));
  });
  await once(httpServer.listen(port, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${httpServer.address().port}`;
}

export function closeHttpServer(httpServer) {
  return new Promise((resolve) => {
    httpServer.close(() => resolve());
    openSocketsByServer.get(httpServer)?.forEach((socket) => socket.destroy());
  });
}
