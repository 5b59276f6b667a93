import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from './types';

export type Cursor = string | undefined;

/** The `useInfiniteQuery` options that every cursor-paged list shares. */
export const cursorPagination = {
  initialPageParam: undefined as Cursor,
  getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}
