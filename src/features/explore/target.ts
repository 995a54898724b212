import type { GeoPoint } from '@/core/geo';
import type { ChosenPlace } from '@/features/location';

export interface ExploreTarget {
  center: GeoPoint;
  name?: string;
  /** Opens the map at street level, where the heat spot splits into its posts. */
  isHeatSpot?: boolean;
}

export function toExploreTarget({ point, name }: ChosenPlace): ExploreTarget {
  return { center: point, name: name ?? undefined };
}
