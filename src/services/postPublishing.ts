import { apiClient, uploadForm } from '@/core/network';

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

export async function uploadPostPhoto(
  postId: string,
  form: FormData,
  { idempotencyKey, onProgress }: PhotoUploadOptions,
): Promise<void> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  await uploadForm({ method: 'post', url: `/posts/${postId}/photos`, form, headers, onProgress });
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
