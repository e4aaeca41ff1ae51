const MAX_DEVICES_PER_USER = 10;

/** Inside a write, gives the token to `userId`, taking it from the device's previous user. */
export function registerDevice({ db }, userId, { token, platform, sessionTokenHash = null }) {
  db.run(
    'REPLACE INTO device_tokens (token, userId, platform, sessionTokenHash) VALUES (?, ?, ?, ?)',
    token,
    userId,
    platform,
    sessionTokenHash,
  );
  db.run(
    `DELETE FROM device_tokens WHERE userId = :userId AND id NOT IN (
       SELECT id FROM device_tokens WHERE userId = :userId ORDER BY id DESC LIMIT :limit)`,
    { userId, limit: MAX_DEVICES_PER_USER },
  );
  return { userId, token, platform };
}

export function deleteSessionDevices({ db }, { userId, tokenHash }) {
  db.run('DELETE FROM device_tokens WHERE userId = ? AND sessionTokenHash = ?', userId, tokenHash);
}

export function listDeviceTokens({ db }, userId) {
  return db
    .all('SELECT token FROM device_tokens WHERE userId = ?', userId)
    .map(({ token }) => token);
}
