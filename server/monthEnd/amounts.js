// Amounts come from the books as they stood during the month, so later postings change none.
import { getValueCents } from '../../domain/decimal.js';
import { memoize } from '../../domain/memoize.js';
import { sumBy } from '../../domain/portfolio.js';
import {
  calculateInterestCents,
  calculateMatchCents,
  calculateMonthlyFeeCents,
} from '../../domain/rates.js';
import { getPeriodEndMs, toIsoTime } from '../../domain/time.js';
import { listUserAccounts } from '../accounts/accounts.js';
import { getBalancesBefore, sumEndOfDayCashCents } from '../cash/cashHistory.js';
import { listPositionsBefore } from '../holdings/holdingHistory.js';
import { requireFinalClose } from './closes.js';

// A deposit returned before `endAt` is left out: the cash and debt at `endAt` already reflect it.
function sumDepositsReturnedSince({ db }, accountId, endAt) {
  return db.get(
    `SELECT coalesce(sum(amountCents), 0) AS cents FROM transfers
     WHERE accountId = :accountId AND direction = 'deposit' AND status = 'failed'
       AND completedAt < :endAt
       AND EXISTS (SELECT 1 FROM ledger_entries
         WHERE accountId = :accountId AND createdAt >= :endAt AND transferId = transfers.id)`,
    { accountId, endAt },
  ).cents;
}

/**
 * Returns a function for each run kind, from an account to the cents earned or due for `period`.
 * Closes are cached and a split changes their unit, so do not keep the result across an await.
 */
export function createAmountCalculators(context, period) {
  const endMs = getPeriodEndMs(period);
  const endAt = toIsoTime(endMs);
  const getClose = memoize((symbol) => requireFinalClose(context, symbol, endMs));

  function getBalanceCents({ id }) {
    const { cashCents, debtCents } = getBalancesBefore(context, id, endAt);
    const holdingsCents = sumBy(listPositionsBefore(context, id, endAt), ({ symbol, quantity }) =>
      getValueCents(quantity, getClose(symbol)),
    );
    return cashCents + holdingsCents - debtCents - sumDepositsReturnedSince(context, id, endAt);
  }

  function getMatchCents({ type, userId }) {
    if (type !== 'individual') return 0;
    return calculateMatchCents(sumBy(listUserAccounts(context, userId), getBalanceCents));
  }

  return {
    interest: ({ id }) => calculateInterestCents(sumEndOfDayCashCents(context, id, period)),
    fee: (account) => calculateMonthlyFeeCents(getBalanceCents(account)),
    match: getMatchCents,
  };
}
