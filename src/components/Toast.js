import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { GUTTER, RADII } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { Text } from './Text.js';

const TOAST_DURATION_MS = 3500;
// Clears a footer button or the tab bar.
const TOAST_BOTTOM_OFFSET = 84;

const ToastContext = createContext(null);

/** Returns showToast(message). A toast only confirms success; errors stay on their screen. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState(null);
  useAnnouncement(message);

  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}>
          <Text variant="label" color="onPrimary" align="center">
            {message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    marginHorizontal: GUTTER,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: RADII.sheet,
    backgroundColor: colors.primary,
  },
}));
