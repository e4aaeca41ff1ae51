import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { createRandom } from './random.js';

// Each round starts with empty books, so a step costs the same however long the run is.
const STEPS_PER_ROUND = 2500;

function planRounds({ seed, stepCount }) {
  const random = createRandom(seed);
  return Array.from({ length: Math.ceil(stepCount / STEPS_PER_ROUND) }, (_, index) => ({
    seed: random.pickInteger(0, 2 ** 31 - 1),
    firstStepNumber: index * STEPS_PER_ROUND + 1,
    lastStepNumber: Math.min(stepCount, (index + 1) * STEPS_PER_ROUND),
  }));
}

function addCounts(totals, counts) {
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
}

/**
 * Resolves to { stepCounts, outcomeCounts }, or rejects with the earliest violation.
 * The result depends on `seed` and `stepCount`, and not on `threadCount`.
 */
export async function runSimulation({ seed, stepCount, threadCount, onProgress }) {
  const filename = new URL('./runRound.js', import.meta.url).href;
  const pool = new Piscina({ filename, minThreads: threadCount, maxThreads: threadCount });
  // Starts rounds in order, which the pool's own queue does not guarantee.
  const limit = pLimit(threadCount);
  const results = planRounds({ seed, stepCount }).map((round) =>
    limit(() => pool.run(round)).catch((error) => ({ error })),
  );
  const totals = { stepCounts: {}, outcomeCounts: {} };
  try {
    for await (const { error, stepCounts, outcomeCounts } of results) {
      if (error) throw error;
      addCounts(totals.stepCounts, stepCounts);
      addCounts(totals.outcomeCounts, outcomeCounts);
      onProgress?.(Object.values(totals.stepCounts).reduce((total, count) => total + count));
    }
  } finally {
    limit.clearQueue();
    // Terminating a thread in the middle of a native SQLite call can abort the process.
    await pool.close({ force: true });
  }
  return totals;
}
