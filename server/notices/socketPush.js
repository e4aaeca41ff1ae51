/** Delivers notices over our own socket. A push vendor would be another implementation. */
export function createSocketPush(sockets) {
  return {
    /** Resolves to whether the user had a connected device. */
    async sendNotice({ userId, notice }) {
      if (!sockets.isUserConnected(userId)) return false;
      sockets.sendToUser(userId, 'notice', notice);
      return true;
    },
  };
}
