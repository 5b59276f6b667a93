import type { ApiClient } from './client';
import type { Cursor } from './pagination';
import type { Page, Profile, ProfileInput, StarAward } from './types';

export const PROFILE_QUERY_KEY = ['profile'] as const;

export async function fetchProfile(client: ApiClient, signal: AbortSignal): Promise<Profile> {
  return (await client.get<Profile>('/me', { signal })).data;
}

export async function saveProfile(client: ApiClient, input: ProfileInput): Promise<Profile> {
  return (await client.put<Profile>('/me', input)).data;
}

export async function fetchStarAwards(client: ApiClient, cursor: Cursor): Promise<Page<StarAward>> {
  return (await client.get<Page<StarAward>>('/me/stars', { params: { cursor } })).data;
}

export async function verifyMembership(client: ApiClient, memberNumber: string): Promise<Profile> {
  return (await client.post<Profile>('/membership/verify', { memberNumber })).data;
}

export async function requestDataExport(client: ApiClient): Promise<void> {
  await client.post('/me/export');
}

export async function requestDataDeletion(client: ApiClient): Promise<void> {
  await client.post('/me/deletion');
}
