import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { NOT_ADVICE } from '../../../domain/disclosures.js';
import { YEARLY_INTEREST_PCT } from '../../../domain/rates.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { FdicNote } from '../../components/FdicDisclosure.js';
import { IconCircle } from '../../components/Icon.js';
import { Card, Column } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectSessionEndReason } from '../../store/sessionSlice.js';
import { AccountFeeSheet } from './AccountFeeSheet.js';
import { WelcomeArt } from './WelcomeArt.js';

function BenefitRow({ icon, ...rowProps }) {
  const leading = <IconCircle name={icon} size={40} color="accent" background="accentTint" />;
  return <ListRow leading={leading} {...rowProps} />;
}

export function WelcomeScreen({ navigation }) {
  const endReason = useSelector(selectSessionEndReason);
  const [isFeeSheetOpen, setIsFeeSheetOpen] = useState(false);

  const footer = (
    <>
      <Button label="Create an account" onPress={() => navigation.navigate(ROUTES.signUp)} />
      <Button
        variant="secondary"
        label="Sign in"
        onPress={() => navigation.navigate(ROUTES.signIn)}
      />
    </>
  );

  return (
    <Screen title="Truepenny" hasLogo footer={footer}>
      {endReason === 'expired' && (
        <Banner
          tone="warning"
          icon="lock-outline"
          title="We signed you out for your safety"
          message="That happens after 15 minutes without activity, or a password change. Your orders and alerts keep running."
        />
      )}
      <Card gap={4} style={styles.hero}>
        <Text variant="display" role="heading" aria-level={2}>
          Start investing with{' '}
          <Text variant="display" color="accent">
            $5
          </Text>
        </Text>
        <Text color="secondary">Stocks, funds and crypto, with every cent accounted for.</Text>
        <WelcomeArt />
      </Card>
      <Column gap={4}>
        <BenefitRow
          icon="swap-horizontal"
          title="Commission-free trades"
          subtitle="No minimum balance. See our one account fee."
          onPress={() => setIsFeeSheetOpen(true)}
        />
        <BenefitRow icon="gauge" title="Buy and Sell signals, explained" subtitle={NOT_ADVICE} />
        <BenefitRow
          icon="piggy-bank-outline"
          title={`${YEARLY_INTEREST_PCT}% a year on your cash`}
          subtitle="In personal accounts and IRAs, paid monthly."
        />
      </Column>
      <FdicNote />
      {isFeeSheetOpen && <AccountFeeSheet onClose={() => setIsFeeSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { padding: 18 } });
