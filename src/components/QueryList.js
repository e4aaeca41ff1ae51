import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useRefresh } from '../hooks/useRefresh.js';
import { GUTTER } from '../theme/metrics.js';
import { QueryView, RefreshFailure } from './QueryView.js';
import { SkeletonRows } from './Skeleton.js';

const getItemId = (item) => String(item.id);

/**
 * A list for a query that returns an array, or for an infinite query of { items } pages, with
 * loading, empty and retry states and pull to refresh. Other props go to FlatList.
 */
export function QueryList({ query, renderItem, emptyState, header, ...listProps }) {
  const refreshProps = useRefresh();
  const { currentData } = query;
  const items = useMemo(
    () => currentData?.pages?.flatMap((page) => page.items) ?? currentData,
    [currentData],
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getItemId}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <>
          {header}
          {items && <RefreshFailure query={query} />}
        </>
      }
      ListEmptyComponent={items ? emptyState : <QueryView query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      tabIndex={0}
      {...refreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: 24 } });
