import { listDeviceTokens } from './devices.js';
import { EMAIL_JOB_NAME, enqueueEmail } from './emailDelivery.js';
import { serializeNotice } from './inbox.js';
import { getNoticeSetting } from './noticeSettings.js';

export const PUSH_JOB_NAME = 'push-notices';
const NOTICES_PER_BATCH = 100;

function listUndeliveredNotices({ db }) {
  return db.all(
    'SELECT * FROM notices WHERE id > (SELECT noticeId FROM push_cursor) ORDER BY id LIMIT ?',
    NOTICES_PER_BATCH,
  );
}

/** Resolves to whether a device received `notice`. */
async function pushNotice(context, notice) {
  const { userId } = notice;
  const deviceTokens = listDeviceTokens(context, userId);
  try {
    return await context.push.sendNotice({ userId, deviceTokens, notice: serializeNotice(notice) });
  } catch (error) {
    context.logger.warn({ err: error, noticeId: notice.id }, 'Push failed');
    return false;
  }
}

async function deliverBatch(context, notices) {
  const { db, sockets, scheduler } = context;
  // The inbox changes even where pushes are turned off.
  for (const userId of new Set(notices.map((notice) => notice.userId))) {
    if (sockets.isUserConnected(userId)) sockets.sendToUser(userId, 'inbox', null);
  }

  const noticesToEmail = [];
  await Promise.all(
    notices.map(async (notice) => {
      const setting = getNoticeSetting(context, notice.userId, notice.kind);
      const wasReceived = setting.push && (await pushNotice(context, notice));
      if (setting.email && !wasReceived) noticesToEmail.push(notice);
    }),
  );

  await db.write(() => {
    for (const notice of noticesToEmail) enqueueEmail(context, notice);
    db.run('UPDATE push_cursor SET noticeId = ?', notices.at(-1).id);
  });
  if (noticesToEmail.length > 0) scheduler.triggerJob(EMAIL_JOB_NAME);
}

/**
 * Pushes committed notices in order, and queues for email those that no device received.
 * The cursor moves after sending: a crash can repeat one batch, under the same ids, and loses none.
 */
export async function deliverNotices(context, { signal }) {
  while (!signal.aborted) {
    const notices = listUndeliveredNotices(context);
    if (notices.length > 0) await deliverBatch(context, notices);
    if (notices.length < NOTICES_PER_BATCH) return;
  }
}
