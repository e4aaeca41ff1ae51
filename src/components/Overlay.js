import { Modal, View } from 'react-native';
import { createThemedStyles } from '../theme/theme.js';

/** A modal with a dimmed backdrop. `style` lays out `children` on the backdrop. */
export function Overlay({ label, onClose, style, children }) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, style]}>{children}</View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
