// The native implementations in ./native are imported by entry points only.
export type * from './adapters';
export { AdaptersProvider, useAdapters } from './AdaptersProvider';
