import { getValueCents } from '../../domain/decimal.js';
import { sumBy, sumValueCents } from '../../domain/portfolio.js';
import { toIsoTime } from '../../domain/time.js';
import { getBalancesBefore } from '../cash/cashHistory.js';
import { getStartOfTodayMs } from '../history/barDates.js';
import { listPositionsBefore } from '../holdings/holdingHistory.js';
import { getHolding } from '../holdings/holdings.js';
import { findQuote } from '../market/quotes.js';

const MAX_ISO_TIME = '9999-12-31T23:59:59.999Z';

function valuePosition(context, position, price) {
  const valueCents = price
    ? getValueCents(position.quantity, price)
    : getHolding(context, position).costBasisCents;
  return { ...position, valueCents };
}

/**
 * Values `accounts` as they stood just before `isoTime`. `findPrice(symbol)` is in today's split
 * units. Returns { valueCents, netDepositCents, netCashCents, positions }.
 */
export function valuePortfolio(context, accounts, isoTime, findPrice) {
  const balances = accounts.map(({ id }) => getBalancesBefore(context, id, isoTime));
  const positions = accounts.flatMap(({ id: accountId }) =>
    listPositionsBefore(context, accountId, isoTime).map((position) =>
      valuePosition(context, { accountId, ...position }, findPrice(position.symbol)),
    ),
  );
  const netCashCents = sumBy(balances, ({ cashCents, debtCents }) => cashCents - debtCents);
  return {
    valueCents: netCashCents + sumValueCents(positions),
    netDepositCents: sumBy(balances, ({ netDepositCents }) => netDepositCents),
    netCashCents,
    positions,
  };
}

// Reads the history rather than holdings, whose unit lags the quote's while a split is pending.
export function valuePortfolioNow(context, accounts) {
  const findPrice = (symbol) => findQuote(context, symbol)?.price;
  return valuePortfolio(context, accounts, MAX_ISO_TIME, findPrice);
}

export function getDayStartAt(context) {
  return toIsoTime(getStartOfTodayMs(context));
}

/** The price at the last midnight. A quote from before it has not moved today. */
export function findDayStartPrice(context, symbol) {
  const quote = findQuote(context, symbol);
  if (!quote) return null;
  return quote.asOf >= getDayStartAt(context) ? quote.previousClose : quote.price;
}

export function serializeValuation(at, { valueCents, netDepositCents }) {
  return { at, valueCents, netDepositCents };
}
