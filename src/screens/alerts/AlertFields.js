import { useController, useWatch } from 'react-hook-form';
import { alertFormSchema, isPricePastLevel } from '../../../domain/alerts.js';
import { NOT_ADVICE } from '../../../domain/disclosures.js';
import { formatPrice } from '../../../domain/formatNumber.js';
import { Banner } from '../../components/Banner.js';
import { SelectField } from '../../components/SelectField.js';
import { Text } from '../../components/Text.js';
import { FormTextField } from '../../components/TextField.js';
import { useQuote } from '../../hooks/useQuote.js';

const KIND_OPTIONS = [
  { value: 'price_above', label: 'Price rises above', icon: 'trending-up' },
  { value: 'price_below', label: 'Price falls below', icon: 'trending-down' },
  { value: 'day_move_pct', label: 'Price moves in a day', icon: 'percent-outline' },
  { value: 'signal_change', label: 'Meter signal changes', icon: 'gauge' },
];
const PRICE_FIELD = {
  label: 'Price in dollars',
  placeholder: '$0.00',
  hint: 'We tell you when it crosses this price, then wait 24 hours or for a new crossing.',
};
const THRESHOLD_FIELDS = {
  price_above: PRICE_FIELD,
  price_below: PRICE_FIELD,
  day_move_pct: {
    label: 'Move in percent',
    placeholder: '5',
    hint: 'Up or down from the last close. We tell you at most once a day.',
  },
};

function AlreadyPastWarning({ control, symbol }) {
  const quote = useQuote(symbol);
  const { data: alert } = alertFormSchema.safeParse(useWatch({ control }));
  if (!alert || !quote || !isPricePastLevel(alert, quote.price)) return null;
  const side = alert.kind === 'price_above' ? 'above' : 'below';
  return (
    <Banner
      tone="warning"
      message={`The price is already ${side} ${formatPrice(alert.threshold)}. We'll tell you only after it comes back and crosses again.`}
    />
  );
}

export function AlertFields({ form: { control, resetField }, symbol }) {
  const { field: kindField } = useController({ control, name: 'kind' });
  const thresholdField = THRESHOLD_FIELDS[kindField.value];

  function changeKind(kind) {
    // A number typed as dollars must not be read as a percent.
    if (THRESHOLD_FIELDS[kind] !== thresholdField) resetField('threshold');
    kindField.onChange(kind);
  }

  return (
    <>
      <SelectField
        label="Alert me when"
        options={KIND_OPTIONS}
        value={kindField.value}
        onChange={changeKind}
      />
      {thresholdField ? (
        <FormTextField control={control} name="threshold" inputMode="decimal" {...thresholdField} />
      ) : (
        <Text color="secondary">
          We tell you each time the meter moves between Buy, Hold and Sell. {NOT_ADVICE}
        </Text>
      )}
      <AlreadyPastWarning control={control} symbol={symbol} />
    </>
  );
}
