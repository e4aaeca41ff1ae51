import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '../../domain/time.js';
import { findAsset } from '../market/assets.js';
import { PartnerError } from '../partner/errors.js';
import { getLatestSessionDate, getStartOfTodayMs } from './barDates.js';
import { listAppliedSplits, scaleToCurrentUnit } from './barStore.js';
import { deduplicateCall } from './caches.js';
import { downloadNewBars, findDownloadState, hasCompletedDownload } from './downloadBars.js';

const MISSING_BAR_RETRY_DELAY_MS = 5 * MINUTE_MS;
const UPDATE_TIMEOUT_MS = 5 * SECOND_MS;

function isUpToDate(context, asset) {
  const state = findDownloadState(context, asset.symbol);
  const startOfTodayMs = getStartOfTodayMs(context);
  if (!state || state.checkedAtMs < startOfTodayMs) return false;
  if (state.lastDownloadedDate >= getLatestSessionDate(asset, startOfTodayMs - 1)) return true;
  // The partner may publish a bar late, or never for a halted asset.
  return context.clock.now() - state.checkedAtMs < MISSING_BAR_RETRY_DELAY_MS;
}

/** Brings the stored bars of `symbol` up to date, or throws a PartnerError. */
export async function ensureHistory(context, symbol, { signal } = {}) {
  const asset = findAsset(context, symbol);
  // Loops because a download that was already running may predate the end of a day.
  while (!isUpToDate(context, asset)) {
    await deduplicateCall(context, `bars:${symbol}`, () =>
      downloadNewBars(context, symbol, signal),
    );
  }
}

/**
 * Like ensureHistory, but settles for bars downloaded earlier if the partner fails or is slow.
 * Resolves to whether the bars are up to date.
 */
export async function ensureAnyHistory(context, symbol) {
  if (isUpToDate(context, findAsset(context, symbol))) return true;
  const wasDownloaded = hasCompletedDownload(context, symbol);
  const update = ensureHistory(context, symbol).then(() => true);
  if (!wasDownloaded) return update;
  try {
    return await Promise.race([update, setTimeout(UPDATE_TIMEOUT_MS, false, { ref: false })]);
  } catch (error) {
    if (error instanceof PartnerError) return false;
    throw error;
  }
}

/** The exact close, in today's unit, of the last stored bar on or before `date`, or null. */
export function findClose(context, symbol, date) {
  const bar = context.db.get(
    `SELECT close, splitCount FROM daily_bars WHERE symbol = ? AND date <= ?
     ORDER BY date DESC LIMIT 1`,
    symbol,
    date,
  );
  if (!bar) return null;
  if (bar.splitCount === findAsset(context, symbol).splitCount) return bar.close;
  return scaleToCurrentUnit(bar.close, bar.splitCount, listAppliedSplits(context, symbol));
}

export { listIntradayPrices } from './intradayPrices.js';
