import type { ApiClient } from './client';
import type { Cursor } from './pagination';
import type { FeedItem, Page, ReportInput, VoteInput } from './types';

export type FeedOrder = 'newest' | 'oldest';

export async function fetchFeed(
  client: ApiClient,
  order: FeedOrder,
  cursor: Cursor
): Promise<Page<FeedItem>> {
  return (await client.get<Page<FeedItem>>('/feed', { params: { order, cursor } })).data;
}

export async function castVote(
  client: ApiClient,
  spottingId: string,
  vote: VoteInput
): Promise<void> {
  await client.post(`/spottings/${spottingId}/votes`, vote);
}

export async function reportSpotting(
  client: ApiClient,
  spottingId: string,
  report: ReportInput
): Promise<void> {
  await client.post(`/spottings/${spottingId}/reports`, report);
}
