import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ACCOUNT_LABELS } from '../../../domain/accounts.js';
import { calculateMatchCents } from '../../../domain/rates.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { DetailRow } from '../../components/DetailRow.js';
import { FdicNote } from '../../components/FdicDisclosure.js';
import { Icon } from '../../components/Icon.js';
import { Card, Row } from '../../components/Layout.js';
import { PendingMoneyNotices } from '../../components/PendingMoneyNotices.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useOpenCash } from '../../hooks/useOpenCash.js';
import { ROUTES } from '../../navigation/routes.js';
import { useTotalValueCents } from './useTotalValueCents.js';

function AvailableCash({ account, isAccountNamed }) {
  const openCash = useOpenCash();
  const accountLabel = ACCOUNT_LABELS[account.type];
  const amountText = useBalanceFormat().formatBalance(account.cashAvailableCents);
  return (
    <Touchable
      aria-label={`Cash available, ${accountLabel}: ${amountText}`}
      onPress={() => openCash(account.id)}
      style={styles.availableCash}
    >
      <Row gap={2}>
        <Row fill wrap gap={5} align="baseline" style={styles.label}>
          <Text variant="strong">Cash available</Text>
          {isAccountNamed && (
            <Text variant="caption" color="secondary">
              {accountLabel}
            </Text>
          )}
        </Row>
        <Text variant="heading" numeric>
          {amountText}
        </Text>
        <Icon name="chevron-right" size={18} color="secondary" />
      </Row>
    </Touchable>
  );
}

function MatchEstimate({ dashboard }) {
  const navigation = useNavigation();
  const { formatBalance } = useBalanceFormat();
  const totalValueCents = useTotalValueCents(dashboard);
  return (
    <DetailRow
      label="Match estimate, unconfirmed"
      value={formatBalance(calculateMatchCents(totalValueCents))}
      onPress={() => navigation.navigate(ROUTES.match)}
    />
  );
}

export function CashCard({ dashboard }) {
  const { selectedAccount: account, accountOptions, selectAccount } = useAccounts();
  const { formatBalance } = useBalanceFormat();
  if (!account) return null;
  const hasAccountChoice = accountOptions.length > 1;
  const interestCents = dashboard.interestCentsByAccount[account.id] ?? 0;

  return (
    <Card>
      {hasAccountChoice && (
        <ChipGroup
          label="Account"
          layout="scroll"
          options={accountOptions}
          value={account.id}
          onChange={selectAccount}
        />
      )}
      <PendingMoneyNotices account={account} />
      <AvailableCash account={account} isAccountNamed={!hasAccountChoice} />
      <DetailRow label="Held for open orders" value={formatBalance(account.cashReservedCents)} />
      <DetailRow label="Interest this month" value={formatBalance(interestCents)} />
      <MatchEstimate dashboard={dashboard} />
      <FdicNote />
    </Card>
  );
}

const styles = StyleSheet.create({
  availableCash: { marginVertical: -9 },
  label: { marginRight: 10 },
});
