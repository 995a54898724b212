import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { radii, spacing } from '@/core/theme';
import { useViewer } from '@/features/auth';
import { formatDayAndTime } from '@/i18n';
import { MapPreview } from '@/platform';

import type { DraftChoices } from '../draftValues';
import {
  ALERT_LIFETIME_HOURS,
  APPROXIMATE_RADIUS_METERS,
  BALLOON_LIFETIME_HOURS,
} from '../postLimits';
import type { Publication } from '../postRequests';

interface PublicationPreviewProps {
  values: DraftChoices;
  publication: Publication;
  circleName: string | null;
}

/** "What others will see": the name, the point or its area, the audience and the lifetime. */
export function PublicationPreview({ values, publication, circleName }: PublicationPreviewProps) {
  const { t } = useTranslation('compose');
  const viewer = useViewer();
  const { business, anonymous, locMode, point, isAtBusinessAddress, publishAt } = publication;

  const describeAuthor = () => {
    if (business) return business.name;
    if (anonymous) return t('preview.anonymous');
    return viewer ? t('preview.named', { name: viewer.displayName }) : t('preview.unnamed');
  };
  const describeLifetime = () => {
    if (values.kind === 'event') return t('preview.eventLifetime');
    if (values.kind === 'alert') return t('preview.lifetime', { hours: ALERT_LIFETIME_HOURS });
    return t('preview.lifetime', {
      hours: business ? values.durationHours : BALLOON_LIFETIME_HOURS,
    });
  };
  const sentences = [
    t(`preview.${isAtBusinessAddress ? 'address' : locMode}`, { author: describeAuthor() }),
    circleName && t('preview.circle', { name: circleName }),
    publishAt && t('preview.scheduled', { time: formatDayAndTime(publishAt) }),
    describeLifetime(),
  ];

  return (
    <View style={styles.preview}>
      {point && (
        <MapPreview
          point={point}
          radiusMeters={locMode === 'approx' ? APPROXIMATE_RADIUS_METERS : undefined}
          accessibilityLabel={t('preview.map')}
          style={styles.map}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="metaStrong" role="heading">
          {t('preview.title')}
        </AppText>
        <AppText variant="meta" color="textMuted">
          {sentences.filter(Boolean).join(' ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  map: { width: 84, height: 72, borderRadius: radii.field },
  texts: { flex: 1, gap: spacing.xxs },
});
