import { splitByProtection } from '../../../domain/protection.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Card, Column, Divider } from '../../components/Layout.js';
import { LegendRow } from '../../components/LegendRow.js';
import { SegmentedBar } from '../../components/ProgressBar.js';
import { QueryView } from '../../components/QueryView.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useValuedHoldings } from '../../hooks/useValuedHoldings.js';
import { useGetAccountsQuery } from '../../store/api/accountsApi.js';

const PARTS = [
  {
    field: 'insuredCashCents',
    color: 'gainGraphic',
    label: 'Insured cash',
    description: 'FDIC insured if the conditions are met',
  },
  {
    field: 'excessCashCents',
    color: 'lossGraphic',
    label: 'Cash over the limit',
    description: 'Not FDIC insured',
  },
  {
    field: 'securitiesCents',
    color: 'accentGraphic',
    label: 'Stocks and ETFs',
    description: 'Not FDIC insured. Includes Bitcoin ETFs.',
  },
  {
    field: 'tokensCents',
    color: 'neutralGraphic',
    label: 'Crypto tokens',
    description: 'Not FDIC insured',
  },
];

function SplitFigures({ split }) {
  const { formatBalance } = useBalanceFormat();
  return (
    <>
      <SegmentedBar
        aria-hidden
        segments={PARTS.map(({ color, field }) => ({ color, size: split[field] }))}
      />
      <Column>
        {PARTS.map(({ field, ...part }) => (
          <LegendRow key={field} {...part} value={formatBalance(split[field])} />
        ))}
      </Column>
      <Divider />
      <DetailRow label="Total" value={formatBalance(split.totalCents)} isTotal />
      <Text variant="caption" color="secondary">
        We can't see other money that you keep at these banks, so your insured cash may be lower.
        Cash held for open orders is included. Pending deposits are not.
      </Text>
    </>
  );
}

export function ProtectionSplit({ bankCount }) {
  const accountsQuery = useGetAccountsQuery();
  const holdingsQuery = useValuedHoldings();
  const accounts = accountsQuery.currentData;
  return (
    <Card>
      <Section title="Your money" subtitle="All accounts" gap={10}>
        <QueryView query={accounts ? holdingsQuery : accountsQuery}>
          {(holdings) => (
            <SplitFigures split={splitByProtection({ accounts, holdings, bankCount })} />
          )}
        </QueryView>
      </Section>
    </Card>
  );
}
