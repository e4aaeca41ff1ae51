import { TextCell, createTimeColumn } from '../components/cells.js';
import { Page } from '../components/Page.js';
import { QueryTable } from '../components/QueryTable.js';
import { QUEUE_POLLING, opsApi } from '../store/opsApi.js';

const COLUMNS = [
  createTimeColumn('When', 'createdAt'),
  { title: 'Who', render: ({ staffEmail }) => <TextCell text={staffEmail} /> },
  { title: 'What', flex: 2.5, render: ({ description }) => <TextCell text={description} /> },
];
const EMPTY_STATE = {
  icon: 'history',
  title: 'No staff actions yet',
  message: 'Runs, decisions and lesson changes will be listed here.',
};

export function StaffLogPage() {
  const query = opsApi.useGetStaffActionsInfiniteQuery(undefined, QUEUE_POLLING);
  return (
    <Page title="Staff log" description="Who did what, newest first.">
      <QueryTable label="Staff actions" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
    </Page>
  );
}
