import { DAY_MS, MINUTE_MS, toIsoTime } from '../../domain/time.js';
import { findAsset } from '../market/assets.js';
import { PartnerError } from '../partner/errors.js';
import { requireCurrentUnit } from './downloadBars.js';
import { createStateGetter, deduplicateCall } from './caches.js';

const WINDOW_MS = 7 * DAY_MS;
const CACHE_MAX_AGE_MS = 5 * MINUTE_MS;

const getCachedPages = createStateGetter(() => new Map());

async function downloadPrices(context, symbol) {
  const downloadedAtMs = context.clock.now();
  const from = toIsoTime(downloadedAtMs - WINDOW_MS);
  const page = await context.partner.listIntradayPrices(symbol, { from });
  await requireCurrentUnit(context, symbol, page.splitCount);
  getCachedPages(context).set(symbol, { ...page, downloadedAtMs });
  return page.prices;
}

/**
 * Resolves to the last 7 days of { at, price }, about 5 minutes apart, oldest first and in today's
 * unit. If the partner fails, it resolves to the cached prices, or else throws the PartnerError.
 */
export async function listIntradayPrices(context, symbol) {
  const pages = getCachedPages(context);
  if (pages.get(symbol)?.splitCount !== findAsset(context, symbol).splitCount) pages.delete(symbol);
  const cachedPage = pages.get(symbol);
  if (cachedPage && context.clock.now() - cachedPage.downloadedAtMs < CACHE_MAX_AGE_MS) {
    return cachedPage.prices;
  }
  try {
    return await deduplicateCall(context, `intraday:${symbol}`, () =>
      downloadPrices(context, symbol),
    );
  } catch (error) {
    if (error instanceof PartnerError && cachedPage) return cachedPage.prices;
    throw error;
  }
}
