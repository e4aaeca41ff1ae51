// npm run simulate -- --seed S --steps N [--threads T]
import { availableParallelism } from 'node:os';
import { readIntegerOptions } from '../support/integerOptions.js';
import { runSimulation } from './runSimulation.js';

const DEFAULT_OPTIONS = { seed: 1, steps: 20_000, threads: availableParallelism() };
const PROGRESS_INTERVAL_STEPS = 25_000;

function printProgress(stepCount) {
  if (stepCount % PROGRESS_INTERVAL_STEPS === 0) console.log(`${stepCount} steps checked`);
}

function printCounts(heading, counts) {
  console.log(`\n${heading}`);
  for (const name of Object.keys(counts).sort()) {
    console.log(`${String(counts[name]).padStart(9)}  ${name}`);
  }
}

const { seed, steps: stepCount, threads: threadCount } = readIntegerOptions(DEFAULT_OPTIONS);
const { stepCounts, outcomeCounts } = await runSimulation({
  seed,
  stepCount,
  threadCount,
  onProgress: printProgress,
});
printCounts('Steps', stepCounts);
printCounts('Outcomes', outcomeCounts);
console.log(`\nSeed ${seed}: ${stepCount} steps, no violation, ${process.uptime().toFixed(1)} s`);
