import { createBooksCheck } from './checks.js';
import { finishRound } from './finishRound.js';
import { createRandom } from './random.js';
import { startRound } from './startRound.js';
import { WEIGHTED_STEPS } from './steps/index.js';

const STEP_TABLE = WEIGHTED_STEPS.flatMap(([runStep, weight]) => Array(weight).fill(runStep));

function incrementCount(counts, name) {
  counts[name] = (counts[name] ?? 0) + 1;
}

/**
 * Runs random steps on empty books. A step that finds nothing to act on is not counted.
 * Resolves to { stepCounts, outcomeCounts }, or rejects at the first violation.
 */
export default async function runRound({ seed, firstStepNumber, lastStepNumber }) {
  const random = createRandom(seed);
  const stepCounts = {};
  const outcomeCounts = {};
  const countOutcome = (name) => incrementCount(outcomeCounts, name);
  const round = await startRound({ random, countOutcome });
  const checkBooks = createBooksCheck(round);
  let stepNumber = firstStepNumber;
  let location;

  try {
    while (stepNumber <= lastStepNumber) {
      const runStep = random.pickItem(STEP_TABLE);
      location = `at step ${stepNumber} (${runStep.name})`;
      round.model.nowMs += 1;
      if ((await runStep(round)) === false) continue;
      await checkBooks();
      incrementCount(stepCounts, runStep.name);
      stepNumber += 1;
    }
    location = `after step ${lastStepNumber} (finishRound)`;
    await finishRound(round, checkBooks);
  } catch (error) {
    throw new Error(`Violation ${location}: ${error.message}`, { cause: error });
  } finally {
    round.server.db.close();
    round.partner.close();
  }
  return { stepCounts, outcomeCounts };
}
