import type { Feature, FeatureCollection } from 'geojson';

import townPlan from '../../../../server/dev/town/town.geo.json';
import { buildArea, buildLabel, buildLine, convertToVector } from './features';
import {
  createRandom,
  drawBetween,
  drawWindingPath,
  getDistance,
  getHeading,
  isInsideRing,
  listSegments,
  movePoint,
  smoothPath,
  type Path,
  type Random,
  type Vector,
} from './geometry';
import {
  findNearestVillage,
  growFarmTracks,
  MAX_FIELD_RADIUS_METERS,
  TOWN_RADIUS_METERS,
} from './countryside';
import { StreetNetwork } from './StreetNetwork';

const CENTER: Vector = [0, 0];
const TOWN_SEED = 7;
const INNER_TOWN_RADIUS_METERS = 2800;
const SUBURB_RADIUS_METERS = 1150;
const OUTSKIRTS_RADIUS_METERS = 4900;
const RIVER_BANK_METERS = 55;
const EXTENSION_STEP_METERS = 900;
const EXTENSION_STEP_COUNT = 30;
const GREEN_BLOCK_COUNT = 190;
const MAX_POCKET_PARK_RADIUS_METERS = 260;

/** Wide rounds lay out the quarters, and narrow ones divide them into blocks. */
const GROWTH_ROUNDS = [
  { kind: 'collector', clearanceMeters: 260, maxLengthMeters: 1400 },
  { kind: 'collector', clearanceMeters: 210, maxLengthMeters: 900 },
  { kind: 'minor', clearanceMeters: 110, maxLengthMeters: 700 },
  { kind: 'minor', clearanceMeters: 75, maxLengthMeters: 500 },
  { kind: 'minor', clearanceMeters: 62, maxLengthMeters: 400 },
] as const;

interface PlanElement {
  kind: string;
  name: string;
  rank?: 'primary' | 'secondary';
  path: Path;
}

function readPlan({ features }: FeatureCollection): PlanElement[] {
  return features.map(({ properties, geometry }) => {
    const positions =
      geometry.type === 'Point'
        ? [geometry.coordinates]
        : geometry.type === 'LineString'
          ? geometry.coordinates
          : geometry.type === 'Polygon'
            ? geometry.coordinates.flat()
            : [];
    return { ...(properties as Omit<PlanElement, 'path'>), path: positions.map(convertToVector) };
  });
}

function getCentroid(path: Path): Vector {
  const getMean = (axis: 0 | 1) => path.reduce((sum, point) => sum + point[axis], 0) / path.length;
  return [getMean(0), getMean(1)];
}

/** Continues both ends of `path` away from the town. */
function extendPath(random: Random, path: Path, bendMeters: number): Path {
  const drawExtension = (end: Vector = CENTER) => {
    const heading = getHeading(CENTER, end);
    return Array.from({ length: EXTENSION_STEP_COUNT }, (_, index) =>
      movePoint(
        movePoint(end, heading, (index + 1) * EXTENSION_STEP_METERS),
        heading + Math.PI / 2,
        drawBetween(random, -bendMeters, bendMeters),
      ),
    );
  };
  return smoothPath(
    [...drawExtension(path[0]).reverse(), ...path, ...drawExtension(path.at(-1))],
    4,
  );
}

function offsetPath(path: Path, distance: number): Path {
  return listSegments(path).map(([start, end]) =>
    movePoint(start, getHeading(start, end) + Math.PI / 2, distance),
  );
}

function drawFootpaths(random: Random, ring: Path): Feature[] {
  const center = getCentroid(ring);
  const loop = ring.map((corner) =>
    movePoint(center, getHeading(center, corner), getDistance(center, corner) * 0.62),
  );
  const entrances = ring
    .slice(1)
    .map((corner, index) => drawWindingPath(random, corner, loop[index] ?? center, 0.07));
  return [smoothPath(loop), ...entrances].map((path) => buildLine('footpath', path));
}

/** Draws the named streets, parks and river of the sample town, and fills in its side streets. */
export function generateTown(): Feature[] {
  const random = createRandom(TOWN_SEED);
  const network = new StreetNetwork(random);
  const features: Feature[] = [];
  const openAreas: Path[] = [];
  const suburbCenters: Vector[] = [];

  for (const { kind, name, rank = 'primary', path } of readPlan(townPlan as FeatureCollection)) {
    if (kind === 'street' || kind === 'ring_road') {
      const street = smoothPath(path);
      const end = path.at(-1) ?? CENTER;
      network.addStreet(street);
      features.push(buildLine(rank, street, name));
      if (getDistance(CENTER, end) > OUTSKIRTS_RADIUS_METERS) {
        features.push(buildLine(rank, drawWindingPath(random, end, findNearestVillage(end), 0.04)));
      }
    } else if (kind === 'river') {
      network.addBarrier(offsetPath(path, RIVER_BANK_METERS));
      network.addBarrier(offsetPath(path, -RIVER_BANK_METERS));
      features.push(buildLine(kind, extendPath(random, path, 420), name));
    } else if (kind === 'railway') {
      network.addBarrier(path);
      features.push(buildLine(kind, extendPath(random, path, 40)));
    } else if (kind === 'park' || kind === 'lake' || kind === 'square') {
      const ring = kind === 'lake' ? smoothPath(path) : path;
      openAreas.push(ring);
      features.push(buildArea(kind, ring), buildLabel(kind, getCentroid(ring), name));
      if (kind === 'park') {
        network.addStreet(ring);
        features.push(buildLine('minor', ring), ...drawFootpaths(random, ring));
      }
    } else if (kind === 'district') {
      suburbCenters.push(getCentroid(path));
      features.push(buildLabel(kind, getCentroid(path), name));
    }
  }

  const isOpenArea = (point: Vector) => openAreas.some((ring) => isInsideRing(point, ring));
  const isBuiltUp = (point: Vector) =>
    getDistance(CENTER, point) < INNER_TOWN_RADIUS_METERS ||
    suburbCenters.some((center) => getDistance(center, point) < SUBURB_RADIUS_METERS);
  const isBuildable = (point: Vector) => isBuiltUp(point) && !isOpenArea(point);

  for (const { kind, ...round } of GROWTH_ROUNDS) {
    features.push(
      ...network.growSideStreets({ ...round, isBuildable }).map((path) => buildLine(kind, path)),
    );
  }

  features.push(
    ...growFarmTracks(
      network,
      (point) =>
        getDistance(CENTER, point) < TOWN_RADIUS_METERS && !isBuiltUp(point) && !isOpenArea(point),
    ),
  );

  for (let index = 0; index < GREEN_BLOCK_COUNT; index++) {
    const center = movePoint(
      CENTER,
      random() * 2 * Math.PI,
      Math.sqrt(random()) * TOWN_RADIUS_METERS,
    );
    if (isOpenArea(center)) continue;
    const ring = network.traceBlock(
      center,
      isBuildable(center) ? MAX_POCKET_PARK_RADIUS_METERS : MAX_FIELD_RADIUS_METERS,
    );
    if (ring) features.push(buildArea('park', ring));
  }
  return features;
}
