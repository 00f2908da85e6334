import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';

import { ErrorNotice } from './error-notice';
import { ErrorState } from './error-state';
import { keyboardScroll } from './keyboard-scroll';
import { ListCell } from './list-cell';
import { ListRefreshControl } from './list-refresh-control';
import { LoadingState } from './loading-state';

interface PagedListProps<Item> {
  /** From `useInfiniteQuery(apiPages(…))`. */
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** Shown in place of the query's own, for a list that adds rows from elsewhere. */
  items?: Item[];
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactNode;
}

/** An endless list with pull to refresh, and its loading, empty and error states. */
export function PagedList<Item extends { id: string | number }>(props: PagedListProps<Item>): ReactElement {
  const { query, renderItem, empty, header } = props;
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const items = props.items ?? query.data?.pages.flatMap((page) => page.items);
  const failure = online && items && !query.isFetching ? query.error : null;

  function refresh(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const withoutData = query.error ? (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <LoadingState />
  );
  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...keyboardScroll}
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      // The phones' own distance, and a first screenful measured at once and not two rows at a time.
      drawDistance={250}
      overrideProps={{ initialDrawBatchSize: 10 }}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // New rows arrive at the top, and must not be scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={<ListRefreshControl refreshing={pulled} onRefresh={refresh} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {failure && !query.isFetchNextPageError && (
            <View style={styles.notice}>
              <ErrorNotice error={failure} onRetry={refresh} />
            </View>
          )}
          {header}
        </>
      }
      ListEmptyComponent={items ? empty : withoutData}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <LoadingState />
        ) : (
          <ErrorNotice error={query.isFetchNextPageError && failure} onRetry={loadMore} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.gutter, paddingBottom: space.xxl },
  notice: { paddingVertical: space.sm },
});
