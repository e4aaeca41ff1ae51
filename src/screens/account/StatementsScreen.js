import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { formatDate, formatMonth } from '../../../domain/formatTime.js';
import { addMonths, getNewYorkPeriod } from '../../../domain/time.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetStatementsQuery } from '../../store/api/statementsApi.js';

export function StatementsScreen({ navigation }) {
  const { formatBalance } = useBalanceFormat();
  const nextPeriod = addMonths(getNewYorkPeriod(useServerTime()), 1);
  const { query: accountsQuery, selectedAccount, accountOptions } = useAccounts();
  const [chosenAccountId, setChosenAccountId] = useState(null);
  const accountId = chosenAccountId ?? selectedAccount?.id;
  // A month ends without an event, so each visit reads afresh.
  const statementsQuery = useGetStatementsQuery(accountId ?? skipToken, {
    refetchOnMountOrArgChange: true,
  });

  const accountChips = accountOptions.length > 1 && (
    <ChipGroup
      label="Account"
      options={accountOptions}
      value={accountId}
      onChange={setChosenAccountId}
    />
  );

  const emptyState = (
    <EmptyState
      icon="file-document-outline"
      title="No statements yet"
      message={`This account's first statement will be ready on ${formatDate(nextPeriod)}.`}
      action={{
        label: 'See activity so far',
        variant: 'secondary',
        onPress: () => navigation.navigate(ROUTES.activity),
      }}
    />
  );

  return (
    <Screen title="Statements" isScrollable={false}>
      <QueryList
        query={accountId ? statementsQuery : accountsQuery}
        header={accountChips}
        emptyState={emptyState}
        keyExtractor={({ period }) => period}
        renderItem={({ period, closingCashCents }) => (
          <ListRow
            icon="file-document-outline"
            title={formatMonth(period)}
            subtitle={`Closing cash ${formatBalance(closingCashCents)}`}
            onPress={() => navigation.navigate(ROUTES.statement, { accountId, period })}
          />
        )}
      />
    </Screen>
  );
}
