import { ApiError, type ApiErrorCode } from '@/services/api/errors';
import { formatCount } from './text';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  offline: "You're offline. Try again when you have signal.",
  unreachable: "We can't reach Skyfolio. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  service_unavailable: 'Skyfolio is having trouble right now. Please try again shortly.',
  rate_limited: 'Too many tries. Please wait a while.',
  account_banned: 'This account was closed for breaking the community rules.',
  email_required: 'This account has no e-mail address. Contact support for a copy of your data.',
  not_found: "This isn't available any more.",
};

/** The text that a user sees for a failed request or device operation. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return DEFAULT_MESSAGE;
  }
  const { retryAfterSeconds } = error.details;
  if (error.code === 'rate_limited' && retryAfterSeconds) {
    const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
    return `Too many tries. Please try again in ${delay}.`;
  }
  return MESSAGES_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
}
