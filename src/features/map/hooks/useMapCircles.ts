import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { GeoPoint } from '@/core/geo';
import { useSessionUserId } from '@/core/session';
import { useAppTheme } from '@/core/theme';
import type { SurfaceCircle } from '@/platform';
import { circlesQuery } from '@/services/circles';

import { METERS_PER_KILOMETER } from '../radius';
import { usePostFilterStore } from '../stores/filterStore';

const OUTLINE_ALPHA_HEX = '8c';

/** The search radius, and on the Circles layer the zone of each of the viewer's circles. */
export function useMapCircles({ lat, lng }: GeoPoint, radiusKm: number): SurfaceCircle[] {
  const { colors } = useAppTheme();
  const isMember = useSessionUserId() !== null;
  const showsZones = usePostFilterStore(({ layers }) => layers.includes('circles')) && isMember;
  const { data } = useQuery({ ...circlesQuery, enabled: showsZones });
  const viewerCircles = showsZones ? data : undefined;

  return useMemo(() => {
    const radiusCircle = {
      id: 'radius',
      center: { lat, lng },
      radiusMeters: radiusKm * METERS_PER_KILOMETER,
      strokeColor: colors.brand + OUTLINE_ALPHA_HEX,
    };
    const zones = (viewerCircles ?? []).map((circle) => ({
      id: circle.id,
      center: { lat: circle.lat, lng: circle.lng },
      radiusMeters: circle.radiusKm * METERS_PER_KILOMETER,
      strokeColor: colors.textMuted + OUTLINE_ALPHA_HEX,
      isDashed: true,
    }));
    return [radiusCircle, ...zones];
  }, [lat, lng, radiusKm, viewerCircles, colors]);
}
