import type { GeoPoint } from '@/core/geo';
import type { SurfaceCamera, SurfacePadding } from '@/platform';
// Not through the index, so that the benchmark can load this module without React Native.
import {
  getWorldLengthMeters,
  getWorldSizePoints,
  projectPoint,
  unprojectPoint,
  type ViewSize,
} from '@/platform/mapGeometry';
import type { BoundingBox } from '@/services/map';

/** The server opens heat spots for a `bbox` up to about this wide. */
const STREET_ZOOM_WIDTH_METERS = 1500;
/** A request's `bbox` is centred on a grid with this many cells across it. */
const REQUEST_GRID_DIVISIONS = 8;
const BBOX_DECIMAL_PLACES = 5;

export interface Viewport {
  camera: SurfaceCamera;
  size: ViewSize;
  padding: SurfacePadding;
}

/** The view's edges, in points from the camera's centre. */
export function getViewEdges({ size, padding }: Viewport): SurfacePadding {
  const left = -(size.width + padding.left - padding.right) / 2;
  const top = -(size.height + padding.top - padding.bottom) / 2;
  return { left, top, right: left + size.width, bottom: top + size.height };
}

/** The area that the view shows, plus `marginPoints` on each side. */
export function getViewBounds(viewport: Viewport, marginPoints: number): BoundingBox {
  const { x, y } = projectPoint(viewport.camera.center);
  const worldSize = getWorldSizePoints(viewport.camera.zoom);
  const edges = getViewEdges(viewport);
  const getCorner = (offsetX: number, offsetY: number) =>
    unprojectPoint({ x: x + offsetX / worldSize, y: y + offsetY / worldSize });
  return buildBoundingBox(
    getCorner(edges.left - marginPoints, edges.bottom + marginPoints),
    getCorner(edges.right + marginPoints, edges.top - marginPoints),
  );
}

function buildBoundingBox(southWest: GeoPoint, northEast: GeoPoint): BoundingBox {
  const round = (degrees: number) => Number(degrees.toFixed(BBOX_DECIMAL_PLACES));
  return [round(southWest.lng), round(southWest.lat), round(northEast.lng), round(northEast.lat)];
}

function getStreetZoomWidth({ camera }: Viewport): number {
  // Rounded, so that a pan to the north or south keeps the same grid.
  return STREET_ZOOM_WIDTH_METERS / getWorldLengthMeters(Math.round(camera.center.lat * 10) / 10);
}

function getViewWidth({ camera, size }: Viewport): number {
  return size.width / getWorldSizePoints(camera.zoom);
}

export function isStreetZoom(viewport: Viewport): boolean {
  return getViewWidth(viewport) * (1 + 1 / REQUEST_GRID_DIVISIONS) <= getStreetZoomWidth(viewport);
}

/** A `bbox` that covers the view, and stays the same during small pans and zooms. */
export function getRequestBounds(viewport: Viewport): BoundingBox {
  const streetZoomWidth = getStreetZoomWidth(viewport);
  const minimumWidth = getViewWidth(viewport) * (1 + 1 / REQUEST_GRID_DIVISIONS);
  const width = streetZoomWidth * 2 ** Math.ceil(Math.log2(minimumWidth / streetZoomWidth));
  const height = (width * viewport.size.height) / viewport.size.width;

  const cellSize = width / (REQUEST_GRID_DIVISIONS + 1);
  const snapToGrid = (value: number) => Math.round(value / cellSize) * cellSize;
  const center = projectPoint(viewport.camera.center);
  const [x, y] = [snapToGrid(center.x), snapToGrid(center.y)];
  return buildBoundingBox(
    unprojectPoint({ x: x - width / 2, y: y + height / 2 }),
    unprojectPoint({ x: x + width / 2, y: y - height / 2 }),
  );
}
