import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import runRound from './runRound.js';
import { runSimulation } from './runSimulation.js';
import { WEIGHTED_STEPS } from './steps/index.js';

const RARE_OUTCOMES = [
  'deposit returned, leaving debt',
  'fee left owed',
  'fill booked after a split',
  'match posted',
  'order closed: by staff',
  'order closed: fill dismissed',
  'order closed: never sent',
  'order closed: replayed after a dismissal',
  'owed fee collected',
  'run interrupted partway',
  'run repeated',
  'schedule debited once for several dates',
  'schedule paused by two failures',
  'withdrawal refused: cash_unsettled',
];

describe('a simulation of 20,000 steps without a violation', () => {
  let result;
  before(async () => {
    result = await runSimulation({ seed: 1, stepCount: 20_000, threadCount: 2 });
  });

  it('takes every kind of step', () => {
    const stepNames = WEIGHTED_STEPS.map(([runStep]) => runStep.name);
    assert.deepEqual(Object.keys(result.stepCounts).sort(), stepNames.sort());
  });

  it('reaches the rare outcomes', () => {
    const missedOutcomes = RARE_OUTCOMES.filter((name) => !result.outcomeCounts[name]);
    assert.deepEqual(missedOutcomes, []);
  });
});

describe('a simulation round', () => {
  it('is the same for the same seed', async () => {
    const round = { seed: 7, firstStepNumber: 1, lastStepNumber: 600 };
    assert.deepEqual(await runRound(round), await runRound(round));
  });
});
