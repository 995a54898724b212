import type { GeoPoint } from '@/core/geo';

import { compareByPriority, PRIORITIES, type MarkerNode } from './markerIndex';
import { BUBBLE_HEIGHT, getHeatSpotDiameter } from './markerMetrics';
import {
  buildBubbleBox,
  buildDiscBox,
  getBoxDistance,
  isOverlapping,
  type Box,
  type ScreenPoint,
} from './screenBoxes';

/** The viewer's own position is the hundredth marker. */
export const MAX_PLACED_MARKERS = 99;

/** A heat spot stands for a whole cell, so it can move aside for a pinned marker. In diameters. */
const HEAT_SPOT_SHIFTS = [
  [0, 0],
  [0, 0.6],
  [0.8, 0.3],
  [-0.8, 0.3],
  [0, 1.2],
  [1.2, 0],
  [-1.2, 0],
  [0, -1.2],
] as const;

export interface Slot {
  leadNode: MarkerNode;
  nodes: MarkerNode[];
  count: number;
  anchor: ScreenPoint;
  isShifted: boolean;
  box: Box;
}

function findFreeHeatSlot(slots: Slot[], node: MarkerNode, origin: ScreenPoint): Slot {
  const diameter = getHeatSpotDiameter(node.count);
  const candidates = HEAT_SPOT_SHIFTS.map(([shiftX, shiftY]) => {
    const anchor = { x: origin.x + shiftX * diameter, y: origin.y + shiftY * diameter };
    return createSlot(node, anchor, buildDiscBox(anchor, diameter), shiftX !== 0 || shiftY !== 0);
  });
  const pinnedSlots = slots.filter((slot) => slot.leadNode.priority > PRIORITIES.heat);
  const isClear = ({ box }: Slot) => !pinnedSlots.some((slot) => isOverlapping(slot.box, box));
  return (
    candidates.find(isClear) ?? createSlot(node, origin, buildDiscBox(origin, diameter), false)
  );
}

function createSlot(node: MarkerNode, anchor: ScreenPoint, box: Box, isShifted: boolean): Slot {
  return { leadNode: node, nodes: [node], count: node.count, anchor, isShifted, box };
}

function findNearestSlot(slots: Slot[], box: Box): Slot | undefined {
  let nearestSlot: Slot | undefined;
  for (const slot of slots) {
    if (!nearestSlot || getBoxDistance(slot.box, box) < getBoxDistance(nearestSlot.box, box))
      nearestSlot = slot;
  }
  return nearestSlot;
}

/** Gives each node an icon-sized slot, or adds it to the count of the slot that is in its way. */
export function assignSlots(
  nodes: MarkerNode[],
  getScreenPoint: (point: GeoPoint) => ScreenPoint,
): Slot[] {
  const slots: Slot[] = [];
  for (const node of nodes.sort(compareByPriority)) {
    const origin = getScreenPoint(node.point);
    const newSlot = node.hasHeatSpot
      ? findFreeHeatSlot(slots, node, origin)
      : createSlot(node, origin, buildBubbleBox(origin, BUBBLE_HEIGHT, 'center'), false);

    // A heat spot has no markers to list, so only another heat spot can absorb it.
    const targets = node.hasHeatSpot ? slots.filter((slot) => slot.leadNode.hasHeatSpot) : slots;
    // Pinned markers leave one slot free for the heat spots that follow them.
    const isFull = slots.length >= MAX_PLACED_MARKERS - (node.priority > PRIORITIES.heat ? 1 : 0);
    const target = findNearestSlot(
      isFull ? targets : targets.filter((slot) => isOverlapping(slot.box, newSlot.box)),
      newSlot.box,
    );
    if (target) {
      target.nodes.push(node);
      target.count += node.count;
    } else {
      slots.push(newSlot);
    }
  }
  return slots;
}
