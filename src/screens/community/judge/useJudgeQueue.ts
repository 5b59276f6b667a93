import { useEffect, useState } from 'react';
import { useFeedQuery } from '@/hooks/useFeed';
import { useRuntime } from '@/hooks/useRuntime';
import type { FeedOrder } from '@/services/api/feed';
import type { FeedItem } from '@/services/api/types';
import { toCachedSource } from '@/utils/imageSource';

/** The items after `current`, then those before it. */
function getUpcomingItems(items: FeedItem[], current: FeedItem | undefined): FeedItem[] {
  const index = items.findIndex(item => item.id === current?.id);
  return index === -1 ? items : [...items.slice(index + 1), ...items.slice(0, index)];
}

/** Steps through the feed from `firstSpottingId`, with the next photo already loading. */
export function useJudgeQueue(firstSpottingId: string, order: FeedOrder) {
  const { feedStore, services } = useRuntime();
  const { query } = useFeedQuery(order);
  const items = query.data ?? [];
  // The item is held in state, so that a background refetch cannot swap it under a tap.
  const [item, setItem] = useState(() => items.find(({ id }) => id === firstSpottingId));
  const upcomingItems = getUpcomingItems(items, item);
  if (!item && upcomingItems[0]) {
    setItem(upcomingItems[0]);
  }

  const nextImageUrl = upcomingItems[0]?.displayUrl;
  useEffect(() => {
    if (nextImageUrl) {
      services.imageCache.preload([toCachedSource(nextImageUrl)]);
    }
  }, [nextImageUrl, services]);

  /** Shows the next item that is not by `blockedSpotterId`. */
  function advanceQueue(blockedSpotterId?: string): void {
    // A blocked spotter's item is not hidden, so that it returns when they are unblocked.
    if (item && !blockedSpotterId) {
      feedStore.getState().hideItem(item.id);
    }
    setItem(upcomingItems.find(({ spotter }) => spotter.id !== blockedSpotterId));
  }

  return { item, query, advanceQueue };
}
