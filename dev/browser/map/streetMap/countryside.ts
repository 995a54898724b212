import type { Feature } from 'geojson';

import { buildArea, buildLabel, buildLine } from './features';
import {
  createRandom,
  drawBetween,
  drawIrregularRing,
  drawWindingPath,
  getDistance,
  getHeading,
  movePoint,
  smoothPath,
  type Path,
  type Vector,
} from './geometry';
import { StreetNetwork } from './StreetNetwork';

/** The countryside is an unbounded grid of cells, with one village in each. */
export const CELL_SIZE_METERS = 2400;

export const TOWN_RADIUS_METERS = 5800;
export const MAX_FIELD_RADIUS_METERS = 650;

const FARM_TRACK_CLEARANCES_METERS = [330, 240];
const WOODS_PER_CELL = 14;
const LAKE_PROBABILITY = 0.15;
const VILLAGE_CLEARANCES_METERS = [140, 90];
const NAME_PREFIXES = [
  'Ash',
  'Brad',
  'Cold',
  'Dun',
  'Fern',
  'Hazel',
  'Kirk',
  'Lang',
  'Marl',
  'Oak',
  'Stan',
  'Thorn',
  'Whit',
];
const NAME_SUFFIXES = [
  'bourne',
  'by',
  'combe',
  'field',
  'ford',
  'ham',
  'holt',
  'ley',
  'stead',
  'ton',
  'wick',
];

function getVillageCenter(column: number, row: number): Vector | null {
  const random = createRandom(column, row, 1);
  const center: Vector = [
    (column + drawBetween(random, 0.15, 0.85)) * CELL_SIZE_METERS,
    (row + drawBetween(random, 0.15, 0.85)) * CELL_SIZE_METERS,
  ];
  return getDistance([0, 0], center) > TOWN_RADIUS_METERS ? center : null;
}

/** Both cells draw the same road from the same arguments. */
function drawRoad(column: number, row: number, columnStep: number, rowStep: number): Path | null {
  const [start, end] = [
    getVillageCenter(column, row),
    getVillageCenter(column + columnStep, row + rowStep),
  ];
  return start && end && drawWindingPath(createRandom(column, row, 2 + rowStep), start, end, 0.07);
}

/** The first village on the way from `point` away from the town. */
export function findNearestVillage(point: Vector): Vector {
  const nextPoint = movePoint(point, getHeading([0, 0], point), CELL_SIZE_METERS / 2);
  return (
    getVillageCenter(
      Math.floor(nextPoint[0] / CELL_SIZE_METERS),
      Math.floor(nextPoint[1] / CELL_SIZE_METERS),
    ) ?? findNearestVillage(nextPoint)
  );
}

export function growFarmTracks(
  network: StreetNetwork,
  isBuildable: (point: Vector) => boolean,
): Feature[] {
  return FARM_TRACK_CLEARANCES_METERS.flatMap((clearanceMeters) =>
    network
      .growSideStreets({ clearanceMeters, maxLengthMeters: CELL_SIZE_METERS, isBuildable })
      .map((path) => buildLine('track', path)),
  );
}

export function generateCountrysideCell(column: number, row: number): Feature[] {
  const center = getVillageCenter(column, row);
  if (!center) return [];
  const random = createRandom(column, row, 0);
  const drawName = (names: string[]) => names[Math.floor(random() * names.length)] ?? '';
  const features = [
    buildLabel('district', center, drawName(NAME_PREFIXES) + drawName(NAME_SUFFIXES)),
  ];

  const network = new StreetNetwork(random);
  const [eastRoad, northRoad] = [drawRoad(column, row, 1, 0), drawRoad(column, row, 0, 1)];
  for (const road of [
    eastRoad,
    northRoad,
    drawRoad(column - 1, row, 1, 0),
    drawRoad(column, row - 1, 0, 1),
  ]) {
    if (road) network.addStreet(road);
  }
  if (eastRoad) features.push(buildLine(row % 3 === 0 ? 'primary' : 'secondary', eastRoad));
  if (northRoad) features.push(buildLine(column % 3 === 0 ? 'primary' : 'secondary', northRoad));

  const radius = drawBetween(random, 350, 750);
  const isBuildable = (point: Vector) => getDistance(center, point) < radius;
  for (const clearanceMeters of VILLAGE_CLEARANCES_METERS) {
    const streets = network.growSideStreets({
      clearanceMeters,
      maxLengthMeters: radius,
      isBuildable,
    });
    features.push(...streets.map((path) => buildLine('minor', path)));
  }

  const isFarmland = ([x, y]: Vector) =>
    Math.floor(x / CELL_SIZE_METERS) === column &&
    Math.floor(y / CELL_SIZE_METERS) === row &&
    getDistance([0, 0], [x, y]) > TOWN_RADIUS_METERS &&
    !isBuildable([x, y]);
  features.push(...growFarmTracks(network, isFarmland));

  const drawPoint = (): Vector => [
    (column + random()) * CELL_SIZE_METERS,
    (row + random()) * CELL_SIZE_METERS,
  ];
  for (const point of Array.from({ length: WOODS_PER_CELL }, drawPoint).filter(isFarmland)) {
    const ring = network.traceBlock(point, MAX_FIELD_RADIUS_METERS);
    if (ring) features.push(buildArea('park', ring));
  }
  const lakeCenter = drawPoint();
  if (random() < LAKE_PROBABILITY && isFarmland(lakeCenter)) {
    features.push(
      buildArea(
        'lake',
        smoothPath(drawIrregularRing(random, lakeCenter, drawBetween(random, 80, 200), 7)),
      ),
    );
  }
  return features;
}
