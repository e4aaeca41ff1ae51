// Runs inside the write that stores a quote or a meter label, so a restart neither loses nor repeats
// a firing. Every statement reads one index range, which holds only the alerts that it changes.
import { getDayMovePct } from '../../domain/alerts.js';
import { getEndOfDayMs } from '../../domain/calendar.js';
import { HOUR_MS, getNewYorkDate } from '../../domain/time.js';
import { getNowIso } from '../clock.js';
import { ALERT_NOTICES_JOB_NAME } from './alertNotices.js';
import { encodeThresholdKey } from './thresholdKey.js';

const PRICE_ALERT_COOLDOWN_MS = 24 * HOUR_MS;
const PRICE_CONDITIONS = [
  { kind: 'price_above', fireSql: 'thresholdKey < :key', rearmSql: 'thresholdKey > :key' },
  { kind: 'price_below', fireSql: 'thresholdKey > :key', rearmSql: 'thresholdKey < :key' },
];
const ACTIVE_ALERTS_SQL = 'symbol = :symbol AND kind = :kind AND active = 1';

/** Fires the armed alerts that match `conditionSql`. Without `rearmsAtMs` they stay armed. */
function fireAlerts(context, conditionSql, { cause, rearmsAtMs = null, ...parameters }) {
  const { db, scheduler } = context;
  const filterSql = `${ACTIVE_ALERTS_SQL} AND isArmed = 1 AND ${conditionSql}`;
  const { changes: firedCount } = db.run(
    `INSERT INTO alert_firings (userId, symbol, kind, threshold, causeJson)
     SELECT userId, symbol, kind, threshold, :causeJson
     FROM alerts INDEXED BY alerts_by_threshold WHERE ${filterSql}`,
    { ...parameters, causeJson: JSON.stringify(cause) },
  );
  if (firedCount === 0) return;
  db.run(
    `UPDATE alerts INDEXED BY alerts_by_threshold
     SET lastFiredAt = :now, rearmsAtMs = :rearmsAtMs, isArmed = :rearmsAtMs IS NULL
     WHERE ${filterSql}`,
    { ...parameters, rearmsAtMs, now: getNowIso(context) },
  );
  db.afterCommit(() => scheduler.triggerJob(ALERT_NOTICES_JOB_NAME));
}

// By the quote's own time, so that an old quote which a split restates arms nothing.
function rearmExpiredCooldowns({ db }, { symbol, asOf }) {
  db.run(
    `UPDATE alerts INDEXED BY alerts_by_rearm_time SET isArmed = 1, rearmsAtMs = NULL
     WHERE symbol = ? AND rearmsAtMs <= ?`,
    symbol,
    Date.parse(asOf),
  );
}

function checkPriceAlerts(context, { symbol, price }) {
  const key = encodeThresholdKey(price);
  const rearmsAtMs = context.clock.now() + PRICE_ALERT_COOLDOWN_MS;
  for (const { kind, fireSql, rearmSql } of PRICE_CONDITIONS) {
    context.db.run(
      `UPDATE alerts INDEXED BY alerts_by_threshold SET isArmed = 1, rearmsAtMs = NULL
       WHERE ${ACTIVE_ALERTS_SQL} AND isArmed = 0 AND ${rearmSql}`,
      { symbol, kind, key },
    );
    fireAlerts(context, fireSql, { symbol, kind, key, rearmsAtMs, cause: { price } });
  }
}

function checkDayMoveAlerts(context, { symbol, price, previousClose, asOf }) {
  const quoteDate = getNewYorkDate(Date.parse(asOf));
  if (quoteDate < getNewYorkDate(context.clock.now())) return;
  const cause = { price, previousClose };
  fireAlerts(context, 'thresholdKey <= :key', {
    symbol,
    kind: 'day_move_pct',
    key: encodeThresholdKey(getDayMovePct(cause).abs()),
    rearmsAtMs: getEndOfDayMs(quoteDate),
    cause,
  });
}

export function checkQuoteAlerts(context, quotes) {
  for (const quote of quotes) {
    rearmExpiredCooldowns(context, quote);
    checkPriceAlerts(context, quote);
    checkDayMoveAlerts(context, quote);
  }
}

export function checkSignalAlerts(context, { symbol, previousLabel, label }) {
  fireAlerts(context, 'TRUE', { symbol, kind: 'signal_change', cause: { previousLabel, label } });
}
