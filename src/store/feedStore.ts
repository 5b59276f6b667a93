import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FeedState {
  /** Items that were judged, skipped or reported since the last pull to refresh. */
  hiddenIds: ReadonlySet<string>;
  hideItem(spottingId: string): void;
  clearHiddenItems(): void;
}

export type FeedStore = StoreApi<FeedState>;

export function createFeedStore(): FeedStore {
  return createStore<FeedState>(set => ({
    hiddenIds: new Set(),
    hideItem: id => set(({ hiddenIds }) => ({ hiddenIds: new Set([...hiddenIds, id]) })),
    clearHiddenItems: () => set({ hiddenIds: new Set() }),
  }));
}
