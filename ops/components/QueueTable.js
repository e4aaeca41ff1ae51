import { useState } from 'react';
import { Column } from '../../src/components/Layout.js';
import { TextTabs } from '../../src/components/TextTabs.js';
import { QUEUE_POLLING } from '../store/opsApi.js';
import { QueryTable } from './QueryTable.js';

const STATE_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'past', label: 'Past' },
];
const NO_PAST_ITEMS = {
  icon: 'history',
  title: 'Nothing here yet',
  message: 'Items move here once they have been dealt with.',
};

/** A queue's open and past items. `actionColumn` ends open rows, and `outcomeColumn` past ones. */
export function QueueTable({ label, endpoint, columns, actionColumn, outcomeColumn, emptyState }) {
  const [state, setState] = useState('open');
  const query = endpoint.useInfiniteQuery({ state }, QUEUE_POLLING);
  const isOpen = state === 'open';
  return (
    <Column gap={4}>
      <TextTabs options={STATE_OPTIONS} value={state} onChange={setState} />
      <QueryTable
        label={label}
        query={query}
        columns={[...columns, isOpen ? actionColumn : outcomeColumn]}
        emptyState={isOpen ? emptyState : NO_PAST_ITEMS}
      />
    </Column>
  );
}
