import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { GeoPoint } from '@/core/geo';
import { useAppTheme } from '@/core/theme';
import { MapPreview, type SurfacePadding } from '@/platform';
import type { ApiSchemas } from '@/services/types';

import { getPostAppearance } from '../postAppearance';
import { getDisplayPoint } from '../postText';

const APPROXIMATE_AREA_RADIUS_METERS = 300;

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
  const { fill } = getPostAppearance(post);
  return (
    <MapPreview
      point={getDisplayPoint(post)}
      radiusMeters={post.locMode === 'approx' ? APPROXIMATE_AREA_RADIUS_METERS : undefined}
      trail={trail}
      padding={padding}
      color={colors[fill === 'accentSurface' ? 'brand' : fill]}
      accessibilityLabel={
        trail.length > 0
          ? t('sightings.map', { count: trail.length })
          : t(`location.${post.locMode}`)
      }
      style={style}
    />
  );
}
