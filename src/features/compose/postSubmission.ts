import { RequestError } from '@/core/network';
import type { PhotoPicker } from '@/platform';
import {
  discardDraft,
  updateSubmission,
  type DraftSubmission,
  type DraftValues,
} from '@/services/drafts';
import {
  createPost,
  deletePostPhoto,
  updatePost,
  updatePostPhoto,
  uploadPostPhoto,
} from '@/services/postPublishing';

import { getCoverPhoto } from './draftValues';
import { buildUpdateRequest } from './postRequests';

export interface UploadProgress {
  /** Counts from 1. */
  photoNumber: number;
  photoCount: number;
  /** Of all photos, from 0 to 1. */
  fraction: number;
}

export interface SubmittedDraft {
  id: string;
  values: DraftValues;
  submission: DraftSubmission;
}

interface SubmissionOptions {
  photoPicker: PhotoPicker;
  onProgress: (progress: UploadProgress) => void;
}

// A 401, a 5xx or no response at all leaves open whether an earlier attempt was stored.
const REJECTION_STATUSES = [400, 403, 404, 409, 413, 429];

function isRejection(error: unknown): boolean {
  return error instanceof RequestError && REJECTION_STATUSES.includes(error.status ?? 0);
}

/** Uploads the photos that are on the device, in order. */
async function uploadPhotos(
  postId: string,
  values: DraftValues,
  options: SubmissionOptions & {
    skippedIds?: string[];
    onUploaded?: (photoId: string) => Promise<void>;
  },
): Promise<void> {
  const photos = values.photos.filter((photo) => 'file' in photo);
  for (const [index, photo] of photos.entries()) {
    if (options.skippedIds?.includes(photo.id)) continue;
    const onProgress = (photoFraction: number) =>
      options.onProgress({
        photoNumber: index + 1,
        photoCount: photos.length,
        fraction: (index + photoFraction) / photos.length,
      });
    onProgress(0);

    const form = new FormData();
    await options.photoPicker.appendPhoto(form, 'file', photo.file);
    form.append('isCover', String(photo === getCoverPhoto(values)));
    form.append('altText', photo.altText.trim());
    await uploadPostPhoto(postId, form, { idempotencyKey: photo.id, onProgress });
    await options.onUploaded?.(photo.id);
  }
}

/**
 * Stores the post and its photos, deletes the draft and returns the post's id. Each step is
 * recorded in the draft, so a later call continues where this one failed.
 */
export async function publishDraft(
  draft: SubmittedDraft,
  options: SubmissionOptions,
): Promise<string> {
  let { submission } = draft;
  const recordProgress = (changes: Partial<DraftSubmission>) => {
    submission = { ...submission, ...changes };
    return updateSubmission(draft.id, submission);
  };

  let { postId } = submission;
  if (!postId) {
    try {
      postId = (await createPost(submission.request, submission.idempotencyKey)).id;
    } catch (error) {
      // Only a rejection proves that no post exists, which makes the draft editable again.
      if (isRejection(error)) await updateSubmission(draft.id, null);
      throw error;
    }
    await recordProgress({ postId });
  }

  await uploadPhotos(postId, draft.values, {
    ...options,
    skippedIds: submission.uploadedPhotoIds,
    onUploaded: (photoId) =>
      recordProgress({ uploadedPhotoIds: [...submission.uploadedPhotoIds, photoId] }),
  });
  await discardDraft(draft.id, options.photoPicker);
  return postId;
}

/** Compares the photos with the server's current ones, so it is safe to repeat after a failure. */
export async function savePostEdits(
  postId: string,
  values: DraftValues,
  options: SubmissionOptions,
): Promise<void> {
  const post = await updatePost(postId, buildUpdateRequest(values));

  for (const storedPhoto of post.photos) {
    const photo = values.photos.find(({ id }) => id === storedPhoto.id);
    if (!photo) {
      await deletePostPhoto(postId, storedPhoto.id);
      continue;
    }
    const altText = photo.altText.trim();
    const isNewCover = photo === getCoverPhoto(values) && photo.id !== post.coverPhotoId;
    if (isNewCover || altText !== storedPhoto.altText) {
      await updatePostPhoto(postId, photo.id, { altText, isCover: isNewCover });
    }
  }

  await uploadPhotos(postId, values, options);
}
