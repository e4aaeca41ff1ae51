import { getDayMovePct } from '../../domain/alerts.js';
import { formatAssetLabel } from '../../domain/assets.js';
import { NOT_ADVICE } from '../../domain/disclosures.js';
import { formatPercent, formatPrice } from '../../domain/formatNumber.js';
import { METER_LABELS } from '../../domain/meter.js';
import { publishToUser } from '../live/publish.js';
import { getAssetSummary } from '../market/assets.js';
import { createNotice } from '../notices/createNotice.js';

export const ALERT_NOTICES_JOB_NAME = 'create-alert-notices';
const FIRINGS_PER_WRITE = 100;

const describePrice = ({ asset, price }) => `${asset.name} is at ${formatPrice(price)}.`;

const NOTICE_TEMPLATES = {
  price_above: (firing) => ({
    event: `rose above ${formatPrice(firing.threshold)}`,
    body: describePrice(firing),
  }),
  price_below: (firing) => ({
    event: `fell below ${formatPrice(firing.threshold)}`,
    body: describePrice(firing),
  }),
  day_move_pct(firing) {
    const movePct = getDayMovePct(firing);
    return {
      event: `is ${movePct.gt(0) ? 'up' : 'down'} ${formatPercent(movePct.abs())} today`,
      body: describePrice(firing),
    };
  },
  signal_change: ({ asset, previousLabel, label }) => ({
    event: `is now rated ${METER_LABELS[label]}`,
    body: `The meter for ${asset.name} moved from ${METER_LABELS[previousLabel]} to ${METER_LABELS[label]}. ${NOT_ADVICE}`,
  }),
};

function createAlertNotice(context, { userId, symbol, kind, threshold, causeJson }) {
  const asset = getAssetSummary(context, symbol);
  const { event, body } = NOTICE_TEMPLATES[kind]({ ...JSON.parse(causeJson), asset, threshold });
  const title = `${formatAssetLabel(asset)} ${event}`;
  createNotice(context, { userId, kind: 'alert', title, body, symbol });
  publishToUser(context, userId, 'alerts', () => null);
}

/** Turns firings into notices in short writes, so that a busy level does not hold up requests. */
export async function createAlertNotices(context, { signal }) {
  const { db } = context;
  while (!signal.aborted && db.get('SELECT 1 FROM alert_firings LIMIT 1')) {
    await db.write(() => {
      const firings = db.all('SELECT * FROM alert_firings ORDER BY id LIMIT ?', FIRINGS_PER_WRITE);
      for (const firing of firings) createAlertNotice(context, firing);
      db.run('DELETE FROM alert_firings WHERE id <= ?', firings.at(-1).id);
    });
  }
}
