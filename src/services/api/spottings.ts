import type { ApiClient } from './client';
import type { Cursor } from './pagination';
import type { AlbumEntry, Page, Spotting, SpottingDetail, SpottingInput } from './types';

/** A multiple of every column count of the grid, so that a page ends with a full row. */
const PAGE_SIZE = 60;

export type PublishedState = Exclude<Spotting['state'], 'uploading'>;

export interface SpottingFilter {
  state?: PublishedState;
  typeId?: string;
}

export async function fetchSpottings(
  client: ApiClient,
  query: SpottingFilter & { cursor: Cursor },
  signal: AbortSignal
): Promise<Page<Spotting>> {
  const params = { ...query, limit: PAGE_SIZE };
  return (await client.get<Page<Spotting>>('/spottings', { params, signal })).data;
}

export async function fetchSpotting(
  client: ApiClient,
  spottingId: string,
  signal: AbortSignal
): Promise<SpottingDetail> {
  return (await client.get<SpottingDetail>(`/spottings/${spottingId}`, { signal })).data;
}

export async function fetchAlbum(client: ApiClient, signal: AbortSignal): Promise<AlbumEntry[]> {
  return (await client.get<{ items: AlbumEntry[] }>('/album', { signal })).data.items;
}

export async function putSpotting(
  client: ApiClient,
  spottingId: string,
  input: SpottingInput,
  signal: AbortSignal
): Promise<Spotting> {
  return (await client.put<Spotting>(`/spottings/${spottingId}`, input, { signal })).data;
}

/** Has no overall timeout, so that a slow link can finish; the caller aborts a stalled request. */
export async function postSpottingMedia(
  client: ApiClient,
  spottingId: string,
  form: FormData,
  { signal, onProgress }: { signal: AbortSignal; onProgress(fraction: number): void }
): Promise<Spotting> {
  const response = await client.post<Spotting>(`/spottings/${spottingId}/media`, form, {
    signal,
    timeout: 0,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
  return response.data;
}

export async function patchSpottingType(
  client: ApiClient,
  spottingId: string,
  typeId: string,
  signal?: AbortSignal
): Promise<Spotting> {
  return (await client.patch<Spotting>(`/spottings/${spottingId}`, { typeId }, { signal })).data;
}

export async function deleteSpotting(
  client: ApiClient,
  spottingId: string,
  signal?: AbortSignal
): Promise<void> {
  await client.delete(`/spottings/${spottingId}`, { signal });
}
