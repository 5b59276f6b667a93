import { useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import { fetchProfile, PROFILE_QUERY_KEY, saveProfile } from '@/services/api/profile';
import type { Profile, ProfileInput } from '@/services/api/types';
import { useApiClient, useSession } from './useRuntime';

/** The last known profile, also offline. Null for a guest. */
export function useProfile(): Profile | null {
  return useSession(state => state.profile);
}

/** Every query of account data has this id in its key, which removes it at sign-out. */
export function useProfileId(): string | null {
  return useSession(state => state.profile?.id ?? null);
}

export function invalidateProfile(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
}

/** Refreshes the stored profile at launch, on return, on reconnect and after invalidation. */
export function useProfileSync(): void {
  const client = useApiClient();
  const profileId = useProfileId();
  const setProfile = useSession(state => state.setProfile);
  useQuery({
    queryKey: [...PROFILE_QUERY_KEY, profileId],
    enabled: profileId !== null,
    staleTime: 0,
    async queryFn({ signal }) {
      const profile = await fetchProfile(client, signal);
      await setProfile(profile);
      return profile;
    },
  });
}

export function useSaveProfileMutation() {
  const client = useApiClient();
  const setProfile = useSession(state => state.setProfile);
  return useMutation({
    mutationFn: (input: ProfileInput) => saveProfile(client, input),
    onSuccess: profile => setProfile(profile),
  });
}
