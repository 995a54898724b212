import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { GeoPoint } from '@/core/geo';
import { onSignOut } from '@/core/session';
import type { LocalPhoto, PhotoPicker } from '@/platform';

import type { ApiSchemas } from './types';

type Post = ApiSchemas['Post'];

/** A photo on the device (`file`), or, while editing a post, on the server (`thumbnailUrl`). */
export type DraftPhoto = {
  /** The upload's idempotency key, or the server's photo id. */
  id: string;
  altText: string;
} & ({ file: LocalPhoto } | { thumbnailUrl: string });

/** The fields of all three kinds, so that switching kind loses nothing. Times are ISO 8601. */
export interface DraftValues {
  kind: Post['kind'];
  balloonType: NonNullable<Post['balloonType']>;
  alertType: Post['alertType'];
  text: string;
  photos: DraftPhoto[];
  /** Null makes the first photo the cover. */
  coverPhotoId: string | null;
  anonymous: boolean;
  locMode: Post['locMode'];
  point: GeoPoint | null;
  pointSource: 'device' | 'map';
  placeName: string | null;
  circleId: string | null;
  asBusiness: boolean;
  durationHours: number;
  publishAt: string | null;
  title: string;
  category: ApiSchemas['PostEvent']['category'];
  startsAt: string;
  endsAt: string;
  cost: string;
  repeatWeekly: boolean;
}

/** Exists from the moment the post is sent, because the server may have it from then on. */
export interface DraftSubmission {
  request: ApiSchemas['CreatePostRequest'];
  /** New for each submission: the key of a post that was since deleted answers 404 for good. */
  idempotencyKey: string;
  /** Null until the server has confirmed the post. */
  postId: string | null;
  uploadedPhotoIds: string[];
}

export interface PostDraft {
  id: string;
  /** Epoch milliseconds. */
  updatedAt: number;
  values: DraftValues;
  submission: DraftSubmission | null;
}

const useDraftStore = create<{ drafts: PostDraft[] }>()(
  persist(() => ({ drafts: [] as PostDraft[] }), {
    name: 'hereabouts.drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

async function writeDrafts(drafts: PostDraft[]): Promise<void> {
  await useDraftStore.setState({ drafts });
}

onSignOut(() => writeDrafts([]));

// The store in memory has the change, and full device storage must not block publishing.
const ignoreStorageError = (): void => {};

const listOtherDrafts = (draftId: string): PostDraft[] =>
  useDraftStore.getState().drafts.filter((draft) => draft.id !== draftId);

/** Most recently changed first. */
export function useDrafts(): PostDraft[] {
  return useDraftStore((state) => state.drafts);
}

export function useAreDraftsRestored(): boolean {
  const { onFinishHydration, hasHydrated } = useDraftStore.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}

export function findDraft(draftId: string | undefined): PostDraft | undefined {
  return useDraftStore.getState().drafts.find((draft) => draft.id === draftId);
}

/** Updates the store at once. Rejects if the device's storage refuses the write. */
export async function saveDraft(draft: Omit<PostDraft, 'updatedAt'>): Promise<void> {
  await writeDrafts([{ ...draft, updatedAt: Date.now() }, ...listOtherDrafts(draft.id)]);
}

/** Freezes `draft.values` together with the request that is about to be sent. */
export async function startSubmission(draft: Omit<PostDraft, 'updatedAt'>): Promise<void> {
  await saveDraft(draft).catch(ignoreStorageError);
}

/** Does nothing if the draft was discarded, or its user signed out, during the request. */
export async function updateSubmission(
  draftId: string,
  submission: DraftSubmission | null,
): Promise<void> {
  const draft = findDraft(draftId);
  if (draft) await saveDraft({ ...draft, submission }).catch(ignoreStorageError);
}

export async function removePhotoFiles(photos: DraftPhoto[], picker: PhotoPicker): Promise<void> {
  await Promise.all(photos.map((photo) => 'file' in photo && picker.removePhoto(photo.file)));
}

/** Deletes a draft and its photo files. */
export async function discardDraft(draftId: string, picker: PhotoPicker): Promise<void> {
  const draft = findDraft(draftId);
  if (!draft) return;
  await writeDrafts(listOtherDrafts(draftId)).catch(ignoreStorageError);
  await removePhotoFiles(draft.values.photos, picker);
}
