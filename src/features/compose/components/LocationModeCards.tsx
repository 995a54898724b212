import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { createThemedStyles, iconSizes, radii, spacing } from '@/core/theme';

import type { DraftForm } from '../hooks/useDraftForm';

const MODES = [
  { locMode: 'exact', icon: MapPin },
  { locMode: 'approx', icon: Shield },
] as const;

export function LocationModeCards({ form: { values, update } }: { form: DraftForm }) {
  const { t } = useTranslation('compose');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('location.title')} style={styles.row}>
      {MODES.map(({ locMode, icon }) => {
        const isSelected = locMode === values.locMode;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={locMode}
            role="radio"
            aria-label={t(`location.${locMode}`)}
            accessibilityHint={t(`location.${locMode}Description`)}
            aria-checked={isSelected}
            onPress={() => update({ locMode })}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <View style={styles.heading}>
              <Icon icon={icon} size={iconSizes.medium} color={color} />
              <AppText variant="bodyStrong" color={color}>
                {t(`location.${locMode}`)}
              </AppText>
            </View>
            <AppText variant="meta" color="textMuted">
              {t(`location.${locMode}Description`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
}));
