import { useState } from 'react';

import { getDistanceMeters, type GeoPoint } from '@/core/geo';
import type { WindowFrame } from '@/core/routes';
import { getDisplayPoint, useOpenPost } from '@/features/posts';
import { MAX_CAMERA_ZOOM } from '@/platform';
import type { MapMarker } from '@/services/map';

import type { MarkerPlacement } from '../layout/placeMarkers';

/** Posts closer than this stay merged at any zoom, so a tap lists them. */
const MIN_SEPARABLE_DISTANCE_METERS = 15;

interface SelectedHeatSpot {
  point: GeoPoint;
  count: number;
}

interface MarkerSelectionOptions {
  markers: MapMarker[];
  zoom: number;
  zoomInOn(point: GeoPoint, points: GeoPoint[]): void;
}

interface MarkerSelection {
  heatSpot: SelectedHeatSpot | null;
  /** The selected stack's posts that are still on the map. */
  stackedMarkers: MapMarker[];
  selectMarker(placement: MarkerPlacement, frame: WindowFrame): void;
  clearSelection(): void;
}

export function useMarkerSelection({
  markers,
  zoom,
  zoomInOn,
}: MarkerSelectionOptions): MarkerSelection {
  const openPost = useOpenPost();
  const [heatSpot, setHeatSpot] = useState<SelectedHeatSpot | null>(null);
  const [stackIds, setStackIds] = useState<Set<string> | null>(null);

  const openMarker = ({ id, cover }: MapMarker, markerFrame: WindowFrame) =>
    openPost(id, cover ? { photo: cover, markerFrame } : undefined);

  const selectGroup = (point: GeoPoint, members: MapMarker[]) => {
    const points = members.map(getDisplayPoint);
    const isSeparable = points.some(
      (other) => getDistanceMeters(point, other) > MIN_SEPARABLE_DISTANCE_METERS,
    );
    if (isSeparable && Math.round(zoom) < MAX_CAMERA_ZOOM) zoomInOn(point, points);
    else setStackIds(new Set(members.map(({ id }) => id)));
  };

  return {
    heatSpot,
    stackedMarkers: stackIds ? markers.filter(({ id }) => stackIds.has(id)) : [],
    selectMarker: (placement, frame) => {
      if (placement.type === 'post') openMarker(placement.marker, frame);
      else if (placement.type === 'group') selectGroup(placement.point, placement.listMarkers());
      else setHeatSpot(placement);
    },
    clearSelection: () => {
      setHeatSpot(null);
      setStackIds(null);
    },
  };
}
