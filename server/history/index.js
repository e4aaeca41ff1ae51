import { SECOND_MS } from '../../domain/time.js';
import { parseInput } from '../http/validation.js';
import { requireAsset } from '../market/assets.js';
import { ensureHistory } from './dailyBars.js';
import { runForEachTradableAsset } from './forEachAsset.js';
import { getKeyStats } from './keyStats.js';
import { chartQuerySchema, getPriceChart } from './priceChart.js';

export function registerHistory(context, { investor: router }) {
  router.get('/assets/:symbol/chart', async (request, response) => {
    const { range } = parseInput(chartQuerySchema, request.query);
    const asset = requireAsset(context, request.params.symbol);
    response.json(await getPriceChart(context, asset, range));
  });

  router.get('/assets/:symbol/stats', async (request, response) => {
    response.json(await getKeyStats(context, requireAsset(context, request.params.symbol)));
  });

  context.scheduler.addJob({
    name: 'download-history',
    intervalMs: 10 * SECOND_MS,
    isLongRunning: true,
    run: ({ signal }) =>
      runForEachTradableAsset(context, signal, ({ symbol }) =>
        ensureHistory(context, symbol, { signal }),
      ),
  });
}
