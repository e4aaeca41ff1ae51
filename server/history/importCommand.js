import { parseArgs } from 'node:util';
import { getDatabasePath, resolveArgumentPath, runCommand } from '../commandLine.js';
import { openDatabase } from '../db/database.js';
import { findAsset } from '../market/assets.js';
import { importBars } from './importBars.js';
import { readPriceFile } from './readPriceFile.js';

const USAGE = 'Usage: npm run history:import -- --symbol SYMBOL FILE';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { symbol: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.symbol || positionals.length !== 1) throw new Error(USAGE);
  const symbol = values.symbol.trim().toUpperCase();
  const bars = readPriceFile(resolveArgumentPath(positionals[0]));

  const db = openDatabase(getDatabasePath());
  try {
    const asset = findAsset({ db }, symbol);
    if (!asset)
      throw new Error(`Symbol ${symbol} is not in the catalogue. A token's ends in -USD.`);
    const changedCount = await db.write(() => importBars({ db }, symbol, bars));
    console.log(
      `${symbol} (${asset.name}): read ${bars.length} bars from ${bars[0].date} to ${bars.at(-1).date}; ${changedCount} new or changed.`,
    );
  } finally {
    db.close();
  }
});
