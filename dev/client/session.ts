import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { AuthResult } from '@/services/api/types';
import { waitForSignInCode } from './inbox';

export interface ServerUrls {
  apiUrl: string;
  inboxUrl: string;
}

export interface Session extends AuthResult {
  email: string;
  /** Sends requests to the API as this account. */
  http: AxiosInstance;
}

export function createHttpClient(apiUrl: string, token?: string): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      error.message = `${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
    }
    throw error;
  });
  return http;
}

/** Signs in as the app does: requests a code, reads it from the local inbox and verifies it. */
export async function signInWithCode(urls: ServerUrls, email: string): Promise<Session> {
  const guestHttp = createHttpClient(urls.apiUrl);
  const code = await waitForSignInCode(urls.inboxUrl, email, () =>
    guestHttp.post('/auth/code', { email })
  );
  const { data } = await guestHttp.post<AuthResult>('/auth/code/verify', { email, code });
  return { ...data, email, http: createHttpClient(urls.apiUrl, data.token) };
}
