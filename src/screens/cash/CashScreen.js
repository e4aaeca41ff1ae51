import { skipToken } from '@reduxjs/toolkit/query/react';
import { YEARLY_INTEREST_PCT } from '../../../domain/rates.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { FdicCard } from '../../components/FdicDisclosure.js';
import { KeyFigure } from '../../components/KeyFigure.js';
import { Column } from '../../components/Layout.js';
import { PendingMoneyNotices } from '../../components/PendingMoneyNotices.js';
import { SegmentedBar } from '../../components/ProgressBar.js';
import { QueryView, RefreshFailure } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useGetCashBreakdownQuery } from '../../store/api/accountsApi.js';
import { TransferButtons } from '../transfers/TransferButtons.js';
import { CashLines } from './CashLines.js';
import { CashTotals } from './CashTotals.js';

function CashHeadline({ account }) {
  const { formatBalance } = useBalanceFormat();
  return (
    <Column gap={12}>
      <KeyFigure
        label="Available to invest"
        value={formatBalance(account.cashAvailableCents)}
        caption={`Cash earns ${YEARLY_INTEREST_PCT}% a year, even while held`}
      />
      <SegmentedBar
        aria-hidden
        segments={[
          { color: 'gainGraphic', size: account.cashAvailableCents },
          { color: 'accentGraphic', size: account.cashReservedCents },
          { color: 'neutralGraphic', size: account.pendingWithdrawalCents },
        ]}
      />
    </Column>
  );
}

export function CashScreen() {
  const {
    query: accountsQuery,
    selectedAccount,
    accountOptions,
    selectAccount,
    getAccountLabel,
  } = useAccounts();
  const accountId = selectedAccount?.id;
  // Settlement changes with the date and sends no event, so each visit reads afresh.
  const cashQuery = useGetCashBreakdownQuery(accountId ?? skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const breakdown = cashQuery.currentData;
  const account = breakdown?.account ?? selectedAccount;
  const footer = <TransferButtons accountId={accountId} />;

  return (
    <Screen title="Cash" subtitle={getAccountLabel(accountId)} isRefreshable footer={footer}>
      {accountOptions.length > 1 && (
        <ChipGroup
          label="Account"
          layout="scroll"
          options={accountOptions}
          value={accountId}
          onChange={selectAccount}
        />
      )}
      <QueryView query={accountsQuery}>
        {() => (
          <>
            <RefreshFailure query={cashQuery} />
            <CashHeadline account={account} />
            <PendingMoneyNotices account={account} />
            {breakdown ? <CashLines breakdown={breakdown} /> : <CashTotals account={account} />}
          </>
        )}
      </QueryView>
      <FdicCard />
    </Screen>
  );
}
