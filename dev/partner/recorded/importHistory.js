import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { Piscina } from 'piscina';
import { ASSET_CLASSES } from '../../../domain/assets.js';
import { getNewYorkDate } from '../../../domain/time.js';
import { listHistoryAssets } from '../../../server/history/historyDirectory.js';
import { openBooks } from '../books/database.js';

async function readAssets(directory, endDate) {
  const assets = listHistoryAssets(directory);
  const invalidAsset = assets.find((asset) => !ASSET_CLASSES.includes(asset.class));
  if (invalidAsset) {
    throw new Error(
      `The class of ${invalidAsset.symbol} in assets.csv is "${invalidAsset.class}", expected one of ${ASSET_CLASSES.join(', ')}.`,
    );
  }
  const pool = new Piscina({
    filename: new URL('./readFileWorker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: availableParallelism(),
  });
  try {
    return await Promise.all(
      assets.map(async ({ filePath, ...asset }) => ({
        ...asset,
        ...(await pool.run({ filePath, endDate })),
      })),
    );
  } finally {
    await pool.destroy();
  }
}

function storeAsset(db, directory, { chunks, ...asset }) {
  // The asset was listed after the clock's start.
  if (chunks.length === 0) return;
  db.run(
    `INSERT INTO recorded_assets
     VALUES (:symbol, :name, :class, :sector, :firstDate, :lastClose, :directory)`,
    { ...asset, firstDate: chunks[0].firstDate, directory },
  );
  for (const { firstDate, barsJson } of chunks) {
    db.run('INSERT INTO recorded_bars VALUES (?, ?, ?)', asset.symbol, firstDate, barsJson);
  }
}

/** Copies the bars before `startMs` into new books, so that later starts read no price file. */
export async function importHistory({ filePath, historyDirectory, startMs }) {
  const directory = resolve(historyDirectory);
  const db = openBooks(filePath);
  try {
    if (db.get('SELECT 1 FROM recorded_assets WHERE directory = ?', directory)) return;
    if (db.get('SELECT 1 FROM price_points')) {
      throw new Error(
        `${filePath} was started on other prices than ${directory}. Set DATA_DIR to an empty directory.`,
      );
    }
    const assets = await readAssets(directory, getNewYorkDate(startMs));
    db.runInTransaction(() => assets.forEach((asset) => storeAsset(db, directory, asset)));
  } finally {
    db.close();
  }
}
