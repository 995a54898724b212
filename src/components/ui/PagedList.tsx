import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/core/theme';

import { getEndReachedHandler, NextPageFooter } from './NextPageFooter';
import { OfflineNotice } from './OfflineNotice';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  /** Stands in for the items while there are none. */
  empty?: ReactElement;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's list of an infinite query, with gutters, pull to refresh and the offline notice. */
export function PagedList<Item>({
  query,
  items,
  getKey,
  renderItem,
  header,
  empty,
  onRefresh = query.refetch,
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={getEndReachedHandler(query)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.xl,
      }}
      ItemSeparatorComponent={ItemSeparator}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <View style={styles.section}>
          <OfflineNotice query={query} />
          {header}
        </View>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, paddingVertical: spacing.sm },
  separator: { height: spacing.sm },
});
