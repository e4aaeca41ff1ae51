import { SECOND_MS } from '../../domain/time.js';
import { deduplicateCall } from '../history/caches.js';
import { ensureHistory } from '../history/dailyBars.js';
import { runForEachTradableAsset } from '../history/forEachAsset.js';
import { requireAsset } from '../market/assets.js';
import { isScoreOutdated, updateScores } from './liveScores.js';
import { ensureAnySourceHistory, listSourceAssets } from './sources.js';

function findStoredJson({ db }, symbol) {
  return db.get('SELECT responseJson FROM meter_scores WHERE symbol = ?', symbol)?.responseJson;
}

/** Recomputes an outdated score. While the partner is unavailable, the stored one stands. */
async function getScoreJson(context, asset) {
  const { symbol } = asset;
  const storedJson = findStoredJson(context, symbol);
  if (!isScoreOutdated(context, asset)) return storedJson;
  const hasCurrentBars = await ensureAnySourceHistory(context, asset);
  if (storedJson && !hasCurrentBars) return storedJson;
  const [meterScore] = await deduplicateCall(context, `meter:${symbol}`, () =>
    updateScores(context, [asset]),
  );
  return JSON.stringify(meterScore);
}

async function updateOutdatedScores(context, signal) {
  const outdatedAssets = [];
  try {
    await runForEachTradableAsset(context, signal, async (asset) => {
      for (const { symbol } of listSourceAssets(context, asset)) {
        await ensureHistory(context, symbol, { signal });
      }
      if (isScoreOutdated(context, asset)) outdatedAssets.push(asset);
    });
  } finally {
    // An asset whose download failed does not hold up the scores of the others.
    if (outdatedAssets.length > 0 && !signal.aborted) await updateScores(context, outdatedAssets);
  }
}

export function registerMeter(context, { investor: router }) {
  router.get('/meter', (_request, response) => {
    const items = context.db
      .all(`SELECT symbol, score, label FROM meter_scores JOIN assets USING (symbol)
       WHERE tradable ORDER BY symbol`);
    response.json({ items, next: null });
  });

  router.get('/meter/:symbol', async (request, response) => {
    const asset = requireAsset(context, request.params.symbol);
    response.type('json').send(await getScoreJson(context, asset));
  });

  context.scheduler.addJob({
    name: 'update-meter',
    intervalMs: 10 * SECOND_MS,
    isLongRunning: true,
    run: ({ signal }) => updateOutdatedScores(context, signal),
  });
}
