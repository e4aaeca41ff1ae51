/** Remembers each push that is handed over for a user with a registered device. */
export function createPushRecorder() {
  const pushes = [];
  return {
    wrapPush: (push) => ({
      sendNotice(message) {
        const { userId, deviceTokens, notice } = message;
        if (deviceTokens.length > 0) pushes.push({ ...notice, userId, deviceTokens });
        return push.sendNotice(message);
      },
    }),
    /** Newest first. */
    listPushes: () => pushes.toReversed(),
  };
}
