import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { createThemedStyles, iconSizes, radii, useAppTheme } from '@/core/theme';
import { MapPreview, type SurfacePadding } from '@/platform';
import type { ApiSchemas } from '@/services/types';

import { getPostAppearance } from '../postAppearance';
import { getDisplayPoint } from '../postText';

const APPROXIMATE_AREA_RADIUS_METERS = 300;
const PIN_SIZE = 34;
const BALLOON_COLORS = { fill: 'brand', content: 'onSolid' } as const;

interface PostLocationMapProps {
  post: ApiSchemas['Post'];
  trail?: GeoPoint[];
  padding?: SurfacePadding;
  style: StyleProp<ViewStyle>;
}

/** The post's exact point, or the area that holds it. */
export function PostLocationMap({ post, trail = [], padding, style }: PostLocationMapProps) {
  const { t } = useTranslation('posts');
  const { colors } = useAppTheme();
  const styles = useStyles();
  const appearance = getPostAppearance(post);
  // A balloon's tint is too pale against the map.
  const { fill, content } = appearance.fill === 'accentSurface' ? BALLOON_COLORS : appearance;
  return (
    <MapPreview
      point={getDisplayPoint(post)}
      radiusMeters={post.locMode === 'approx' ? APPROXIMATE_AREA_RADIUS_METERS : undefined}
      trail={trail}
      padding={padding}
      color={colors[fill]}
      marker={
        <View
          style={[styles.pin, !!post.alert && styles.alertPin, { backgroundColor: colors[fill] }]}
        >
          <Icon icon={appearance.icon} size={iconSizes.medium} color={content} />
        </View>
      }
      accessibilityLabel={
        trail.length > 0
          ? t('sightings.map', { count: trail.length })
          : t(`location.${post.locMode}`)
      }
      style={style}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onSolid,
    boxShadow: shadows.marker,
  },
  alertPin: { borderRadius: radii.tag },
}));
