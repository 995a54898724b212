import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '@/core/theme';

import { Notice } from './Notice';

const loadNextPage = (query: UseInfiniteQueryResult) =>
  void query.fetchNextPage({ cancelRefetch: false });

/** Returns a list's `onEndReached`. After a failure, only the footer's Retry loads the page. */
export function getEndReachedHandler(query: UseInfiniteQueryResult): (() => void) | undefined {
  return query.hasNextPage && !query.isFetchNextPageError ? () => loadNextPage(query) : undefined;
}

/** The end of a paged list: a spinner while the next page loads, and Retry if it fails. */
export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator color={colors.textMuted} aria-label={t('loading')} />
      )}
      {query.isFetchNextPageError && (
        <Notice
          icon={CloudAlert}
          message={t('loadFailed')}
          action={{ label: t('retry'), onPress: () => loadNextPage(query) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.lg, paddingVertical: spacing.sm } });
