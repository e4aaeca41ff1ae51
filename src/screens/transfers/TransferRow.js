import { formatDate } from '../../../domain/formatTime.js';
import { ListRow } from '../../components/ListRow.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';

const STATUS_NOTES = {
  pending: { note: 'Pending', noteColor: 'accent' },
  completed: { note: 'Completed', noteColor: 'gain' },
  failed: { note: 'Failed', noteColor: 'loss', valueColor: 'secondary' },
  returned: { note: 'Returned', noteColor: 'loss', valueColor: 'secondary' },
  cancelled: { note: 'Cancelled', valueColor: 'secondary' },
};

export function TransferRow({ transfer, accountLabel }) {
  const { formatBalance } = useBalanceFormat();
  const { amountCents, status, bank, taxYear } = transfer;
  const isDeposit = transfer.direction === 'deposit';
  const wasReturned = status === 'failed' && transfer.completedAt !== null;
  const details = [
    formatDate(transfer.createdAt),
    `••${bank.last4}`,
    transfer.scheduleId && 'Recurring',
    taxYear && `Tax year ${taxYear}`,
    transfer.failureReason,
  ];

  return (
    <ListRow
      icon={isDeposit ? 'arrow-down' : 'arrow-up'}
      title={`${isDeposit ? 'Deposit to' : 'Withdrawal from'} ${accountLabel}`}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatBalance(isDeposit ? amountCents : -amountCents, { signed: true })}
      {...STATUS_NOTES[wasReturned ? 'returned' : status]}
    />
  );
}
