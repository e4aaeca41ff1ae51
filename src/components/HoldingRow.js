import { useNavigation } from '@react-navigation/native';
import { formatUnits } from '../../domain/assets.js';
import { useAccounts } from '../hooks/useAccounts.js';
import { useBalanceFormat } from '../hooks/useBalanceFormat.js';
import { useHoldingValue } from '../hooks/useHoldingValue.js';
import { ROUTES } from '../navigation/routes.js';
import { getAssetRowProps } from './AssetIdentity.js';
import { ListRow } from './ListRow.js';
import { getChangeColor } from './tones.js';

export function HoldingRow({ holding }) {
  const navigation = useNavigation();
  const { selectAccount } = useAccounts();
  const { formatBalance, maskText } = useBalanceFormat();
  const { valueCents, gainCents } = useHoldingValue(holding);

  function openAsset() {
    selectAccount(holding.accountId);
    navigation.navigate(ROUTES.asset, { symbol: holding.symbol });
  }

  return (
    <ListRow
      {...getAssetRowProps(holding.asset)}
      subtitle={maskText(formatUnits(holding.quantity, holding.asset))}
      value={formatBalance(valueCents)}
      note={formatBalance(gainCents, { signed: true })}
      noteColor={getChangeColor(gainCents)}
      onPress={openAsset}
    />
  );
}
