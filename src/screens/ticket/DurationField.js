import { formatDate, formatRelativeTime } from '../../../domain/formatTime.js';
import { getExpiryMs } from '../../../domain/orderTerms.js';
import { toIsoTime } from '../../../domain/time.js';
import { SelectField } from '../../components/SelectField.js';

export function DurationField({ ticket: { values, market, changeValues } }) {
  const { asset, nowMs } = market;
  const getExpiry = (timeInForce) =>
    toIsoTime(getExpiryMs({ type: 'limit', timeInForce }, asset, nowMs));
  const options = [
    {
      value: 'gtc',
      icon: 'calendar-range-outline',
      label: 'Until cancelled',
      description: `Keeps working for up to 90 days, until ${formatDate(getExpiry('gtc'))}.`,
    },
    {
      value: 'day',
      icon: 'clock-outline',
      label: 'For the day',
      description: `Ends ${formatRelativeTime(getExpiry('day'), nowMs)}.`,
    },
  ];
  return (
    <SelectField
      label="Keep working"
      options={options}
      value={values.timeInForce}
      onChange={(timeInForce) => changeValues({ timeInForce })}
    />
  );
}
