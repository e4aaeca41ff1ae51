import { Decimal, roundToCents } from './decimal.js';
import { COIN_OR_FUND_PROTECTION } from './disclosures.js';
import { formatCents, formatPercent } from './formatNumber.js';

export const BITCOIN_SYMBOL = 'BTC-USD';
const EXAMPLE_DOLLARS = 1000;

export function hasBitcoinComparison(asset) {
  return asset.symbol === BITCOIN_SYMBOL || asset.class === 'crypto_etf';
}

function describeFundFee({ fundFeePct }) {
  if (fundFeePct === null) return "See the fund's prospectus";
  const feeCents = roundToCents(Decimal(EXAMPLE_DOLLARS).times(fundFeePct).div(100));
  return `${formatCents(feeCents)} (${formatPercent(fundFeePct)})`;
}

/** The rows of the "Coin or ETF?" card, for Bitcoin against the Bitcoin ETF `fund`. */
export function compareCoinWithFund(fund, { isSipcMember = false } = {}) {
  const { withSipc, withoutSipc } = COIN_OR_FUND_PROTECTION;
  return [
    {
      topic: 'Trading hours',
      coin: 'All hours, every day',
      fund: 'Market days, 9:30 AM to 4:00 PM ET',
    },
    { topic: 'Yearly fund fee on $1,000', coin: 'None', fund: describeFundFee(fund) },
    { topic: 'Withdraw after a sale', coin: 'At once', fund: 'The next business day' },
    { topic: 'Protection', ...(isSipcMember ? withSipc : withoutSipc) },
  ];
}
