import { z } from 'zod';
import { newAlertSchema } from '../../domain/alerts.js';
import { SECOND_MS } from '../../domain/time.js';
import { createPage, pageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import { ALERT_NOTICES_JOB_NAME, createAlertNotices } from './alertNotices.js';
import {
  createAlert,
  listUserAlerts,
  requireUserAlert,
  scaleAlertLevels,
  serializeAlert,
  setAlertActive,
} from './alerts.js';
import { checkQuoteAlerts, checkSignalAlerts } from './checkAlerts.js';

const alertChangeSchema = z.object({ active: z.boolean() });

export function registerAlerts(context, { investor: router }) {
  const { db, events, scheduler } = context;

  router.get('/alerts', ({ session, query }, response) => {
    const paging = parseInput(pageQuerySchema, query);
    const alerts = listUserAlerts(context, session.userId, paging);
    response.json(createPage(alerts, paging, (alert) => serializeAlert(context, alert)));
  });

  router.post('/alerts', async ({ session, body }, response) => {
    const input = parseInput(newAlertSchema, body);
    const alert = await db.write(() => createAlert(context, session.userId, input));
    response.status(201).json(serializeAlert(context, alert));
  });

  router.patch('/alerts/:id', async ({ session, params, body }, response) => {
    const { active } = parseInput(alertChangeSchema, body);
    const alert = await db.write(() =>
      setAlertActive(context, requireUserAlert(context, session.userId, params.id), active),
    );
    response.json(serializeAlert(context, alert));
  });

  router.delete('/alerts/:id', async ({ session, params }, response) => {
    const alert = requireUserAlert(context, session.userId, params.id);
    await db.write(() => db.run('DELETE FROM alerts WHERE userId = :userId AND id = :id', alert));
    response.status(204).end();
  });

  events.on('quotesStored', (quotes) => checkQuoteAlerts(context, quotes));
  events.on('meterLabelChanged', (change) => checkSignalAlerts(context, change));
  events.on('assetSplit', (split) => scaleAlertLevels(context, split));
  scheduler.addJob({
    name: ALERT_NOTICES_JOB_NAME,
    intervalMs: 5 * SECOND_MS,
    run: (options) => createAlertNotices(context, options),
  });
}
