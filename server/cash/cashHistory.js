import { getEndOfDayMs } from '../../domain/calendar.js';
import { memoize } from '../../domain/memoize.js';
import { addDays, parseDate, toIsoTime } from '../../domain/time.js';
import { getNowIso } from '../clock.js';

// An empty createdAt sorts before every time.
const OPENING_ENTRY = { cashCents: 0, debtCents: 0, netDepositCents: 0, createdAt: '' };

function findLastEntryBefore({ db }, accountId, isoTime) {
  const entry = db.get(
    `SELECT cashAfterCents AS cashCents, debtAfterCents AS debtCents,
       netDepositAfterCents AS netDepositCents, createdAt
     FROM ledger_entries WHERE accountId = ? AND createdAt < ?
     ORDER BY createdAt DESC, id DESC LIMIT 1`,
    accountId,
    isoTime,
  );
  return entry ?? OPENING_ENTRY;
}

/** Returns { cashCents, debtCents, netDepositCents } after the last entry strictly before `isoTime`. */
export function getBalancesBefore(context, accountId, isoTime) {
  const { createdAt, ...balances } = findLastEntryBefore(context, accountId, isoTime);
  return balances;
}

const listDayEndsNewestFirst = memoize((period) =>
  Array.from({ length: parseDate(period).daysInMonth }, (_, dayIndex) =>
    toIsoTime(getEndOfDayMs(addDays(`${period}-01`, dayIndex))),
  ).reverse(),
);

/** The sum of end-of-day cash, held cash included, over the finished days of `period`. */
export function sumEndOfDayCashCents(context, accountId, period) {
  const now = getNowIso(context);
  let totalCents = 0;
  let entry = null;
  for (const dayEndAt of listDayEndsNewestFirst(period).filter((endAt) => endAt <= now)) {
    // One look-up serves every day back to that entry's own.
    if (!entry || entry.createdAt >= dayEndAt) {
      entry = findLastEntryBefore(context, accountId, dayEndAt);
    }
    totalCents += entry.cashCents;
  }
  return totalCents;
}
