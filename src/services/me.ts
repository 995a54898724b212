import { queryOptions } from '@tanstack/react-query';

import { apiClient, uploadForm } from '@/core/network';

import type { ApiSchemas } from './types';

export type Me = ApiSchemas['Me'];
export type MeChanges = ApiSchemas['UpdateMeRequest'];

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: async ({ signal }) => (await apiClient.get<Me>('/me', { signal })).data,
});

export async function updateMe(changes: MeChanges): Promise<Me> {
  return (await apiClient.patch<Me>('/me', changes)).data;
}

export async function uploadAvatar(form: FormData): Promise<Me> {
  return uploadForm({ method: 'put', url: '/me/avatar', form });
}

export async function removeAvatar(): Promise<Me> {
  return (await apiClient.delete<Me>('/me/avatar')).data;
}

export async function deleteMe(): Promise<void> {
  await apiClient.delete('/me');
}
