import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  DEFAULT_IRA_LIMITS,
  checkContributionRoom,
  getContributionLimitCents,
  listOpenTaxYears,
} from '../../domain/ira.js';

describe('the IRA limit', () => {
  for (const [description, taxYear, dob, expectedCents] of [
    ['in 2025', 2025, '1990-04-12', 7_000_00],
    ['in 2027', 2027, '1990-04-12', 7_500_00],
    ['for someone who turns 50 on December 31', 2025, '1975-12-31', 8_000_00],
    ['for someone who turns 50 a day later', 2025, '1976-01-01', 7_000_00],
    ['at 50 in a year without an entry', 2031, '1970-06-01', 8_600_00],
  ]) {
    it(`is ${expectedCents} cents ${description}`, () => {
      const limitCents = getContributionLimitCents({ limits: DEFAULT_IRA_LIMITS, taxYear, dob });
      assert.equal(limitCents, expectedCents);
    });
  }
});

describe('a contribution', () => {
  const contributions = { taxYear: 2025, roomCents: 100_00 };

  it('may use exactly the room left', () => {
    assert.equal(checkContributionRoom(100_00, contributions), null);
  });

  it('over the limit is told the room left', () => {
    assert.match(checkContributionRoom(100_01, contributions).message, /\$100\.00 of room/);
  });

  it('may name the year before until midnight on April 15 in New York', () => {
    assert.deepEqual(listOpenTaxYears(Date.parse('2027-04-16T03:59:59Z')), [2027, 2026]);
    assert.deepEqual(listOpenTaxYears(Date.parse('2027-04-16T04:00:00Z')), [2027]);
  });
});
