import { useBalanceFormat } from '../hooks/useBalanceFormat.js';
import { Banner } from './Banner.js';

/** Money that is not in an account's cash yet, or that the next deposit will pay first. */
export function PendingMoneyNotices({ account: { debtCents, feeOwedCents, pendingDepositCents } }) {
  const { formatBalance } = useBalanceFormat();
  return (
    <>
      {debtCents > 0 && (
        <Banner
          tone="error"
          title={`You owe ${formatBalance(debtCents)}`}
          message="Cash that you had already used was taken back. Any new cash repays this first, and buys and withdrawals wait until then."
        />
      )}
      {feeOwedCents > 0 && (
        <Banner
          tone="warning"
          title={`${formatBalance(feeOwedCents)} account fee owed`}
          message="We'll take it from your next deposit. We never sell to cover it."
        />
      )}
      {pendingDepositCents > 0 && (
        <Banner
          icon="timer-sand"
          title={`${formatBalance(pendingDepositCents)} deposit on its way`}
          message="You can invest it once it arrives from your bank."
        />
      )}
    </>
  );
}
