import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SECOND_MS } from '../../../domain/time.js';
import { Badge } from '../../components/Badge.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { IconCircle } from '../../components/Icon.js';
import { Card, Column } from '../../components/Layout.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { SignOutButton } from '../../components/SignOutButton.js';
import { Text } from '../../components/Text.js';
import { FieldError } from '../../components/TextField.js';
import { TONES } from '../../components/tones.js';
import { useGetKycStatusQuery } from '../../store/api/kycApi.js';
import { selectKycState } from '../../store/sessionSlice.js';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

const PENDING = {
  tone: 'warning',
  icon: 'account-clock-outline',
  badge: 'In review',
  title: "We're checking your details",
  message:
    "This screen moves on by itself once there's an answer. You can also close the app and come back later.",
};
const REJECTED = {
  tone: 'error',
  icon: 'account-alert-outline',
  badge: 'Not verified',
  title: "We couldn't verify your identity",
  message:
    "You can't add cash or trade for now. If something was mistyped, support can let you send your details again.",
};

function SupportCard({ supportEmail }) {
  const [errorMessage, setErrorMessage] = useState(null);

  function openMailApp() {
    Linking.openURL(`mailto:${supportEmail}?subject=Identity%20check`).catch(() =>
      setErrorMessage("We couldn't open a mail app. Copy the address above instead."),
    );
  }

  return (
    <Card gap={12}>
      <Column>
        <Text variant="strong">Need help?</Text>
        <Text color="secondary" selectable>
          {supportEmail}
        </Text>
      </Column>
      <Button compact label="Contact support" onPress={openMailApp} />
      <FieldError message={errorMessage} />
    </Card>
  );
}

/** Pending and Rejected. Both poll, because staff can let a rejected user submit again. */
export function IdentityStatusScreen() {
  const query = useGetKycStatusQuery(undefined, { pollingInterval: POLL_INTERVAL_MS });
  const isRejected = useSelector(selectKycState) === 'rejected';
  const { tone, icon, badge, title, message } = isRejected ? REJECTED : PENDING;
  const { color, background } = TONES[tone];

  return (
    <Screen title="Identity check" footer={<SignOutButton />}>
      <Column gap={12} align="center" style={styles.summary}>
        <IconCircle name={icon} size={80} color={color} background={background} />
        <Badge tone={tone} label={badge} />
        <Text variant="headline" role="heading" aria-level={2} aria-live="polite" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      <QueryView query={query}>
        {({ reason, supportEmail }) => (
          <>
            {Boolean(reason) && <Banner tone="error" title="Why" message={reason} />}
            <SupportCard supportEmail={supportEmail} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: 24, paddingBottom: 8 } });
