// NYSE and Federal Reserve holidays, derived from their rules so that no table runs out.
import { DateTime } from 'luxon';
import { memoize } from './memoize.js';

const MONDAY = 1;
const THURSDAY = 4;
const SATURDAY = 6;
const SUNDAY = 7;

// Closures announced outside the yearly schedule, such as a national day of mourning.
const UNSCHEDULED_MARKET_CLOSURES = ['2025-01-09'];

function findWeekdayFrom(startDate, weekday) {
  return startDate.plus({ days: (weekday - startDate.weekday + 7) % 7 });
}

// Gauss's Easter algorithm, with the constants for 1900 to 2099.
function getGoodFriday(year) {
  const lunarCycleYear = year % 19;
  const fullMoonOffset = (19 * lunarCycleYear + 24) % 30;
  const isShifted = fullMoonOffset === 29 || (fullMoonOffset === 28 && lunarCycleYear > 10);
  const fullMoon = DateTime.utc(year, 3, 21).plus({ days: fullMoonOffset - (isShifted ? 1 : 0) });
  return findWeekdayFrom(fullMoon.plus({ days: 1 }), SUNDAY).minus({ days: 2 });
}

function moveSundayToMonday(day) {
  return day.weekday === SUNDAY ? day.plus({ days: 1 }) : day;
}

function moveToNearestWeekday(day) {
  return day.weekday === SATURDAY ? day.minus({ days: 1 }) : moveSundayToMonday(day);
}

function toDateSet(days) {
  return new Set(days.map((day) => day.toISODate()));
}

/** Returns the sets of dates { marketClosed, marketClosesEarly, banksClosed } for `year`. */
export const getHolidays = memoize((year) => {
  const getDay = (month, day) => DateTime.utc(year, month, day);
  const newYearsDay = moveSundayToMonday(getDay(1, 1));
  const martinLutherKingDay = findWeekdayFrom(getDay(1, 15), MONDAY);
  const presidentsDay = findWeekdayFrom(getDay(2, 15), MONDAY);
  const memorialDay = findWeekdayFrom(getDay(5, 25), MONDAY);
  const laborDay = findWeekdayFrom(getDay(9, 1), MONDAY);
  const columbusDay = findWeekdayFrom(getDay(10, 8), MONDAY);
  const veteransDay = getDay(11, 11);
  const thanksgiving = findWeekdayFrom(getDay(11, 22), THURSDAY);
  const sharedHolidays = [
    newYearsDay,
    martinLutherKingDay,
    presidentsDay,
    memorialDay,
    getDay(6, 19),
    getDay(7, 4),
    laborDay,
    thanksgiving,
    getDay(12, 25),
  ];
  const marketHolidays = [...sharedHolidays, getGoodFriday(year)]
    .map(moveToNearestWeekday)
    // The market stays open on December 31 when New Year's Day is a Saturday.
    .filter((day) => day.year === year);
  return {
    marketClosed: new Set([...toDateSet(marketHolidays), ...UNSCHEDULED_MARKET_CLOSURES]),
    marketClosesEarly: toDateSet([getDay(7, 3), thanksgiving.plus({ days: 1 }), getDay(12, 24)]),
    banksClosed: toDateSet([...sharedHolidays, columbusDay, veteransDay].map(moveSundayToMonday)),
  };
});
