import { MAX_DAY_OF_MONTH, WEEKDAY_NAMES, formatDayOfMonth } from '../../../domain/schedules.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { Column, Row } from '../../components/Layout.js';
import { SelectField } from '../../components/SelectField.js';
import { Text } from '../../components/Text.js';

const RECURRING_OPTIONS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];
const FREQUENCY_OPTIONS = [{ value: 'once', label: 'One time' }, ...RECURRING_OPTIONS];

const DAY_FIELDS = {
  weekly: {
    name: 'dayOfWeek',
    label: 'Day of the week',
    options: WEEKDAY_NAMES.map((label, index) => ({ value: index + 1, label })),
  },
  monthly: {
    name: 'dayOfMonth',
    label: 'Day of the month',
    options: Array.from({ length: MAX_DAY_OF_MONTH }, (_, index) => ({
      value: index + 1,
      label: formatDayOfMonth(index + 1),
    })),
  },
};

export function RecurrenceFields({ form: { values, changeValue }, isRecurringOnly }) {
  const dayField = DAY_FIELDS[values.frequency];
  return (
    <Column gap={4}>
      <Row spread wrap>
        <Text variant="label" weight="semiBold" aria-hidden>
          Repeat
        </Text>
        <ChipGroup
          label="Repeat"
          options={isRecurringOnly ? RECURRING_OPTIONS : FREQUENCY_OPTIONS}
          value={values.frequency}
          onChange={(frequency) => changeValue('frequency', frequency)}
        />
      </Row>
      {dayField && (
        <SelectField
          label={dayField.label}
          options={dayField.options}
          isGrid={values.frequency === 'monthly'}
          value={values[dayField.name]}
          onChange={(day) => changeValue(dayField.name, day)}
        />
      )}
    </Column>
  );
}
