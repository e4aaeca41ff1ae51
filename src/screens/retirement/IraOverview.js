import { ACCOUNT_LABELS } from '../../../domain/accounts.js';
import { getAccountValueCents } from '../../../domain/accountValue.js';
import { Banner } from '../../components/Banner.js';
import { KeyFigure } from '../../components/KeyFigure.js';
import { PendingMoneyNotices } from '../../components/PendingMoneyNotices.js';
import { QueryView } from '../../components/QueryView.js';
import { SkeletonCard } from '../../components/Skeleton.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useGetGoalsQuery } from '../../store/api/retirementApi.js';
import { useGetIraContributionsQuery } from '../../store/api/transfersApi.js';
import { AutomaticContributions } from './AutomaticContributions.js';
import { ContributionsCard } from './ContributionsCard.js';
import { GoalCard } from './GoalCard.js';
import { IraCashCard } from './IraCashCard.js';
import { RothIncomeNotice } from './RothIncomeNotice.js';

export function IraOverview({ account, holdings }) {
  const { formatBalance } = useBalanceFormat();
  const goalsQuery = useGetGoalsQuery();
  const contributionsQuery = useGetIraContributionsQuery();
  const goal = goalsQuery.currentData?.find(({ accountId }) => accountId === account.id);
  const savedCents = getAccountValueCents(account, holdings);

  return (
    <>
      <KeyFigure
        label={`${ACCOUNT_LABELS[account.type]} value`}
        value={formatBalance(savedCents)}
      />
      {account.status === 'opening' && (
        <Banner
          icon="clock-outline"
          message="We're opening your IRA. You can contribute as soon as it's ready."
        />
      )}
      <PendingMoneyNotices account={account} />
      <QueryView
        query={goalsQuery}
        skeleton={<SkeletonCard height={300} />}
        errorTitle="We couldn't load your goal"
      >
        {() => <GoalCard accountId={account.id} goal={goal} savedCents={savedCents} />}
      </QueryView>
      <IraCashCard account={account} />
      <QueryView
        query={contributionsQuery}
        skeleton={<SkeletonCard height={210} />}
        errorTitle="We couldn't load your contributions"
      >
        {(taxYears) => <ContributionsCard taxYears={taxYears} />}
      </QueryView>
      <AutomaticContributions account={account} goal={goal} />
      <RothIncomeNotice accountType={account.type} />
    </>
  );
}
