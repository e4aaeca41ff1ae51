import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createPartner } from '../../dev/partner/createPartner.js';
import { MAGIC_INPUTS } from '../../dev/partner/magicInputs.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/time.js';
import { assetListSchema, dailyBarsSchema } from '../../server/partner/schemas.js';

const THURSDAY_MORNING_MS = Date.parse('2027-01-07T10:00:00-05:00');

function createTestPartner(options) {
  let nowMs = THURSDAY_MORNING_MS;
  const { contract, controls } = createPartner({
    clock: { now: () => nowMs },
    symbols: ['INTC'],
    ...options,
  });
  contract.sendCommands([{ type: 'account.open', accountId: 'account' }]);
  return {
    ...contract,
    ...controls,
    advanceClock(durationMs) {
      nowMs += durationMs;
      controls.runDueWork();
    },
  };
}

const LIMIT_BUY = {
  type: 'order.place',
  orderId: 'order',
  accountId: 'account',
  symbol: 'INTC',
  side: 'buy',
  orderType: 'limit',
  quantity: '1',
  amountCents: null,
  capPrice: '20',
  expiresAt: '2027-04-01T00:00:00Z',
  splitCount: 0,
};

describe('sandbox partner', () => {
  it('lists every class of asset, on one page of the API', () => {
    const { assets } = assetListSchema.parse(createTestPartner({ symbols: null }).listAssets());
    const minimumCounts = { stock: 60, etf: 15, index_fund: 3, crypto_etf: 10, crypto: 55 };
    for (const [assetClass, minimumCount] of Object.entries(minimumCounts)) {
      assert.ok(
        assets.filter((asset) => asset.class === assetClass).length >= minimumCount,
        assetClass,
      );
    }
    assert.ok(assets.length < 200);
  });

  it('keeps past bars unchanged when the price and the clock move', () => {
    const partner = createTestPartner({ isManual: false });
    const { bars } = dailyBarsSchema.parse(partner.listDailyBars('INTC'));
    partner.publishQuote({ symbol: 'INTC', price: '99' });
    partner.advanceClock(30 * DAY_MS);
    assert.equal(bars[0].date, '2000-01-03');
    assert.deepEqual(partner.listDailyBars('INTC').bars.slice(0, bars.length), bars);
  });

  it('moves a Bitcoin ETF with Bitcoin', () => {
    const partner = createTestPartner({ isManual: false, symbols: ['BTC-USD', 'IBIT'] });
    const getPriceRatio = () => {
      const [coin, fund] = partner.listQuotes().quotes;
      return coin.price / fund.price;
    };
    const initialRatio = getPriceRatio();
    partner.advanceClock(35 * DAY_MS);
    assert.ok(Math.abs(getPriceRatio() / initialRatio - 1) < 0.001);
  });

  it("takes a day's last published quote as its close in manual mode", () => {
    const partner = createTestPartner();
    partner.advanceClock(8 * HOUR_MS);
    partner.publishQuote({ symbol: 'INTC', price: '33.3' });
    partner.advanceClock(2 * DAY_MS);
    const { bars } = partner.listDailyBars('INTC', { from: '2027-01-07' });
    assert.deepEqual(
      bars.map(({ close }) => close),
      ['33.3', '33.3'],
    );
  });

  it('scales history exactly on a split', () => {
    const partner = createTestPartner();
    const getClose = () => partner.listDailyBars('INTC', { from: '2027-01-06' }).bars[0].close;
    const closeCents = Math.round(getClose() * 100);
    partner.splitAsset({ symbol: 'INTC', ratio: '0.01' });
    assert.equal(getClose(), String(closeCents));
  });

  it('scales a published quote in the bar of its day on a split', () => {
    const partner = createTestPartner();
    partner.publishQuote({ symbol: 'INTC', price: '1190' });
    partner.splitAsset({ symbol: 'INTC', ratio: '10' });
    partner.advanceClock(DAY_MS);
    const [{ high, close }] = partner.listDailyBars('INTC', { from: '2027-01-07' }).bars;
    assert.deepEqual({ high, close }, { high: '119', close: '119' });
  });

  it('ignores a repeated command', () => {
    const partner = createTestPartner();
    const journal = {
      type: 'journal.post',
      journalId: 'journal',
      accountId: 'account',
      amountCents: 12,
    };
    partner.sendCommands([journal, LIMIT_BUY, journal, LIMIT_BUY]);
    assert.deepEqual(partner.getSnapshot().accounts, [
      { accountId: 'account', cashCents: 12, positions: [], openOrderIds: ['order'] },
    ]);
  });

  for (const [situation, isManual, elapsedMs, expectedOutcome] of [
    ['fills in live mode', false, SECOND_MS, 'filled'],
    ['stays open while the market is closed', false, 8 * HOUR_MS, null],
    ['stays open in manual mode', true, SECOND_MS, null],
  ]) {
    it(`a limit order that the price has reached ${situation}`, () => {
      const partner = createTestPartner({ isManual });
      partner.sendCommands([LIMIT_BUY]);
      partner.publishQuote({ symbol: 'INTC', price: '15' });
      partner.advanceClock(elapsedMs);
      assert.equal(partner.listOrders()[0].outcome, expectedOutcome);
    });
  }

  it('refuses the magic inputs', () => {
    const partner = createTestPartner();
    const accountNumber = MAGIC_INPUTS.failedBankAccountNumber;
    assert.equal(
      partner.submitCustomer('customer', { ssn: MAGIC_INPUTS.rejectedSsn }).status,
      'rejected',
    );
    assert.equal(partner.linkBank('link', { accountNumber }).status, 'failed');
  });
});
