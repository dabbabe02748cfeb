import { z } from 'zod';

/** Every API error code with its HTTP status. */
export const ERROR_STATUS_BY_CODE = {
  validation_failed: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  code_invalid: 401,
  refresh_token_invalid: 401,
  account_not_found: 401,
  profile_incomplete: 403,
  handle_taken: 409,
  mail_unavailable: 503,

  photo_empty: 400,
  photo_too_large: 413,
  photo_too_many_pixels: 413,
  photo_format_unsupported: 415,
  photo_corrupt: 422,
  photo_not_found: 422,
  storage_unavailable: 503,

  rotation_full: 409,
  piece_deleted: 409,
  outfit_deleted: 409,
  entry_deleted: 409,

  report_resolved: 409,

  not_enough_pieces: 422,
  stylist_limit_reached: 429,
  ai_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]),
    message: z.string(),
    /** Maps each invalid field name to a user-facing message. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;
