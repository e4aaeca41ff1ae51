import { requireFound } from '../http/errors.js';

function toAsset({ listIndex, ...row }) {
  return { ...row, tradable: row.tradable === 1, fractional: row.fractional === 1 };
}

function readCatalogue(db) {
  return db.readCached('assets', 'catalogue', () => {
    const rows = db.all('SELECT * FROM assets ORDER BY listIndex');
    return new Map(rows.map((row) => [row.symbol, Object.freeze(toAsset(row))]));
  });
}

export function findAsset({ db }, symbol) {
  return readCatalogue(db).get(symbol);
}

/** Finds the asset that a request names, in any letter case, or throws a 404. */
export function requireAsset(context, symbol) {
  return requireFound(findAsset(context, symbol.trim().toUpperCase()), 'asset');
}

export function listAssets({ db }) {
  return [...readCatalogue(db).values()];
}

/** The { symbol, name, class } that accompanies a symbol wherever it is shown. */
export function getAssetSummary(context, symbol) {
  const asset = findAsset(context, symbol);
  return asset && { symbol, name: asset.name, class: asset.class };
}

export function storeSplitCount({ db }, { symbol, splitCount }) {
  db.clearCache('assets');
  db.run('UPDATE assets SET splitCount = ? WHERE symbol = ?', splitCount, symbol);
}

/** Inside a write, stores the partner's catalogue. A delisted asset stays, for its holders. */
export function storeAssets({ db }, assets) {
  db.clearCache('assets');
  db.run('UPDATE assets SET tradable = 0');
  for (const [listIndex, asset] of assets.entries()) {
    // splitCount is not updated here: it changes only together with the books, on a split event.
    db.run(
      `INSERT INTO assets VALUES (:symbol, :name, :class, :sector, :tradable, :fractional,
         :tickSize, :fundFeePct, :splitCount, :listIndex)
       ON CONFLICT (symbol) DO UPDATE SET name = :name, sector = :sector, tradable = :tradable,
         fractional = :fractional, tickSize = :tickSize, fundFeePct = :fundFeePct,
         listIndex = :listIndex`,
      {
        ...asset,
        listIndex,
        tradable: Number(asset.tradable),
        fractional: Number(asset.fractional),
      },
    );
  }
}
