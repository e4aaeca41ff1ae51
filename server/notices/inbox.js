import { getNowIso } from '../clock.js';
import { requireFound } from '../http/errors.js';
import { createPage } from '../http/paging.js';

function getInboxCursor({ db }, userId) {
  return db.get('SELECT noticeId FROM inbox_cursors WHERE userId = ?', userId)?.noticeId ?? 0;
}

export function serializeNotice({ id, kind, title, body, symbol, orderId, createdAt }) {
  return { id, kind, title, body, symbol, orderId, createdAt };
}

export function getInboxPage(context, userId, { cursor, limit }) {
  const readThroughId = getInboxCursor(context, userId);
  const notices = context.db.all(
    'SELECT * FROM notices WHERE userId = :userId AND id < :cursor ORDER BY id DESC LIMIT :limit + 1',
    { userId, cursor, limit },
  );
  return createPage(notices, { limit }, (notice) => ({
    ...serializeNotice(notice),
    isRead: notice.id <= readThroughId || notice.readAt !== null,
  }));
}

export function hasUnreadNotices(context, userId) {
  return Boolean(
    context.db.get(
      'SELECT 1 FROM notices WHERE userId = ? AND id > ? AND readAt IS NULL LIMIT 1',
      userId,
      getInboxCursor(context, userId),
    ),
  );
}

export function markNoticeRead(context, userId, noticeId) {
  const { changes } = context.db.run(
    'UPDATE notices SET readAt = coalesce(readAt, ?) WHERE id = ? AND userId = ?',
    getNowIso(context),
    noticeId,
    userId,
  );
  requireFound(changes > 0, 'notification');
}

/** Marks notices up to `throughId`, so that one which the user has not seen yet stays unread. */
export function markNoticesReadThrough({ db }, userId, throughId) {
  db.run(
    `INSERT INTO inbox_cursors
     SELECT :userId, coalesce(max(id), 0) FROM notices WHERE userId = :userId AND id <= :throughId
     ON CONFLICT (userId) DO UPDATE SET noticeId = max(noticeId, excluded.noticeId)`,
    { userId, throughId },
  );
}
