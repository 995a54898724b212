import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, ChipRow } from '@/components/ui';
import { spacing } from '@/core/theme';
import { POST_TYPE_ICONS } from '@/features/posts';

import type { DraftForm } from '../hooks/useDraftForm';

const BALLOON_TYPES = ['notice', 'question', 'recommendation', 'greeting'] as const;

const EVENT_CATEGORIES = [
  'music',
  'workshop',
  'fair',
  'bazaar',
  'sport',
  'theatre',
  'convention',
  'other',
] as const;

export function BalloonTypeChips({ form: { values, update } }: { form: DraftForm }) {
  const { t } = useTranslation('posts');
  return (
    <View style={styles.edgeToEdge}>
      <ChipRow>
        {BALLOON_TYPES.map((balloonType) => (
          <Chip
            key={balloonType}
            label={t(`types.${balloonType}`)}
            selected={balloonType === values.balloonType}
            onPress={() => update({ balloonType })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function EventCategoryChips({ form: { values, update } }: { form: DraftForm }) {
  const { t } = useTranslation(['posts', 'compose']);
  return (
    <View style={styles.field}>
      <AppText variant="metaStrong" color="textMuted">
        {t('compose:event.category')}
      </AppText>
      <ChipRow wrap>
        {EVENT_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`types.${category}`)}
            icon={POST_TYPE_ICONS[category]}
            iconColor="eventText"
            selected={category === values.category}
            onPress={() => update({ category })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  edgeToEdge: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
