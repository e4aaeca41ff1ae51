import { useNavigation } from '@react-navigation/native';
import { MINIMUM_AMOUNT_CENTS } from '../../../domain/accounts.js';
import { Button } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { FdicNote } from '../../components/FdicDisclosure.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useOpenCash } from '../../hooks/useOpenCash.js';
import { ROUTES } from '../../navigation/routes.js';

export function IraCashCard({ account }) {
  const navigation = useNavigation();
  const openCash = useOpenCash();
  const { selectAccount } = useAccounts();
  const { formatBalance } = useBalanceFormat();

  function startInvesting() {
    selectAccount(account.id);
    navigation.navigate(ROUTES.discover);
  }

  return (
    <Card gap={10}>
      <DetailRow
        label="Cash available"
        value={formatBalance(account.cashAvailableCents)}
        isTotal
        onPress={() => openCash(account.id)}
      />
      <Text color="secondary">
        Contributions arrive as cash. Nothing is invested until you choose what to buy.
      </Text>
      {account.cashAvailableCents >= MINIMUM_AMOUNT_CENTS && (
        <Button compact variant="secondary" label="Invest this cash" onPress={startInvesting} />
      )}
      <FdicNote />
    </Card>
  );
}
