import { useMutation } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Touchable, useErrorToast } from '@/components/ui';
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';
import { useMemberAction } from '@/features/auth';
import { formatNumber } from '@/i18n';
import { cacheBusiness, setBusinessHeart, type Business } from '@/services/businesses';

export function HeartButton({ business }: { business: Business }) {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const asMember = useMemberAction();
  const showError = useErrorToast();
  const { mutate, variables, isPending } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: business.id },
    mutationFn: (hasHeart: boolean) => setBusinessHeart(business.id, hasHeart),
    onSuccess: cacheBusiness,
    onError: showError,
  });

  // The latest tap shows while its request is pending, so a failure needs no rollback.
  const hasHeart = isPending ? variables : business.hasHeart;
  const heartsCount = business.heartsCount + Number(hasHeart) - Number(business.hasHeart);
  return (
    <Touchable
      role="checkbox"
      aria-label={t('card.heart', { count: heartsCount })}
      aria-checked={hasHeart}
      onPress={asMember(() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        mutate(!hasHeart);
      })}
      style={styles.pill}
    >
      <Icon icon={Heart} color="heart" filled={hasHeart} />
      <AppText variant="bodyStrong">{formatNumber(heartsCount)}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
