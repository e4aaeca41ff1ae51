import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeRecurrence, getNextRunDate } from '../../domain/schedules.js';

const cases = [
  [{ frequency: 'weekly', dayOfWeek: 5 }, '2027-01-07', '2027-01-08'],
  [{ frequency: 'weekly', dayOfWeek: 4 }, '2027-01-07', '2027-01-14'],
  [{ frequency: 'weekly', dayOfWeek: 7 }, '2027-01-07', '2027-01-10'],
  [{ frequency: 'weekly', dayOfWeek: 1 }, '2026-12-31', '2027-01-04'],
  [{ frequency: 'monthly', dayOfMonth: 28 }, '2027-01-31', '2027-02-28'],
  [{ frequency: 'monthly', dayOfMonth: 15 }, '2027-12-15', '2028-01-15'],
];

for (const [schedule, today, expected] of cases) {
  it(`"${describeRecurrence(schedule)}" next runs on ${expected} after ${today}`, () => {
    assert.equal(getNextRunDate(schedule, today), expected);
  });
}
