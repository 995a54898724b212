import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from '@/core/session';
import type { Place } from '@/services/geocoding';

const MAX_RECENT_PLACE_COUNT = 8;

export const useRecentPlacesStore = create<{ places: Place[] }>()(
  persist(() => ({ places: [] as Place[] }), {
    name: 'hereabouts.recentPlaces',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Places have no id, because each import of the gazetteer replaces its rows. */
export function getPlaceKey({ name, lat, lng }: Place): string {
  return `${name}@${lat},${lng}`;
}

export function addRecentPlace(place: Place): void {
  useRecentPlacesStore.setState(({ places }) => {
    const otherPlaces = places.filter((other) => getPlaceKey(other) !== getPlaceKey(place));
    return { places: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
  });
}

export function clearRecentPlaces(): void {
  useRecentPlacesStore.setState({ places: [] });
}

onSignOut(clearRecentPlaces);
