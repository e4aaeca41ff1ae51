import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme/metrics.js';
import { IconButton } from './Button.js';
import { Row } from './Layout.js';
import { Logo } from './Logo.js';
import { Text } from './Text.js';

/** Shows a back arrow on any stacked screen but the first, or whenever `onBack` is given. */
export function ScreenHeader({ title, subtitle, hasLogo, actions, onBack }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isStacked = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0].key !== key,
  );
  const hasBackButton = isStacked || Boolean(onBack);

  return (
    <Row gap={4} style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      {hasLogo && (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      <Row fill wrap gap={6} align="baseline">
        {Boolean(title) && (
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Row>
      <Row gap={0}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: GUTTER, paddingRight: 6 },
  withBackButton: { paddingLeft: 4 },
  logo: { marginRight: 6 },
});
