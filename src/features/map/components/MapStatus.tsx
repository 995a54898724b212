import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText, Notice, OfflineNotice } from '@/components/ui';
import { createThemedStyles, radii, spacing, useAppTheme } from '@/core/theme';
import { describeError } from '@/i18n';

/** The loading, failed or offline state of the map's posts. */
export function MapStatus({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation(['map', 'common']);
  const { colors } = useAppTheme();
  const styles = useStyles();
  if (query.isLoading) {
    return (
      <View accessible role="progressbar" aria-label={t('loading')} style={styles.loading}>
        <ActivityIndicator size="small" color={colors.accent} aria-hidden />
        <AppText variant="metaStrong" style={styles.loadingText}>
          {t('loading')}
        </AppText>
      </View>
    );
  }
  if (query.isLoadingError && !query.isPaused) {
    return (
      <Notice
        icon={CloudAlert}
        tone="elevated"
        message={describeError(query.error)}
        action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return <OfflineNotice query={query} elevated />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  loading: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
  loadingText: { flexShrink: 1 },
}));
