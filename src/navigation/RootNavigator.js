import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectKycState, selectSessionStatus } from '../store/sessionSlice.js';
import { useTheme } from '../theme/theme.js';
import { SessionEffects } from './SessionEffects.js';
import {
  IDENTITY_FORM_SCREENS,
  IDENTITY_STATUS_SCREENS,
  INVESTOR_SCREENS,
  SIGNED_OUT_SCREENS,
} from './stackScreens.js';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { enabled: false };
const SCREENS_BY_KYC_STATE = {
  none: IDENTITY_FORM_SCREENS,
  pending_kyc: IDENTITY_STATUS_SCREENS,
  rejected: IDENTITY_STATUS_SCREENS,
  approved: INVESTOR_SCREENS,
};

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
  const kycState = useSelector(selectKycState);
  const theme = useNavigationTheme();
  if (sessionStatus === 'restoring') return null;

  const isSignedIn = sessionStatus === 'signedIn';
  const screens = isSignedIn ? SCREENS_BY_KYC_STATE[kycState] : SIGNED_OUT_SCREENS;
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {/* navigationKey also closes a screen that both groups have when the session ends. */}
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            navigationKey={sessionStatus}
            name={name}
            component={component}
          />
        ))}
      </Stack.Navigator>
      {/* After the navigator, which must be mounted before a notification press can use it. */}
      {isSignedIn && <SessionEffects />}
    </NavigationContainer>
  );
}
