// Runs in a worker thread. A `source` is what describeSource in sources.js returns.
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { memoize } from '../../domain/memoize.js';
import { MIN_BAR_COUNT } from '../../domain/meter.js';
import { buildBacktestReport } from '../backtest/report.js';
import { createStatementRunner } from '../db/statements.js';
import { readBarSeries } from '../history/barSeries.js';
import { explainLatestScore } from './explainScore.js';
import { readModelFile } from './modelFile.js';
import { computeScoreSeries } from './scoreSeries.js';

const { models } = readModelFile();
// Scoring is nearly all of a backtest's cost, and is the same for every date range.
const scoredHistories = new LRUCache({ max: 16 });

/** Calls `read` on one snapshot. No connection stays open, so the server's is the last to close. */
function readSnapshot(databasePath, read) {
  const connection = new Database(databasePath, { readonly: true });
  try {
    return connection.transaction(read)({ db: createStatementRunner(connection) });
  } finally {
    connection.close();
  }
}

export function computeLiveScores({ databasePath, sources, unfinishedBars }) {
  return readSnapshot(databasePath, (context) => {
    const { lastDate } = sources[0];
    const readSeries = (symbol, maxBarCount) =>
      readBarSeries(context, {
        symbol,
        lastDate,
        maxBarCount,
        unfinishedBar: unfinishedBars.get(symbol),
        inOriginalUnit: true,
      });
    const readMarketSeries = memoize(readSeries);
    return sources.map(({ symbol, marketSymbol, universe }) =>
      explainLatestScore(
        models[universe],
        readSeries(symbol, MIN_BAR_COUNT),
        readMarketSeries(marketSymbol),
      ),
    );
  });
}

function scoreHistory(databasePath, { symbol, marketSymbol, universe, lastDate }) {
  const [series, scoringSeries, marketSeries] = readSnapshot(databasePath, (context) => [
    readBarSeries(context, { symbol, lastDate }),
    readBarSeries(context, { symbol, lastDate, inOriginalUnit: true }),
    readBarSeries(context, { symbol: marketSymbol, lastDate, inOriginalUnit: true }),
  ]);
  return { series, scores: computeScoreSeries(models[universe], scoringSeries, marketSeries) };
}

export function computeBacktest({ databasePath, source, dateRange }) {
  const cacheKey = `${databasePath}:${source.version}`;
  const history = scoredHistories.get(cacheKey) ?? scoreHistory(databasePath, source);
  scoredHistories.set(cacheKey, history);
  return buildBacktestReport(history, dateRange);
}
