import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { FDIC_SHORT_FORM, NOT_FDIC_INSURED } from '../../domain/disclosures.js';
import { ROUTES } from '../navigation/routes.js';
import { protectionApi } from '../store/api/protectionApi.js';
import { Banner } from './Banner.js';
import { TextButton } from './Button.js';
import { Icon } from './Icon.js';
import { Card, Column, Row } from './Layout.js';
import { Text } from './Text.js';

function useProtectionLink() {
  const navigation = useNavigation();
  // Loads the list of banks ahead of the tap, so that the link also works offline.
  protectionApi.endpoints.getProgramme.useQuerySubscription();
  return { label: 'See what is protected', onPress: () => navigation.navigate(ROUTES.protection) };
}

/** The short form as a card of its own. */
export function FdicCard() {
  return (
    <Card gap={0} style={styles.card}>
      <Row gap={10} style={styles.headline}>
        <Icon name="shield-outline" color="accent" size={22} />
        <Text variant="strong">{FDIC_SHORT_FORM.headline}</Text>
      </Row>
      <Text variant="caption" color="secondary">
        {FDIC_SHORT_FORM.conditions}
      </Text>
      <TextButton {...useProtectionLink()} />
    </Card>
  );
}

/** The short form as the last part of another card. */
export function FdicNote() {
  return (
    <Column style={styles.note}>
      <Text variant="caption" color="secondary">
        {FDIC_SHORT_FORM.headline} {FDIC_SHORT_FORM.conditions}
      </Text>
      <TextButton {...useProtectionLink()} />
    </Column>
  );
}

/** The warning for a token or a Bitcoin ETF, and nothing for other assets. */
export function NotInsuredNotice({ asset }) {
  const protectionLink = useProtectionLink();
  const message = NOT_FDIC_INSURED[asset.class];
  return message ? (
    <Banner icon="shield-off-outline" message={message} actions={[protectionLink]} />
  ) : null;
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  headline: { marginBottom: 8 },
  note: { marginBottom: -12 },
});
