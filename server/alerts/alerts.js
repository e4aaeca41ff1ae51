import { PRICE_ALERT_KINDS, checkAlertLimit, isPricePastLevel } from '../../domain/alerts.js';
import { scalePriceForSplit } from '../../domain/decimal.js';
import { getNowIso } from '../clock.js';
import { createId } from '../db/ids.js';
import { requireFound, throwIfRefused } from '../http/errors.js';
import { publishToUser } from '../live/publish.js';
import { getAssetSummary, requireAsset } from '../market/assets.js';
import { findQuote } from '../market/quotes.js';
import { encodeThresholdKey } from './thresholdKey.js';

export function serializeAlert(context, { thresholdKey, rearmsAtMs, ...alert }) {
  return {
    ...alert,
    active: alert.active === 1,
    isArmed: alert.isArmed === 1,
    asset: getAssetSummary(context, alert.symbol),
  };
}

export function requireUserAlert({ db }, userId, alertId) {
  const alert = db.get('SELECT * FROM alerts WHERE id = ? AND userId = ?', alertId, userId);
  return requireFound(alert, 'alert');
}

/** One row more than `limit`, newest first. */
export function listUserAlerts({ db }, userId, { cursor, limit }) {
  return db.all(
    'SELECT * FROM alerts WHERE userId = :userId AND id < :cursor ORDER BY id DESC LIMIT :limit + 1',
    { userId, cursor, limit },
  );
}

// A price that is already past the level has crossed nothing, so the alert waits for it to return.
function getInitialArming(context, alert) {
  const quote = findQuote(context, alert.symbol);
  const isAlreadyPast = quote !== undefined && isPricePastLevel(alert, quote.price);
  return { isArmed: Number(!isAlreadyPast), rearmsAtMs: null };
}

/** Inside a write, switches `alert` on or off. A day-move alert still fires only once that day. */
export function setAlertActive(context, alert, isActive) {
  if (alert.active === Number(isActive)) return alert;
  const arming = PRICE_ALERT_KINDS.includes(alert.kind) ? getInitialArming(context, alert) : {};
  return context.db.get(
    `UPDATE alerts SET active = :active, isArmed = :isArmed, rearmsAtMs = :rearmsAtMs
     WHERE userId = :userId AND id = :id RETURNING *`,
    { ...alert, ...arming, active: Number(isActive) },
  );
}

/** Inside a write, creates an alert. An identical one is reused, so a retry adds nothing. */
export function createAlert(context, userId, { symbol, kind, threshold = null }) {
  const { db } = context;
  const alert = { userId, symbol: requireAsset(context, symbol).symbol, kind, threshold };
  const identicalAlert = db.get(
    `SELECT * FROM alerts INDEXED BY alerts_by_user
     WHERE userId = :userId AND symbol = :symbol AND kind = :kind AND threshold IS :threshold`,
    alert,
  );
  if (identicalAlert) return setAlertActive(context, identicalAlert, true);

  const { alertCount } = db.get(
    'SELECT count(*) AS alertCount FROM alerts WHERE userId = ?',
    userId,
  );
  throwIfRefused(checkAlertLimit(alertCount));
  return db.get(
    `INSERT INTO alerts (id, userId, symbol, kind, threshold, thresholdKey, active, isArmed, createdAt)
     VALUES (:id, :userId, :symbol, :kind, :threshold, :thresholdKey, 1, :isArmed, :createdAt)
     RETURNING *`,
    {
      ...alert,
      ...getInitialArming(context, alert),
      id: createId(),
      thresholdKey: threshold === null ? '' : encodeThresholdKey(threshold),
      createdAt: getNowIso(context),
    },
  );
}

/** Inside a write, restates the price levels of `symbol` in the units after a split. */
export function scaleAlertLevels(context, { symbol, ratio }) {
  const { db } = context;
  const alerts = db.all(
    `SELECT id, userId, threshold FROM alerts
     WHERE symbol = ? AND kind IN ('price_above', 'price_below')`,
    symbol,
  );
  const scaledAlerts = alerts.map((alert) => {
    const threshold = scalePriceForSplit(alert.threshold, ratio);
    return { ...alert, threshold, thresholdKey: encodeThresholdKey(threshold) };
  });
  // One statement: thousands of them inside one savepoint take quadratic time in SQLite.
  db.run(
    `UPDATE alerts SET threshold = value ->> 'threshold', thresholdKey = value ->> 'thresholdKey'
     FROM json_each(?) WHERE userId = value ->> 'userId' AND alerts.id = value ->> 'id'`,
    JSON.stringify(scaledAlerts),
  );
  for (const userId of new Set(alerts.map((alert) => alert.userId))) {
    publishToUser(context, userId, 'alerts', () => null);
  }
}
