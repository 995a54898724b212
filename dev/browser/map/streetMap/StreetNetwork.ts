import {
  drawBetween,
  findCrossing,
  getDistance,
  getHeading,
  listSegments,
  movePoint,
  type Path,
  type Random,
  type Vector,
} from './geometry';

const INDEX_CELL_METERS = 120;
const STEP_METERS = 45;
const BLOCK_RAY_COUNT = 48;
const MAX_TURN_RADIANS = 0.045;

interface IndexedSegment {
  segment: [Vector, Vector];
  isBarrier: boolean;
}

interface GrowthOptions {
  /** A new street keeps this distance from the streets beside it. */
  clearanceMeters: number;
  maxLengthMeters: number;
  isBuildable(point: Vector): boolean;
}

function listCellKeys(start: Vector, end: Vector): number[] {
  const [firstColumn, lastColumn] = getCellRange(start[0], end[0]);
  const [firstRow, lastRow] = getCellRange(start[1], end[1]);
  const keys = [];
  for (let column = firstColumn; column <= lastColumn; column++) {
    for (let row = firstRow; row <= lastRow; row++) keys.push(column * 4096 + row);
  }
  return keys;
}

function getCellRange(from: number, to: number): [number, number] {
  return [
    Math.floor(Math.min(from, to) / INDEX_CELL_METERS),
    Math.floor(Math.max(from, to) / INDEX_CELL_METERS),
  ];
}

/** Grows side streets at right angles to existing ones, until they meet another street. */
export class StreetNetwork {
  private readonly streets: Path[] = [];
  private readonly segmentsByCell = new Map<number, IndexedSegment[]>();

  constructor(private readonly random: Random) {}

  addStreet(path: Path): void {
    this.streets.push(path);
    this.indexPath(path, false);
  }

  /** Side streets end before a barrier. */
  addBarrier(path: Path): void {
    this.indexPath(path, true);
  }

  /** Runs one round of growth from every street, and returns the new streets. */
  growSideStreets(options: GrowthOptions): Path[] {
    const newStreets: Path[] = [];
    for (const { point, heading } of this.drawJunctions(options.clearanceMeters * 1.5)) {
      if (!options.isBuildable(point)) continue;
      for (const turn of [Math.PI / 2, -Math.PI / 2]) {
        const street = this.traceStreet(point, heading + turn, options);
        if (!street) continue;
        this.addStreet(street);
        newStreets.push(street);
      }
    }
    return newStreets;
  }

  /** The outline of the block around `point`, or null if streets do not enclose it. */
  traceBlock(point: Vector, maxRadiusMeters: number): Path | null {
    const ring = [];
    for (let index = 0; index <= BLOCK_RAY_COUNT; index++) {
      const heading = (2 * Math.PI * (index % BLOCK_RAY_COUNT)) / BLOCK_RAY_COUNT;
      const hit = this.castRay(point, heading, maxRadiusMeters);
      if (!hit) return null;
      ring.push(movePoint(point, heading, hit.distance));
    }
    return ring;
  }

  private indexPath(path: Path, isBarrier: boolean): void {
    for (const segment of listSegments(path)) {
      for (const key of listCellKeys(...segment)) {
        const segments = this.segmentsByCell.get(key) ?? [];
        segments.push({ segment, isBarrier });
        this.segmentsByCell.set(key, segments);
      }
    }
  }

  private drawJunctions(spacingMeters: number): { point: Vector; heading: number }[] {
    const junctions = [];
    for (const street of this.streets) {
      let offset = spacingMeters * drawBetween(this.random, 0.7, 1.2);
      const order = this.random();
      for (const [start, end] of listSegments(street)) {
        const [heading, length] = [getHeading(start, end), getDistance(start, end)];
        for (; offset < length; offset += spacingMeters * drawBetween(this.random, 0.8, 1.3)) {
          junctions.push({ point: movePoint(start, heading, offset), heading, order });
        }
        offset -= length;
      }
    }
    return junctions.sort((first, second) => first.order - second.order);
  }

  private castRay(
    start: Vector,
    heading: number,
    length: number,
  ): { distance: number; isBarrier: boolean } | null {
    const end = movePoint(start, heading, length);
    let nearestHit = null;
    for (const key of listCellKeys(start, end)) {
      for (const { segment, isBarrier } of this.segmentsByCell.get(key) ?? []) {
        const distance = (findCrossing(start, end, segment) ?? Infinity) * length;
        // A distance under 1 m is the street on which the ray starts.
        if (distance > 1 && distance < (nearestHit?.distance ?? Infinity))
          nearestHit = { distance, isBarrier };
      }
    }
    return nearestHit;
  }

  private traceStreet(start: Vector, startHeading: number, options: GrowthOptions): Path | null {
    const { clearanceMeters, maxLengthMeters, isBuildable } = options;
    const turnPerStep = drawBetween(this.random, -MAX_TURN_RADIANS, MAX_TURN_RADIANS);
    const path = [start];
    let [point, heading] = [start, startHeading];
    let crowdedStepCount = 0;
    for (let length = 0; length < maxLengthMeters; length += STEP_METERS) {
      const hit = this.castRay(point, heading, STEP_METERS * 1.5);
      if (hit?.isBarrier) break;
      if (hit) {
        const isLongEnough =
          length + hit.distance > clearanceMeters && crowdedStepCount < path.length - 1;
        return isLongEnough ? [...path, movePoint(point, heading, hit.distance)] : null;
      }
      point = movePoint(point, heading, STEP_METERS);
      if (!isBuildable(point)) break;
      const isCrowded =
        this.castRay(point, heading + Math.PI / 2, clearanceMeters) ??
        this.castRay(point, heading - Math.PI / 2, clearanceMeters);
      if (isCrowded && ++crowdedStepCount > clearanceMeters / 100 + 1) return null;
      path.push(point);
      heading += turnPerStep;
    }
    return path.length > 2 && crowdedStepCount === 0 ? path : null;
  }
}
