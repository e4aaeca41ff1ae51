import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getSettlementDate, isStockMarketOpen, isTradingDay } from '../../domain/calendar.js';
import { addDays, parseDate } from '../../domain/time.js';

function listClosedWeekdays(year) {
  return Array.from({ length: 366 }, (_, index) => addDays(`${year}-01-01`, index))
    .filter((date) => date.startsWith(year) && parseDate(date).weekday <= 5 && !isTradingDay(date))
    .map((date) => parseDate(date).toFormat('MMM d'));
}

describe('market holidays', () => {
  for (const [year, expected] of Object.entries({
    2025: 'Jan 1, Jan 9, Jan 20, Feb 17, Apr 18, May 26, Jun 19, Jul 4, Sep 1, Nov 27, Dec 25',
    2026: 'Jan 1, Jan 19, Feb 16, Apr 3, May 25, Jun 19, Jul 3, Sep 7, Nov 26, Dec 25',
    2027: 'Jan 1, Jan 18, Feb 15, Mar 26, May 31, Jun 18, Jul 5, Sep 6, Nov 25, Dec 24',
    2028: 'Jan 17, Feb 21, Apr 14, May 29, Jun 19, Jul 4, Sep 4, Nov 23, Dec 25',
  })) {
    it(`are right for ${year}`, () => assert.equal(listClosedWeekdays(year).join(', '), expected));
  }
});

describe('the stock market', () => {
  for (const [description, time, isOpen] of [
    ['just before 09:30', '2027-01-07T14:29:59.999Z', false],
    ['at 09:30', '2027-01-07T14:30:00Z', true],
    ['just before 16:00', '2027-01-07T20:59:59.999Z', true],
    ['at 16:00', '2027-01-07T21:00:00Z', false],
    ['on a Saturday', '2027-01-09T16:00:00Z', false],
    ['at 09:30 once daylight time has begun', '2027-03-15T13:30:00Z', true],
    ['just before 13:00 on the day after Thanksgiving', '2027-11-26T17:59:59Z', true],
    ['at 13:00 on the day after Thanksgiving', '2027-11-26T18:00:00Z', false],
    ['at 13:00 on Christmas Eve', '2026-12-24T18:00:00Z', false],
    ['at 13:00 on July 3', '2028-07-03T17:00:00Z', false],
  ]) {
    it(`is ${isOpen ? 'open' : 'closed'} ${description}`, () => {
      assert.equal(isStockMarketOpen(Date.parse(time)), isOpen);
    });
  }
});

describe('a sale settles', () => {
  for (const [description, tradeDate, expected] of [
    ['on the next weekday', '2027-02-02', '2027-02-03'],
    ['after a weekend and a Monday holiday', '2027-01-15', '2027-01-19'],
    ['after Good Friday, when only banks are open', '2026-04-02', '2026-04-06'],
    ['after Columbus Day, when only the market is open', '2026-10-09', '2026-10-13'],
    ['after Veterans Day', '2026-11-10', '2026-11-12'],
    ["on December 31 when New Year's Day is a Saturday", '2027-12-30', '2027-12-31'],
  ]) {
    it(description, () => assert.equal(getSettlementDate(tradeDate), expected));
  }
});
