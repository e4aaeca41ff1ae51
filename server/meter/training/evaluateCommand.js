import { formatPercent, formatWholeDollars } from '../../../domain/formatNumber.js';
import { METER_LABELS } from '../../../domain/meter.js';
import { runCommand } from '../../commandLine.js';
import { readModelFile } from '../modelFile.js';
import { getUniverse } from '../universes.js';
import { getDirectoryArgument, readDataset } from './dataset.js';
import { evaluateAsset, summarizeEvaluations } from './evaluate.js';
import { isTuningSymbol } from './symbolSplit.js';

const MIN_EVALUATED_BAR_COUNT = 1001;
const STRATEGY_NAMES = { meter: 'Meter', averageRule: '200-day rule', hold: 'Buy and hold' };
const SUBSET_FILTERS = {
  'held out': ({ symbol }) => !isTuningSymbol(symbol),
  tuning: ({ symbol }) => isTuningSymbol(symbol),
  all: () => true,
};

function printSummary(title, evaluations) {
  const summary = summarizeEvaluations(evaluations);
  console.log(`\n${title}: medians of ${evaluations.length} assets`);
  const table = {};
  for (const [strategy, name] of Object.entries(STRATEGY_NAMES)) {
    const { endCents, sharpeRatio, worstFallPct, tradeCount } = summary[strategy];
    table[name] = {
      'Ending value': formatWholeDollars(endCents),
      Sharpe: sharpeRatio,
      'Worst fall': formatPercent(worstFallPct, { decimals: 1 }),
      Trades: tradeCount,
    };
  }
  console.table(table);
  const labelShares = summary.labelShares.map(
    ({ label, sharePct }) => `${METER_LABELS[label]} ${formatPercent(sharePct, { decimals: 1 })}`,
  );
  console.log(`Days: ${labelShares.join(', ')}. Meter beat buy and hold on ${summary.winCount}.`);
}

await runCommand(() => {
  const assets = readDataset(getDirectoryArgument('meter:evaluate')).filter(
    ({ series }) => series.dates.length >= MIN_EVALUATED_BAR_COUNT,
  );
  const { version, models } = readModelFile();
  console.log(`Model ${version}: $10,000 from 2010, or from an asset's first score.`);

  for (const [universe, model] of Object.entries(models)) {
    const evaluations = assets
      .filter((asset) => getUniverse(asset) === universe)
      .map((asset) => ({ symbol: asset.symbol, ...evaluateAsset(model, asset) }))
      .filter((evaluation) => evaluation.meter);
    for (const [subsetName, isInSubset] of Object.entries(SUBSET_FILTERS)) {
      const subset = evaluations.filter(isInSubset);
      if (subset.length > 0) printSummary(`${universe}, ${subsetName}`, subset);
    }
  }
});
