import { isToken } from '../../../domain/assets.js';
import { runCommand } from '../../commandLine.js';
import { writeModelFile } from '../modelFile.js';
import { getDirectoryArgument, readDataset } from './dataset.js';
import { fitWalkForward } from './fitModel.js';
import { isTuningSymbol } from './symbolSplit.js';

// Chosen on the tuning symbols, as docs/meter.md describes.
const SETTINGS_BY_UNIVERSE = {
  securities: { horizonBarCount: 10, ridgePenalty: 5, sellQuantile: 0.075, buyQuantile: 0.16 },
  tokens: { horizonBarCount: 126, ridgePenalty: 1, sellQuantile: 0.07, buyQuantile: 0.2 },
};

await runCommand(() => {
  const directory = getDirectoryArgument('meter:fit');
  // Tokens have too few market cycles to learn from, so their weights are fitted on securities too.
  const trainingAssets = readDataset(directory).filter(
    (asset) => isTuningSymbol(asset.symbol) && !isToken(asset),
  );

  const models = {};
  for (const [universe, settings] of Object.entries(SETTINGS_BY_UNIVERSE)) {
    const fits = fitWalkForward(trainingAssets, settings);
    if (fits.length === 0) throw new Error(`${directory} has too little history to fit a model.`);
    models[universe] = { settings, fits };
    console.log(`${universe}: weights for ${fits[0].year} to ${fits.at(-1).year}`);
  }
  const version = writeModelFile(models);
  console.log(`Wrote model ${version}, fitted on ${trainingAssets.length} securities.`);
});
