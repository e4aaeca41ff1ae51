import { formatCents, formatPrice, formatQuantity } from '../../domain/formatNumber.js';
import { describeOrder } from '../../domain/orderText.js';
import { Badge } from '../../src/components/Badge.js';
import { CustomerCell, TextCell, createTimeColumn } from '../components/cells.js';
import { ConfirmedAction } from '../components/ConfirmedAction.js';
import { Page } from '../components/Page.js';
import { QueueTable } from '../components/QueueTable.js';
import { opsApi } from '../store/opsApi.js';

const OUTCOME_BADGES = {
  booked: { label: 'Booked', tone: 'success' },
  dismissed: { label: 'Dismissed' },
};
const EMPTY_STATE = {
  icon: 'check-circle-outline',
  title: 'No events need a decision',
  message: "An event that can't be right, such as a fill past its limit, will be listed here.",
};

function EventCell({ record: { event, order, reasonCode } }) {
  // Only a well-formed fill has fields that can be formatted. Other events show as they arrived.
  if (order && event.type === 'order.filled' && reasonCode !== 'malformed') {
    return (
      <TextCell
        text={`Fill of ${formatQuantity(event.quantity)} at ${formatPrice(event.price)}`}
        caption={`${describeOrder(order)} at ${formatPrice(order.capPrice)} or better · ${formatCents(order.reservedCents)} held`}
      />
    );
  }
  const { type, ...fields } = event;
  const typeText = typeof type === 'string' ? type : 'No type';
  return <TextCell text={typeText} caption={JSON.stringify(fields)} />;
}

function DecisionActions({ record: { id, reason } }) {
  return (
    <>
      <ConfirmedAction
        label="Book"
        title="Book this event?"
        message={`${reason}. Booking applies it as the partner sent it, and any cost that the customer's cash can't cover becomes their debt. This can't be undone.`}
        endpoint={opsApi.endpoints.bookEvent}
        argument={id}
        successMessage="Event booked"
      />
      <ConfirmedAction
        label="Dismiss"
        title="Dismiss this event?"
        message={`${reason}. Dismissing books nothing, and lets an order that waits for it finish. This can't be undone.`}
        isDestructive
        endpoint={opsApi.endpoints.dismissEvent}
        argument={id}
        successMessage="Event dismissed"
      />
    </>
  );
}

const COLUMNS = [
  { title: 'Customer', render: ({ customer }) => <CustomerCell customer={customer} /> },
  { title: 'Event', flex: 1.2, render: (record) => <EventCell record={record} /> },
  { title: 'Why it was set aside', render: ({ reason }) => <TextCell text={reason} /> },
  createTimeColumn('Received', 'createdAt'),
];
const ACTION_COLUMN = {
  title: 'Actions',
  width: 150,
  render: (record) => <DecisionActions record={record} />,
};
const OUTCOME_COLUMN = {
  title: 'Outcome',
  width: 150,
  render: ({ status }) => <Badge {...OUTCOME_BADGES[status]} />,
};

export function SetAsideEventsPage() {
  return (
    <Page
      title="Set-aside events"
      description="Partner events that failed our checks. An order keeps its hold until you decide."
    >
      <QueueTable
        label="Set-aside events"
        endpoint={opsApi.endpoints.getSetAsideEvents}
        columns={COLUMNS}
        actionColumn={ACTION_COLUMN}
        outcomeColumn={OUTCOME_COLUMN}
        emptyState={EMPTY_STATE}
      />
    </Page>
  );
}
