import { ErrorBanner } from '../../components/Banner.js';
import { IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column } from '../../components/Layout.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { ROUTES } from '../../navigation/routes.js';
import {
  useGetInboxStatusQuery,
  useGetNoticesInfiniteQuery,
  useMarkNoticesReadThroughMutation,
} from '../../store/api/noticesApi.js';
import { NoticeCard } from './NoticeCard.js';
import { PermissionBanner } from './PermissionBanner.js';
import { useOpenNotice } from './useOpenNotice.js';

export function InboxScreen({ navigation }) {
  const isOnline = useIsOnline();
  const nowMs = useServerTime();
  const openNotice = useOpenNotice();
  const noticesQuery = useGetNoticesInfiniteQuery();
  const hasUnread = useGetInboxStatusQuery().data?.hasUnread;
  const [markReadThrough, { error }] = useMarkNoticesReadThroughMutation();
  const newestNotice = noticesQuery.data?.pages[0].items[0];

  const actions = (
    <>
      {hasUnread && newestNotice && (
        <IconButton
          icon="check-all"
          label="Mark all as read"
          disabled={!isOnline}
          onPress={() => markReadThrough(newestNotice.id)}
        />
      )}
      <IconButton
        icon="cog-outline"
        label="Notification settings"
        onPress={() => navigation.navigate(ROUTES.notificationSettings)}
      />
    </>
  );

  return (
    <Screen title="Inbox" actions={actions} isScrollable={false}>
      <QueryList
        query={noticesQuery}
        header={
          <Column gap={8}>
            <PermissionBanner />
            <ErrorBanner error={error} />
          </Column>
        }
        renderItem={(notice) => <NoticeCard notice={notice} nowMs={nowMs} onOpen={openNotice} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="Nothing here yet"
            message="Alerts, fills and failed transfers show here."
            action={{
              label: 'Set an alert',
              disabled: !isOnline,
              onPress: () => navigation.navigate(ROUTES.newAlert),
            }}
          />
        }
      />
    </Screen>
  );
}
