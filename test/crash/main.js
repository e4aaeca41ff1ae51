// npm run test:crash -- --kills N [--seed S]
import { readIntegerOptions } from '../support/integerOptions.js';
import { runCrashTest } from './runCrashTest.js';

const PROGRESS_INTERVAL_KILLS = 10;

function printProgress(killCount) {
  if (killCount % PROGRESS_INTERVAL_KILLS === 0) console.log(`${killCount} kills`);
}

const { kills: killCount, seed } = readIntegerOptions({ kills: 20, seed: 1 });
const counts = await runCrashTest({ killCount, seed, onProgress: printProgress });
console.log(`${killCount} kills in ${process.uptime().toFixed(0)} s, and the books agree
${counts.orderCount} acknowledged orders, each exactly once here and at the partner
${counts.fillCount} fills, each booked once
${counts.retriedCount} unanswered requests retried, ${counts.committedUnansweredCount} of them already committed`);
