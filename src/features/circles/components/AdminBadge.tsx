import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { createThemedStyles, iconSizes, radii, spacing } from '@/core/theme';

export function AdminBadge() {
  const { t } = useTranslation('circles');
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon icon={Crown} size={iconSizes.small} color="accent" />
      <AppText variant="captionStrong" color="accent">
        {t('admin')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
}));
