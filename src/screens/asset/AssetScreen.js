import { ASSET_CLASS_LABELS, getTicker } from '../../../domain/assets.js';
import { hasBitcoinComparison } from '../../../domain/bitcoinComparison.js';
import { Button, IconButton } from '../../components/Button.js';
import { NotInsuredNotice } from '../../components/FdicDisclosure.js';
import { Row } from '../../components/Layout.js';
import { MarketStatus } from '../../components/MarketStatus.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useAssetQuery } from '../../hooks/useAssetQuery.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetWatchlistQuery, useSetWatchedMutation } from '../../store/api/marketApi.js';
import { BacktestCard } from '../meter/BacktestCard.js';
import { MeterCard } from '../meter/MeterCard.js';
import { useScrollTarget } from '../meter/useScrollTarget.js';
import { AssetPositions } from './AssetPositions.js';
import { CoinOrEtfCard } from './CoinOrEtfCard.js';
import { KeyStats } from './KeyStats.js';
import { PriceChart } from './PriceChart.js';

function AssetActions({ navigation, asset: { symbol, tradable } }) {
  const isOnline = useIsOnline();
  const canTrade = isOnline && tradable;
  const openTicket = (side) => navigation.navigate(ROUTES.ticket, { symbol, side });
  return (
    <Row gap={10} align="stretch">
      <Button
        fill
        compact
        variant="secondary"
        label="Set alert"
        disabled={!isOnline}
        onPress={() => navigation.navigate(ROUTES.newAlert, { symbol })}
      />
      <Button
        fill
        variant="buy"
        label="Buy"
        disabled={!canTrade}
        onPress={() => openTicket('buy')}
      />
      <Button
        fill
        variant="sell"
        label="Sell"
        disabled={!canTrade}
        onPress={() => openTicket('sell')}
      />
    </Row>
  );
}

function AssetDetails({ asset, backtestRef, onShowBacktest }) {
  return (
    <>
      <PriceChart asset={asset} />
      <MarketStatus asset={asset} />
      <NotInsuredNotice asset={asset} />
      <MeterCard symbol={asset.symbol} onShowBacktest={onShowBacktest} />
      <AssetPositions symbol={asset.symbol} />
      {hasBitcoinComparison(asset) && <CoinOrEtfCard asset={asset} />}
      <KeyStats asset={asset} />
      <BacktestCard ref={backtestRef} symbol={asset.symbol} />
    </>
  );
}

export function AssetScreen({ navigation, route }) {
  const { symbol } = route.params;
  const isOnline = useIsOnline();
  const assetQuery = useAssetQuery(symbol);
  const { data: watchlist = [] } = useGetWatchlistQuery();
  const [setWatched, watchResult] = useSetWatchedMutation();
  const { scrollRef, targetRef, scrollToTarget } = useScrollTarget();
  const asset = assetQuery.currentData;
  const isWatched = watchlist.includes(symbol);

  const watchButton = (
    <IconButton
      icon={isWatched ? 'star' : 'star-outline'}
      color={isWatched ? 'accent' : 'text'}
      label={isWatched ? 'Remove from watchlist' : 'Add to watchlist'}
      disabled={!isOnline}
      onPress={() => setWatched({ symbol, isWatched: !isWatched })}
    />
  );

  return (
    <Screen
      title={getTicker(symbol)}
      subtitle={asset && `${ASSET_CLASS_LABELS[asset.class]} · ${asset.name}`}
      actions={watchButton}
      isRefreshable
      scrollRef={scrollRef}
      error={watchResult.error}
      footer={asset && <AssetActions navigation={navigation} asset={asset} />}
    >
      <QueryView query={assetQuery}>
        {() => (
          <AssetDetails
            key={symbol}
            asset={asset}
            backtestRef={targetRef}
            onShowBacktest={scrollToTarget}
          />
        )}
      </QueryView>
    </Screen>
  );
}
