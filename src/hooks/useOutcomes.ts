import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { fetchOutcomes } from '@/services/api/outcomes';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
import type { Outcome } from '@/services/api/types';
import { applyOutcome } from '@/services/collection/cache';
import { subscribeToOutcomes } from '@/services/outcomes/subscribeToOutcomes';
import { invalidateProfile, useProfileId } from './useProfile';
import { useApiClient, useRuntime, useSession } from './useRuntime';

export function useVoterOutcomesQuery() {
  const client = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: ['outcomes', useProfileId()],
    queryFn: ({ pageParam }) => fetchOutcomes(client, { role: 'voter', cursor: pageParam }),
    select: flattenPages,
  });
}

/** Applies each new outcome to the cached data and passes it on, until the session ends. */
export function useOutcomeSync(onOutcomes: (outcomes: Outcome[]) => void): void {
  const { apiClient, queryClient, services } = useRuntime();
  const token = useSession(state => state.token);
  const handleOutcomes = useEffectEvent((outcomes: Outcome[]) => {
    outcomes.forEach(outcome => applyOutcome(queryClient, outcome));
    invalidateProfile(queryClient);
    queryClient.invalidateQueries({ queryKey: ['outcomes'] });
    onOutcomes(outcomes);
  });

  useEffect(() => {
    if (token) {
      return subscribeToOutcomes({
        apiClient,
        apiUrl: services.config.apiUrl,
        token,
        onOutcomes: outcomes => handleOutcomes(outcomes),
        // The request gets a 401, and so signs out, if the session was revoked.
        onServerClose: () => invalidateProfile(queryClient),
      });
    }
  }, [apiClient, queryClient, services, token]);
}
