import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
import {
  fetchStarAwards,
  requestDataDeletion,
  requestDataExport,
  verifyMembership,
} from '@/services/api/profile';
import { getAccountKey, removeEntries } from '@/services/storage/entries';
import { useProfile } from './useProfile';
import { useApiClient, useRuntime, useSession } from './useRuntime';

export function useStarAwardsQuery() {
  const client = useApiClient();
  const profile = useProfile();
  return useInfiniteQuery({
    ...cursorPagination,
    // The total is in the key, so the history reloads whenever an award changes it.
    queryKey: ['starAwards', profile?.id, profile?.stars],
    queryFn: ({ pageParam }) => fetchStarAwards(client, pageParam),
    select: flattenPages,
  });
}

/** `onVerified` runs even though the new profile unmounts the form that called the mutation. */
export function useVerifyMembershipMutation(onVerified: () => void) {
  const client = useApiClient();
  const setProfile = useSession(state => state.setProfile);
  return useMutation({
    mutationFn: (memberNumber: string) => verifyMembership(client, memberNumber),
    async onSuccess(profile) {
      await setProfile(profile);
      onVerified();
    },
  });
}

export function useRequestExportMutation() {
  const client = useApiClient();
  return useMutation({ mutationFn: () => requestDataExport(client) });
}

/** Once the backend has accepted the request, signs out and clears the account from the device. */
export function useRequestDeletionMutation(profileId: string) {
  const { apiClient, services, sessionStore, toastStore, uploadQueues } = useRuntime();
  return useMutation({
    mutationFn: () => requestDataDeletion(apiClient),
    async onSuccess() {
      await sessionStore.getState().endSession();
      await uploadQueues.clearQueue(profileId);
      await removeEntries(services.keyValueStorage, getAccountKey(profileId, ''));
      await services.imageCache.clear();
      toastStore.getState().showToast('Your data is hidden now and will be erased within 30 days.');
    },
  });
}
