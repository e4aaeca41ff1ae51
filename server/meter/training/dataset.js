import { createBarSeries } from '../../history/barSeries.js';
import { listHistoryAssets } from '../../history/historyDirectory.js';
import { readPriceFile } from '../../history/readPriceFile.js';
import { resolveArgumentPath } from '../../commandLine.js';
import { listMarketSymbols } from '../universes.js';

export function getDirectoryArgument(scriptName) {
  if (process.argv.length !== 3) throw new Error(`Usage: npm run ${scriptName} -- DIRECTORY`);
  return resolveArgumentPath(process.argv[2]);
}

/** Reads a history directory into assets, each with its `series` and `marketSeries`. */
export function readDataset(directory) {
  const assets = listHistoryAssets(directory);
  const seriesBySymbol = new Map(
    assets.map(({ symbol, filePath }) => [symbol, createBarSeries(readPriceFile(filePath))]),
  );
  return assets.map((asset) => {
    const marketSymbols = listMarketSymbols(asset);
    const marketSeries = marketSymbols.map((symbol) => seriesBySymbol.get(symbol)).find(Boolean);
    if (!marketSeries) {
      throw new Error(`${directory} has no market history. Add ${marketSymbols.join(' or ')}.`);
    }
    return { ...asset, series: seriesBySymbol.get(asset.symbol), marketSeries };
  });
}
