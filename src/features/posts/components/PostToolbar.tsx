import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon, IconButton, Touchable } from '@/components/ui';
import { createThemedStyles, durationsMs, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';
import { formatNumber } from '@/i18n';
import { setPostHeart } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

import { usePostReaction } from '../hooks/usePostReaction';
import { applyHeart } from '../reactions';

export const TOOLBAR_HEIGHT = MIN_TARGET_SIZE + 2 * spacing.sm;

interface PostToolbarProps {
  post: ApiSchemas['Post'];
  /** True once the cover has scrolled away, so that text passes under a solid bar. */
  isOpaque: boolean;
  onOpenMenu: () => void;
}

export function PostToolbar({ post, isOpaque, onOpenMenu }: PostToolbarProps) {
  const { t } = useTranslation(['posts', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const changeHeart = usePostReaction(post, setPostHeart, applyHeart);
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: durationsMs.fast }),
  }));

  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[styles.background, backgroundStyle]} />
      <IconButton
        icon={ChevronLeft}
        label={t('common:back')}
        variant="elevated"
        onPress={() => navigation.goBack()}
        style={styles.back}
      />
      <Touchable
        role="checkbox"
        aria-label={t('heart.label', { count: post.heartsCount })}
        aria-checked={post.hasHeart}
        onPress={() => changeHeart(!post.hasHeart)}
        style={styles.heart}
      >
        <Icon icon={Heart} color={post.hasHeart ? 'heart' : 'text'} filled={post.hasHeart} />
        {post.heartsCount > 0 && (
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
            {formatNumber(post.heartsCount)}
          </AppText>
        )}
      </Touchable>
      <IconButton icon={Ellipsis} label={t('menu.open')} variant="elevated" onPress={onOpenMenu} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  back: { marginRight: 'auto' },
  heart: {
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
}));
