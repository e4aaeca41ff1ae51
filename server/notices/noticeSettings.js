/** Returns { kind, push, email }. `email` applies to notices that no device received. */
export function getNoticeSetting({ db }, userId, kind) {
  const row = db.get(
    'SELECT push, email FROM notice_settings WHERE userId = ? AND kind = ?',
    userId,
    kind,
  );
  return { kind, push: row?.push !== 0, email: row?.email !== 0 };
}

/** Inside a write, changes the channels that `changes` names, and returns the setting. */
export function updateNoticeSetting(context, userId, changes) {
  const setting = { ...getNoticeSetting(context, userId, changes.kind), ...changes };
  context.db.run(
    'REPLACE INTO notice_settings VALUES (?, ?, ?, ?)',
    userId,
    setting.kind,
    Number(setting.push),
    Number(setting.email),
  );
  return setting;
}
