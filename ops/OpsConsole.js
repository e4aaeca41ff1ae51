import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { ToastProvider } from '../src/components/Toast.js';
import { selectSessionStatus } from '../src/store/sessionSlice.js';
import { ThemeProvider } from '../src/theme/theme.js';
import { ConsoleLayout } from './ConsoleLayout.js';
import { SignInPage } from './pages/SignInPage.js';

export function OpsConsole() {
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
  return (
    <ThemeProvider>
      <SafeAreaProvider>
        <ToastProvider>{isSignedIn ? <ConsoleLayout /> : <SignInPage />}</ToastProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
