// Reads the real prices that importHistory copied into the books.
import { memoize } from '../../../domain/memoize.js';
import { createListing } from '../catalogue/index.js';
import { formatModelPrice } from '../prices/priceSeries.js';

function createRecordedListing(row, catalogueListing) {
  // A token that is new to the catalogue takes its tick from the size of its last close.
  const tickPrice = formatModelPrice(Number(row.lastClose), '0.01');
  return {
    ...(catalogueListing ??
      createListing(row.class, row.sector, [row.symbol, row.name, tickPrice])),
    startPrice: row.lastClose,
    listedOn: row.firstDate,
  };
}

/** Adds the recorded assets to the catalogue, each starting at its last close. */
export function addRecordedListings(db, listings) {
  const listingsBySymbol = new Map(listings.map((listing) => [listing.symbol, listing]));
  for (const row of db.all('SELECT * FROM recorded_assets ORDER BY rowid')) {
    listingsBySymbol.set(row.symbol, createRecordedListing(row, listingsBySymbol.get(row.symbol)));
  }
  return [...listingsBySymbol.values()];
}

/** Returns { listBars, getClose } for an asset with recorded bars, and null for any other. */
export function findRecordedHistory(db, symbol) {
  const asset = db.get('SELECT firstDate FROM recorded_assets WHERE symbol = ?', symbol);
  if (!asset) return null;

  function findChunk(date) {
    return db.get(
      `SELECT * FROM recorded_bars WHERE symbol = ? AND firstDate <= max(?, ?)
       ORDER BY firstDate DESC LIMIT 1`,
      symbol,
      date,
      asset.firstDate,
    );
  }

  return {
    listBars: (fromDate) =>
      db
        .all(
          'SELECT barsJson FROM recorded_bars WHERE symbol = ? AND firstDate >= ? ORDER BY firstDate',
          symbol,
          findChunk(fromDate).firstDate,
        )
        .flatMap(({ barsJson }) => JSON.parse(barsJson))
        .filter(({ date }) => date >= fromDate),

    /** The last close on or before the date, or the first close for a date before the listing. */
    getClose: memoize((date) => {
      const bars = JSON.parse(findChunk(date).barsJson);
      return (bars.findLast((bar) => bar.date <= date) ?? bars[0]).close;
    }),
  };
}
