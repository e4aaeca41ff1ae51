import { IconCircle } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/** A titled paragraph beside an icon. */
export function Explanation({ icon, title, text }) {
  return (
    <Row gap={10} align="flex-start">
      <IconCircle name={icon} />
      <Column fill gap={2}>
        <Text variant="strong">{title}</Text>
        <Text color="secondary">{text}</Text>
      </Column>
    </Row>
  );
}
