import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { previewOrder } from '../../domain/orderPreview.js';
import { orderRequestSchema } from '../../domain/orderRequest.js';
import {
  BITCOIN_ETF,
  STOCK,
  TOKEN,
  WHOLE_SHARE_STOCK,
  createMarket,
} from '../support/orderFixtures.js';

const SATURDAY = '2027-01-09T12:00:00-05:00';

/** A buy unless `fields` says otherwise, and a market order unless it has a limitPrice. */
function getPreview(fields, marketOptions) {
  const type = fields.limitPrice ? 'limit' : 'market';
  const request = orderRequestSchema.parse({
    accountId: 'a',
    symbol: 'S',
    side: 'buy',
    type,
    ...fields,
  });
  return previewOrder({ ...createMarket(marketOptions), request });
}

describe("an order's terms", () => {
  // prettier-ignore
  const cases = [
    ['a limit buy holds quantity × limit', { quantity: '2', limitPrice: '30' }, {}, 'reservedCents', 60_00],
    ['a hold rounds up', { quantity: '0.5', limitPrice: '10.01' }, {}, 'reservedCents', 5_01],
    ['a market buy of a security holds 5% more', { quantity: '3' }, {}, 'reservedCents', 94_50],
    ['a market buy of a token holds 1% more', { quantity: '3' }, { asset: TOKEN }, 'reservedCents', 90_90],
    ['a buy by dollars holds its amount', { amountCents: 25_00 }, {}, 'reservedCents', 25_00],
    ['a buy by dollars has a cap', { amountCents: 25_00 }, {}, 'capPrice', '31.5'],
    ['a market sell has a floor 5% under', { side: 'sell', quantity: '1' }, {}, 'capPrice', '28.5'],
    ['dollars buy a rounded-down quantity', { amountCents: 25_00 }, { price: '2259.59' }, 'estimatedQuantity', '0.01106395'],
    ['a sell by dollars becomes a quantity', { side: 'sell', amountCents: 20_00 }, {}, 'quantity', '0.66666666'],
    ['a sell limit under the price would fill at once', { side: 'sell', quantity: '1', limitPrice: '25' }, {}, 'isMarketableLimit', true],
    ['a market order lasts 2 minutes', { quantity: '1' }, {}, 'expiresAt', '2027-01-07T15:02:00.000Z'],
    ['a limit order lasts 90 days', { quantity: '1', limitPrice: '30' }, {}, 'expiresAt', '2027-04-07T15:00:00.000Z'],
    ["a token's day order lasts until midnight", { quantity: '1', limitPrice: '30', timeInForce: 'day' }, { asset: TOKEN }, 'expiresAt', '2027-01-08T05:00:00.000Z'],
    ['a weekend order starts on Monday', { quantity: '1', limitPrice: '30' }, { now: SATURDAY }, 'startsAt', '2027-01-11T14:30:00.000Z'],
  ];
  for (const [description, fields, marketOptions, termName, expected] of cases) {
    it(description, () =>
      assert.equal(getPreview(fields, marketOptions).terms[termName], expected),
    );
  }
});

describe('the order check', () => {
  // prettier-ignore
  const cases = [
    ['all available cash', { amountCents: 100_00 }, {}],
    ['a cent more than is available', { amountCents: 100_01 }, {}, 'insufficient_cash'],
    ['a collar that does not fit', { quantity: '3' }, { cashAvailableCents: 94_49 }, 'collar_exceeds_cash'],
    ['$5', { amountCents: 5_00 }, {}],
    ['$4.99', { amountCents: 4_99 }, {}, 'below_minimum'],
    ['a buy that reaches $5 only with its collar', { quantity: '1' }, { price: '4.99' }, 'below_minimum'],
    ['a buy that reaches $5 only by rounding', { quantity: '0.5', limitPrice: '9.99' }, {}, 'below_minimum'],
    ['a buy while in debt', { amountCents: 5_00 }, { debtCents: 1 }, 'debt_outstanding'],
    ['a sell while in debt', { side: 'sell', quantity: '1' }, { debtCents: 1 }],
    ['a sell of dust', { side: 'sell', quantity: '0.00000001' }, {}],
    ['a sell of more than is sellable', { side: 'sell', quantity: '10.00000001' }, {}, 'exceeds_holdings'],
    ['a quantity whose cost overflows', { quantity: '999999999999999999', limitPrice: '30' }, {}, 'above_maximum'],
    ['a limit price whose cents overflow', { side: 'sell', quantity: '0.00000001', limitPrice: '99999999999999999' }, {}, 'above_maximum'],
    ['half a cent at $1 or more', { quantity: '6', limitPrice: '1.005' }, {}, 'invalid_tick'],
    ['a hundredth of a cent under $1', { quantity: '6', limitPrice: '0.9995' }, {}],
    ["a price finer than a token's tick", { amountCents: 5_00, limitPrice: '0.000012345' }, { asset: TOKEN }, 'invalid_tick'],
    ['part of a whole share', { quantity: '1.5' }, { asset: WHOLE_SHARE_STOCK }, 'whole_shares_only'],
    ['whole shares by dollars', { amountCents: 30_00 }, { asset: WHOLE_SHARE_STOCK }, 'whole_shares_only'],
    ['selling all of a fraction left by a split', { side: 'sell', quantity: '0.5' }, { asset: WHOLE_SHARE_STOCK, sellableQuantity: '0.5' }],
    ['a quote 15 minutes old', { quantity: '1' }, { asOf: '2027-01-07T14:45:00Z' }],
    ['a quote over 15 minutes old', { quantity: '1' }, { asset: TOKEN, asOf: '2027-01-07T14:44:59Z' }, 'stale_quote'],
    ['a market order without a quote', { quantity: '1' }, { price: null }, 'stale_quote'],
    ['a Bitcoin ETF market order on Saturday', { quantity: '1' }, { asset: BITCOIN_ETF, now: SATURDAY }, 'market_closed'],
    ['a token market order on Saturday', { quantity: '1' }, { asset: TOKEN, now: SATURDAY }],
    ['a delisted asset', { quantity: '1' }, { asset: { ...STOCK, tradable: false } }, 'not_tradable'],
    ['an account that is still opening', { quantity: '1' }, { status: 'opening' }, 'account_not_active'],
  ];
  for (const [description, fields, marketOptions, expectedCode] of cases) {
    it(`${expectedCode ? 'refuses' : 'accepts'} ${description}`, () => {
      assert.equal(getPreview(fields, marketOptions).refusal?.code, expectedCode);
    });
  }
});
