import type { ErrorCode } from '@hemlore/contract';

interface ApiErrorOptions extends ErrorOptions {
  /** Maps each invalid field name to a user-facing message. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An error whose `code`, `message` and `fields` are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createValidationError(fields: Record<string, string>): ApiError {
  return new ApiError('validation_failed', `invalid value for ${Object.keys(fields).join(', ')}`, { fields });
}

export function createFieldError(fieldName: string, userMessage: string): ApiError {
  return createValidationError({ [fieldName]: userMessage });
}

export function createDeletedAccountError(): ApiError {
  return new ApiError('unauthenticated', 'account no longer exists');
}

/** Throws the same `not_found` for a resource that is missing and for one that the caller may not see. */
export function requireFound<Value>(value: Value | null | undefined, resourceName: string): Value {
  if (value === undefined || value === null) throw new ApiError('not_found', `${resourceName} not found`);
  return value;
}
