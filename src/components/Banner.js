import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { RADII } from '../theme/metrics.js';
import { useTheme } from '../theme/theme.js';
import { TextButton } from './Button.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { TONES } from './tones.js';

/** `actions` is a list of TextButton props: { label, onPress }. */
export function Banner({ tone = 'neutral', icon, title, message, actions = [] }) {
  const { colors } = useTheme();
  const { color, background, icon: defaultIcon } = TONES[tone];
  const hasActions = actions.length > 0;
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? undefined : 'polite'}
      gap={10}
      align="flex-start"
      style={[
        styles.banner,
        hasActions && styles.withActions,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon ?? defaultIcon} color={color} size={19} />
      <Column fill>
        {Boolean(title) && <Text variant="strong">{title}</Text>}
        {Boolean(message) && (
          <Text variant="label" weight="regular">
            {message}
          </Text>
        )}
        {hasActions && (
          <Row wrap gap={20}>
            {actions.map((action) => (
              <TextButton
                key={action.label}
                color={tone === 'neutral' ? 'accent' : color}
                {...action}
              />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** Shows a failed call's message, or nothing when there is no `error`. */
export function ErrorBanner({ error, actions }) {
  return error ? <Banner tone="error" message={error.message} actions={actions} /> : null;
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.card, paddingHorizontal: 14, paddingVertical: 11 },
  withActions: { paddingBottom: 0 },
});
