import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PostLayer } from '@/services/map';

import type { TimeFilter } from '../eventTimeRange';

export const POST_LAYERS = [
  'posts',
  'alerts',
  'events',
  'businesses',
  'circles',
] as const satisfies PostLayer[];

interface PostFilters {
  layers: readonly PostLayer[];
  timeFilter: TimeFilter;
}

const DEFAULT_FILTERS: PostFilters = { layers: POST_LAYERS, timeFilter: 'any' };

/** Shared by Map, Near you and Explore. "Today" would mislead tomorrow, so only layers persist. */
export const usePostFilterStore = create<PostFilters>()(
  persist(() => DEFAULT_FILTERS, {
    name: 'hereabouts.postFilters',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ layers }) => ({ layers }),
  }),
);

export function toggleLayer(toggledLayer: PostLayer): void {
  usePostFilterStore.setState(({ layers }) => ({
    layers: POST_LAYERS.filter((layer) => layers.includes(layer) !== (layer === toggledLayer)),
  }));
}

export function setTimeFilter(timeFilter: TimeFilter): void {
  usePostFilterStore.setState({ timeFilter });
}

export function resetPostFilters(): void {
  usePostFilterStore.setState(DEFAULT_FILTERS);
}
