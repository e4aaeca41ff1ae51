import { Badge } from '../../src/components/Badge.js';
import { Row } from '../../src/components/Layout.js';
import { Logo } from '../../src/components/Logo.js';
import { Text } from '../../src/components/Text.js';

export function Brand({ style }) {
  return (
    <Row style={style}>
      <Logo />
      <Text variant="title">Truepenny</Text>
      <Badge label="Ops" tone="warning" />
    </Row>
  );
}
