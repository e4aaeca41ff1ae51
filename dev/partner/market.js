import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../domain/time.js';
import { requireRecord } from './errors.js';
import { formatEpochDay, getEpochDay } from './prices/marketTime.js';
import { createPriceSeries } from './prices/priceSeries.js';
import { addRecordedListings, findRecordedHistory } from './recorded/recordedHistory.js';

const MAX_INTRADAY_AGE_MS = 8 * DAY_MS;

/** The catalogue, its prices and the quote feed. */
export function createMarket({ db, clock, signals, isManual, startMs }, listings) {
  // Quote versions restart with the process, so a cursor from another process means "all".
  const cursorPrefix = `${randomUUID()}:`;
  const entries = new Map();
  let latestVersion = 0;

  const requireEntry = (symbol) => requireRecord(entries.get(symbol), `asset ${symbol}`);

  function insertPoint(symbol, atMs, price, splitCount) {
    return db.get(
      `INSERT INTO price_points (symbol, atMs, price, isFrozen, splitCount)
       VALUES (:symbol, :atMs, :price, :isFrozen, :splitCount) RETURNING *`,
      { symbol, atMs, price, isFrozen: Number(isManual), splitCount },
    );
  }

  /** Makes the asset go on from `price`, in the current mode and unit. */
  function setPrice({ listing, series, splitCount }, price = series.getPriceAt(clock.now())) {
    series.addPoint(insertPoint(listing.symbol, clock.now(), price, splitCount));
  }

  function loadEntry(listing) {
    const { symbol } = listing;
    const storedPoints = db.all('SELECT * FROM price_points WHERE symbol = ? ORDER BY id', symbol);
    if (storedPoints.length === 0)
      storedPoints.push(insertPoint(symbol, startMs, listing.startPrice, 0));
    const splitRatios = db
      .all('SELECT ratio FROM splits WHERE symbol = ? ORDER BY rowid', symbol)
      .map(({ ratio }) => ratio);
    const recordedHistory = findRecordedHistory(db, symbol);
    const series = createPriceSeries(listing, { storedPoints, splitRatios, recordedHistory });
    const entry = { listing, series, splitCount: splitRatios.length };
    const hasModeChanged = Boolean(storedPoints.at(-1).isFrozen) !== isManual;
    if (hasModeChanged) setPrice(entry);
    entries.set(symbol, entry);
    return entry;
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

  db.runInTransaction(() => addRecordedListings(db, listings).forEach(loadEntry));
  updateQuotes();

  return {
    updateQuotes,
    requireEntry,
    findEntry: (symbol) => entries.get(symbol),
    listEntries: () => [...entries.values()],

    publishQuote(symbol, price) {
      const entry = requireEntry(symbol);
      setPrice(entry, price);
      updateQuote(entry, clock.now());
      return entry.quote;
    },

    /** Restates every past and present price in the new units. Returns the new quote. */
    splitPrices(symbol, ratio) {
      db.run('INSERT INTO splits (symbol, ratio) VALUES (?, ?)', symbol, ratio);
      const entry = loadEntry(requireEntry(symbol).listing);
      // A moving price must round to the tick in the new unit.
      if (!isManual) setPrice(entry);
      updateQuote(entry, clock.now());
      return entry.quote;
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
      const bars = series.listDailyBars(from ?? listing.listedOn, clock.now());
      const completeThrough = formatEpochDay(getEpochDay(clock.now()) - 1);
      return { splitCount, simulatedFrom: series.simulatedFrom, completeThrough, bars };
    },

    listIntradayPrices(symbol, { from }) {
      const { series, splitCount } = requireEntry(symbol);
      const fromMs = Math.max(from ? Date.parse(from) : 0, clock.now() - MAX_INTRADAY_AGE_MS);
      return { splitCount, prices: series.listIntradayPrices(fromMs, clock.now()) };
    },
  };
}
