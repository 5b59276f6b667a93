import type { ApiClient } from './client';
import type { DailyFeature, DailyResult, Page } from './types';

/** The backend computes today's date from `timeZone`, an IANA name. */
export async function fetchTodaysFeature(
  client: ApiClient,
  timeZone: string
): Promise<DailyResult> {
  return (await client.get<DailyResult>('/daily', { params: { timeZone } })).data;
}

export async function fetchDailyArchive(
  client: ApiClient,
  timeZone: string
): Promise<DailyFeature[]> {
  const params = { timeZone };
  return (await client.get<Page<DailyFeature>>('/daily/archive', { params })).data.items;
}
