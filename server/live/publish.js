/**
 * Inside a write, sends a socket message to one user after the commit.
 * `buildPayload` runs then, and only if the user is connected.
 */
export function publishToUser({ db, sockets }, userId, messageName, buildPayload) {
  db.afterCommit(() => {
    if (sockets.isUserConnected(userId)) sockets.sendToUser(userId, messageName, buildPayload());
  });
}
