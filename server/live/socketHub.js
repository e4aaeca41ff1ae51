import { Server } from 'socket.io';
import { createQuoteBroadcaster } from './quoteBroadcaster.js';

const MAX_MESSAGE_BYTES = 1024;

const getUserRoom = (userId) => `user:${userId}`;
const getSessionRoom = (tokenHash) => `session:${tokenHash}`;

/** The socket.io server. Clients join only the rooms that their session grants. */
export function createSocketHub() {
  const io = new Server({
    path: '/api/socket',
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });

  return {
    attach: (httpServer) => io.attach(httpServer),

    /** Admits sockets whose `auth.token` gives an investor's session in `findSession`. */
    acceptConnections(findSession) {
      io.use((socket, next) => {
        const { token } = socket.handshake.auth;
        const session = typeof token === 'string' ? findSession(token) : null;
        if (session?.role !== 'investor') return next(new Error('signed_out'));
        socket.data.session = session;
        next();
      });
      io.on('connection', (socket) => {
        const { userId, tokenHash } = socket.data.session;
        socket.join([getUserRoom(userId), getSessionRoom(tokenHash)]);
      });
    },

    isUserConnected: (userId) => io.sockets.adapter.rooms.has(getUserRoom(userId)),
    listConnectedUserIds: () =>
      new Set([...io.sockets.sockets.values()].map((socket) => socket.data.session.userId)),
    sendToUser: (userId, name, payload) => io.to(getUserRoom(userId)).emit(name, payload),
    broadcastQuotes: createQuoteBroadcaster(io),
    disconnectSession: (tokenHash) => io.in(getSessionRoom(tokenHash)).disconnectSockets(true),

    // Closing the transports, not the sockets, lets clients reconnect after a restart.
    close: () => io.engine?.close(),
  };
}
