import { formatMonth } from '../../../domain/formatTime.js';
import {
  POSTING_NOTE,
  getStatementFileName,
  listStatementChanges,
} from '../../../domain/statements.js';
import { ErrorBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Card, Column, Divider } from '../../components/Layout.js';
import { QueryList } from '../../components/QueryList.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SkeletonCard } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useExportFileMutation } from '../../store/api/filesApi.js';
import {
  getStatementPath,
  useGetStatementEntriesInfiniteQuery,
  useGetStatementQuery,
} from '../../store/api/statementsApi.js';
import { ActivityRow } from '../activity/ActivityRow.js';

function CashSummary({ statement }) {
  const { formatBalance } = useBalanceFormat();
  return (
    <Card gap={10}>
      <DetailRow label="Opening cash" value={formatBalance(statement.openingCashCents)} />
      {listStatementChanges(statement).map(({ label, amountCents }) => (
        <DetailRow key={label} label={label} value={formatBalance(amountCents, { signed: true })} />
      ))}
      <Divider />
      <DetailRow label="Closing cash" value={formatBalance(statement.closingCashCents)} isTotal />
      {statement.closingDebtCents > 0 && (
        <DetailRow
          label="Shortfall to repay"
          value={formatBalance(statement.closingDebtCents)}
          valueColor="loss"
        />
      )}
      <Text variant="caption" color="secondary">
        {POSTING_NOTE}
      </Text>
    </Card>
  );
}

function SavePdfButton({ statement }) {
  const isOnline = useIsOnline();
  const [exportFile, { isLoading, error }] = useExportFileMutation();
  const file = {
    url: `${getStatementPath(statement)}/pdf`,
    fileName: getStatementFileName(statement),
    mimeType: 'application/pdf',
  };
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        label="Save as PDF"
        disabled={!isOnline}
        isLoading={isLoading}
        onPress={() => exportFile(file)}
      />
    </>
  );
}

export function StatementScreen({ route }) {
  const { accountId, period } = route.params;
  const accountLabel = useAccounts().getAccountLabel(accountId);
  const statementQuery = useGetStatementQuery({ accountId, period });
  const entriesQuery = useGetStatementEntriesInfiniteQuery({ accountId, period });
  const statement = statementQuery.currentData;

  const header = (
    <Column gap={14}>
      <QueryView query={statementQuery} skeleton={<SkeletonCard height={220} />}>
        {() => <CashSummary statement={statement} />}
      </QueryView>
      <Section title="Entries" />
    </Column>
  );

  return (
    <Screen
      title={formatMonth(period)}
      subtitle={accountLabel}
      isScrollable={false}
      footer={statement && <SavePdfButton statement={statement} />}
    >
      <QueryList
        query={entriesQuery}
        header={header}
        renderItem={(entry) => <ActivityRow entry={entry} accountLabel={accountLabel} />}
        emptyState={<EmptyState icon="history" title="No cash moved this month" />}
      />
    </Screen>
  );
}
