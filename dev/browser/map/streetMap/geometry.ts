/** Metres east and north of the town centre. */
export type Vector = readonly [x: number, y: number];
export type Path = readonly Vector[];
export type Random = () => number;

/** A linear congruential generator of numbers in [0, 1), seeded by any integers. */
export function createRandom(...seeds: number[]): Random {
  let state = seeds.reduce(
    (hash, seed) => Math.imul(hash ^ (hash >>> 15) ^ seed, 0x9e3779b1),
    0x51ed27,
  );
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function drawBetween(random: Random, minimum: number, maximum: number): number {
  return minimum + random() * (maximum - minimum);
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getHeading(from: Vector, to: Vector): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function movePoint([x, y]: Vector, heading: number, distance: number): Vector {
  return [x + Math.cos(heading) * distance, y + Math.sin(heading) * distance];
}

export function listSegments(path: Path): [Vector, Vector][] {
  return path.slice(1).map((end, index) => [path[index] ?? end, end]);
}

/** The fraction of `start`→`end` at which it crosses the other segment, or null. */
export function findCrossing(
  start: Vector,
  end: Vector,
  [otherStart, otherEnd]: [Vector, Vector],
): number | null {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const otherDeltaX = otherEnd[0] - otherStart[0];
  const otherDeltaY = otherEnd[1] - otherStart[1];
  const offsetX = otherStart[0] - start[0];
  const offsetY = otherStart[1] - start[1];
  const determinant = deltaX * otherDeltaY - deltaY * otherDeltaX;
  const fraction = (offsetX * otherDeltaY - offsetY * otherDeltaX) / determinant;
  const otherFraction = (offsetX * deltaY - offsetY * deltaX) / determinant;
  return fraction >= 0 && fraction <= 1 && otherFraction >= 0 && otherFraction <= 1
    ? fraction
    : null;
}

export function isInsideRing([x, y]: Vector, ring: Path): boolean {
  let isInside = false;
  ring.forEach((end, index) => {
    const start = ring[index - 1] ?? end;
    const spansY = start[1] > y !== end[1] > y;
    if (spansY && x < start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]))
      isInside = !isInside;
  });
  return isInside;
}

/** A Catmull-Rom curve, which keeps the vertices where other streets join. */
export function smoothPath(path: Path, stepCount = 6): Path {
  const [first, last] = [path[0], path.at(-1)];
  if (!first || !last) return path;
  const isClosed = getDistance(first, last) === 0;
  const curve = listSegments(path).flatMap(([start, end], index) => {
    const before = path[index - 1] ?? (isClosed ? path.at(-2) : start) ?? start;
    const after = path[index + 2] ?? (isClosed ? path[1] : end) ?? end;
    return Array.from({ length: stepCount }, (_, step): Vector => {
      const t = step / stepCount;
      const interpolate = (axis: 0 | 1) =>
        start[axis] +
        0.5 * t * (end[axis] - before[axis]) +
        0.5 * t ** 2 * (2 * before[axis] - 5 * start[axis] + 4 * end[axis] - after[axis]) +
        0.5 * t ** 3 * (3 * (start[axis] - end[axis]) + after[axis] - before[axis]);
      return [interpolate(0), interpolate(1)];
    });
  });
  return [...curve, last];
}

/** A path from `start` to `end` that bends sideways by up to `bendRatio` of its length. */
export function drawWindingPath(
  random: Random,
  start: Vector,
  end: Vector,
  bendRatio: number,
): Path {
  const [heading, length] = [getHeading(start, end), getDistance(start, end)];
  const bends = [0.25, 0.5, 0.75].map((fraction) =>
    movePoint(
      movePoint(start, heading, length * fraction),
      heading + Math.PI / 2,
      length * drawBetween(random, -bendRatio, bendRatio),
    ),
  );
  return smoothPath([start, ...bends, end], 4);
}

export function drawIrregularRing(
  random: Random,
  center: Vector,
  radius: number,
  cornerCount: number,
): Path {
  const rotation = random() * Math.PI;
  const corners = Array.from({ length: cornerCount }, (_, index) =>
    movePoint(
      center,
      rotation + (2 * Math.PI * index) / cornerCount,
      radius * drawBetween(random, 0.6, 1.2),
    ),
  );
  return [...corners, ...corners.slice(0, 1)];
}
