import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCents, formatQuantity } from '../../../domain/formatNumber.js';
import { formatMonth } from '../../../domain/formatTime.js';
import { describeRun } from '../../../domain/monthEnd.js';
import { addMonths } from '../../../domain/time.js';
import { IconButton } from '../../../src/components/Button.js';
import { Column, Row } from '../../../src/components/Layout.js';
import { QueryView } from '../../../src/components/QueryView.js';
import { Section } from '../../../src/components/Section.js';
import { SkeletonCard } from '../../../src/components/Skeleton.js';
import { Text } from '../../../src/components/Text.js';
import { TextCell, createTimeColumn } from '../../components/cells.js';
import { Page } from '../../components/Page.js';
import { QueryTable } from '../../components/QueryTable.js';
import { PROGRESS_POLLING, QUEUE_POLLING, opsApi } from '../../store/opsApi.js';
import { useRefetchOnChange } from '../../store/useRefetchOnChange.js';
import { RunCard } from './RunCard.js';
import { RunStatusBadge } from './RunStatusBadge.js';

const HISTORY_COLUMNS = [
  {
    title: 'Run',
    render: (run) => <TextCell variant="strong" text={describeRun(run)} caption={run.waitReason} />,
  },
  { title: 'Status', width: 70, render: (run) => <RunStatusBadge run={run} /> },
  createTimeColumn('Started', 'createdAt'),
  { title: 'By', render: ({ staffEmail }) => <TextCell text={staffEmail} /> },
  {
    title: 'Accounts',
    width: 70,
    isRightAligned: true,
    render: ({ postingCount }) => <Text numeric>{formatQuantity(postingCount)}</Text>,
  },
  {
    title: 'Total',
    width: 130,
    isRightAligned: true,
    render: ({ totalCents }) => (
      <Text variant="strong" numeric>
        {formatCents(totalCents)}
      </Text>
    ),
  },
];
const NO_RUNS = {
  icon: 'calendar-check-outline',
  title: 'No runs yet',
  message: 'Preview a run above, then post it.',
};
const CARDS_SKELETON = <SkeletonCard height={254} />;

function MonthRuns({ lastFinishedPeriod }) {
  const [selectedPeriod, setSelectedPeriod] = useState(null);
  const period = selectedPeriod ?? lastFinishedPeriod;
  const query = opsApi.useGetMonthRunsQuery(period, PROGRESS_POLLING);
  useRefetchOnChange(query.data?.items.map(({ run }) => run?.status).join());

  return (
    <Column gap={8}>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setSelectedPeriod(addMonths(period, -1))}
        />
        <Text variant="title" align="center" role="status" style={styles.month}>
          {formatMonth(period)}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={period >= lastFinishedPeriod}
          onPress={() => setSelectedPeriod(addMonths(period, 1))}
        />
      </Row>
      <QueryView query={query} skeleton={CARDS_SKELETON}>
        {({ items }) => (
          <Row key={period} gap={16} align="stretch">
            {items.map((item) => (
              <RunCard key={item.kind} {...item} />
            ))}
          </Row>
        )}
      </QueryView>
    </Column>
  );
}

export function MonthEndPage() {
  const summaryQuery = opsApi.useGetOpsSummaryQuery();
  const runsQuery = opsApi.useGetRunsInfiniteQuery(undefined, QUEUE_POLLING);
  return (
    <Page
      title="Month end"
      description="Post each run once its month has ended, in any order. Nothing is ever posted twice."
    >
      <QueryView query={summaryQuery} skeleton={CARDS_SKELETON}>
        {({ lastFinishedPeriod }) => <MonthRuns lastFinishedPeriod={lastFinishedPeriod} />}
      </QueryView>
      <Section title="History">
        <QueryTable label="Runs" query={runsQuery} columns={HISTORY_COLUMNS} emptyState={NO_RUNS} />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({ month: { minWidth: 160 } });
