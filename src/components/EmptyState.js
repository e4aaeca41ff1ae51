import { StyleSheet } from 'react-native';
import { Button } from './Button.js';
import { IconCircle } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

/** `action` is the props of a Button that says what to do next. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <Column gap={14} align="center" style={styles.container}>
      <IconCircle name={icon} size={72} color="accent" background="accentTint" />
      <Column gap={4} style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button compact {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 28, paddingHorizontal: 12 },
  text: { alignSelf: 'stretch' },
});
