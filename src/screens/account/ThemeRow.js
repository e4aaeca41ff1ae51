import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { OptionList } from '../../components/SelectField.js';
import { Sheet } from '../../components/Sheet.js';
import { preferencesChanged, selectThemePreference } from '../../store/preferencesSlice.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'Same as device', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'weather-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function ThemeRow() {
  const dispatch = useDispatch();
  const preference = useSelector(selectThemePreference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label } = THEME_OPTIONS.find(({ value }) => value === preference);

  function selectTheme(theme) {
    setIsSheetOpen(false);
    dispatch(preferencesChanged({ theme }));
  }

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Theme"
        subtitle={label}
        aria-label={`Theme: ${label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Theme" onClose={() => setIsSheetOpen(false)}>
          <OptionList
            label="Theme"
            options={THEME_OPTIONS}
            value={preference}
            onChange={selectTheme}
          />
        </Sheet>
      )}
    </>
  );
}
