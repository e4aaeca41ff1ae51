import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { readEvents } from '../partner/eventReader.js';
import { quoteSchema } from '../partner/schemas.js';
import { findAsset, storeAssets } from './assets.js';
import { storeQuotes } from './quotes.js';

const CATALOGUE_MAX_AGE_MS = HOUR_MS;
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/** Copies the partner's asset catalogue and quotes into the database. */
export function createMarketFeed(context) {
  const { db, partner, clock, logger } = context;
  let catalogueReadAtMs = -Infinity;
  let quoteCursor;

  async function refreshCatalogueIfDue(signal) {
    if (clock.now() - catalogueReadAtMs < CATALOGUE_MAX_AGE_MS) return;
    const { assets } = await partner.listAssets({ signal });
    await db.write(() => storeAssets(context, assets));
    catalogueReadAtMs = clock.now();
    // Starts again, because quotes of assets that were unknown until now have been skipped.
    quoteCursor = undefined;
  }

  function parseQuotes(rawQuotes) {
    const quotes = rawQuotes
      .map((rawQuote) => quoteSchema.safeParse(rawQuote).data)
      // A quote from the future would never go stale, and would outrank every real one.
      .filter((quote) => quote && Date.parse(quote.asOf) <= clock.now() + MAX_CLOCK_SKEW_MS);
    const invalidCount = rawQuotes.length - quotes.length;
    if (invalidCount > 0) logger.warn({ invalidCount }, 'Skipped invalid partner quotes');
    return quotes;
  }

  const getSplitCount = (quote) => findAsset(context, quote.symbol)?.splitCount;

  return async function readMarketFeed({ signal, waitMs = 0 }) {
    await refreshCatalogueIfDue(signal);
    const page = await partner.listQuotes({ after: quoteCursor, waitMs, signal });
    const quotes = parseQuotes(page.quotes);
    if (quotes.some((quote) => quote.splitCount > getSplitCount(quote))) {
      await readEvents(context, { signal });
    }
    await db.write(() => {
      const quotesInCurrentUnits = quotes.filter(
        (quote) => quote.splitCount === getSplitCount(quote),
      );
      storeQuotes(context, quotesInCurrentUnits);
    });
    quoteCursor = page.cursor;
  };
}
