import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MINIMUM_AMOUNT_CENTS } from '../../../domain/accounts.js';
import { Button, TextButton } from '../../components/Button.js';
import { IconCircle } from '../../components/Icon.js';
import { Card, Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';

const FIRST_DEPOSIT = { direction: 'deposit', amountCents: MINIMUM_AMOUNT_CENTS };

/** The empty state, for a user with no holdings. */
export function StartCard({ cashAvailableCents }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canInvest = cashAvailableCents >= MINIMUM_AMOUNT_CENTS;
  const depositAction = {
    label: 'Add $5 to start',
    disabled: !isOnline,
    onPress: () => navigation.navigate(ROUTES.newTransfer, FIRST_DEPOSIT),
  };
  const discoverAction = {
    label: 'Find an investment',
    onPress: () => navigation.navigate(ROUTES.discover),
  };

  return (
    <Card gap={12} style={styles.card}>
      <Row gap={12}>
        <IconCircle name="sprout-outline" size={48} color="accent" background="accentTint" />
        <Column fill>
          <Text variant="heading">No investments yet</Text>
          <Text color="secondary">
            {canInvest
              ? 'Your cash is ready to invest.'
              : '$5 buys a piece of a stock, a fund or a coin.'}
          </Text>
        </Column>
      </Row>
      <Column>
        <Button compact {...(canInvest ? discoverAction : depositAction)} />
        <TextButton align="center" {...(canInvest ? depositAction : discoverAction)} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 2 } });
