import type { InfiniteData } from '@tanstack/react-query';
import type { Cursor } from '@/services/api/pagination';
import type { SpottingFilter } from '@/services/api/spottings';
import type { Page, Spotting } from '@/services/api/types';

export type SpottingPages = InfiniteData<Page<Spotting>, Cursor>;

export function matchesFilter(spotting: Spotting, { state, typeId }: SpottingFilter): boolean {
  return (!state || spotting.state === state) && (!typeId || spotting.typeId === typeId);
}

/** The backend's order: newest `takenAt` first, then the highest id. */
function compareSpottings(first: Spotting, second: Spotting): number {
  const timeDifference = Date.parse(second.takenAt) - Date.parse(first.takenAt);
  return timeDifference || second.id.localeCompare(first.id);
}

export function slicePages(data: SpottingPages, pageCount: number): SpottingPages {
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}

/** Pages that hold none of the ids keep their identity. */
export function removeSpottings(data: SpottingPages, spottingIds: string[]): SpottingPages {
  const removedIds = new Set(spottingIds);
  const pages = data.pages.map(page => {
    const items = page.items.filter(({ id }) => !removedIds.has(id));
    return items.length === page.items.length ? page : { ...page, items };
  });
  return { ...data, pages };
}

/** Replaces or inserts `spotting`, unless it sorts into a page that has not been loaded. */
export function upsertSpotting(data: SpottingPages, spotting: Spotting): SpottingPages {
  const { pages } = removeSpottings(data, [spotting.id]);
  const pageIndex = data.pages.findIndex(({ items, nextCursor }) => {
    const lastItem = items.at(-1);
    return nextCursor === null || (lastItem && compareSpottings(spotting, lastItem) <= 0);
  });
  return {
    ...data,
    pages: pages.map((page, index) =>
      index === pageIndex
        ? { ...page, items: [...page.items, spotting].sort(compareSpottings) }
        : page
    ),
  };
}
