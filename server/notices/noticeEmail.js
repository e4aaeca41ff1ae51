import { formatDateTime } from '../../domain/formatTime.js';

const FOOTER =
  'We email you when the Truepenny app is closed or its notifications are off. To change that, open Account, then Notifications.';

/** Builds { subject, text } from the newest of `totalCount` notices, newest first. */
export function buildNoticeEmail(notices, totalCount) {
  const [{ title: newestTitle }] = notices;
  const paragraphs = notices.map(
    ({ title, body, createdAt }) => `${title}\n${body}\n${formatDateTime(createdAt)}`,
  );
  const omittedCount = totalCount - notices.length;
  if (omittedCount > 0) paragraphs.push(`Your inbox in the app has ${omittedCount} more.`);
  return {
    subject: totalCount === 1 ? newestTitle : `${newestTitle}, and ${totalCount - 1} more`,
    text: [...paragraphs, FOOTER].join('\n\n'),
  };
}
