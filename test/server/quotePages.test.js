import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { selectListings } from '../../dev/partner/catalogue/index.js';
import { MAX_QUOTE_AGE_MS } from '../../domain/assets.js';
import { openDatabase } from '../../server/db/database.js';
import { storeAssets } from '../../server/market/assets.js';
import { getFirstQuotePageJson } from '../../server/market/quotePages.js';
import { storeQuotes } from '../../server/market/quotes.js';

const QUOTE = {
  symbol: 'AAPL',
  price: '10',
  previousClose: '10',
  asOf: '2027-01-08T15:00:00.000Z',
};

const readQuote = (context) => JSON.parse(getFirstQuotePageJson(context)).items[0];

async function createContextWithCachedPage() {
  const context = {
    db: openDatabase(':memory:'),
    clock: { now: () => Date.parse(QUOTE.asOf) },
    events: { emit() {} },
    sockets: { broadcastQuotes() {} },
  };
  const [listing] = selectListings({ symbols: [QUOTE.symbol] });
  await context.db.write(() => {
    storeAssets(context, [{ ...listing, splitCount: 0 }]);
    storeQuotes(context, [QUOTE]);
  });
  readQuote(context);
  return context;
}

describe('the cached page of quotes', () => {
  it('shows a new price', async () => {
    const context = await createContextWithCachedPage();
    await context.db.write(() => storeQuotes(context, [{ ...QUOTE, price: '11' }]));
    assert.equal(readQuote(context).price, '11');
  });

  it('shows that a quote has gone stale', async () => {
    const context = await createContextWithCachedPage();
    context.clock.now = () => Date.parse(QUOTE.asOf) + MAX_QUOTE_AGE_MS + 1;
    assert.equal(readQuote(context).stale, true);
  });
});
