import type { ApiClient } from './client';
import type { Cursor } from './pagination';
import type { BlockedProfile, Page } from './types';

export async function fetchBlocks(
  client: ApiClient,
  cursor: Cursor
): Promise<Page<BlockedProfile>> {
  return (await client.get<Page<BlockedProfile>>('/blocks', { params: { cursor } })).data;
}

export async function blockProfile(client: ApiClient, profileId: string): Promise<void> {
  await client.put(`/blocks/${profileId}`);
}

export async function unblockProfile(client: ApiClient, profileId: string): Promise<void> {
  await client.delete(`/blocks/${profileId}`);
}
