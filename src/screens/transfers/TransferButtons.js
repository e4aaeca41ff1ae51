import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';

/** Without `accountId`, the form starts on the selected account. */
export function TransferButtons({ accountId, depositLabel = 'Add cash', disabled }) {
  const navigation = useNavigation();
  const isDisabled = !useIsOnline() || disabled;
  const openTransfer = (direction) =>
    navigation.navigate(ROUTES.newTransfer, { direction, accountId });
  return (
    <Row gap={10}>
      <Button
        fill
        variant="secondary"
        label="Withdraw"
        disabled={isDisabled}
        onPress={() => openTransfer('withdrawal')}
      />
      <Button
        fill
        label={depositLabel}
        disabled={isDisabled}
        onPress={() => openTransfer('deposit')}
      />
    </Row>
  );
}
