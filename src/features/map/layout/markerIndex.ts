import Supercluster, { type PointFeature } from 'supercluster';

import type { GeoPoint } from '@/core/geo';
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, TILE_SIZE_POINTS } from '@/platform/mapGeometry';
import type { BoundingBox, MapContent, MapMarker } from '@/services/map';

const CLUSTER_RADIUS_POINTS = 26;
const SHARED_POINT_DECIMAL_PLACES = 6;

/** A higher priority is placed first, and so keeps its label and its position. */
export const PRIORITIES = { urgent: 5, own: 4, heat: 3, alert: 2, event: 1, other: 0 } as const;

/** A heat spot, the posts at one point, or a cluster of those. */
export interface MarkerNode {
  id: string;
  point: GeoPoint;
  count: number;
  priority: number;
  hasHeatSpot: boolean;
  listMarkers(): MapMarker[];
}

type ClusterTotals = Pick<MarkerNode, 'id' | 'count' | 'priority' | 'hasHeatSpot'>;

export interface MarkerIndex {
  /** Urgent alerts and the viewer's posts, which no heat spot absorbs. */
  pinnedNodes: Supercluster<{ node: MarkerNode }>;
  clusters: Supercluster<{ node: MarkerNode }, ClusterTotals>;
}

export function getMarkerPriority({
  kind,
  alertType,
  status,
  isOwner,
  isInHeatSpot,
}: MapMarker): number {
  const isActiveAlert = kind === 'alert' && status !== 'resolved';
  if (isActiveAlert && (alertType === 'emergency' || alertType === 'danger'))
    return PRIORITIES.urgent;
  if (isOwner || isInHeatSpot) return PRIORITIES.own;
  if (isActiveAlert) return PRIORITIES.alert;
  return kind === 'event' ? PRIORITIES.event : PRIORITIES.other;
}

export function compareByPriority(first: ClusterTotals, second: ClusterTotals): number {
  return second.priority - first.priority || (first.id < second.id ? -1 : 1);
}

function groupBySharedPoint(markers: readonly MapMarker[]): MarkerNode[] {
  const stacks = new Map<string, { point: GeoPoint; members: MapMarker[] }>();
  for (const marker of markers) {
    const point = { lat: marker.displayLat, lng: marker.displayLng };
    const key = `${point.lat.toFixed(SHARED_POINT_DECIMAL_PLACES)},${point.lng.toFixed(SHARED_POINT_DECIMAL_PLACES)}`;
    const stack = stacks.get(key) ?? { point, members: [] };
    stack.members.push(marker);
    stacks.set(key, stack);
  }
  return Array.from(stacks, ([id, { point, members }]) => ({
    id,
    point,
    count: members.length,
    priority: Math.max(...members.map(getMarkerPriority)),
    hasHeatSpot: false,
    listMarkers: () => members,
  }));
}

function convertToFeature(node: MarkerNode): PointFeature<{ node: MarkerNode }> {
  return {
    type: 'Feature',
    properties: { node },
    geometry: { type: 'Point', coordinates: [node.point.lng, node.point.lat] },
  };
}

/** Indexes a response once, for any number of camera moves. */
export function buildMarkerIndex({
  markers,
  heatSpots,
}: Pick<MapContent, 'markers' | 'heatSpots'>): MarkerIndex {
  const heatNodes = heatSpots.map(({ id, lat, lng, count }): MarkerNode => ({
    id: `heat-${id}`,
    point: { lat, lng },
    count,
    priority: PRIORITIES.heat,
    hasHeatSpot: true,
    listMarkers: () => [],
  }));
  // supercluster's result depends on the order of its input.
  const nodes = [...heatNodes, ...groupBySharedPoint(markers)].sort(compareByPriority);
  const isPinned = (node: MarkerNode) => node.priority > PRIORITIES.heat;

  const clusters = new Supercluster<{ node: MarkerNode }, ClusterTotals>({
    minZoom: MIN_CAMERA_ZOOM,
    maxZoom: MAX_CAMERA_ZOOM,
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    map: ({ node: { id, count, priority, hasHeatSpot } }) => ({ id, count, priority, hasHeatSpot }),
    reduce: (totals, member) => {
      totals.count += member.count;
      totals.priority = Math.max(totals.priority, member.priority);
      totals.hasHeatSpot ||= member.hasHeatSpot;
    },
  });
  // Without a zoom level to cluster on, supercluster is a plain spatial index.
  const pinnedNodes = new Supercluster<{ node: MarkerNode }>({ maxZoom: 0, minPoints: Infinity });
  return {
    pinnedNodes: pinnedNodes.load(nodes.filter(isPinned).map(convertToFeature)),
    clusters: clusters.load(nodes.filter((node) => !isPinned(node)).map(convertToFeature)),
  };
}

/** The nodes inside `bounds` at `zoom`, clustered further if there are more than `maxCount`. */
export function listVisibleNodes(
  { pinnedNodes, clusters }: MarkerIndex,
  bounds: BoundingBox,
  zoom: number,
  maxCount: number,
): MarkerNode[] {
  let clusterZoom = Math.ceil(zoom);
  let features = clusters.getClusters(bounds, clusterZoom);
  while (features.length > maxCount && clusterZoom > MIN_CAMERA_ZOOM) {
    features = clusters.getClusters(bounds, --clusterZoom);
  }

  const clusteredNodes = features.map(({ properties, geometry }): MarkerNode => {
    if ('node' in properties) return properties.node;
    const { id, count, priority, hasHeatSpot, cluster_id: clusterId } = properties;
    const [lng = 0, lat = 0] = geometry.coordinates;
    const listMarkers = () =>
      clusters.getLeaves(clusterId, Infinity).flatMap((leaf) => leaf.properties.node.listMarkers());
    return { id, point: { lat, lng }, count, priority, hasHeatSpot, listMarkers };
  });
  const pinnedFeatures = pinnedNodes.getClusters(bounds, 0);
  return [
    ...pinnedFeatures.map(({ properties }) => properties.node as MarkerNode),
    ...clusteredNodes,
  ];
}
