import { parseEpochDay } from './marketTime.js';
import { createRandomWalk } from './noise.js';

const LONGEST_NOISE_PERIOD_DAYS = 150;
const BULL_VARIANCE_RATE = 1;
const BEAR_VARIANCE_RATE = 3;

// Rough peaks and troughs. The span between two of them is one bull or bear regime.
const STOCK_TURNING_POINTS = [
  ['1999-01-01', 1200],
  ['2000-04-01', 1500],
  ['2002-10-01', 800],
  ['2007-10-01', 1550],
  ['2009-03-01', 700],
  ['2011-05-01', 1350],
  ['2011-10-01', 1100],
  ['2018-10-01', 2900],
  ['2018-12-24', 2400],
  ['2020-02-20', 3400],
  ['2020-03-23', 2300],
  ['2022-01-01', 4800],
  ['2022-10-01', 3600],
  ['2027-01-01', 7500],
  ['2100-01-01', 1_000_000],
];

const BITCOIN_TURNING_POINTS = [
  ['2014-01-01', 800],
  ['2015-02-01', 220],
  ['2017-12-15', 18_000],
  ['2018-12-15', 3300],
  ['2021-11-10', 66_000],
  ['2022-11-20', 16_000],
  ['2025-01-01', 75_000],
  ['2100-01-01', 100_000_000],
];

function buildRegimes(turningPoints) {
  return turningPoints.slice(1).map(([endDate, endLevel], index) => {
    const [startDate, startLevel] = turningPoints[index];
    const startDay = parseEpochDay(startDate);
    const dailyDrift = Math.log(endLevel / startLevel) / (parseEpochDay(endDate) - startDay);
    return { startDay, dailyDrift, startLogLevel: Math.log(startLevel) };
  });
}

/** Trading days since 1970, holidays aside. The night before a session counts as a fifth of it. */
export function getWeekdayTime({ day, fraction }) {
  const daysSinceMonday = day + 3;
  const weekdayCount = Math.floor(daysSinceMonday / 7) * 5 + Math.min(daysSinceMonday % 7, 5);
  return weekdayCount + 0.2 + 0.8 * fraction;
}

export function getCalendarTime({ day, fraction }) {
  return day + fraction;
}

/** Returns the factor's log level as a function of market time. */
function createFactor({ name, turningPoints, dailyVolatility, getTime }) {
  const walk = createRandomWalk(name, LONGEST_NOISE_PERIOD_DAYS);
  const regimes = buildRegimes(turningPoints);
  // The walk's own time runs faster in a bear regime, which makes it more volatile.
  const getWalkTime = ({ startWalkTime, startTime, dailyDrift }, time) =>
    startWalkTime + (time - startTime) * (dailyDrift < 0 ? BEAR_VARIANCE_RATE : BULL_VARIANCE_RATE);
  for (const [index, regime] of regimes.entries()) {
    regime.startTime = getTime({ day: regime.startDay, fraction: 0 });
    regime.startWalkTime = index === 0 ? 0 : getWalkTime(regimes[index - 1], regime.startTime);
  }

  return (marketTime) => {
    const regime = regimes.findLast(({ startDay }) => startDay <= marketTime.day) ?? regimes[0];
    const trend = regime.dailyDrift * (getCalendarTime(marketTime) - regime.startDay);
    const noise = dailyVolatility * walk(getWalkTime(regime, getTime(marketTime)));
    return regime.startLogLevel + trend + noise;
  };
}

export const STOCK_DAILY_VOLATILITY = 0.0085;
export const BITCOIN_DAILY_VOLATILITY = 0.024;

export const getStockFactor = createFactor({
  name: 'stock market',
  turningPoints: STOCK_TURNING_POINTS,
  dailyVolatility: STOCK_DAILY_VOLATILITY,
  getTime: getWeekdayTime,
});

export const getBitcoinFactor = createFactor({
  name: 'bitcoin',
  turningPoints: BITCOIN_TURNING_POINTS,
  dailyVolatility: BITCOIN_DAILY_VOLATILITY,
  getTime: getCalendarTime,
});
