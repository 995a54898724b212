import type { Feature, FeatureCollection } from 'geojson';
import type { LngLatBounds } from 'maplibre-gl';

import { CELL_SIZE_METERS, generateCountrysideCell } from './countryside';
import { convertToVector } from './features';
import { generateTown } from './town';

export { buildStreetMapStyle, STREET_SOURCE_ID } from './style';

const MAX_CELL_REACH = 9;
const TOWN_VISIBILITY_METERS = 50_000;

const featuresByCell = new Map<string, Feature[]>();
let townFeatures: Feature[] | undefined;
let latestResult: { key: string; collection: FeatureCollection } | undefined;

function listCellIndexes(from: number, to: number): number[] {
  const middle = Math.floor((from + to) / 2 / CELL_SIZE_METERS);
  const reach = Math.min(MAX_CELL_REACH, Math.ceil((to - from) / 2 / CELL_SIZE_METERS) + 1);
  return Array.from({ length: 2 * reach + 1 }, (_, index) => middle - reach + index);
}

function getCellFeatures(column: number, row: number): Feature[] {
  const key = `${column},${row}`;
  const features = featuresByCell.get(key) ?? generateCountrysideCell(column, row);
  featuresByCell.set(key, features);
  return features;
}

/** The town and the countryside around `bounds`. The same cells give the same object. */
export function getStreetFeatures(bounds: LngLatBounds): FeatureCollection {
  const [west, south] = convertToVector(bounds.getSouthWest().toArray());
  const [east, north] = convertToVector(bounds.getNorthEast().toArray());
  const [columns, rows] = [listCellIndexes(west, east), listCellIndexes(south, north)];
  const key = JSON.stringify([columns, rows]);
  if (latestResult?.key !== key) {
    const isNearTown = Math.hypot((west + east) / 2, (south + north) / 2) < TOWN_VISIBILITY_METERS;
    const town = isNearTown ? (townFeatures ??= generateTown()) : [];
    const countryside = columns.flatMap((column) =>
      rows.flatMap((row) => getCellFeatures(column, row)),
    );
    latestResult = {
      key,
      collection: { type: 'FeatureCollection', features: [...town, ...countryside] },
    };
  }
  return latestResult.collection;
}
