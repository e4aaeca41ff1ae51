import { Modal, View } from 'react-native';
import { RADII } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { ErrorBanner } from './Banner.js';
import { Button } from './Button.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** Asks before an action. It is open for as long as it is mounted, and shows a failed `error`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {Boolean(message) && <Text color="secondary">{message}</Text>}
          {children}
          <ErrorBanner error={error} />
          <Row gap={10} align="stretch">
            <Button fill compact variant="secondary" label={cancelLabel} onPress={onCancel} />
            <Button
              fill
              compact
              variant={isDestructive ? 'sell' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    gap: 14,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.overlay,
  },
}));
