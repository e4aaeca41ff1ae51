import { formatCents } from '../../../domain/formatNumber.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Card } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';

/** `priorYear` is present until its April 15 deadline. */
export function ContributionsCard({ taxYears: [currentYear, priorYear] }) {
  const { formatBalance } = useBalanceFormat();
  const { taxYear, contributedCents, limitCents, roomCents } = currentYear;
  return (
    <Card>
      <Section title={`${taxYear} contributions`} gap={10}>
        <ProgressBar label="Share of the limit used" fraction={contributedCents / limitCents} />
        <DetailRow label="Yearly limit" value={formatCents(limitCents)} />
        <DetailRow label="Contributed" value={formatBalance(contributedCents)} />
        <DetailRow label="Room left" value={formatBalance(roomCents)} isTotal />
        {priorYear?.roomCents > 0 && (
          <Text variant="label" weight="regular">
            Until April 15, you can also add {formatBalance(priorYear.roomCents)} for{' '}
            {priorYear.taxYear}.
          </Text>
        )}
        <Text variant="caption" color="secondary">
          One limit covers all your Traditional and Roth IRAs. This counts Truepenny contributions
          only, pending ones included.
        </Text>
      </Section>
    </Card>
  );
}
