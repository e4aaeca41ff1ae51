import { getLastFinishedDate } from '../history/barDates.js';
import { getHistoryVersion } from '../history/caches.js';
import { ensureAnyHistory } from '../history/dailyBars.js';
import { findAsset } from '../market/assets.js';
import { getUniverse, listMarketSymbols } from './universes.js';

/** The assets whose bars a score reads: `asset`, then its market if the catalogue has one. */
export function listSourceAssets(context, asset) {
  for (const symbol of listMarketSymbols(asset)) {
    const marketAsset = findAsset(context, symbol);
    if (marketAsset) return [asset, marketAsset];
  }
  return [asset];
}

/** ensureAnyHistory for each source asset. Resolves to whether all are up to date. */
export async function ensureAnySourceHistory(context, asset) {
  const results = await Promise.all(
    listSourceAssets(context, asset).map(({ symbol }) => ensureAnyHistory(context, symbol)),
  );
  return results.every(Boolean);
}

/** Tells a worker which bars to score. `version` changes whenever those bars do. */
export function describeSource(context, asset) {
  const sourceAssets = listSourceAssets(context, asset);
  return {
    symbol: asset.symbol,
    marketSymbol: sourceAssets[1]?.symbol ?? null,
    universe: getUniverse(asset),
    lastDate: getLastFinishedDate(context),
    version: sourceAssets.map((sourceAsset) => getHistoryVersion(context, sourceAsset)).join(),
  };
}
