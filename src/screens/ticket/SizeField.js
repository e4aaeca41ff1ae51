import { isToken } from '../../../domain/assets.js';
import { getSizeForPercent, stepSize } from '../../../domain/ticket.js';
import { OutlineButton } from '../../components/Button.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { StepperField } from './StepperField.js';

const PERCENT_SHORTCUTS = [25, 50, 75, 100];

export function SizeField({ ticket, children }) {
  const { control, values, market, fieldErrors, changeValues } = ticket;
  const unitName = isToken(market.asset) ? 'Coins' : 'Shares';
  const isInDollars = values.sizeUnit === 'dollars';
  const fullAmountLabel = values.side === 'buy' ? 'Max' : 'Sell all';

  function changeUnit(sizeUnit) {
    // Keeping the number would turn $50 into 50 shares.
    if (sizeUnit !== values.sizeUnit) changeValues({ sizeUnit, size: '' });
  }

  return (
    <Column gap={10}>
      <Column gap={market.asset.fractional ? 0 : 6}>
        <Row spread>
          <Text variant="label" weight="semiBold" aria-hidden>
            Amount
          </Text>
          {market.asset.fractional ? (
            <ChipGroup
              label="Unit"
              options={[
                { value: 'dollars', label: 'Dollars' },
                { value: 'units', label: unitName },
              ]}
              value={values.sizeUnit}
              onChange={changeUnit}
            />
          ) : (
            <Text variant="caption" color="secondary">
              Whole shares only
            </Text>
          )}
        </Row>
        <StepperField
          control={control}
          name="size"
          label={`Amount in ${isInDollars ? 'dollars' : unitName.toLowerCase()}`}
          stepName="amount"
          placeholder={isInDollars ? '$0.00' : '0'}
          errorMessage={fieldErrors.size}
          onStep={(direction) => changeValues({ size: stepSize(values, direction, market) })}
        />
        {children}
      </Column>
      <Row gap={8}>
        {PERCENT_SHORTCUTS.map((percent) => (
          <OutlineButton
            key={percent}
            fill
            label={percent === 100 ? fullAmountLabel : `${percent}%`}
            onPress={() => changeValues(getSizeForPercent(values, percent, market))}
          />
        ))}
      </Row>
    </Column>
  );
}
