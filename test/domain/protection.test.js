import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { compareCoinWithFund } from '../../domain/bitcoinComparison.js';
import { splitByProtection } from '../../domain/protection.js';

describe('the split of cash', () => {
  const CASES = [
    // Cash, bank count, expected insured cash, expected cash over the limit.
    [0, 5, 0, 0],
    [1_000_000_00, 4, 1_000_000_00, 0],
    [1_000_000_01, 4, 1_000_000_00, 1],
    [1_200_000_00, 5, 1_000_000_00, 200_000_00],
    [1_000_000_00, 3, 750_000_00, 250_000_00],
    [300_000_00, 1, 250_000_00, 50_000_00],
    [100_00, 0, 0, 100_00],
  ];
  for (const [cashCents, bankCount, ...expected] of CASES) {
    test(`${cashCents} cents at ${bankCount} banks`, () => {
      const split = splitByProtection({ accounts: [{ cashCents }], holdings: [], bankCount });
      assert.deepEqual([split.insuredCashCents, split.excessCashCents], expected);
    });
  }

  test("one limit spans all of a user's accounts", () => {
    const accounts = [{ cashCents: 995_000_00 }, { cashCents: 7_000_00 }];
    const split = splitByProtection({ accounts, holdings: [], bankCount: 5 });
    assert.equal(split.excessCashCents, 2_000_00);
  });
});

test('a Bitcoin ETF counts as a security, and the coin as a token', () => {
  const holdings = [
    { asset: { class: 'stock' }, valueCents: 10_00 },
    { asset: { class: 'crypto_etf' }, valueCents: 20_00 },
    { asset: { class: 'crypto' }, valueCents: 40_00 },
  ];
  assert.deepEqual(splitByProtection({ accounts: [{ cashCents: 5_00 }], holdings, bankCount: 4 }), {
    insuredCashCents: 5_00,
    excessCashCents: 0,
    securitiesCents: 30_00,
    tokensCents: 40_00,
    totalCents: 75_00,
  });
});

test('the Coin or ETF card mentions SIPC only if the partner is known to be a member', () => {
  const mentionsSipc = (programme) =>
    JSON.stringify(compareCoinWithFund({ fundFeePct: '0.25' }, programme)).includes('SIPC');
  const programmes = [{ isSipcMember: true }, { isSipcMember: false }, undefined];
  assert.deepEqual(programmes.map(mentionsSipc), [true, false, false]);
});
