import type { ApiErrorCode } from '@/services/api/errors';
import type { SpottingInput } from '@/services/api/types';

export const MAX_UPLOAD_ATTEMPTS = 5;

export type QueueItemState = 'pending_upload' | 'uploading' | 'upload_failed';
export type UploadErrorCode = ApiErrorCode | 'file_unreadable';

export interface LocalQueueItem {
  spottingId: string;
  input: SpottingInput;
  state: QueueItemState;
  /** The number of failed uploads. */
  attempts: number;
  lastError: UploadErrorCode | null;
  /** Set before the first request, so null means that the backend has never seen the item. */
  lastTriedAt: string | null;
  createdAt: string;
}

/** Replaces a deleted item that may have reached the backend, until DELETE succeeds. */
export interface Tombstone {
  spottingId: string;
  state: 'deleted';
}

export type QueueEntry = LocalQueueItem | Tombstone;

export function createQueueItem(spottingId: string, input: SpottingInput): LocalQueueItem {
  return {
    spottingId,
    input,
    state: 'pending_upload',
    attempts: 0,
    lastError: null,
    lastTriedAt: null,
    createdAt: new Date().toISOString(),
  };
}

export function isPending(item: LocalQueueItem): boolean {
  return item.state === 'pending_upload';
}

export function hasExhaustedAttempts(item: LocalQueueItem): boolean {
  return item.attempts >= MAX_UPLOAD_ATTEMPTS;
}

export function isRetryable(item: LocalQueueItem): boolean {
  return item.state === 'upload_failed' && !hasExhaustedAttempts(item);
}
