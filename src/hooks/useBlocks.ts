import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { blockProfile, fetchBlocks, unblockProfile } from '@/services/api/blocks';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
import { invalidateFeed, removeSpotterFromFeed } from './useFeed';
import { useProfileId } from './useProfile';
import { useApiClient } from './useRuntime';

export function useBlocksQuery() {
  const client = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: ['blocks', useProfileId()],
    queryFn: ({ pageParam }) => fetchBlocks(client, pageParam),
    select: flattenPages,
    staleTime: 0,
  });
}

export function useBlockMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profileId: string) => blockProfile(client, profileId),
    onSuccess: (_response, profileId) => removeSpotterFromFeed(queryClient, profileId),
  });
}

export function useUnblockMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profileId: string) => unblockProfile(client, profileId),
    async onSuccess() {
      invalidateFeed(queryClient);
      await queryClient.invalidateQueries({ queryKey: ['blocks'] });
    },
  });
}
