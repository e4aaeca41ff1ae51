import { z } from 'zod';
import { NOTICE_KINDS } from '../../domain/notices.js';
import { SECOND_MS } from '../../domain/time.js';
import { pageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import { registerDevice } from './devices.js';
import { EMAIL_JOB_NAME, sendDueEmails } from './emailDelivery.js';
import { getInboxPage, hasUnreadNotices, markNoticeRead, markNoticesReadThrough } from './inbox.js';
import { getNoticeSetting, updateNoticeSetting } from './noticeSettings.js';
import { PUSH_JOB_NAME, deliverNotices } from './pushDelivery.js';

const inboxQuerySchema = pageQuerySchema.extend({
  cursor: z.coerce.number().int().positive().default(Number.MAX_SAFE_INTEGER),
});
const readThroughSchema = z.object({ throughId: z.int().positive() });
const deviceSchema = z.object({
  token: z.string().trim().min(1).max(512),
  platform: z.string().trim().toLowerCase().min(1).max(20),
});
const settingSchema = z.object({
  kind: z.enum(NOTICE_KINDS),
  push: z.boolean().optional(),
  email: z.boolean().optional(),
});

function addInboxRoutes(context, router) {
  router.get('/notices', ({ session, query }, response) => {
    response.json(getInboxPage(context, session.userId, parseInput(inboxQuerySchema, query)));
  });

  router.get('/notices/status', ({ session }, response) => {
    response.json({ hasUnread: hasUnreadNotices(context, session.userId) });
  });

  router.post('/notices/read', async ({ session, body }, response) => {
    const { throughId } = parseInput(readThroughSchema, body);
    await context.db.write(() => markNoticesReadThrough(context, session.userId, throughId));
    response.status(204).end();
  });

  router.post('/notices/:id/read', async ({ session, params }, response) => {
    await context.db.write(() => markNoticeRead(context, session.userId, params.id));
    response.status(204).end();
  });
}

function addDeliveryRoutes(context, router) {
  const { db } = context;

  router.post('/devices', async ({ session, body }, response) => {
    const device = { ...parseInput(deviceSchema, body), sessionTokenHash: session.tokenHash };
    response
      .status(201)
      .json(await db.write(() => registerDevice(context, session.userId, device)));
  });

  router.get('/notice-settings', ({ session }, response) => {
    const items = NOTICE_KINDS.map((kind) => getNoticeSetting(context, session.userId, kind));
    response.json({ items, next: null });
  });

  router.patch('/notice-settings/:kind', async ({ session, params, body }, response) => {
    const changes = parseInput(settingSchema, { ...body, ...params });
    response.json(await db.write(() => updateNoticeSetting(context, session.userId, changes)));
  });
}

export function registerNotices(context, { investor: router }) {
  const { db, events, scheduler } = context;
  addInboxRoutes(context, router);
  addDeliveryRoutes(context, router);

  const triggerPushJob = () => scheduler.triggerJob(PUSH_JOB_NAME);
  events.on('noticeCreated', () => db.afterCommit(triggerPushJob));
  scheduler.addJob({
    name: PUSH_JOB_NAME,
    intervalMs: 5 * SECOND_MS,
    run: (options) => deliverNotices(context, options),
  });
  // A job of its own, so that a slow mail server delays no push.
  scheduler.addJob({
    name: EMAIL_JOB_NAME,
    intervalMs: 5 * SECOND_MS,
    isLongRunning: true,
    run: () => sendDueEmails(context),
  });
}
