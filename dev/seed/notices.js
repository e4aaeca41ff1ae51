import { Decimal } from '../../domain/decimal.js';
import { createAlert } from '../../server/alerts/alerts.js';
import { markNoticesReadThrough } from '../../server/notices/inbox.js';
import { syncSandbox } from '../stack/sync.js';
import { atStart, daysAgo } from './seedTimes.js';
import { getCurrentPrice } from './trading.js';

function markOldNoticesRead({ context }, { investor }) {
  return context.db.write(() =>
    markNoticesReadThrough(context, investor.userId, Number.MAX_SAFE_INTEGER),
  );
}

function createAlerts(sandbox, { investor }) {
  const { context } = sandbox;
  const level = Decimal(getCurrentPrice(sandbox, 'NVDA')).times('1.05').prec(2, Decimal.roundUp);
  const alerts = [
    { symbol: 'TSLA', kind: 'signal_change' },
    { symbol: 'BTC-USD', kind: 'day_move_pct', threshold: '8' },
    { symbol: 'NVDA', kind: 'price_above', threshold: level.toString() },
  ];
  return context.db.write(() => {
    for (const alert of alerts) createAlert(context, investor.userId, alert);
  });
}

/** Keeps a year of notices out of the mailbox of a fresh start. */
async function markNoticesDelivered(sandbox) {
  const { db } = sandbox.context;
  await syncSandbox(sandbox);
  await db.write(() => db.run('DELETE FROM email_queue'));
}

export const NOTICE_STEPS = [
  { when: daysAgo(6), run: markOldNoticesRead },
  { when: atStart, run: createAlerts },
  { when: atStart, run: markNoticesDelivered },
];
