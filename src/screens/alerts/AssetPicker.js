import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchAssets } from '../../../domain/assetSearch.js';
import { formatPrice } from '../../../domain/formatNumber.js';
import { getAssetRowProps } from '../../components/AssetIdentity.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { useQuote } from '../../hooks/useQuote.js';
import { useGetAssetsQuery } from '../../store/api/marketApi.js';
import { GUTTER } from '../../theme/metrics.js';

export function AssetPriceRow({ asset, ...rowProps }) {
  const quote = useQuote(asset.symbol);
  return (
    <ListRow
      {...getAssetRowProps(asset)}
      subtitle={asset.name}
      value={quote && formatPrice(quote.price)}
      {...rowProps}
    />
  );
}

export function AssetPicker({ onSelect }) {
  const assetsQuery = useGetAssetsQuery();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  return (
    <Screen title="New alert" subtitle="Choose an asset" isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          label="Search by name or symbol"
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <QueryList
        query={assetsQuery}
        data={searchAssets(assetsQuery.data ?? [], { searchText })}
        keyExtractor={({ symbol }) => symbol}
        renderItem={(asset) => (
          <AssetPriceRow asset={asset} onPress={() => onSelect(asset.symbol)} />
        )}
        emptyState={
          <EmptyState
            icon="magnify"
            title="Nothing matches"
            message="Try another name or symbol."
          />
        }
        initialNumToRender={14}
        windowSize={5}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
