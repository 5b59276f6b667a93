import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalQueueItem, QueueEntry } from './queueItem';

export interface BatchProgress {
  completedCount: number;
  totalCount: number;
  activeSpottingId: string;
  /** The sent fraction of the active item's photo, from 0 to 1. */
  activeFraction: number;
}

export interface QueueState {
  isLoaded: boolean;
  /** Newest first. Progress events leave this array unchanged. */
  items: LocalQueueItem[];
  tombstoneIds: string[];
  progress: BatchProgress | null;
}

export type QueueStore = StoreApi<QueueState>;

export function createQueueStore(): QueueStore {
  return createStore<QueueState>(() => ({
    isLoaded: false,
    items: [],
    tombstoneIds: [],
    progress: null,
  }));
}

/** An item stored as `uploading` was interrupted when the app last stopped. */
export function restoreQueueState(entries: QueueEntry[]): Partial<QueueState> {
  const items = entries
    .filter(entry => entry.state !== 'deleted')
    .map(item =>
      item.state === 'uploading' ? { ...item, state: 'pending_upload' as const } : item
    )
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  const tombstoneIds = entries
    .filter(entry => entry.state === 'deleted')
    .map(entry => entry.spottingId);
  return { isLoaded: true, items, tombstoneIds };
}

export function findItem(state: QueueState, spottingId: string): LocalQueueItem | undefined {
  return state.items.find(item => item.spottingId === spottingId);
}

export function replaceItem(store: QueueStore, replacement: LocalQueueItem): void {
  store.setState(({ items }) => ({
    items: items.map(item => (item.spottingId === replacement.spottingId ? replacement : item)),
  }));
}

export function removeItem(store: QueueStore, spottingId: string): void {
  store.setState(({ items }) => ({ items: items.filter(item => item.spottingId !== spottingId) }));
}
