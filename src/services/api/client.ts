import axios, { type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import { REQUEST_TIMEOUT_MS } from '@/config/constants';
import { ApiError, toApiError } from './errors';

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  apiUrl: string;
  getToken(): string | null;
  getIsOnline(): boolean;
  onUnauthorized(): void;
  /** Receives true for each response, and false for each request that could not connect. */
  onReachability?(isServerReachable: boolean): void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function getAuthorization(): string | undefined {
    const token = options.getToken();
    return token ? `Bearer ${token}` : undefined;
  }

  /** Keeps a late response to one account's request from reaching the next account. */
  function assertSameSession({ headers, url }: InternalAxiosRequestConfig): void {
    if (headers.Authorization && headers.Authorization !== getAuthorization()) {
      throw new ApiError('session_changed', `session ended during the request to ${url}`);
    }
  }

  client.interceptors.request.use(config => {
    if (!options.getIsOnline()) {
      throw new ApiError('offline', `device is offline; request to ${config.url} was not sent`);
    }
    config.headers.Authorization = getAuthorization();
    return config;
  });

  client.interceptors.response.use(
    response => {
      options.onReachability?.(true);
      // An empty response reveals nothing, and account deletion ends the session that asked for it.
      if (response.data) {
        assertSameSession(response.config);
      }
      return response;
    },
    (error: Error & { config?: InternalAxiosRequestConfig }) => {
      if (error.config) {
        assertSameSession(error.config);
      }
      const apiError = toApiError(error);
      if (apiError.details.status) {
        options.onReachability?.(true);
      } else if (apiError.code === 'unreachable') {
        options.onReachability?.(false);
      }
      if (apiError.code === 'unauthorized') {
        options.onUnauthorized();
      }
      throw apiError;
    }
  );

  return client;
}
