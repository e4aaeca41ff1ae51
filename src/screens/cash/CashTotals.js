import { DetailRow } from '../../components/DetailRow.js';
import { Column, Divider } from '../../components/Layout.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';

/** The sums of CashLines from the account alone, for when its breakdown has not loaded. */
export function CashTotals({ account }) {
  const { formatBalance } = useBalanceFormat();
  const { cashCents, cashAvailableCents, withdrawableCents } = account;
  const renderDeduction = (label, amountCents) =>
    amountCents > 0 && <DetailRow label={label} value={formatBalance(-amountCents)} />;

  return (
    <Column gap={10}>
      <DetailRow label="Total cash" value={formatBalance(cashCents)} />
      {renderDeduction('Held for open orders', account.cashReservedCents)}
      {renderDeduction('Pending withdrawals', account.pendingWithdrawalCents)}
      <Divider />
      <DetailRow label="Available to invest" value={formatBalance(cashAvailableCents)} isTotal />
      {renderDeduction('Sales not settled yet', cashAvailableCents - withdrawableCents)}
      <Divider />
      <DetailRow label="Available to withdraw" value={formatBalance(withdrawableCents)} isTotal />
    </Column>
  );
}
