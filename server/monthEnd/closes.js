import { formatAssetLabel } from '../../domain/assets.js';
import { formatDate } from '../../domain/formatTime.js';
import { getLatestSessionDate } from '../history/barDates.js';
import { ensureHistory, findClose } from '../history/dailyBars.js';
import { findDownloadState } from '../history/downloadBars.js';
import { findAsset } from '../market/assets.js';

/** Its message is shown to staff. */
export class MissingCloseError extends Error {
  constructor(asset, date) {
    super(`Waiting for the ${formatDate(date)} closing price of ${formatAssetLabel(asset)}.`);
    this.symbol = asset.symbol;
  }
}

/**
 * The close of the last session before `endMs`. An earlier close serves only once that session
 * can get no bar: the partner's bars are complete through it, or the asset no longer trades.
 */
export function requireFinalClose(context, symbol, endMs) {
  const asset = findAsset(context, symbol);
  const sessionDate = getLatestSessionDate(asset, endMs - 1);
  const state = findDownloadState(context, symbol);
  const isFinal =
    state?.lastDownloadedDate >= sessionDate || (!asset.tradable && state?.checkedAtMs >= endMs);
  const close = isFinal ? findClose(context, symbol, sessionDate) : null;
  if (close === null) throw new MissingCloseError(asset, sessionDate);
  return close;
}

/** Runs `work`, and again after downloading the bars of each asset whose close it lacks. */
export async function retryWithHistory(context, signal, work) {
  const downloadedSymbols = new Set();
  while (true) {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof MissingCloseError) || downloadedSymbols.has(error.symbol)) throw error;
      downloadedSymbols.add(error.symbol);
      await ensureHistory(context, error.symbol, { signal });
    }
  }
}
