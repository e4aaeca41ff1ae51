import { formatCents, formatWholeDollars } from '../../../domain/formatNumber.js';
import {
  MONTHLY_FEE_PCT,
  YEARLY_FEE_PCT,
  calculateMonthlyFeeCents,
} from '../../../domain/rates.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Divider } from '../../components/Layout.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';

const EXAMPLE_BALANCES_CENTS = [100_00, 1_000_00, 10_000_00];

export function AccountFeeSheet({ onClose }) {
  return (
    <Sheet title="Our one fee" onClose={onClose}>
      <Text>
        The account fee is {MONTHLY_FEE_PCT}% of your balance a month, which is {YEARLY_FEE_PCT}% a
        year. We charge nothing for trades, deposits or withdrawals.
      </Text>
      <Divider />
      {EXAMPLE_BALANCES_CENTS.map((balanceCents) => (
        <DetailRow
          key={balanceCents}
          label={`On ${formatWholeDollars(balanceCents)}`}
          value={`${formatCents(calculateMonthlyFeeCents(balanceCents))} a month`}
        />
      ))}
      <Divider />
      <Text variant="caption" color="secondary">
        ETFs and index funds have their own yearly costs, which are built into their prices.
      </Text>
    </Sheet>
  );
}
