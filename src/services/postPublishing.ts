import { apiClient, REQUEST_TIMEOUT_MS, RequestError } from '@/core/network';

import type { ApiSchemas } from './types';

type Post = ApiSchemas['Post'];

export async function createPost(
  request: ApiSchemas['CreatePostRequest'],
  idempotencyKey: string,
): Promise<Post> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await apiClient.post<Post>('/posts', request, { headers })).data;
}

export async function updatePost(
  postId: string,
  request: ApiSchemas['UpdatePostRequest'],
): Promise<Post> {
  return (await apiClient.patch<Post>(`/posts/${postId}`, request)).data;
}

interface PhotoUploadOptions {
  idempotencyKey: string;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** A slow upload may take any time, so the timeout runs from the last progress event. */
export async function uploadPostPhoto(
  postId: string,
  form: FormData,
  { idempotencyKey, onProgress }: PhotoUploadOptions,
): Promise<void> {
  const controller = new AbortController();
  const startStallTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    await apiClient.post(`/posts/${postId}/photos`, form, {
      headers: { 'Idempotency-Key': idempotencyKey },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress(progress);
      },
    });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new RequestError({
      code: 'timeout',
      message: `The upload made no progress for ${REQUEST_TIMEOUT_MS} ms`,
    });
  } finally {
    clearTimeout(stallTimer);
  }
}

export async function updatePostPhoto(
  postId: string,
  photoId: string,
  request: ApiSchemas['UpdatePhotoRequest'],
): Promise<void> {
  await apiClient.patch(`/posts/${postId}/photos/${photoId}`, request);
}

export async function deletePostPhoto(postId: string, photoId: string): Promise<void> {
  await apiClient.delete(`/posts/${postId}/photos/${photoId}`);
}
