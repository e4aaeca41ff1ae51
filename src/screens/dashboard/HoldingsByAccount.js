import { ACCOUNT_LABELS } from '../../../domain/accounts.js';
import { HoldingRow } from '../../components/HoldingRow.js';
import { Section } from '../../components/Section.js';
import { useAccounts } from '../../hooks/useAccounts.js';

export function HoldingsByAccount({ holdings }) {
  const { accounts } = useAccounts();
  return accounts.map((account) => {
    const accountHoldings = holdings.filter(({ accountId }) => accountId === account.id);
    if (accountHoldings.length === 0) return null;
    return (
      <Section
        key={account.id}
        title="Holdings"
        subtitle={accounts.length > 1 && ACCOUNT_LABELS[account.type]}
        gap={0}
      >
        {accountHoldings
          .sort((first, second) => second.valueCents - first.valueCents)
          .map((holding) => (
            <HoldingRow key={holding.symbol} holding={holding} />
          ))}
      </Section>
    );
  });
}
