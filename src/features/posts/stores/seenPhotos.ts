import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut, useSessionStore } from '@/core/session';
import { recordPhotoView } from '@/services/posts';

const MAX_REMEMBERED_PHOTOS = 1000;

interface PhotoSeenState {
  id: string;
  isSeen: boolean;
}

const useSeenPhotos = create<{ photoIds: string[] }>()(
  persist(() => ({ photoIds: [] as string[] }), {
    name: 'hereabouts.seenPhotos',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSignOut(() => useSeenPhotos.setState({ photoIds: [] }));

export function useIsPhotoSeen(photo: PhotoSeenState | null): boolean {
  return useSeenPhotos(({ photoIds }) => !photo || photo.isSeen || photoIds.includes(photo.id));
}

/** Records a view on this device and, for a member, on the server. */
export function markPhotoSeen(photo: PhotoSeenState): void {
  const { photoIds } = useSeenPhotos.getState();
  if (photo.isSeen || photoIds.includes(photo.id)) return;
  useSeenPhotos.setState({ photoIds: [photo.id, ...photoIds].slice(0, MAX_REMEMBERED_PHOTOS) });
  // If this request fails, the ring stays on the user's other devices only.
  if (useSessionStore.getState().credentials) recordPhotoView(photo.id).catch(() => undefined);
}
