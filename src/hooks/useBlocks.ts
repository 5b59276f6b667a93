import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { fetchBlocks, unblockProfile } from '@/services/api/blocks';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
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

export function useUnblockMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profileId: string) => unblockProfile(client, profileId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['blocks'] }),
  });
}
