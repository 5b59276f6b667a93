import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { ZodError } from 'zod';
import type { ErrorResponse } from '@/services/api/types';

type ErrorCode = ErrorResponse['code'];

/** The first code of each status is the default code of a `fail` fault. */
const STATUS_BY_CODE = {
  validation_error: 400,
  invalid_code: 400,
  unknown_type: 400,
  unknown_country: 400,
  taken_at_in_future: 400,
  unauthorized: 401,
  profile_required: 403,
  account_banned: 403,
  own_spotting: 403,
  membership_required: 403,
  not_found: 404,
  member_number_not_found: 404,
  duplicate_vote: 409,
  voting_closed: 409,
  type_changed: 409,
  type_locked: 409,
  spotting_id_conflict: 409,
  member_number_linked: 409,
  email_required: 409,
  payload_too_large: 413,
  unsupported_image_format: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} satisfies Partial<Record<ErrorCode, ContentfulStatusCode>>;

type KnownErrorCode = keyof typeof STATUS_BY_CODE;

export class HttpError extends HTTPException {
  constructor(
    readonly code: KnownErrorCode,
    message: string
  ) {
    super(STATUS_BY_CODE[code], { message });
  }
}

export function getDefaultErrorCode(status: number): ErrorCode {
  const codes = Object.keys(STATUS_BY_CODE) as KnownErrorCode[];
  return codes.find(code => STATUS_BY_CODE[code] === status) ?? 'internal_error';
}

export function handleError(error: Error, context: Context): Response {
  const { message } = error;
  if (error instanceof HttpError) {
    return context.json({ code: error.code, message } satisfies ErrorResponse, error.status);
  }
  if (error instanceof ZodError) {
    const fields = Object.fromEntries(
      error.issues.map(issue => [issue.path.join('.'), issue.message])
    );
    return context.json({ code: 'validation_error', message, fields } satisfies ErrorResponse, 400);
  }
  console.error(error);
  return context.json({ code: 'internal_error', message } satisfies ErrorResponse, 500);
}
