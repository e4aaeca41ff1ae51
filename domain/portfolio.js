// A valuation is { valueCents, netDepositCents }: holdings plus cash less debt, and deposits less
// withdrawals, both over all of a user's accounts at one instant.

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function sumValueCents(positions) {
  return sumBy(positions, ({ valueCents }) => valueCents);
}

export function getGainCents({ valueCents, netDepositCents }) {
  return valueCents - netDepositCents;
}

/**
 * The gain from the first of `valuations` to the last, as { changeCents, changePct }.
 * changePct is relative to the starting value plus the peak of what was deposited since, so that
 * neither a deposit nor a withdrawal can inflate it.
 */
export function calculateChange(valuations) {
  const [start] = valuations;
  const changeCents = getGainCents(valuations.at(-1)) - getGainCents(start);
  const peakDepositCents = Math.max(...valuations.map(({ netDepositCents }) => netDepositCents));
  const investedCents = start.valueCents + peakDepositCents - start.netDepositCents;
  return { changeCents, changePct: investedCents > 0 ? (100 * changeCents) / investedCents : 0 };
}
