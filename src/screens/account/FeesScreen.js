import { getAccountValueCents } from '../../../domain/accountValue.js';
import { sumBy } from '../../../domain/portfolio.js';
import {
  MONTHLY_FEE_PCT,
  YEARLY_FEE_PCT,
  calculateMonthlyFeeCents,
} from '../../../domain/rates.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Explanation } from '../../components/Explanation.js';
import { KeyFigure } from '../../components/KeyFigure.js';
import { Card, Divider } from '../../components/Layout.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SkeletonDetails } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useValuedHoldings } from '../../hooks/useValuedHoldings.js';
import { useGetAccountsQuery } from '../../store/api/accountsApi.js';

function FeeEstimate({ accounts, holdings }) {
  const { formatBalance } = useBalanceFormat();
  const getBalanceCents = (account) => getAccountValueCents(account, holdings);
  // The fee is charged, and so rounded, for each account.
  const monthlyFeeCents = sumBy(accounts, (account) =>
    calculateMonthlyFeeCents(getBalanceCents(account)),
  );
  const owedCents = sumBy(accounts, (account) => account.feeOwedCents);
  return (
    <>
      <DetailRow
        label="Your balance today"
        value={formatBalance(sumBy(accounts, getBalanceCents))}
      />
      <DetailRow label="Fee for a month" value={formatBalance(monthlyFeeCents)} />
      <DetailRow label="Fee for a year" value={formatBalance(12 * monthlyFeeCents)} />
      {owedCents > 0 && (
        <DetailRow label="Owed from before" value={formatBalance(owedCents)} valueColor="loss" />
      )}
      <Text variant="caption" color="secondary">
        An estimate for all your accounts, if your balance stays the same.
      </Text>
    </>
  );
}

export function FeesScreen() {
  const accountsQuery = useGetAccountsQuery();
  const holdingsQuery = useValuedHoldings();
  const accounts = accountsQuery.currentData;
  return (
    <Screen title="Fees" isRefreshable>
      <KeyFigure
        label="Our one fee"
        value={`${MONTHLY_FEE_PCT}% a month`}
        caption={`That is ${YEARLY_FEE_PCT}% a year, on your holdings plus cash`}
      />
      <Card>
        <Section title="What it costs you" gap={10}>
          <QueryView
            query={accounts ? holdingsQuery : accountsQuery}
            skeleton={<SkeletonDetails />}
          >
            {(holdings) => <FeeEstimate accounts={accounts} holdings={holdings} />}
          </QueryView>
        </Section>
      </Card>
      <Section title="What we don't charge" gap={10}>
        <DetailRow label="Trading commissions" value="$0" />
        <DetailRow label="Deposits and withdrawals" value="$0" />
        <DetailRow label="Opening an account" value="$0" />
        <DetailRow label="Minimum balance" value="None" />
      </Section>
      <Divider />
      <Section title="Good to know" gap={14}>
        <Explanation
          icon="calendar-outline"
          title="Taken from cash, once a month"
          text="The fee is based on each account's balance at the end of the month."
        />
        <Explanation
          icon="lock-outline"
          title="We never sell to collect it"
          text="Nor do we touch cash held for orders. If available cash is short, the rest is taken from that account's next deposit."
        />
        <Explanation
          icon="basket-outline"
          title="Funds have their own fees"
          text="An ETF or index fund takes a yearly fee out of its price. That goes to the fund's manager."
        />
      </Section>
    </Screen>
  );
}
