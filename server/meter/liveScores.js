import { isAssetMarketOpen } from '../../domain/assets.js';
import { getCurrentOrNextSession } from '../../domain/calendar.js';
import { NOT_ENOUGH_HISTORY } from '../../domain/meter.js';
import { HOUR_MS, getNewYorkDate } from '../../domain/time.js';
import { getNowIso } from '../clock.js';
import { readModelFile } from './modelFile.js';
import { describeSource } from './sources.js';
import { runWorkerTask } from './workerPool.js';

const SCORES_PER_WRITE = 20;
const { version: modelVersion } = readModelFile();

/** Changes with the model, the bars and the day, hourly in market hours, and at the close. */
function getInputVersion(context, asset) {
  const nowMs = context.clock.now();
  const marketState = isAssetMarketOpen(asset, nowMs)
    ? Math.floor(nowMs / HOUR_MS)
    : `closed until ${getCurrentOrNextSession(nowMs).date}`;
  return `${modelVersion},${describeSource(context, asset).version},${marketState}`;
}

export function isScoreOutdated(context, asset) {
  const row = context.db.get(
    'SELECT inputVersion FROM meter_scores WHERE symbol = ?',
    asset.symbol,
  );
  return row?.inputVersion !== getInputVersion(context, asset);
}

/** Each quote as the bar of its day, by symbol. It counts until that day's real bar is stored. */
function readUnfinishedBars({ db }) {
  const quotes = db.all('SELECT quotes.*, splitCount FROM quotes JOIN assets USING (symbol)');
  return new Map(
    quotes.map(({ symbol, price, asOf, splitCount }) => [
      symbol,
      { date: getNewYorkDate(Date.parse(asOf)), close: price, splitCount },
    ]),
  );
}

function storeScore({ db, events }, meterScore, inputVersion) {
  const { symbol, score, label } = meterScore;
  const previousLabel = db.get('SELECT label FROM meter_scores WHERE symbol = ?', symbol)?.label;
  db.run('REPLACE INTO meter_scores VALUES (:symbol, :score, :label, :inputVersion, :json)', {
    ...{ symbol, score, label, inputVersion },
    json: JSON.stringify(meterScore),
  });
  if (previousLabel && label && label !== previousLabel) {
    events.emit('meterLabelChanged', { symbol, previousLabel, label, score });
  }
}

/** Computes and stores the scores of `assets`, and returns them. */
export async function updateScores(context, assets) {
  const computedAt = getNowIso(context);
  const inputVersions = assets.map((asset) => getInputVersion(context, asset));
  const results = await runWorkerTask(context, 'computeLiveScores', {
    sources: assets.map((asset) => describeSource(context, asset)),
    unfinishedBars: readUnfinishedBars(context),
  });
  const updates = assets.map((asset, index) => ({
    asset,
    inputVersion: inputVersions[index],
    meterScore: {
      symbol: asset.symbol,
      ...results[index],
      message: results[index].label ? null : NOT_ENOUGH_HISTORY,
      computedAt,
      modelVersion,
    },
  }));

  for (let startIndex = 0; startIndex < updates.length; startIndex += SCORES_PER_WRITE) {
    const batch = updates.slice(startIndex, startIndex + SCORES_PER_WRITE);
    await context.db.write(() => {
      for (const { asset, meterScore, inputVersion } of batch) {
        // A result whose inputs changed meanwhile must not replace a newer one.
        const isCurrent = inputVersion === getInputVersion(context, asset);
        if (isCurrent) storeScore(context, meterScore, inputVersion);
      }
    });
  }
  return updates.map(({ meterScore }) => meterScore);
}
