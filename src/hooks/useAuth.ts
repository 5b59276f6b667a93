import { useMutation, useQuery } from '@tanstack/react-query';
import {
  exchangeSocialCode,
  fetchAuthProviders,
  getAuthorizationUrl,
  requestSignInCode,
  revokeSession,
  verifySignInCode,
} from '@/services/api/auth';
import { useApiClient, useServices, useSession } from './useRuntime';

export function useRequestCodeMutation() {
  const client = useApiClient();
  return useMutation({ mutationFn: (email: string) => requestSignInCode(client, email) });
}

export function useVerifyCodeMutation(email: string) {
  const client = useApiClient();
  const startSession = useSession(state => state.startSession);
  return useMutation({
    mutationFn: async (code: string) => startSession(await verifySignInCode(client, email, code)),
  });
}

export function useAuthProvidersQuery() {
  const client = useApiClient();
  return useQuery({ queryKey: ['authProviders'], queryFn: () => fetchAuthProviders(client) });
}

export function useSocialSignInMutation() {
  const client = useApiClient();
  const { socialAuth } = useServices();
  const startSession = useSession(state => state.startSession);
  return useMutation({
    async mutationFn(providerId: string) {
      const authorization = await socialAuth.authorize(getAuthorizationUrl(client, providerId));
      if (authorization) {
        await startSession(await exchangeSocialCode(client, authorization));
      }
    },
  });
}

/** Removes the token from the device even when the backend cannot be told. */
export function useSignOutMutation() {
  const client = useApiClient();
  const endSession = useSession(state => state.endSession);
  return useMutation({
    mutationFn: () => revokeSession(client),
    onSettled: () => endSession(),
  });
}
