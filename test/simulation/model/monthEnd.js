import { getBalances } from './accounts.js';
import { COST_PER_CENT, UNIT_RATIO, divideHalfUp, sumCents } from './fixedPoint.js';

function multiplyCents(cents, numerator, denominator) {
  return Number(divideHalfUp(BigInt(Math.max(0, cents)) * numerator, denominator));
}

/** The position and the last quote may be in different split units, so this uses a fraction. */
function getValueCents([{ lastQuote, splitRatios }, position]) {
  let numerator = position.quantity * lastQuote.price;
  let denominator = COST_PER_CENT;
  for (const ratio of splitRatios.slice(position.splitCount, lastQuote.splitCount)) {
    numerator *= ratio;
    denominator *= UNIT_RATIO;
  }
  for (const ratio of splitRatios.slice(lastQuote.splitCount, position.splitCount)) {
    numerator *= UNIT_RATIO;
    denominator *= ratio;
  }
  return Number(divideHalfUp(numerator, denominator));
}

/** Records each account's figures at the midnight that ends a day of `period`. */
export function recordEndOfDay(model, period) {
  const previousFigures = model.months.get(period);
  const figures = model.accounts.map((account) => [
    account,
    {
      centDays: (previousFigures?.get(account).centDays ?? 0) + getBalances(account).cashCents,
      balanceCents: account.netCents + sumCents(account.positions, getValueCents),
      deposits: account.investor.transfers.filter(
        (transfer) =>
          transfer.account === account &&
          transfer.direction === 'deposit' &&
          transfer.status === 'completed',
      ),
    },
  ]);
  model.months.set(period, new Map(figures));
}

function getAmountCents(model, { kind, period }, account) {
  const figures = model.months.get(period);
  function getBalanceCents(anyAccount) {
    const { balanceCents, deposits } = figures.get(anyAccount);
    return balanceCents - sumCents(deposits.filter(({ status }) => status === 'failed'));
  }

  if (kind === 'interest') return multiplyCents(figures.get(account).centDays, 375n, 3_650_000n);
  if (kind === 'fee') return multiplyCents(getBalanceCents(account), 5n, 10_000n);
  if (account.type !== 'individual') return 0;
  return multiplyCents(sumCents(account.investor.accounts, getBalanceCents) - 10_000_00, 1n, 10n);
}

export function postRunAmount(model, run, account) {
  const amountCents = getAmountCents(model, run, account);
  if (amountCents > 0) model.countOutcome(`${run.kind} posted`);
  if (run.kind !== 'fee') {
    account.netCents += amountCents;
    return;
  }
  const takenCents = Math.min(amountCents, getBalances(account).cashAvailableCents);
  account.netCents -= takenCents;
  account.feeOwedCents += amountCents - takenCents;
  if (takenCents < amountCents) model.countOutcome('fee left owed');
}
