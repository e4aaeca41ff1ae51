import { formatAssetLabel } from '../../../domain/assets.js';
import { Banner } from '../../components/Banner.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useGetHoldingsQuery } from '../../store/api/accountsApi.js';

/** For a sale from an account that holds none of the asset. */
export function NothingToSellBanner({ ticket: { market, changeValues } }) {
  const { asset, account } = market;
  const { getAccountLabel } = useAccounts();
  const { data: holdings } = useGetHoldingsQuery();
  const accountActions = holdings
    .filter(({ symbol }) => symbol === asset.symbol)
    .map(({ accountId }) => ({
      label: `Sell from ${getAccountLabel(accountId)}`,
      onPress: () => changeValues({ accountId }),
    }));
  const buyAction = {
    label: 'Buy instead',
    onPress: () =>
      changeValues({ side: 'buy', sizeUnit: asset.fractional ? 'dollars' : 'units', size: '' }),
  };

  return (
    <Banner
      message={`Your ${getAccountLabel(account.id)} account has no ${formatAssetLabel(asset)} to sell.`}
      actions={[...accountActions, buyAction]}
    />
  );
}
