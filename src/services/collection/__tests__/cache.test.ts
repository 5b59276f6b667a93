import { InfiniteQueryObserver } from '@tanstack/react-query';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
import { fetchSpottings, type SpottingFilter } from '@/services/api/spottings';
import type { Outcome } from '@/services/api/types';
import {
  applyOutcome,
  invalidateSpottings,
  MAX_REFETCHED_PAGE_COUNT,
  setCachedSpotting,
  spottingKeys,
} from '@/services/collection/cache';
import type { SpottingPages } from '@/services/collection/pages';
import { waitForRequests } from '@/services/uploads/__tests__/fixtures';
import { createProfile, createRuntime, createSpotting, server } from 'dev/testing';

const PAGE_SIZE = 60;
const LIST_ROUTE = 'GET /spottings';

/** Loads `loadedPageCount` pages of a collection that has one page more. */
async function loadCollection(loadedPageCount: number, filter: SpottingFilter = {}) {
  const profile = createProfile();
  for (let index = 0; index < (loadedPageCount + 1) * PAGE_SIZE; index += 1) {
    createSpotting({ ownerId: profile.id });
  }
  const runtime = await createRuntime({ signedInAs: profile });
  const queryKey = spottingKeys.list(profile.id, filter);
  const observer = new InfiniteQueryObserver(runtime.queryClient, {
    ...cursorPagination,
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchSpottings(runtime.apiClient, { ...filter, cursor: pageParam }, signal),
  });
  for (let index = 0; index < loadedPageCount; index += 1) {
    await observer.fetchNextPage();
  }
  observer.subscribe(() => {});
  const getSpottings = () =>
    flattenPages(runtime.queryClient.getQueryData<SpottingPages>(queryKey)!);
  return { ...runtime, profile, observer, getSpottings };
}

function createOutcome(spottingId: string): Outcome {
  return { spottingId, role: 'owner', state: 'confirmed', starsAwarded: 2 } as Outcome;
}

describe('the cached collection', () => {
  it('applies an outcome in place, with no request', async () => {
    const { queryClient, getSpottings } = await loadCollection(2);
    const spotting = getSpottings()[70]!;

    applyOutcome(queryClient, createOutcome(spotting.id));

    expect(getSpottings()[70]).toEqual({ ...spotting, state: 'confirmed', starsAwarded: 2 });
    expect(queryClient.isFetching()).toBe(0);
  });

  it('takes a decided spotting out of the list of those awaiting votes', async () => {
    const { queryClient, getSpottings } = await loadCollection(1, { state: 'awaiting_votes' });

    applyOutcome(queryClient, createOutcome(getSpottings()[0]!.id));

    expect(getSpottings()).toHaveLength(PAGE_SIZE - 1);
  });

  it('leaves an old spotting to the page that has not been loaded', async () => {
    const { queryClient, getSpottings } = await loadCollection(1);
    const takenAt = '2003-10-06T15:38:55+01:00';

    setCachedSpotting(queryClient, { ...getSpottings()[0]!, id: 'old', takenAt });

    expect(getSpottings()).toHaveLength(PAGE_SIZE);
  });

  it('keeps an update that arrives while the next page is loading', async () => {
    const { queryClient, observer, getSpottings } = await loadCollection(
      MAX_REFETCHED_PAGE_COUNT + 1
    );
    server.setFault(LIST_ROUTE, { type: 'hold_response' });
    const fetching = observer.fetchNextPage();
    await waitForRequests(LIST_ROUTE, MAX_REFETCHED_PAGE_COUNT + 2);

    applyOutcome(queryClient, createOutcome(getSpottings()[0]!.id));
    server.releaseRequests();
    await fetching;

    expect(getSpottings()[0]!.state).toBe('confirmed');
  });

  it('does not refetch a list of more than MAX_REFETCHED_PAGE_COUNT pages', async () => {
    const { queryClient } = await loadCollection(MAX_REFETCHED_PAGE_COUNT + 1);

    await invalidateSpottings(queryClient);

    expect(server.getRequests(LIST_ROUTE)).toHaveLength(MAX_REFETCHED_PAGE_COUNT + 1);
  });
});

describe('the stored collection', () => {
  it('restores at most MAX_REFETCHED_PAGE_COUNT pages at the next launch', async () => {
    const { profile, services } = await loadCollection(MAX_REFETCHED_PAGE_COUNT + 2);

    const { queryClient } = await createRuntime({ services });

    const restored = queryClient.getQueryData<SpottingPages>(spottingKeys.list(profile.id, {}));
    expect(restored?.pages).toHaveLength(MAX_REFETCHED_PAGE_COUNT);
  });

  it('is removed at sign-out', async () => {
    const { profile, services, sessionStore } = await loadCollection(1);

    await sessionStore.getState().endSession();

    expect(await services.keyValueStorage.getAllKeys()).not.toContain(
      `account/${profile.id}/collection`
    );
  });
});
