import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../src/components/Banner.js';
import { Column, Row } from '../../src/components/Layout.js';
import { Text } from '../../src/components/Text.js';
import { useIsOnline } from '../../src/hooks/useIsOnline.js';

export function Page({ title, description, action, children }) {
  const isOnline = useIsOnline();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title="You're offline"
          message="This page may be out of date. Actions are paused until the server answers."
        />
      )}
      <Row spread gap={24} align="flex-start">
        <Column fill gap={4}>
          <Text variant="headline" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text color="secondary">{description}</Text>
        </Column>
        {action}
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 1320, gap: 24, paddingHorizontal: 32, paddingVertical: 28 },
});
