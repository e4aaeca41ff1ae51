import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeInsight, listInsights } from '../../domain/insights.js';
import { calculateChange } from '../../domain/portfolio.js';

const BITCOIN = { symbol: 'BTC-USD', class: 'crypto', sector: 'Crypto' };
const INDEX_FUND = { symbol: 'VOO', class: 'index_fund', sector: 'Broad Market' };
const NOW_MS = Date.parse('2027-01-20T15:00:00Z');

function listTexts(facts) {
  const insights = listInsights({ positions: [], interestCents: 0, nowMs: NOW_MS, ...facts });
  return insights.map((insight) => describeInsight(insight));
}

test('a withdrawal does not inflate the percentage', () => {
  const change = calculateChange([
    { valueCents: 0, netDepositCents: 0 },
    { valueCents: 1100_00, netDepositCents: 1000_00 },
    { valueCents: 110_00, netDepositCents: 10_00 },
  ]);
  assert.deepEqual(change, { changeCents: 100_00, changePct: 10 });
});

test('an empty portfolio has changed by 0%', () => {
  const empty = { valueCents: 0, netDepositCents: 0 };
  assert.deepEqual(calculateChange([empty, empty]), { changeCents: 0, changePct: 0 });
});

test('one asset held in two accounts is one concentration, named beyond its ticker', () => {
  const positions = [BITCOIN, BITCOIN, INDEX_FUND].map((asset) => ({ asset, valueCents: 100 }));
  assert.deepEqual(listTexts({ positions }), ['BTC (Coin) is 67% of your holdings']);
});

test('an index fund is no concentration', () => {
  assert.deepEqual(listTexts({ positions: [{ asset: INDEX_FUND, valueCents: 100 }] }), []);
});

test('an order under a week old is no insight', () => {
  const oldestOpenBuy = { reservedCents: 50_00, createdAt: '2027-01-14T15:00:00Z' };
  assert.deepEqual(listTexts({ oldestOpenBuy }), []);
});

test('interest gives way when there are more than three insights', () => {
  const texts = listTexts({
    positions: [{ asset: BITCOIN, valueCents: 100, meterLabel: 'sell' }],
    oldestOpenBuy: { reservedCents: 50_00, createdAt: '2027-01-01T15:00:00Z' },
    interestCents: 4_12,
  });
  assert.deepEqual(texts, [
    'BTC (Coin) is 100% of your holdings',
    'You hold BTC (Coin), which the meter rates Sell. This is not financial advice.',
    'An order from 19 days ago holds $50.00',
  ]);
});
