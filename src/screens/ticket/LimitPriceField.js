import { Decimal } from '../../../domain/decimal.js';
import { formatPercent } from '../../../domain/formatNumber.js';
import { parseTypedPrice, stepLimitPrice } from '../../../domain/ticket.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { StepperField } from './StepperField.js';

function describeDistanceFromQuote(limitText, quote) {
  const { value: limitPrice } = parseTypedPrice(limitText);
  if (!limitPrice || !quote) return '';
  const distancePct = Decimal(limitPrice).minus(quote.price).times(100).div(quote.price);
  if (distancePct.eq(0)) return 'At the last price';
  if (distancePct.abs().lt('0.05')) return 'Close to the last price';
  const direction = distancePct.gt(0) ? 'above' : 'below';
  return `${formatPercent(distancePct.abs(), { decimals: 1 })} ${direction} the last price`;
}

export function LimitPriceField({ ticket }) {
  const { control, values, market, fieldErrors, changeValues } = ticket;
  return (
    <Column gap={6}>
      <Row spread>
        <Text variant="label" weight="semiBold" aria-hidden>
          Limit price
        </Text>
        <Text variant="caption" color="secondary">
          {describeDistanceFromQuote(values.limitPrice, market.quote)}
        </Text>
      </Row>
      <StepperField
        control={control}
        name="limitPrice"
        label="Limit price"
        stepName="price"
        placeholder="Enter a price"
        errorMessage={fieldErrors.limitPrice}
        onStep={(direction) =>
          changeValues({ limitPrice: stepLimitPrice(values.limitPrice, direction, market) })
        }
      />
    </Column>
  );
}
