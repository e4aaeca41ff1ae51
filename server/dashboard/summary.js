import { getAvailableCents } from '../../domain/accounts.js';
import { describeInsight, listInsights } from '../../domain/insights.js';
import { calculateChange, getGainCents, sumBy } from '../../domain/portfolio.js';
import { calculateInterestCents, calculateMatchCents } from '../../domain/rates.js';
import { getNewYorkPeriod } from '../../domain/time.js';
import { listUserAccounts } from '../accounts/accounts.js';
import { sumEndOfDayCashCents } from '../cash/cashHistory.js';
import { findAsset } from '../market/assets.js';
import {
  findDayStartPrice,
  getDayStartAt,
  serializeValuation,
  valuePortfolio,
  valuePortfolioNow,
} from './valuation.js';

function getAccruedInterestCents(context, accountId) {
  const period = getNewYorkPeriod(context.clock.now());
  return calculateInterestCents(sumEndOfDayCashCents(context, accountId, period));
}

function findOldestOpenBuy({ db }, userId) {
  return db.get(
    `SELECT id, reservedCents, createdAt FROM orders
     WHERE userId = ? AND (closedAt IS NULL) = 1 AND reservedCents > 0 ORDER BY id LIMIT 1`,
    userId,
  );
}

function findMeterLabel({ db }, symbol) {
  return db.get('SELECT label FROM meter_scores WHERE symbol = ?', symbol)?.label;
}

function listUserInsights(context, userId, positions, interestCents) {
  const insights = listInsights({
    positions: positions.map(({ symbol, valueCents }) => ({
      asset: findAsset(context, symbol),
      valueCents,
      meterLabel: findMeterLabel(context, symbol),
    })),
    oldestOpenBuy: findOldestOpenBuy(context, userId),
    interestCents,
    nowMs: context.clock.now(),
  });
  return insights.map((insight) => ({ ...insight, text: describeInsight(insight) }));
}

export function getDashboardSummary(context, userId) {
  const accounts = listUserAccounts(context, userId);
  const current = valuePortfolioNow(context, accounts);
  const dayStartAt = getDayStartAt(context);
  const dayStart = valuePortfolio(context, accounts, dayStartAt, (symbol) =>
    findDayStartPrice(context, symbol),
  );
  const interestCentsByAccount = Object.fromEntries(
    accounts.map(({ id }) => [id, getAccruedInterestCents(context, id)]),
  );
  const interestThisMonthCents = sumBy(accounts, ({ id }) => interestCentsByAccount[id]);

  return {
    totalValueCents: current.valueCents,
    todayChangeCents: calculateChange([dayStart, current]).changeCents,
    cashAvailableCents: sumBy(accounts, getAvailableCents),
    interestThisMonthCents,
    interestCentsByAccount,
    matchEstimateCents: calculateMatchCents(current.valueCents),
    insights: listUserInsights(context, userId, current.positions, interestThisMonthCents),
    // Until something is bought or earned, every chart would be a flat line.
    hasHistory: current.positions.length > 0 || getGainCents(current) !== 0,
    // The app revalues these on each price tick. They come from one read, so no fill is half seen.
    positions: current.positions,
    netCashCents: current.netCashCents,
    netDepositCents: current.netDepositCents,
    dayStart: serializeValuation(dayStartAt, dayStart),
  };
}
