import type { ApiClient } from './client';

export async function fetchHealth(client: ApiClient): Promise<void> {
  await client.get('/health');
}
