import { formatClockTime, formatDate } from '../../domain/formatTime.js';
import { Column } from '../../src/components/Layout.js';
import { Text } from '../../src/components/Text.js';

export function TextCell({ text, caption, variant }) {
  return (
    <Column fill>
      <Text variant={variant}>{text}</Text>
      {Boolean(caption) && (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      )}
    </Column>
  );
}

export function CustomerCell({ customer }) {
  if (!customer) return <TextCell text="Unknown customer" />;
  return <TextCell variant="strong" text={customer.legalName} caption={customer.email} />;
}

export function createTimeColumn(title, timeField) {
  return {
    title,
    width: 100,
    render: ({ [timeField]: time }) => (
      <TextCell text={formatDate(time)} caption={formatClockTime(time)} />
    ),
  };
}
