import { getNowIso } from '../clock.js';

/** Inside a write, stores a message for the user's inbox. */
export function createNotice(
  context,
  { userId, kind, title, body, symbol = null, orderId = null },
) {
  const notice = { userId, kind, title, body, symbol, orderId, createdAt: getNowIso(context) };
  const { lastInsertRowid } = context.db.run(
    `INSERT INTO notices (userId, kind, title, body, symbol, orderId, createdAt)
     VALUES (:userId, :kind, :title, :body, :symbol, :orderId, :createdAt)`,
    notice,
  );
  context.events.emit('noticeCreated', { ...notice, id: lastInsertRowid });
}
