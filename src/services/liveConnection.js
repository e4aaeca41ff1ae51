import { io } from 'socket.io-client';

/** The socket that carries quotes and the user's own changes. Listeners survive reconnects. */
export function createLiveConnection(apiUrl) {
  const socket = io(apiUrl, {
    path: '/api/socket',
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
  });

  return {
    connect(token) {
      socket.auth = { token };
      socket.connect();
    },

    disconnect() {
      socket.auth = {};
      socket.disconnect();
    },

    /** Returns the function that unsubscribes. */
    subscribe(messageName, handler) {
      socket.on(messageName, handler);
      return () => socket.off(messageName, handler);
    },
  };
}
