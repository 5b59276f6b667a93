import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Store } from './store';

export function createMediaKey(): string {
  return `${randomUUID()}.jpg`;
}

/** The query stands in for the backend's signature, and is not verified. */
export function createMediaUrl(store: Store, key: string): string {
  return `${store.publicUrl}/media/${key}?signature=unsigned`;
}

/** Writes `bytes` to the media directory and returns the new key. */
export function saveMedia(store: Store, bytes: Uint8Array): string {
  const key = createMediaKey();
  writeFileSync(path.join(store.mediaDirectory, key), bytes);
  return key;
}
