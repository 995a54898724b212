import type { GeoPoint } from '@/core/geo';
import {
  getWorldSizePoints,
  getWrappedDeltaX,
  projectPoint,
  unprojectPoint,
} from '@/platform/mapGeometry';
import type { MapMarker } from '@/services/map';

import { assignSlots, MAX_PLACED_MARKERS, type Slot } from './assignSlots';
import { getMarkerPriority, listVisibleNodes, PRIORITIES, type MarkerIndex } from './markerIndex';
import {
  buildBubbleBox,
  buildDiscBox,
  isOverlapping,
  type Box,
  type ScreenPoint,
  type TailPosition,
} from './screenBoxes';
import { getHeatSpotDiameter, measureLabels, type MarkerLabel } from './markerMetrics';
import { getViewBounds, getViewEdges, type Viewport } from './viewport';

const OFFSCREEN_MARGIN_POINTS = 120;
/** Placing at the zoom step below the camera's keeps the result stable, and never too tight. */
const ZOOM_STEPS_PER_LEVEL = 8;
const OWN_POSITION_DIAMETER = 16;
/** One post's text says little about a larger group. */
const MAX_LABELLED_GROUP_COUNT = 9;
const TAIL_POSITIONS: TailPosition[] = ['center', 'left', 'right'];

interface PlacementBase {
  id: string;
  point: GeoPoint;
  /** In points from the camera's centre. */
  box: Box;
}

/** A null `label` shows the icon or the count alone. */
export type LabelPlacement =
  { label: MarkerLabel; tail: TailPosition } | { label: null; tail: null };

const NO_LABEL: LabelPlacement = { label: null, tail: null };

export type MarkerPlacement = PlacementBase &
  (
    | (LabelPlacement & { type: 'post'; marker: MapMarker })
    | (LabelPlacement & {
        type: 'group';
        count: number;
        hasUrgentAlert: boolean;
        listMarkers(): MapMarker[];
      })
    | { type: 'heat'; count: number; diameter: number }
  );

/**
 * Decides what each marker shows: its label if there is room, else its icon, else a share of a
 * count. The result holds at most MAX_PLACED_MARKERS, in descending priority.
 */
export function placeMarkers(
  index: MarkerIndex,
  viewport: Viewport,
  ownPosition?: GeoPoint | null,
): MarkerPlacement[] {
  const { center, zoom } = viewport.camera;
  const worldSize = getWorldSizePoints(
    Math.floor(zoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL,
  );
  const origin = projectPoint(center);
  const getScreenPoint = (point: GeoPoint): ScreenPoint => {
    const { x, y } = projectPoint(point);
    return { x: getWrappedDeltaX(origin.x, x) * worldSize, y: (y - origin.y) * worldSize };
  };

  const bounds = getViewBounds(viewport, OFFSCREEN_MARGIN_POINTS);
  const slots = assignSlots(
    listVisibleNodes(index, bounds, zoom, MAX_PLACED_MARKERS),
    getScreenPoint,
  );

  const ownPositionBox =
    ownPosition && buildDiscBox(getScreenPoint(ownPosition), OWN_POSITION_DIAMETER);
  const edges = getViewEdges(viewport);
  const zoomRatio = getWorldSizePoints(zoom) / worldSize;
  const isFree = (slot: Slot, box: Box) =>
    !slots.some((other) => other !== slot && isOverlapping(other.box, box));

  // The header covers the top padding, and would hide part of a label.
  const isInsideView = ({ anchor }: Slot, box: Box) => {
    const [shiftX, shiftY] = [anchor.x * (zoomRatio - 1), anchor.y * (zoomRatio - 1)];
    return (
      box.left + shiftX >= edges.left &&
      box.right + shiftX <= edges.right &&
      box.top + shiftY >= edges.top + viewport.padding.top
    );
  };

  const placeLabel = (slot: Slot, marker: MapMarker): LabelPlacement => {
    const obstacle =
      ownPositionBox && !isOverlapping(ownPositionBox, slot.box) ? ownPositionBox : null;
    for (const label of measureLabels(marker)) {
      for (const tail of TAIL_POSITIONS) {
        const box = buildBubbleBox(slot.anchor, label.bubbleWidth, tail);
        const isBlocked = !!obstacle && isOverlapping(obstacle, box);
        if (!isBlocked && isInsideView(slot, box) && isFree(slot, box)) {
          slot.box = box;
          return { label, tail };
        }
      }
    }
    return NO_LABEL;
  };

  return slots.map((slot): MarkerPlacement => {
    const { leadNode, nodes, count, anchor } = slot;
    const { id, point } = leadNode;
    if (leadNode.hasHeatSpot) {
      const grownBox = buildDiscBox(anchor, getHeatSpotDiameter(count));
      const canGrow = isFree(slot, grownBox);
      if (canGrow) slot.box = grownBox;
      const shiftedPoint = unprojectPoint({
        x: origin.x + anchor.x / worldSize,
        y: origin.y + anchor.y / worldSize,
      });
      const diameter = getHeatSpotDiameter(canGrow ? count : leadNode.count);
      return {
        type: 'heat',
        id,
        point: slot.isShifted ? shiftedPoint : point,
        box: slot.box,
        count,
        diameter,
      };
    }
    const [marker] = count === 1 ? leadNode.listMarkers() : [];
    if (marker) {
      const labelPlacement = placeLabel(slot, marker);
      return { type: 'post', id, point, box: slot.box, marker, ...labelPlacement };
    }
    const listMarkers = () => nodes.flatMap((node) => node.listMarkers());
    const leadMarker =
      count <= MAX_LABELLED_GROUP_COUNT &&
      leadNode.listMarkers().find((member) => getMarkerPriority(member) === leadNode.priority);
    const labelPlacement = leadMarker ? placeLabel(slot, leadMarker) : NO_LABEL;
    return {
      type: 'group',
      id,
      point,
      box: slot.box,
      count,
      hasUrgentAlert: leadNode.priority === PRIORITIES.urgent,
      listMarkers,
      ...labelPlacement,
    };
  });
}
