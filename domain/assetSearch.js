import { getTicker, matchesClassFilter } from './assets.js';

// Dropping punctuation lets "coca cola", "brk b" and "mcdonalds" match.
function normalizeText(text) {
  return text.toLowerCase().replace(/[\s.,'’&$()-]/g, '');
}

/** 0 is the best match, and -1 is none. */
function getMatchRank(asset, searchTerm) {
  const ticker = normalizeText(getTicker(asset.symbol));
  const name = normalizeText(asset.name);
  return [
    ticker === searchTerm || name === searchTerm || normalizeText(asset.symbol) === searchTerm,
    ticker.startsWith(searchTerm),
    name.startsWith(searchTerm),
    name.includes(searchTerm) || ticker.includes(searchTerm),
  ].indexOf(true);
}

/** Filters by class and by symbol or name, best match first. */
export function searchAssets(assets, { searchText = '', classFilter }) {
  const searchTerm = normalizeText(searchText);
  return assets
    .filter((asset) => !classFilter || matchesClassFilter(asset, classFilter))
    .map((asset) => ({ asset, rank: getMatchRank(asset, searchTerm) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ asset }) => asset);
}
