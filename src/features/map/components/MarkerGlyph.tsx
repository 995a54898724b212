import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, RemoteImage } from '@/components/ui';
import { createThemedStyles, radii, useAppTheme } from '@/core/theme';
import { getPostAppearance, PostThumbnail, useIsPhotoSeen } from '@/features/posts';
import { formatDate } from '@/i18n';
import { useMarkerRedraw } from '@/platform';
import type { MapMarker } from '@/services/map';

import { GLYPH_SIZE } from '../layout/markerMetrics';

const ICON_SIZE = 18;

/** The square at the start of a marker: a date block, a photo, a logo or the type's icon. */
export function MarkerGlyph({ marker }: { marker: MapMarker }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const redraw = useMarkerRedraw();
  const isCoverSeen = useIsPhotoSeen(marker.cover);
  useEffect(() => redraw?.(), [redraw, isCoverSeen]);

  if (marker.eventStartsAt) return <DateBlock date={marker.eventStartsAt} />;
  const cover = getVisibleCover(marker);
  if (cover) return <PostThumbnail photo={cover} size={GLYPH_SIZE} onDisplay={redraw} />;

  const { icon, fill, content } = getPostAppearance(marker);
  return (
    <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={ICON_SIZE} color={content} />
      {marker.businessLogoUrl && (
        <RemoteImage
          url={marker.businessLogoUrl}
          onDisplay={redraw}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Only a personal balloon shows its photo. The other kinds keep the glyph that identifies them. */
function getVisibleCover({ kind, layer, businessLogoUrl, cover }: MapMarker): MapMarker['cover'] {
  return kind === 'balloon' && layer !== 'businesses' && !businessLogoUrl ? cover : null;
}

function DateBlock({ date }: { date: string }) {
  const styles = useStyles();
  return (
    <View style={styles.dateBlock}>
      <AppText
        variant="captionStrong"
        color="event"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.dateLine}
      >
        {formatDate(date, { weekday: 'short' })}
      </AppText>
      <AppText variant="metaStrong" color="event" allowFontScaling={false} style={styles.dateLine}>
        {new Date(date).getDate()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    width: GLYPH_SIZE,
    height: GLYPH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  dateBlock: {
    width: GLYPH_SIZE,
    height: GLYPH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.onSolid,
  },
  dateLine: { lineHeight: 13, fontWeight: '700', letterSpacing: -0.3 },
}));
