import { HttpStatusCode } from 'axios';
import type { ApiClient } from './client';
import type { Guide } from './types';

export interface GuideVersion {
  guide: Guide;
  etag: string | null;
}

/** Resolves to null when the backend's guide still has `etag`. */
export async function fetchChangedGuide(
  client: ApiClient,
  etag: string | null,
  signal: AbortSignal
): Promise<GuideVersion | null> {
  const response = await client.get<Guide>('/guide', {
    signal,
    headers: { 'If-None-Match': etag },
    validateStatus: status => status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  if (response.status === HttpStatusCode.NotModified) {
    return null;
  }
  return { guide: response.data, etag: response.headers.etag ?? null };
}
