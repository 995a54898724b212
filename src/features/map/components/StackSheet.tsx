import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Icon, Sheet, Touchable } from '@/components/ui';
import { createThemedStyles, iconSizes, spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { getPostAppearance, PostThumbnail, PostTypeTile, useOpenPost } from '@/features/posts';
import { formatDayAndTime, formatTimeLeft } from '@/i18n';
import type { MapMarker } from '@/services/map';

const ROWS_PER_STEP = 20;

interface StackSheetProps {
  markers: MapMarker[];
  onClose: () => void;
}

/** Lists the posts at one point. It needs no request, so it also opens offline. */
export function StackSheet({ markers, onClose }: StackSheetProps) {
  const { t } = useTranslation('map');
  const openPost = useOpenPost();
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP);
  return (
    <Sheet visible title={t('marker.group', { count: markers.length })} onClose={onClose}>
      <View>
        {markers.slice(0, rowCount).map((marker) => (
          <StackRow
            key={marker.id}
            marker={marker}
            onPress={() => {
              onClose();
              openPost(marker.id);
            }}
          />
        ))}
      </View>
      {markers.length > rowCount && (
        <Button
          label={t('stack.showMore')}
          variant="secondary"
          onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
        />
      )}
    </Sheet>
  );
}

function StackRow({ marker, onPress }: { marker: MapMarker; onPress: () => void }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const now = useNow();
  const appearance = getPostAppearance(marker);
  const timing = marker.eventStartsAt
    ? formatDayAndTime(marker.eventStartsAt)
    : formatTimeLeft(marker.expiresAt, now);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <PostTypeTile appearance={appearance} logoUrl={marker.businessLogoUrl} />
      <View style={styles.texts}>
        <AppText variant="metaStrong" color={appearance.text}>
          {appearance.label}
          <AppText variant="meta" color="textMuted">
            {` · ${marker.status === 'resolved' ? t('marker.resolved') : timing}`}
          </AppText>
        </AppText>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {marker.label}
        </AppText>
      </View>
      {marker.layer === 'circles' && <Icon icon={Lock} size={iconSizes.medium} color="textMuted" />}
      {marker.cover ? (
        <PostThumbnail photo={marker.cover} />
      ) : (
        <Icon icon={ChevronRight} color="textMuted" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
