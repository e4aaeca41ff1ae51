import { useState } from 'react';
import { formatDateTime } from '../../../domain/formatTime.js';
import { Banner, ErrorBanner } from '../../../src/components/Banner.js';
import { Button, OutlineButton } from '../../../src/components/Button.js';
import { useIsOnline } from '../../../src/hooks/useIsOnline.js';
import { Page } from '../../components/Page.js';
import { QueueTable } from '../../components/QueueTable.js';
import { formatCount } from '../../formatCount.js';
import { PROGRESS_POLLING, opsApi } from '../../store/opsApi.js';
import { useRefetchOnChange } from '../../store/useRefetchOnChange.js';
import { DIFFERENCE_COLUMNS, OUTCOME_COLUMN } from './differenceColumns.js';
import { ResolveDialog } from './ResolveDialog.js';

const EMPTY_STATE = {
  icon: 'check-circle-outline',
  title: 'No open differences',
  message: "Anything on which our books and the partner's disagree will be listed here.",
};

function ReconciliationStatus({ reconciliation }) {
  const { startedAt, completedAt, checkedCount, skippedCount, differenceCount } = reconciliation;
  const resultText = `${formatCount(checkedCount, 'account')} compared, ${formatCount(differenceCount, 'difference')} found.`;
  if (!completedAt) {
    const message = `${resultText} It pauses while the partner isn't answering.`;
    return (
      <Banner
        icon="progress-clock"
        title={`Running since ${formatDateTime(startedAt)}`}
        message={message}
      />
    );
  }
  const skippedText =
    skippedCount > 0
      ? ` ${formatCount(skippedCount, 'account')} had a change in flight and will be compared next time.`
      : '';
  return (
    <Banner title={`Last run ${formatDateTime(completedAt)}`} message={resultText + skippedText} />
  );
}

export function ReconciliationPage() {
  const isOnline = useIsOnline();
  const [resolvingId, setResolvingId] = useState(null);
  const { data: latest } = opsApi.useGetLatestReconciliationQuery(undefined, PROGRESS_POLLING);
  const [startReconciliation, { isLoading, error }] = opsApi.useStartReconciliationMutation();
  useRefetchOnChange(latest?.completedAt && latest.id);

  const actionColumn = {
    title: 'Action',
    width: 82,
    render: ({ id }) => (
      <OutlineButton label="Resolve" disabled={!isOnline} onPress={() => setResolvingId(id)} />
    ),
  };

  return (
    <Page
      title="Reconciliation"
      description="Each day we compare every account's cash, positions and open orders with the partner's."
      action={
        <Button
          compact
          label="Reconcile now"
          disabled={!isOnline || isLoading || latest?.completedAt === null}
          onPress={() => startReconciliation()}
        />
      }
    >
      <ErrorBanner error={error} />
      {latest && <ReconciliationStatus reconciliation={latest} />}
      <QueueTable
        label="Differences"
        endpoint={opsApi.endpoints.getDifferences}
        columns={DIFFERENCE_COLUMNS}
        actionColumn={actionColumn}
        outcomeColumn={OUTCOME_COLUMN}
        emptyState={EMPTY_STATE}
      />
      {resolvingId !== null && (
        <ResolveDialog differenceId={resolvingId} onClose={() => setResolvingId(null)} />
      )}
    </Page>
  );
}
