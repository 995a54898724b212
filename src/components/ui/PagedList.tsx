import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '@/core/theme';

import { Notice } from './Notice';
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
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });
  const canLoadNextPage = query.hasNextPage && !query.isFetchNextPageError;

  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={canLoadNextPage ? loadNextPage : undefined}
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
      ListFooterComponent={
        <View style={styles.section}>
          {query.isFetchingNextPage && (
            <ActivityIndicator color={colors.textMuted} aria-label={t('loading')} />
          )}
          {query.isFetchNextPageError && (
            <Notice
              icon={CloudAlert}
              message={t('loadFailed')}
              action={{ label: t('retry'), onPress: loadNextPage }}
            />
          )}
        </View>
      }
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
