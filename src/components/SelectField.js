import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FIELD_HEIGHT, RADII } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { ChipGroup } from './ChipGroup.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';
import { FieldError } from './TextField.js';
import { Touchable } from './Touchable.js';

/** A list of choices. Each of `options` is { value, label, description?, icon? }. */
export function OptionList({ label, options, value, onChange }) {
  return (
    <Column role="radiogroup" aria-label={label} gap={2}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            trailing={
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={22}
                color={isSelected ? 'accent' : 'neutralGraphic'}
              />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </Column>
  );
}

/** A field that opens its `options` in a sheet. `isGrid` suits many short labels. */
export function SelectField({
  label,
  options,
  value,
  onChange,

  errorMessage,
  fill,
  isGrid,
}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? 'Choose';

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(optionValue) {
    setIsOpen(false);
    onChange(optionValue);
  }

  const choiceProps = { label, options, value, onChange: selectOption };
  return (
    <Column gap={6} fill={fill}>
      <Touchable aria-label={`${label}: ${valueLabel}`} onPress={openSheet} style={styles.field}>
        <Row gap={2}>
          <Column fill>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text variant="strong">{valueLabel}</Text>
          </Column>
          <Icon name="chevron-down" />
        </Row>
      </Touchable>
      <FieldError message={errorMessage} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {isGrid ? <ChipGroup layout="grid" {...choiceProps} /> : <OptionList {...choiceProps} />}
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexGrow: 1,
    minHeight: FIELD_HEIGHT,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 6,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
}));
