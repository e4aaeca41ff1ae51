// The lived-in portfolio. Floats only choose the size of an order; the server books it exactly.
import { getAvailableCents } from '../../domain/accounts.js';
import { Decimal, getValueCents } from '../../domain/decimal.js';
import { findAccount } from '../../server/accounts/accounts.js';
import { getHolding, listOpenHoldings } from '../../server/holdings/holdings.js';
import { exchangeWithPartner } from '../stack/sync.js';
import { requestTransfer, settleTransfer } from '../stack/testUsers.js';
import { HISTORY_DAY_COUNT, atStart, daysAgo } from './seedTimes.js';
import { executeOrder, getCurrentPrice, getFinalPrice, submitOrder } from './trading.js';

const TARGET_TOTAL_CENTS = 12_300_00;
// Open orders avoid the symbols that tests trade and split.
const PARTIAL_FILL_CANDIDATES = ['NKE', 'SBUX', 'BAC', 'CSCO', 'VZ', 'PFE', 'UBER', 'NFLX'];
const WATCHLIST_SYMBOLS = ['NVDA', 'TSLA', 'ETH-USD', 'QQQ'];

const roundUpTo = (value, step) => Math.ceil(value / step) * step;

function deposit(amountCents) {
  return (sandbox, { investor }) => settleTransfer(sandbox, investor, 'deposit', amountCents);
}

async function getPriceGrowth(sandbox, symbol) {
  return (await getFinalPrice(sandbox, symbol)) / getCurrentPrice(sandbox, symbol);
}

/** Sized by what it will be worth at the start, so the mix is the same for any start date. */
function buy(symbol, finalValueCents) {
  return async (sandbox, { investor }) => {
    const amountCents = roundUpTo(finalValueCents / (await getPriceGrowth(sandbox, symbol)), 25_00);
    const shortfallCents =
      amountCents - getAvailableCents(findAccount(sandbox.context, investor.accountId));
    if (shortfallCents > 0) {
      await settleTransfer(sandbox, investor, 'deposit', roundUpTo(shortfallCents, 250_00));
    }
    await executeOrder(sandbox, investor, { symbol, side: 'buy', type: 'market', amountCents });
  };
}

/** A limit order, which is accepted even if the clock starts while the market is closed. */
function sell(symbol, heldFraction) {
  return (sandbox, { investor }) => {
    const holding = getHolding(sandbox.context, { accountId: investor.accountId, symbol });
    const quantity = Decimal(holding.quantity).times(heldFraction).prec(2).toString();
    const limitPrice = Decimal(getCurrentPrice(sandbox, symbol)).round(2).toString();
    return executeOrder(sandbox, investor, {
      symbol,
      side: 'sell',
      type: 'limit',
      quantity,
      limitPrice,
    });
  };
}

function payDividend(symbol, amountPerShare) {
  return async (sandbox) => {
    await sandbox.partner.payDividend({ symbol, amountPerShare });
    await exchangeWithPartner(sandbox);
  };
}

/** A limit buy at no more than `finalPriceRatio` of the final price, so that it stays open. */
async function buildRestingBuy(sandbox, symbol, quantity, finalPriceRatio) {
  const highestPrice = (await getFinalPrice(sandbox, symbol)) * finalPriceRatio;
  const limitPrice = Math.min(getCurrentPrice(sandbox, symbol), highestPrice).toFixed(2);
  return { symbol, side: 'buy', type: 'limit', quantity, limitPrice };
}

async function placeOldOrder(sandbox, { investor }) {
  await submitOrder(sandbox, investor, await buildRestingBuy(sandbox, 'DIS', '2', 0.75));
}

async function placePartlyFilledOrder(sandbox, { investor }) {
  const growths = await Promise.all(
    PARTIAL_FILL_CANDIDATES.map((symbol) => getPriceGrowth(sandbox, symbol)),
  );
  const symbol = PARTIAL_FILL_CANDIDATES[growths.indexOf(Math.max(...growths))];
  const terms = await buildRestingBuy(sandbox, symbol, '5', 0.97);
  await executeOrder(sandbox, investor, terms, { quantity: '2', price: terms.limitPrice });
}

async function depositUpToTarget(sandbox, { investor }) {
  let totalCents = findAccount(sandbox.context, investor.accountId).cashCents;
  for (const { symbol, quantity } of listOpenHoldings(sandbox.context, investor.accountId)) {
    totalCents += getValueCents(quantity, await getFinalPrice(sandbox, symbol));
  }
  const amountCents = roundUpTo(TARGET_TOTAL_CENTS - totalCents, 50_00);
  if (amountCents > 0) await settleTransfer(sandbox, investor, 'deposit', amountCents);
}

function requestWithdrawal(sandbox, { investor }) {
  return requestTransfer(sandbox, investor, 'withdrawal', 150_00);
}

function addWatchlistEntries({ context: { db } }, { investor }) {
  return db.write(() => {
    for (const symbol of WATCHLIST_SYMBOLS) {
      db.run('INSERT INTO watchlist_entries VALUES (?, ?)', investor.userId, symbol);
    }
  });
}

export const PORTFOLIO_STEPS = [
  { when: daysAgo(HISTORY_DAY_COUNT), run: deposit(3000_00) },
  { when: daysAgo(420), run: buy('VOO', 1500_00) },
  { when: daysAgo(401), run: buy('AAPL', 2300_00) },
  { when: daysAgo(366), run: buy('KO', 600_00) },
  { when: daysAgo(331), run: buy('NVDA', 2700_00) },
  { when: daysAgo(284), run: buy('BTC-USD', 800_00) },
  { when: daysAgo(240), run: buy('MSFT', 1700_00) },
  { when: daysAgo(205), run: payDividend('KO', '0.51') },
  { when: daysAgo(188), run: sell('KO', '0.5') },
  { when: daysAgo(163), run: buy('IBIT', 550_00) },
  { when: daysAgo(131), run: buy('SHIB-USD', 100_00) },
  { when: daysAgo(104), run: sell('NVDA', '0.2') },
  { when: daysAgo(96), run: buy('VOO', 700_00) },
  { when: daysAgo(68), run: deposit(500_00) },
  { when: daysAgo(68), run: placeOldOrder },
  { when: daysAgo(54), run: payDividend('AAPL', '0.26') },
  { when: daysAgo(41), run: buy('AAPL', 600_00) },
  { when: daysAgo(19), run: depositUpToTarget },
  { when: daysAgo(12), run: placePartlyFilledOrder },
  { when: atStart, run: requestWithdrawal },
  { when: atStart, run: sell('AAPL', '0.09') },
  { when: atStart, run: addWatchlistEntries },
];
