import { isQuoteStale } from '../../domain/assets.js';
import { roundToCents } from '../../domain/decimal.js';
import { roundToPercent } from '../../domain/percent.js';
import { getNowIso } from '../clock.js';

export function findQuote({ db }, symbol) {
  return db.readCached('quotes', symbol, () =>
    db.get('SELECT * FROM quotes WHERE symbol = ?', symbol),
  );
}

export function listQuotes({ db }) {
  return db.readCached('quotes', 'all', () => db.all('SELECT * FROM quotes'));
}

export function serializeQuote({ clock }, quote) {
  const changeRatio = Number(quote.price) / Number(quote.previousClose) - 1;
  return {
    symbol: quote.symbol,
    price: quote.price,
    priceCents: roundToCents(quote.price),
    previousClose: quote.previousClose,
    changePct: roundToPercent(changeRatio),
    asOf: quote.asOf,
    stale: isQuoteStale(quote, clock.now()),
  };
}

function upsertQuote({ db }, quote) {
  db.clearCache('quotes');
  const { changes } = db.run(
    `INSERT INTO quotes VALUES (:symbol, :price, :previousClose, :asOf)
     ON CONFLICT (symbol) DO UPDATE SET price = :price, previousClose = :previousClose, asOf = :asOf
     WHERE :asOf >= asOf AND (price, previousClose, asOf) != (:price, :previousClose, :asOf)`,
    quote,
  );
  return changes > 0;
}

/** Inside a write, stores and broadcasts quotes. One older than the stored quote is ignored. */
export function storeQuotes(context, quotes) {
  const changedQuotes = quotes.filter((quote) => upsertQuote(context, quote));
  if (changedQuotes.length === 0) return;
  context.events.emit('quotesStored', changedQuotes);
  context.db.afterCommit(() =>
    context.sockets.broadcastQuotes({
      now: getNowIso(context),
      items: changedQuotes.map((quote) => serializeQuote(context, quote)),
    }),
  );
}
