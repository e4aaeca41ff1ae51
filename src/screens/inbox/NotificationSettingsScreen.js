import { NOTICE_KIND_LABELS } from '../../../domain/notices.js';
import { ErrorBanner } from '../../components/Banner.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import {
  useGetNoticeSettingsQuery,
  useUpdateNoticeSettingMutation,
} from '../../store/api/noticesApi.js';
import { NOTICE_ICONS } from './NoticeCard.js';
import { PermissionBanner } from './PermissionBanner.js';

const KIND_DESCRIPTIONS = {
  alert: 'Prices and meter signals you watch',
  order: 'Fills, rejections and expirations',
  transfer: 'Failed and returned transfers',
  account: 'Dividends, splits and other changes',
};

function ChannelSettings({ channel, title, description, settings }) {
  const isOnline = useIsOnline();
  const [updateSetting, { error }] = useUpdateNoticeSettingMutation();
  return (
    <Section title={title} gap={2}>
      <Text color="secondary">{description}</Text>
      <ErrorBanner error={error} />
      {settings.map(({ kind, [channel]: isOn }) => (
        <SwitchRow
          key={kind}
          aria-label={`${title}: ${NOTICE_KIND_LABELS[kind]}`}
          icon={NOTICE_ICONS[kind]}
          title={NOTICE_KIND_LABELS[kind]}
          subtitle={KIND_DESCRIPTIONS[kind]}
          isOn={isOn}
          disabled={!isOnline}
          onChange={(value) => updateSetting({ kind, [channel]: value })}
        />
      ))}
    </Section>
  );
}

export function NotificationSettingsScreen() {
  const settingsQuery = useGetNoticeSettingsQuery();
  return (
    <Screen title="Notifications" isRefreshable>
      <PermissionBanner />
      <QueryView query={settingsQuery}>
        {(settings) => (
          <>
            <ChannelSettings
              channel="push"
              title="On your phone"
              description="Shown while the app is open. Your inbox keeps everything either way."
              settings={settings}
            />
            <ChannelSettings
              channel="email"
              title="By email"
              description="Sent when the app is closed, or the switch above is off."
              settings={settings}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
