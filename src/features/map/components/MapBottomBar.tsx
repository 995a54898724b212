import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';

import { EmptyAreaCard } from './EmptyAreaCard';
import { NEW_POST_BUTTON_SIZE, NewPostButton } from './NewPostButton';
import { RadiusControl } from './RadiusControl';

export const BOTTOM_BAR_HEIGHT = NEW_POST_BUTTON_SIZE + spacing.md;

/** Keeps the card off the map provider's logo, which sits just above the bar. */
const LOGO_CLEARANCE = spacing.xl;

interface MapBottomBarProps {
  radiusKm: number;
  postCount: number | undefined;
  bottomInset: number;
  onRecenter: () => void;
  onCreatePost?: () => void;
}

export function MapBottomBar({
  radiusKm,
  postCount,
  bottomInset,
  onRecenter,
  onCreatePost,
}: MapBottomBarProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={[styles.bar, { bottom: bottomInset + spacing.md }]}>
      <IconButton
        icon={LocateFixed}
        label={t('recenter')}
        variant="elevated"
        onPress={onRecenter}
        style={styles.recenter}
      />
      {postCount === 0 && (
        <View style={styles.emptyCard}>
          <EmptyAreaCard radiusKm={radiusKm} onCreatePost={onCreatePost} />
        </View>
      )}
      <View style={styles.row}>
        <RadiusControl postCount={postCount} style={styles.radius} />
        {onCreatePost && <NewPostButton onPress={onCreatePost} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  recenter: {
    alignSelf: 'flex-end',
    marginRight: (NEW_POST_BUTTON_SIZE - MIN_TARGET_SIZE) / 2,
    borderRadius: radii.card,
  },
  emptyCard: { marginBottom: LOGO_CLEARANCE },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  radius: {
    flex: 1,
    minHeight: NEW_POST_BUTTON_SIZE,
    paddingLeft: spacing.lg + spacing.xxs,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
}));
