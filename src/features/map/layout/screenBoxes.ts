import { BUBBLE_HEIGHT, TAIL_HEIGHT } from './markerMetrics';

const MIN_GAP_POINTS = 2;

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Where the tail sits under a bubble. A `left` tail makes the label extend to the right. */
export type TailPosition = 'left' | 'center' | 'right';

/** The distance from a bubble's left edge to its tail. */
export function getTailOffset(bubbleWidth: number, tail: TailPosition): number {
  const edgeOffset = BUBBLE_HEIGHT / 2;
  return { left: edgeOffset, center: bubbleWidth / 2, right: bubbleWidth - edgeOffset }[tail];
}

export function buildBubbleBox(
  { x, y }: ScreenPoint,
  bubbleWidth: number,
  tail: TailPosition,
): Box {
  const left = x - getTailOffset(bubbleWidth, tail);
  return { left, top: y - TAIL_HEIGHT - BUBBLE_HEIGHT, right: left + bubbleWidth, bottom: y };
}

export function buildDiscBox({ x, y }: ScreenPoint, diameter: number): Box {
  const radius = diameter / 2;
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

export function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right + MIN_GAP_POINTS &&
    second.left < first.right + MIN_GAP_POINTS &&
    first.top < second.bottom + MIN_GAP_POINTS &&
    second.top < first.bottom + MIN_GAP_POINTS
  );
}

/** The distance between the boxes' centres. */
export function getBoxDistance(first: Box, second: Box): number {
  const deltaX = first.left + first.right - second.left - second.right;
  const deltaY = first.top + first.bottom - second.top - second.bottom;
  return Math.sqrt(deltaX ** 2 + deltaY ** 2) / 2;
}
