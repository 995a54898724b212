import { queryOptions } from '@tanstack/react-query';

import { apiClient, queryClient, uploadForm } from '@/core/network';

import type { ApiSchemas } from './types';

export type Business = ApiSchemas['Business'];
export type BusinessValues = ApiSchemas['CreateBusinessRequest'];
export type BusinessChanges = ApiSchemas['UpdateBusinessRequest'];
export type BusinessRegion = ApiSchemas['Region'];

export function businessQuery(businessId: string) {
  return queryOptions({
    queryKey: ['businesses', 'detail', businessId],
    queryFn: async ({ signal }) =>
      (await apiClient.get<Business>(`/businesses/${businessId}`, { signal })).data,
    staleTime: 0,
  });
}

export const ownBusinessQuery = queryOptions({
  queryKey: ['businesses', 'own'],
  queryFn: async ({ signal }) =>
    (await apiClient.get<ApiSchemas['OwnBusiness']>('/me/business', { signal })).data.business,
});

export const regionsQuery = queryOptions({
  queryKey: ['regions'],
  queryFn: async ({ signal }) =>
    (await apiClient.get<ApiSchemas['RegionList']>('/regions', { signal })).data.results,
  staleTime: Infinity,
});

export function hasPro(business: Business | null, now: number): boolean {
  return !!business?.proUntil && Date.parse(business.proUntil) > now;
}

export function cacheBusiness(business: Business): void {
  queryClient.setQueryData(businessQuery(business.id).queryKey, business);
  if (business.isOwner) queryClient.setQueryData(ownBusinessQuery.queryKey, business);
}

export async function createBusiness(values: BusinessValues): Promise<Business> {
  return (await apiClient.post<Business>('/businesses', values)).data;
}

export async function updateBusiness(
  businessId: string,
  changes: BusinessChanges,
): Promise<Business> {
  return (await apiClient.patch<Business>(`/businesses/${businessId}`, changes)).data;
}

export async function uploadLogo(businessId: string, form: FormData): Promise<Business> {
  return uploadForm({ method: 'put', url: `/businesses/${businessId}/logo`, form });
}

export async function removeLogo(businessId: string): Promise<Business> {
  return (await apiClient.delete<Business>(`/businesses/${businessId}/logo`)).data;
}

export async function setBusinessHeart(businessId: string, hasHeart: boolean): Promise<Business> {
  const request = { url: `/businesses/${businessId}/heart`, method: hasHeart ? 'post' : 'delete' };
  return (await apiClient.request<Business>(request)).data;
}

export async function generateIdeas(draft: string): Promise<string[]> {
  return (await apiClient.post<ApiSchemas['Ideas']>('/ideas', { draft })).data.ideas;
}
