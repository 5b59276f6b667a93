import type { ApiClient } from './client';
import type { Profile, ProfileInput } from './types';

export const PROFILE_QUERY_KEY = ['profile'] as const;

export async function fetchProfile(client: ApiClient, signal: AbortSignal): Promise<Profile> {
  return (await client.get<Profile>('/me', { signal })).data;
}

export async function saveProfile(client: ApiClient, input: ProfileInput): Promise<Profile> {
  return (await client.put<Profile>('/me', input)).data;
}
