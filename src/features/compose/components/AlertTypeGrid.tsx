import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, FieldError, Icon, Notice, Touchable } from '@/components/ui';
import { createThemedStyles, iconSizes, radii, spacing } from '@/core/theme';
import { isUrgentAlert, POST_TYPE_ICONS } from '@/features/posts';
import { useAdapters } from '@/platform';

import { getAlertPrefill, hasOwnText } from '../draftValues';
import type { DraftForm } from '../hooks/useDraftForm';

const ALERT_TYPES = [
  'emergency',
  'danger',
  'traffic',
  'lost_pet',
  'lost_item',
  'community',
] as const;

/** At the default text size. Larger text gets fewer columns, so that no word breaks. */
const MIN_TILE_WIDTH = 84;

type AlertType = (typeof ALERT_TYPES)[number];

const URGENT_COLORS = { icon: 'danger', selected: 'onSolid' } as const;
const CAUTION_COLORS = { icon: 'warning', selected: 'onBright' } as const;

/** Choosing a type also fills in the text, so an alert can be published without typing. */
export function AlertTypeGrid({
  form: { values, getValues, update, getError },
}: {
  form: DraftForm;
}) {
  const { t } = useTranslation(['compose', 'posts']);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { toast } = useAdapters();

  const selectType = (alertType: AlertType) => {
    update(
      hasOwnText(getValues()) ? { alertType } : { alertType, text: getAlertPrefill(alertType) },
    );
    if (isUrgentAlert(alertType)) {
      toast.show({
        tone: 'warning',
        title: t('alert.urgentTitle'),
        message: t('alert.urgentMessage'),
      });
    }
  };

  return (
    <View style={styles.section}>
      <Notice icon={Phone} tone="warning" message={t('alert.note')} />
      <View role="radiogroup" aria-label={t('kind.alert')} style={styles.grid}>
        {ALERT_TYPES.map((alertType) => {
          const isSelected = alertType === values.alertType;
          const isUrgent = isUrgentAlert(alertType);
          const colors = isUrgent ? URGENT_COLORS : CAUTION_COLORS;
          return (
            <Touchable
              key={alertType}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectType(alertType)}
              style={[
                styles.tile,
                { minWidth: MIN_TILE_WIDTH * fontScale },
                isSelected && (isUrgent ? styles.urgent : styles.caution),
              ]}
            >
              <Icon
                icon={POST_TYPE_ICONS[alertType]}
                size={iconSizes.navigation}
                color={isSelected ? colors.selected : colors.icon}
              />
              <AppText variant="metaStrong" color={isSelected ? colors.selected : 'text'} centered>
                {t(`posts:types.${alertType}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={getError('alertType')} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  urgent: { backgroundColor: colors.alertUrgent },
  caution: { backgroundColor: colors.alertCaution },
}));
