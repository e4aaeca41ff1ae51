import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectSessionStatus } from '../store/sessionSlice.js';
import { useTheme } from '../theme/theme.js';
import { SessionEffects } from './SessionEffects.js';
import { INVESTOR_SCREENS, SIGNED_OUT_SCREENS } from './stackScreens.js';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { enabled: false };

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { canvas, text, hairline } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: canvas, card: canvas, text, border: hairline },
    };
  }, [colors, isDark]);
}

export function RootNavigator() {
  const sessionStatus = useSelector(selectSessionStatus);
  const theme = useNavigationTheme();
  if (sessionStatus === 'restoring') return null;

  const isSignedIn = sessionStatus === 'signedIn';
  const screens = isSignedIn ? INVESTOR_SCREENS : SIGNED_OUT_SCREENS;
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      {isSignedIn && <SessionEffects />}
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
