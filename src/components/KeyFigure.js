import { Decimal } from '../../domain/decimal.js';
import { formatPercent } from '../../domain/formatNumber.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { getChangeColor } from './tones.js';

/** A screen's one large figure, under its label. */
export function KeyFigure({ label, badge, value, caption }) {
  return (
    <Column>
      <Row wrap>
        <Text color="secondary">{label}</Text>
        {badge}
      </Row>
      <Text variant="display">{value}</Text>
      {Boolean(caption) && <Text color="secondary">{caption}</Text>}
    </Column>
  );
}

/** "+$84.12 (0.68%) today". It keeps to one line, so that a scrubbed chart below stays still. */
export function ChangeLine({ change, changeText, changePct, caption }) {
  return (
    <Text color="secondary" numberOfLines={1}>
      <Text variant="strong" color={getChangeColor(change)} numeric>
        {changeText} ({formatPercent(Decimal(changePct).abs())})
      </Text>{' '}
      {caption}
    </Text>
  );
}
