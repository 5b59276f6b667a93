import type { SocialAuthorization } from '@/services/types';
import type { ApiClient } from './client';
import type { AuthProvider, AuthResult } from './types';

export async function requestSignInCode(client: ApiClient, email: string): Promise<void> {
  await client.post('/auth/code', { email });
}

export async function verifySignInCode(
  client: ApiClient,
  email: string,
  code: string
): Promise<AuthResult> {
  return (await client.post<AuthResult>('/auth/code/verify', { email, code })).data;
}

export async function fetchAuthProviders(client: ApiClient): Promise<AuthProvider[]> {
  return (await client.get<{ items: AuthProvider[] }>('/auth/providers')).data.items;
}

export function getAuthorizationUrl(client: ApiClient, providerId: string): string {
  return client.getUri({ url: `/auth/social/${providerId}/authorize` });
}

export async function exchangeSocialCode(
  client: ApiClient,
  authorization: SocialAuthorization
): Promise<AuthResult> {
  return (await client.post<AuthResult>('/auth/social/exchange', authorization)).data;
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out');
}
