import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors.js';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };
const ThemeContext = createContext(LIGHT_THEME);

/** `preference` is 'light', 'dark' or 'system'. */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that gives the current one. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
