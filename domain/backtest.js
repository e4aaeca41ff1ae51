// A backtest is a statistic and moves no money, so it uses floats.

export const STARTING_DOLLARS = 10_000;
const SLIPPAGE_RATE = 0.001;
const MONTHLY_FEE_MULTIPLIER = 0.9995;

function isLastBarOfMonth(dates, index) {
  return index + 1 < dates.length && dates[index].slice(0, 7) !== dates[index + 1].slice(0, 7);
}

/**
 * Trades the whole balance at each open, on the side that `getSignal(index)` gives. Returns the
 * dollar `values` at each close, and the `trades` as { date, side, price, value }.
 */
function simulateTrading({ dates, opens, closes }, getSignal) {
  const values = new Float64Array(dates.length);
  const trades = [];
  let cash = STARTING_DOLLARS;
  let units = 0;

  for (const [index, date] of dates.entries()) {
    const side = getSignal(index);
    if (side === 'buy' && units === 0) {
      const price = opens[index] * (1 + SLIPPAGE_RATE);
      trades.push({ date, side, price, value: cash });
      units = cash / price;
      cash = 0;
    } else if (side === 'sell' && units > 0) {
      const price = opens[index] * (1 - SLIPPAGE_RATE);
      cash = units * price;
      units = 0;
      trades.push({ date, side, price, value: cash });
    }
    if (isLastBarOfMonth(dates, index)) {
      cash *= MONTHLY_FEE_MULTIPLIER;
      units *= MONTHLY_FEE_MULTIPLIER;
    }
    values[index] = cash + units * closes[index];
  }
  return { values, trades };
}

/** Follows `labels`, one for each close, at the next open. */
export function simulateLabelStrategy(series, labels) {
  return simulateTrading(series, (index) => labels[index - 1]);
}

export function simulateBuyAndHold(series) {
  return simulateTrading(series, () => 'buy');
}
