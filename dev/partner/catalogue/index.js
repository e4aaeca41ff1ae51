import { BITCOIN_ETFS, ETFS_BY_SECTOR, INDEX_FUNDS } from './funds.js';
import { STOCKS_BY_SECTOR } from './stocks.js';
import { TOKENS } from './tokens.js';

const FIRST_HISTORY_DATE = '2000-01-03';
const WHOLE_SHARE_SYMBOLS = ['BRK.A'];
const FEATURED_SYMBOLS =
  'AAPL VOO BTC-USD NVDA IBIT ETH-USD QQQ MSFT AMZN SHIB-USD TSLA SPY SOL-USD KO INTC'.split(' ');

function getTickSize(assetClass, price) {
  const decimalCount = assetClass === 'crypto' ? price.split('.')[1].length : 2;
  return `0.${'1'.padStart(decimalCount, '0')}`;
}

/** Builds a catalogue entry from a row of stocks.js, funds.js or tokens.js. */
export function createListing(
  assetClass,
  sector,
  [symbol, name, startPrice, listedOn, fundFeePct],
) {
  return {
    symbol,
    name,
    class: assetClass,
    sector,
    tradable: true,
    fractional: !WHOLE_SHARE_SYMBOLS.includes(symbol),
    tickSize: getTickSize(assetClass, startPrice),
    fundFeePct: fundFeePct ?? null,
    startPrice,
    listedOn: listedOn ?? FIRST_HISTORY_DATE,
  };
}

function createListings(assetClass, rowsBySector) {
  return Object.entries(rowsBySector).flatMap(([sector, rows]) =>
    rows.map((row) => createListing(assetClass, sector, row)),
  );
}

function getFeaturedIndex({ symbol }) {
  const index = FEATURED_SYMBOLS.indexOf(symbol);
  return index === -1 ? FEATURED_SYMBOLS.length : index;
}

const LISTINGS = [
  ...createListings('stock', STOCKS_BY_SECTOR),
  ...createListings('index_fund', { 'Broad Market': INDEX_FUNDS }),
  ...createListings('etf', ETFS_BY_SECTOR),
  ...createListings('crypto', { Crypto: TOKENS }),
  ...createListings('crypto_etf', { Crypto: BITCOIN_ETFS }),
].sort((first, second) => getFeaturedIndex(first) - getFeaturedIndex(second));

/** The catalogue, optionally cut down to `symbols` and to history from the date `historyFrom`. */
export function selectListings({ symbols, historyFrom }) {
  return LISTINGS.filter(({ symbol }) => !symbols || symbols.includes(symbol)).map((listing) =>
    historyFrom && historyFrom > listing.listedOn ? { ...listing, listedOn: historyFrom } : listing,
  );
}
