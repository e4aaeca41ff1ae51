import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatDate } from '../../../domain/formatTime.js';
import { ListRow } from '../../components/ListRow.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { ROUTES } from '../../navigation/routes.js';

const KIND_ICONS = {
  trade: 'swap-horizontal',
  transfer: 'bank-outline',
  dividend: 'cash-plus',
  interest: 'percent-outline',
  fee: 'receipt-text-outline',
  match: 'gift-outline',
};

export const ActivityRow = memo(function ActivityRow({ entry, accountLabel }) {
  const navigation = useNavigation();
  const { formatBalance } = useBalanceFormat();
  const { orderId } = entry;
  return (
    <ListRow
      icon={KIND_ICONS[entry.kind]}
      title={entry.description}
      subtitle={`${formatDate(entry.createdAt)} · ${accountLabel}`}
      value={formatBalance(entry.amountCents, { signed: true })}
      valueColor={entry.amountCents > 0 ? 'gain' : 'text'}
      note={`Cash ${formatBalance(entry.cashAfterCents)}`}
      onPress={orderId ? () => navigation.navigate(ROUTES.order, { orderId }) : undefined}
    />
  );
});
