import { z } from 'zod';
import { BACKTEST_RANGES, getRangeStartDate } from '../../domain/backtestRanges.js';
import { NOT_ENOUGH_HISTORY } from '../../domain/meter.js';
import { getCachedResult } from '../history/caches.js';
import { ApiError } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { requireAsset } from '../market/assets.js';
import { describeSource, ensureAnySourceHistory } from '../meter/sources.js';
import { runWorkerTask } from '../meter/workerPool.js';

const dateSchema = z.iso.date('Write dates like 2010-01-31.').optional();

const querySchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    range: z.enum(BACKTEST_RANGES.map(({ value }) => value)).default('ALL'),
  })
  .refine(({ from, to }) => !(from > to), {
    message: 'The start date must not be after the end date.',
    path: ['from'],
  });

/** The first date in the report with a simulated price, of the asset or of its market, or null. */
function findFirstSimulatedDate({ db }, { symbol, marketSymbol }, { from, to }) {
  const firstDates = [symbol, marketSymbol].map(
    (sourceSymbol) =>
      db.get(
        `SELECT min(date) AS date FROM daily_bars WHERE symbol = :sourceSymbol AND isSimulated
           AND date <= :to AND date >= max(:from,
             (SELECT simulatedFrom FROM history_states WHERE symbol = :sourceSymbol))`,
        { sourceSymbol, from, to },
      ).date,
  );
  return firstDates.filter(Boolean).sort()[0] ?? null;
}

async function computeResponseBody(context, source, { from, to, range }) {
  const dateRange = { from: from ?? getRangeStartDate(range, to ?? source.lastDate), to };
  const report = await runWorkerTask(context, 'computeBacktest', { source, dateRange });
  if (!report) return null;
  const simulatedFrom = findFirstSimulatedDate(context, source, report);
  const isSimulated = simulatedFrom !== null;
  return Buffer.from(
    JSON.stringify({ symbol: source.symbol, ...report, isSimulated, simulatedFrom }),
  );
}

export function registerBacktest(context, { investor: router }) {
  router.get('/backtest/:symbol', async (request, response) => {
    const query = parseInput(querySchema, request.query);
    const asset = requireAsset(context, request.params.symbol);
    await ensureAnySourceHistory(context, asset);

    const source = describeSource(context, asset);
    const cacheKey = `backtest:${query.range}:${query.from}:${query.to}:${source.version}`;
    const body = await getCachedResult(context, cacheKey, () =>
      computeResponseBody(context, source, query),
    );
    if (!body) throw new ApiError(422, { code: 'not_enough_history', message: NOT_ENOUGH_HISTORY });
    response.type('json').send(body);
  });
}
