import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, Notice } from '@/components/ui';
import { spacing, useAppTheme } from '@/core/theme';
import { formatRadius } from '@/features/map';

interface PostListFooterProps {
  query: UseInfiniteQueryResult;
  radiusKm: number;
}

export function PostListFooter({ query, radiusKm }: PostListFooterProps) {
  const { t } = useTranslation(['nearby', 'common']);
  const { colors } = useAppTheme();
  if (query.isPaused) return null;
  if (query.isFetchingNextPage || query.isPlaceholderData) {
    return (
      <ActivityIndicator
        aria-label={t('loadingMore')}
        color={colors.accent}
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError) {
    const action = { label: t('common:retry'), onPress: () => void query.fetchNextPage() };
    return (
      <Notice
        icon={CloudAlert}
        message={t('loadMoreFailed')}
        action={action}
        style={styles.footer}
      />
    );
  }
  if (query.hasNextPage) return null;
  return (
    <AppText variant="meta" color="textMuted" centered style={styles.footer}>
      {t('end', { radius: formatRadius(radiusKm) })}
    </AppText>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.md } });
