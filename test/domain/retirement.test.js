import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getAccountValueCents } from '../../domain/accountValue.js';
import { formatWholeDollars } from '../../domain/formatNumber.js';
import { createGoalFormSchema, projectGoal } from '../../domain/retirement.js';

const nowMs = Date.parse('2027-01-07T15:00:00Z');
const GOAL = {
  targetCents: 600_000_00,
  targetYear: 2057,
  monthlyCents: 500_00,
  assumedReturnPct: '7',
};

describe('projectGoal', () => {
  const project = (changes, options) =>
    projectGoal({ ...GOAL, ...changes }, { savedCents: 0, nowMs, ...options });

  test('$500 a month for 30 years at 7% is $584,726 before the fee', () => {
    assert.equal(formatWholeDollars(project().beforeFeeCents), '$584,726');
  });

  test('the fee is taken each month', () => {
    // $10,000 × 1.07 × 0.9995^12 = $10,635.98
    const projection = project({ targetYear: 2028, monthlyCents: 0 }, { savedCents: 10_000_00 });
    assert.equal(projection.projectedCents, 10_635_98);
  });

  test('a return of 0% adds up the contributions', () => {
    assert.equal(project({ assumedReturnPct: '0' }).beforeFeeCents, 360 * 500_00);
  });

  test("months are counted by New York's calendar", () => {
    const newYearsEveMs = Date.parse('2028-01-01T03:00:00Z');
    assert.equal(project({ targetYear: 2028 }, { nowMs: newYearsEveMs }).monthCount, 1);
  });

  test('a goal whose year has passed projects what is saved', () => {
    assert.equal(project({ targetYear: 2026 }, { savedCents: 123_45 }).projectedCents, 123_45);
  });
});

test("savings are one account's cash and holdings, less its debt", () => {
  const holdings = [
    { accountId: 'ira', valueCents: 50_00 },
    { accountId: 'personal', valueCents: 900_00 },
  ];
  assert.equal(
    getAccountValueCents({ id: 'ira', cashCents: 10_00, debtCents: 3_00 }, holdings),
    57_00,
  );
});

describe('the goal form', () => {
  const schema = createGoalFormSchema({ nowMs, yearlyLimitCents: 7_500_00 });
  const TYPED_GOAL = {
    targetCents: '$600,000',
    targetYear: ' 2057 ',
    monthlyCents: '500,00',
    assumedReturnPct: '7.0 %',
  };

  test('reads amounts as people type them', () => {
    assert.deepEqual(schema.parse(TYPED_GOAL), GOAL);
  });

  test('reports a past year while another field is still empty', () => {
    const { error } = schema.safeParse({ ...TYPED_GOAL, targetYear: '2020', monthlyCents: '' });
    assert.deepEqual(
      error.issues.flatMap(({ path }) => path),
      ['targetYear', 'monthlyCents'],
    );
  });

  const REFUSALS = [
    ['targetCents', '', 'Enter an amount'],
    ['targetCents', '0', 'Amount must be more than 0'],
    ['targetYear', '57', 'Enter a year with four digits'],
    ['targetYear', '2027', 'Choose a year from 2028 to 2097'],
    ['monthlyCents', '4.99', 'Minimum is $5'],
    ['monthlyCents', '625.01', 'Your IRA limit allows up to $625.00 a month'],
    ['assumedReturnPct', '12.01', 'Use a return from 0 to 12%'],
  ];
  for (const [field, text, expectedMessage] of REFUSALS) {
    test(`refuses "${text}" for ${field}`, () => {
      const [{ path, message }] = schema.safeParse({ ...TYPED_GOAL, [field]: text }).error.issues;
      assert.deepEqual([path, message], [[field], expectedMessage]);
    });
  }
});
