import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';

/** Without `accountId`, the form starts on the selected account. */
export function TransferButtons({ accountId }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openTransfer = (direction) =>
    navigation.navigate(ROUTES.newTransfer, { direction, accountId });
  return (
    <Row gap={10}>
      <Button
        fill
        variant="secondary"
        label="Withdraw"
        disabled={!isOnline}
        onPress={() => openTransfer('withdrawal')}
      />
      <Button fill label="Add cash" disabled={!isOnline} onPress={() => openTransfer('deposit')} />
    </Row>
  );
}
