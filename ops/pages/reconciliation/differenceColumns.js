import { ACCOUNT_LABELS } from '../../../domain/accounts.js';
import { formatAssetLabel } from '../../../domain/assets.js';
import { formatCents, formatQuantity } from '../../../domain/formatNumber.js';
import { describeOrder } from '../../../domain/orderText.js';
import { Text } from '../../../src/components/Text.js';
import { CustomerCell, TextCell, createTimeColumn } from '../../components/cells.js';

const FORMATS_BY_KIND = {
  cash: { getTitle: () => 'Cash', formatValue: formatCents },
  position: {
    getTitle: ({ asset, subject }) => `Position in ${asset ? formatAssetLabel(asset) : subject}`,
    formatValue: formatQuantity,
  },
  order: {
    getTitle: ({ order, subject }) => `Order: ${order ? describeOrder(order) : subject}`,
    formatValue: (value) => (value === '1' ? 'Open' : 'Not open'),
  },
  account: {
    getTitle: () => 'The whole account',
    formatValue: (value) => (value === '1' ? 'Open' : 'Missing'),
  },
};

function SubjectCell({ difference }) {
  const { kind, accountType, accountId } = difference;
  return (
    <TextCell
      text={FORMATS_BY_KIND[kind].getTitle(difference)}
      caption={`${ACCOUNT_LABELS[accountType] ?? 'Account'} · ${accountId}`}
    />
  );
}

function createValueColumn(title, valueField) {
  return {
    title,
    width: 130,
    render: ({ kind, [valueField]: value }) => (
      <Text variant="strong" numeric>
        {FORMATS_BY_KIND[kind].formatValue(value)}
      </Text>
    ),
  };
}

export const DIFFERENCE_COLUMNS = [
  { title: 'Customer', render: ({ customer }) => <CustomerCell customer={customer} /> },
  {
    title: 'What differs',

    render: (difference) => <SubjectCell difference={difference} />,
  },
  createValueColumn('Our books', 'ourValue'),
  createValueColumn("Partner's", 'partnerValue'),
  createTimeColumn('First seen', 'firstSeenAt'),
];

const OUTCOME_TEXTS = { resolved: 'Resolved by staff', cleared: 'The books agree again' };

export const OUTCOME_COLUMN = {
  title: 'Outcome',
  render: ({ status, note }) => <TextCell text={OUTCOME_TEXTS[status]} caption={note} />,
};
