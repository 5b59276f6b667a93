import { isAxiosError, isCancel } from 'axios';
import type { ErrorResponse } from './types';

/** Failures in which no error body arrived from the backend. */
type ClientErrorCode = 'offline' | 'timeout' | 'unreachable' | 'cancelled' | 'session_changed';
export type ApiErrorCode = ErrorResponse['code'] | ClientErrorCode;

interface ApiErrorDetails {
  status?: number;
  retryAfterSeconds?: number;
}

/** The only error with which the API client rejects. `message` is not for display. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {}
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isAxiosError<Partial<ErrorResponse> | undefined>(error) && error.response) {
    const { status, data, headers } = error.response;
    // A proxy in front of the backend answers without the error body.
    const code = data?.code ?? (status === 429 ? 'rate_limited' : 'service_unavailable');
    return new ApiError(code, data?.message ?? error.message, {
      status,
      retryAfterSeconds: Number(headers['retry-after']) || undefined,
    });
  }
  const { message } = error;
  if (isAxiosError(error) && error.code === 'ETIMEDOUT') {
    return new ApiError('timeout', message);
  }
  return new ApiError(isCancel(error) ? 'cancelled' : 'unreachable', message);
}
