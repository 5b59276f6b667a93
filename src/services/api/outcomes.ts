import type { ApiClient } from './client';
import type { Cursor } from './pagination';
import type { Outcome, Page } from './types';

interface OutcomeQuery {
  role?: Outcome['role'];
  unread?: true;
  cursor: Cursor;
}

export async function fetchOutcomes(
  client: ApiClient,
  params: OutcomeQuery
): Promise<Page<Outcome>> {
  return (await client.get<Page<Outcome>>('/outcomes', { params })).data;
}

export async function markOutcomesRead(client: ApiClient, ids: string[]): Promise<void> {
  await client.post('/outcomes/read', { ids });
}
