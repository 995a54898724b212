// The native implementations in ./native are imported by entry points only.
export type * from './adapters';
export { AdaptersProvider, useAdapters } from './AdaptersProvider';
export type * from './map';
export * from './mapGeometry';
export { useMarkerRedraw } from './markerRedraw';
export { MapPreview } from './MapPreview';
