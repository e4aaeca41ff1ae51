import { LESSON_STEPS } from './lessons.js';
import { NOTICE_STEPS } from './notices.js';
import { OPERATIONS_STEPS } from './operations.js';
import { PORTFOLIO_STEPS } from './portfolio.js';
import { RETIREMENT_STEPS } from './retirement.js';
import { SCHEDULE_STEPS } from './schedules.js';

/**
 * A step is { when, run }. `when` comes from seedTimes.js: atStart, daysAgo(n) or atEachMonthStart.
 * `run(sandbox, { investor, newcomer, staff })` is called with the clock at that time. Steps of
 * the same time run in this order. The scheduler has not started, so jobs run only when asked to.
 */
export const SEED_STEPS = [
  // One line for each feature.
  ...PORTFOLIO_STEPS,
  ...SCHEDULE_STEPS,
  ...OPERATIONS_STEPS,
  ...RETIREMENT_STEPS,
  ...LESSON_STEPS,
  // Last, so that it follows every step that creates a notice.
  ...NOTICE_STEPS,
];
