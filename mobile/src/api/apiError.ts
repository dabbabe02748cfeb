import type { ErrorCode } from '@hemlore/contract';

type DeviceErrorCode =
  | 'offline'
  | 'timeout'
  | 'cancelled'
  | 'device_storage_failed'
  | 'photo_missing'
  | 'app_outdated'
  | 'deletion_unconfirmed';
export type ApiErrorCode = ErrorCode | DeviceErrorCode;

interface ApiErrorDetails {
  status?: number;
  fields?: Record<string, string>;
  retryAfterMs?: number;
  cause?: unknown;
}

/** A failed request or local write. `message` is for programmers; `getErrorMessage` returns the text for users. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, if the server responded. */
  readonly status?: number;
  /** Maps each invalid field name to a user-facing message. */
  readonly fields?: Record<string, string>;
  readonly retryAfterMs?: number;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.fields = details.fields;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new ApiError('cancelled', 'signal is aborted');
}
