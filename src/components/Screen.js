import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../hooks/useRefresh.js';
import { GUTTER } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { ErrorBanner } from './Banner.js';
import { OfflineBanner } from './OfflineBanner.js';
import { ScreenHeader } from './ScreenHeader.js';

function ScrollingBody({ scrollRef, isRefreshable, children }) {
  const styles = useStyles();
  const refreshProps = useRefresh();
  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? <RefreshControl {...refreshProps} /> : undefined}
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}

/**
 * The frame of every screen: safe areas, header, offline banner, body and a footer that stays
 * above the keyboard. Set `isScrollable` to false when the body is a list of its own.
 * `error` is the failure of the footer's action, shown in the footer so that it is always in view.
 * The other props go to ScreenHeader.
 */
export function Screen({
  footer,
  error,
  isScrollable = true,
  isRefreshable,
  scrollRef,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader {...headerProps} />
        <OfflineBanner />
        {isScrollable ? (
          <ScrollingBody scrollRef={scrollRef} isRefreshable={isRefreshable}>
            {children}
          </ScrollingBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={styles.footer}>
            <ErrorBanner error={error} />
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 14, paddingHorizontal: GUTTER, paddingBottom: 24 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
