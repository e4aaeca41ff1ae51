import { sumValueCents } from './portfolio.js';

/** An account's cash and holdings, less its debt. `holdings` may include other accounts'. */
export function getAccountValueCents(account, holdings) {
  const ownHoldings = holdings.filter(({ accountId }) => accountId === account.id);
  return account.cashCents - account.debtCents + sumValueCents(ownHoldings);
}
