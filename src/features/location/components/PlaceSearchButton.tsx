import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Touchable } from '@/components/ui';
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';

interface PlaceSearchButtonProps {
  placeName?: string | null;
  onPress: () => void;
}

/** A pill that floats over a map and fills the rest of its row. */
export function PlaceSearchButton({ placeName, onPress }: PlaceSearchButtonProps) {
  const { t } = useTranslation('location');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={placeName ? t('search.changeLabel', { name: placeName }) : t('search.label')}
      onPress={onPress}
      style={styles.pill}
    >
      <Icon icon={Search} color="textMuted" />
      <AppText
        variant={placeName ? 'bodyStrong' : 'body'}
        color={placeName ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {placeName || t('search.placeholder')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
  label: { flex: 1 },
}));
