import { Column } from './Layout.js';
import { Text } from './Text.js';

export function FormHeading({ title, message }) {
  return (
    <Column gap={6}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {Boolean(message) && <Text color="secondary">{message}</Text>}
    </Column>
  );
}
