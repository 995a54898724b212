import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import type { GeoPoint } from '@/core/geo';
import type { WindowFrame } from '@/core/routes';
import type { MapContent } from '@/services/map';

import { buildMarkerIndex } from '../layout/markerIndex';
import { placeMarkers, type MarkerPlacement } from '../layout/placeMarkers';
import type { Viewport } from '../layout/viewport';
import { GroupMarker } from './GroupMarker';
import { HeatSpotMarker } from './HeatSpotMarker';
import { PostMarker } from './PostMarker';

const Z_INDEXES = { heat: 1, post: 2, alert: 3 };

interface MarkerLayerProps extends Pick<MapContent, 'markers' | 'heatSpots'> {
  viewport: Viewport;
  ownPosition: GeoPoint | null;
  onPress: (placement: MarkerPlacement, frame: WindowFrame) => void;
}

export function MarkerLayer({
  markers,
  heatSpots,
  viewport,
  ownPosition,
  onPress,
}: MarkerLayerProps) {
  const index = useMemo(() => buildMarkerIndex({ markers, heatSpots }), [markers, heatSpots]);
  const placements = useMemo(
    () => placeMarkers(index, viewport, ownPosition),
    [index, viewport, ownPosition],
  );

  // A marker that skipped a render must still act on the current placement and handler.
  const latestRef = useRef({ placements, onPress });
  useLayoutEffect(() => {
    latestRef.current = { placements, onPress };
  });
  const handlePress = useCallback((id: string, frame: WindowFrame) => {
    const placement = latestRef.current.placements.find((candidate) => candidate.id === id);
    if (placement) latestRef.current.onPress(placement, frame);
  }, []);

  // The order of priority changes with the data, and reordering native markers remounts them.
  return [...placements]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((placement) => (
      <PlacedMarker
        key={`${placement.type}-${placement.id}`}
        placement={placement}
        onPress={handlePress}
      />
    ));
}

/** The values that decide how a placement is drawn. */
function listDrawnValues(placement: MarkerPlacement): unknown[] {
  const { lat, lng } = placement.point;
  switch (placement.type) {
    case 'post':
      return [lat, lng, placement.marker, placement.label, placement.tail];
    case 'group':
      return [lat, lng, placement.count, placement.hasUrgentAlert, placement.label, placement.tail];
    case 'heat':
      return [lat, lng, placement.count, placement.diameter];
  }
}

interface PlacedMarkerProps {
  placement: MarkerPlacement;
  onPress: (id: string, frame: WindowFrame) => void;
}

const PlacedMarker = memo(
  function PlacedMarker({ placement, onPress }: PlacedMarkerProps) {
    const sharedProps = {
      point: placement.point,
      onPress: (frame: WindowFrame) => onPress(placement.id, frame),
    };
    switch (placement.type) {
      case 'post': {
        const { marker } = placement;
        const zIndex = marker.kind === 'alert' ? Z_INDEXES.alert : Z_INDEXES.post;
        return (
          <PostMarker {...sharedProps} marker={marker} placement={placement} zIndex={zIndex} />
        );
      }
      case 'group': {
        const { count, hasUrgentAlert } = placement;
        const zIndex = hasUrgentAlert ? Z_INDEXES.alert : Z_INDEXES.post;
        return (
          <GroupMarker
            {...sharedProps}
            count={count}
            hasUrgentAlert={hasUrgentAlert}
            placement={placement}
            zIndex={zIndex}
          />
        );
      }
      case 'heat':
        return (
          <HeatSpotMarker
            {...sharedProps}
            count={placement.count}
            diameter={placement.diameter}
            zIndex={Z_INDEXES.heat}
          />
        );
    }
  },
  (previous, next) => {
    const nextValues = listDrawnValues(next.placement);
    return listDrawnValues(previous.placement).every((value, index) => value === nextValues[index]);
  },
);
