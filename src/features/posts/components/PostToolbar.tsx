import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { AppText, FloatingToolbar, Icon, IconButton, Touchable } from '@/components/ui';
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';
import { formatNumber } from '@/i18n';
import { setPostHeart } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

import { usePostReaction } from '../hooks/usePostReaction';
import { getPostAppearance } from '../postAppearance';
import { applyHeart } from '../reactions';

interface PostToolbarProps {
  post: ApiSchemas['Post'];
  isOnMap: boolean;
  isOpaque: boolean;
  onOpenMenu: () => void;
}

export function PostToolbar({ post, isOnMap, isOpaque, onOpenMenu }: PostToolbarProps) {
  const { t } = useTranslation('posts');
  const styles = useStyles();
  const changeHeart = usePostReaction(post, setPostHeart, applyHeart);

  return (
    <FloatingToolbar isOpaque={isOpaque} title={getPostAppearance(post).label}>
      {isOnMap && (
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
      )}
      <IconButton icon={Ellipsis} label={t('menu.open')} variant="elevated" onPress={onOpenMenu} />
    </FloatingToolbar>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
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
