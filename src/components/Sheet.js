import { useRef, useState } from 'react';
import { Animated, PanResponder, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { IconButton } from './Button.js';
import { Row } from './Layout.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

const DISMISS_DRAG_DISTANCE = 80;

function useDragToDismiss(onDismiss) {
  const [translateY] = useState(() => new Animated.Value(0));
  const onDismissRef = useRef(onDismiss);
  onDismissRef.current = onDismiss;

  // Created once, because a PanResponder holds the state of the gesture in progress.
  const [{ panHandlers }] = useState(() => {
    const springBack = () =>
      Animated.spring(translateY, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: false,
      }).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, { dy }) =>
        dy > DISMISS_DRAG_DISTANCE ? onDismissRef.current() : springBack(),
      onPanResponderTerminate: springBack,
    });
  });
  return { translateY, panHandlers };
}

/** A bottom sheet as tall as its content. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { translateY, panHandlers } = useDragToDismiss(onClose);

  return (
    <Overlay label={title} onClose={onClose}>
      {/* A plain View is no focus stop. Screen readers and keyboards have the Close button. */}
      <View
        style={styles.dismissArea}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Animated.View
        style={[styles.sheet, { transform: [{ translateY }] }]}
        onAccessibilityEscape={onClose}
      >
        <View style={styles.dragArea} {...panHandlers}>
          <View style={styles.handle} />
          <Row spread style={styles.header}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dismissArea: { flex: 1 },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.overlay,
  },
  dragArea: { userSelect: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.neutralGraphic,
  },
  header: { paddingLeft: GUTTER, paddingRight: 6 },
  content: { gap: 12, paddingHorizontal: GUTTER },
}));
