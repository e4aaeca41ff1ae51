import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { ROUTES } from '../../navigation/routes.js';

const SHORTCUTS = [
  { label: 'Transfers', icon: 'swap-vertical', route: ROUTES.transfers },
  { label: 'Orders', icon: 'clipboard-text-outline', route: ROUTES.orders },
  { label: 'Alerts', icon: 'bell-ring-outline', route: ROUTES.alerts },
  { label: 'Activity', icon: 'history', route: ROUTES.activity },
];

export function Shortcuts() {
  const navigation = useNavigation();
  return (
    <Row gap={0} align="flex-start">
      {SHORTCUTS.map(({ label, icon, route }) => (
        <Touchable
          key={route}
          aria-label={label}
          onPress={() => navigation.navigate(route)}
          style={styles.shortcut}
        >
          <IconCircle name={icon} size={44} />
          <Text variant="caption" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shortcut: { flex: 1, alignItems: 'center', gap: 4 } });
