import { randomUUID } from 'node:crypto';
import { scalePriceForSplit } from '../../domain/decimal.js';
import { DAY_MS } from '../../domain/time.js';
import { requireRecord } from './errors.js';
import { createPriceModel } from './prices/priceModel.js';
import { createPriceSeries } from './prices/priceSeries.js';

const MAX_INTRADAY_AGE_MS = 8 * DAY_MS;

/** The catalogue, its prices and the quote feed. */
export function createMarket({ db, clock, signals, isManual, startMs }, listings) {
  // Quote versions restart with the process, so a cursor from another process means "all".
  const cursorPrefix = `${randomUUID()}:`;
  const entries = new Map();
  let latestVersion = 0;

  const requireEntry = (symbol) => requireRecord(entries.get(symbol), `asset ${symbol}`);
  const listPoints = (symbol) =>
    db.all('SELECT * FROM price_points WHERE symbol = ? ORDER BY id', symbol);

  function insertPoint(symbol, atMs, price) {
    return db.get(
      'INSERT INTO price_points (symbol, atMs, price, isFrozen) VALUES (?, ?, ?, ?) RETURNING *',
      symbol,
      atMs,
      price,
      Number(isManual),
    );
  }

  function loadEntry(listing) {
    const { symbol } = listing;
    const points = listPoints(symbol);
    if (points.length === 0) points.push(insertPoint(symbol, startMs, listing.startPrice));
    const series = createPriceSeries(listing, createPriceModel(listing), points);
    const hasModeChanged = Boolean(points.at(-1).isFrozen) !== isManual;
    if (hasModeChanged)
      series.addPoint(insertPoint(symbol, clock.now(), series.getPriceAt(clock.now())));
    const splitCount = db.all('SELECT ratio FROM splits WHERE symbol = ?', symbol).length;
    entries.set(symbol, { listing, series, splitCount });
  }

  function updateQuote(entry, nowMs) {
    const { listing, series, splitCount } = entry;
    const quote = { symbol: listing.symbol, ...series.getQuote(nowMs), splitCount };
    if (quote.asOf === entry.quote?.asOf && quote.price === entry.quote.price) return;
    latestVersion += 1;
    Object.assign(entry, { quote, version: latestVersion });
    signals.emit('quotes');
  }

  let updatedAtMs;
  function updateQuotes() {
    if (updatedAtMs === clock.now()) return;
    updatedAtMs = clock.now();
    for (const entry of entries.values()) updateQuote(entry, updatedAtMs);
  }

  db.runInTransaction(() => listings.forEach(loadEntry));
  updateQuotes();

  return {
    updateQuotes,
    requireEntry,
    findEntry: (symbol) => entries.get(symbol),
    listEntries: () => [...entries.values()],

    publishQuote(symbol, price) {
      const entry = requireEntry(symbol);
      entry.series.addPoint(insertPoint(symbol, clock.now(), price));
      updateQuote(entry, clock.now());
      return entry.quote;
    },

    /** Restates every past and present price in the new units. Returns the new quote. */
    splitPrices(symbol, ratio) {
      db.run('INSERT INTO splits (symbol, ratio) VALUES (?, ?)', symbol, ratio);
      for (const { id, price } of listPoints(symbol)) {
        db.run(
          'UPDATE price_points SET price = ? WHERE id = ?',
          scalePriceForSplit(price, ratio),
          id,
        );
      }
      loadEntry(requireEntry(symbol).listing);
      updateQuote(entries.get(symbol), clock.now());
      return entries.get(symbol).quote;
    },

    listAssets() {
      const assets = [...entries.values()].map(({ listing, splitCount }) => {
        const { startPrice, listedOn, ...asset } = listing;
        return { ...asset, splitCount };
      });
      return { assets };
    },

    listQuotes({ after }) {
      const knownVersion = after?.startsWith(cursorPrefix)
        ? Number(after.slice(cursorPrefix.length))
        : 0;
      const changedEntries = [...entries.values()].filter(({ version }) => version > knownVersion);
      return {
        cursor: cursorPrefix + latestVersion,
        quotes: changedEntries.map(({ quote }) => quote),
      };
    },

    listDailyBars(symbol, { from }) {
      const { listing, series, splitCount } = requireEntry(symbol);
      const fromDate = from && from > listing.listedOn ? from : listing.listedOn;
      const bars = series.listDailyBars(fromDate, clock.now());
      return { splitCount, simulatedFrom: listing.listedOn, bars };
    },

    listIntradayPrices(symbol, { from }) {
      const { series, splitCount } = requireEntry(symbol);
      const fromMs = Math.max(from ? Date.parse(from) : 0, clock.now() - MAX_INTRADAY_AGE_MS);
      return { splitCount, prices: series.listIntradayPrices(fromMs, clock.now()) };
    },
  };
}
