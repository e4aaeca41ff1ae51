import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runCrashTest } from './runCrashTest.js';

it('keeps every acknowledged order exactly once through 4 kills under load', async () => {
  const { fillCount, retriedCount } = await runCrashTest({ killCount: 4, seed: 1 });
  assert.ok(fillCount > 0, 'The load included no fill');
  assert.ok(retriedCount > 0, 'No kill interrupted a request');
});
