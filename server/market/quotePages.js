import { isQuoteStale } from '../../domain/assets.js';
import { MAX_PAGE_SIZE, createOffsetPage } from '../http/paging.js';
import { findQuote, listQuotes, serializeQuote } from './quotes.js';

export function getQuotePage(context, { symbols, ...paging }) {
  const quotes = symbols
    ? symbols.map((symbol) => findQuote(context, symbol)).filter(Boolean)
    : listQuotes(context);
  return createOffsetPage(quotes, paging, (quote) => serializeQuote(context, quote));
}

/** Every app asks for this page, which changes only when a quote is stored or goes stale. */
export function getFirstQuotePageJson(context) {
  const quotes = listQuotes(context);
  const nowMs = context.clock.now();
  const staleCount = quotes.filter((quote) => isQuoteStale(quote, nowMs)).length;
  return context.db.readCached('quotes', `firstPage:${staleCount}`, () =>
    JSON.stringify(getQuotePage(context, { limit: MAX_PAGE_SIZE, cursor: 0 })),
  );
}
