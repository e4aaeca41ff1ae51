import { formatAsOf, formatDate } from '../../../domain/formatTime.js';
import { getNewYorkYear } from '../../../domain/time.js';
import { Badge } from '../../components/Badge.js';
import { IconCircle } from '../../components/Icon.js';
import { Card, Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { createThemedStyles } from '../../theme/theme.js';

export const NOTICE_ICONS = {
  alert: 'bell-ring-outline',
  order: 'clipboard-text-outline',
  transfer: 'swap-vertical',
  account: 'account-outline',
};

function formatNoticeTime({ createdAt }, nowMs) {
  const isThisYear = getNewYorkYear(Date.parse(createdAt)) === getNewYorkYear(nowMs);
  return isThisYear ? formatAsOf(createdAt, nowMs) : formatDate(createdAt);
}

export function NoticeCard({ notice, nowMs, onOpen }) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onOpen(notice)} style={styles.item}>
      <Card style={[styles.card, !notice.isRead && styles.unreadCard]}>
        <Row gap={10} align="flex-start">
          <IconCircle name={NOTICE_ICONS[notice.kind]} />
          <Column fill gap={2}>
            <Text variant="strong">{notice.title}</Text>
            <Text color="secondary">{notice.body}</Text>
            <Row spread style={styles.footer}>
              <Text variant="caption" color="secondary">
                {formatNoticeTime(notice, nowMs)}
              </Text>
              {!notice.isRead && <Badge label="New" tone="warning" />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { marginTop: 8 },
  card: { borderLeftWidth: 3, borderLeftColor: colors.card, paddingLeft: 11 },
  unreadCard: { borderLeftColor: colors.accentGraphic },
  footer: { minHeight: 20 },
}));
