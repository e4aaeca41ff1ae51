import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { IconButton } from './Button.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** A bottom sheet as tall as its content. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  useEffect(() => sheetRef.current.open(), []);

  return (
    <RawBottomSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      // The library animates a fixed height, so the modal's own fade stands in for it.
      openDuration={0}
      closeDuration={0}
      onClose={onClose}
      customModalProps={{ animationType: 'fade', statusBarTranslucent: true, 'aria-label': title }}
      customStyles={{
        wrapper: styles.backdrop,
        container: styles.container,
        draggableIcon: styles.handle,
      }}
    >
      <Row spread style={styles.header}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
      >
        {children}
      </ScrollView>
    </RawBottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: {
    height: 'auto',
    maxHeight: '88%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.overlay,
  },
  handle: { width: 40, height: 4, backgroundColor: colors.neutralGraphic },
  header: { paddingLeft: GUTTER, paddingRight: 6 },
  content: { gap: 12, paddingHorizontal: GUTTER },
}));
