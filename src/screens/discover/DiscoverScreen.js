import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { searchAssets } from '../../../domain/assetSearch.js';
import { IconButton } from '../../components/Button.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column } from '../../components/Layout.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetAssetsQuery, useGetWatchlistQuery } from '../../store/api/marketApi.js';
import { GUTTER } from '../../theme/metrics.js';
import { useMeterLabels } from '../meter/useMeterQueries.js';
import { AssetRow } from './AssetRow.js';
import { MarketSummary } from './MarketSummary.js';

const CLASS_FILTERS = [
  { value: null, label: 'All' },
  { value: 'stock', label: 'Stocks' },
  { value: 'etf', label: 'ETFs' },
  { value: 'index_fund', label: 'Index funds' },
  { value: 'crypto', label: 'Crypto' },
];
const NO_FILTERS = { searchText: '', classFilter: null, isWatchlistOnly: false };

const getSymbol = (asset) => asset.symbol;

function NoResults({ isWatchlistEmpty, onShowAll }) {
  const action = { label: 'Show all assets', variant: 'secondary', onPress: onShowAll };
  return isWatchlistEmpty ? (
    <EmptyState
      icon="star-outline"
      title="Your watchlist is empty"
      message="Open an asset and tap its star to keep it here."
      action={action}
    />
  ) : (
    <EmptyState
      icon="magnify"
      title="Nothing matches"
      message="Try another name, symbol or filter."
      action={action}
    />
  );
}

export function DiscoverScreen({ navigation }) {
  const assetsQuery = useGetAssetsQuery();
  const { data: watchlist } = useGetWatchlistQuery();
  const meterLabels = useMeterLabels();
  const [filters, setFilters] = useState(NO_FILTERS);
  // The list may lag behind the search field, so that typing never waits for rows to render.
  const appliedFilters = useDeferredValue(filters);
  const changeFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));

  const assets = useMemo(() => {
    const matches = searchAssets(assetsQuery.data ?? [], appliedFilters);
    return appliedFilters.isWatchlistOnly
      ? matches.filter(({ symbol }) => watchlist?.includes(symbol))
      : matches;
  }, [assetsQuery.data, appliedFilters, watchlist]);

  const openAsset = useCallback(
    (symbol) => navigation.navigate(ROUTES.asset, { symbol }),
    [navigation],
  );

  const { isWatchlistOnly } = filters;
  const watchlistToggle = (
    <IconButton
      icon={isWatchlistOnly ? 'star' : 'star-outline'}
      color={isWatchlistOnly ? 'accent' : 'text'}
      label="Watchlist only"
      role="switch"
      aria-checked={isWatchlistOnly}
      onPress={() => changeFilters({ isWatchlistOnly: !isWatchlistOnly })}
    />
  );

  return (
    <Screen
      title="Discover"
      subtitle={isWatchlistOnly && 'Your watchlist'}
      actions={watchlistToggle}
      isScrollable={false}
    >
      <Column gap={4} style={styles.filters}>
        <SearchField
          label="Search by name or symbol"
          value={filters.searchText}
          onChangeText={(searchText) => changeFilters({ searchText })}
        />
        <ChipGroup
          label="Asset type"
          layout="scroll"
          options={CLASS_FILTERS}
          value={filters.classFilter}
          onChange={(classFilter) => changeFilters({ classFilter })}
        />
        <MarketSummary assets={assets} />
      </Column>
      <QueryList
        query={assetsQuery}
        data={assets}
        keyExtractor={getSymbol}
        renderItem={(asset) => (
          <AssetRow
            asset={asset}
            meterLabel={meterLabels?.[asset.symbol]}
            isWatched={watchlist?.includes(asset.symbol)}
            onOpen={openAsset}
          />
        )}
        emptyState={
          <NoResults
            isWatchlistEmpty={isWatchlistOnly && watchlist?.length === 0}
            onShowAll={() => setFilters(NO_FILTERS)}
          />
        }
        initialNumToRender={11}
        maxToRenderPerBatch={6}
        windowSize={5}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingBottom: 4 } });
