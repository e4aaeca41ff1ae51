import { useDispatch, useSelector } from 'react-redux';
import { Badge } from '../../src/components/Badge.js';
import { TextButton } from '../../src/components/Button.js';
import { Icon } from '../../src/components/Icon.js';
import { Column, Row } from '../../src/components/Layout.js';
import { Text } from '../../src/components/Text.js';
import { Touchable } from '../../src/components/Touchable.js';
import { selectSessionUser } from '../../src/store/sessionSlice.js';
import { signOut } from '../../src/store/sessionThunks.js';
import { RADII } from '../../src/theme/metrics.js';
import { createThemedStyles } from '../../src/theme/theme.js';
import { QUEUE_POLLING, opsApi } from '../store/opsApi.js';
import { Brand } from './Brand.js';

function SidebarLink({ route, count, isCurrent }) {
  const styles = useStyles();
  const color = isCurrent ? 'text' : 'secondary';
  return (
    <Touchable
      role="link"
      href={route.hash}
      aria-label={count > 0 ? `${route.label}, ${count} to do` : route.label}
      aria-current={isCurrent ? 'page' : undefined}
      style={[styles.link, isCurrent && styles.currentLink]}
    >
      <Row spread>
        <Row gap={10}>
          <Icon name={route.icon} color={color} />
          <Text variant={isCurrent ? 'strong' : 'body'} color={color}>
            {route.label}
          </Text>
        </Row>
        {count > 0 && <Badge label={String(count)} tone="warning" />}
      </Row>
    </Touchable>
  );
}

export function Sidebar({ routes, currentRoute }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const user = useSelector(selectSessionUser);
  const { data: summary } = opsApi.useGetOpsSummaryQuery(undefined, QUEUE_POLLING);

  return (
    <Column role="navigation" gap={24} style={styles.sidebar}>
      <Brand style={styles.inset} />
      <Column fill gap={2}>
        {routes.map((route) => (
          <SidebarLink
            key={route.hash}
            route={route}
            count={summary?.[route.countField]}
            isCurrent={route === currentRoute}
          />
        ))}
      </Column>
      <Column style={styles.inset}>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {user.email}
        </Text>
        <TextButton label="Sign out" color="loss" onPress={() => dispatch(signOut())} />
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: { width: 240, padding: 12, paddingTop: 28, backgroundColor: colors.card },
  inset: { paddingHorizontal: 12 },
  link: { paddingHorizontal: 12, borderRadius: RADII.field },
  currentLink: { backgroundColor: colors.field },
}));
