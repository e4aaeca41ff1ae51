import { formatCents } from './formatNumber.js';
import { getNewYorkDate, getNewYorkYear, getYear } from './time.js';

const CATCH_UP_AGE = 50;
const PRIOR_YEAR_DEADLINE = '04-15';

/** Contribution limits by tax year. The server's IRA_LIMITS setting adds to and overrides them. */
export const DEFAULT_IRA_LIMITS = {
  2025: { standardCents: 7_000_00, age50Cents: 8_000_00 },
  2026: { standardCents: 7_500_00, age50Cents: 8_600_00 },
  2027: { standardCents: 7_500_00, age50Cents: 8_600_00 },
};

/** Age is the age on December 31 of the tax year. A year without an entry uses the latest. */
export function getContributionLimitCents({ limits, taxYear, dob }) {
  const years = Object.keys(limits).map(Number);
  const earlierYears = years.filter((year) => year <= taxYear);
  const limit = limits[earlierYears.length > 0 ? Math.max(...earlierYears) : Math.min(...years)];
  const age = taxYear - getYear(dob);
  return age >= CATCH_UP_AGE ? limit.age50Cents : limit.standardCents;
}

/** The tax years that a contribution may name now, the current one first. */
export function listOpenTaxYears(nowMs) {
  const year = getNewYorkYear(nowMs);
  return getNewYorkDate(nowMs) <= `${year}-${PRIOR_YEAR_DEADLINE}` ? [year, year - 1] : [year];
}

export function checkTaxYear(taxYear, nowMs) {
  const openTaxYears = listOpenTaxYears(nowMs);
  if (openTaxYears.includes(taxYear)) return null;
  const message = `You can contribute for ${openTaxYears.join(' or ')} only.`;
  return { code: 'tax_year_closed', message, field: 'taxYear' };
}

export function checkContributionRoom(amountCents, { taxYear, roomCents }) {
  if (amountCents <= roomCents) return null;
  const message = `That is over your ${taxYear} IRA limit. You have ${formatCents(roomCents)} of room left, counting Truepenny contributions only.`;
  return { code: 'ira_limit_exceeded', message, field: 'amountCents' };
}
