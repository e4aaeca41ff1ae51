import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

export function Section({ title, subtitle, action, gap = 8, children }) {
  return (
    <Column gap={gap}>
      <Row spread>
        <Row fill wrap gap={6} align="baseline">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </Row>
        {action}
      </Row>
      {children}
    </Column>
  );
}
