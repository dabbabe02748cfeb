import { ERROR_STATUS_BY_CODE, type ErrorResponse } from '@hemlore/contract';
import type { ErrorRequestHandler } from 'express';
import { isConstraintViolation, isTransientDatabaseError } from '../database/errors.ts';
import { ApiError, createDeletedAccountError } from './apiError.ts';

/** These columns always receive the caller's id, so a violation means that the account was deleted mid-request. */
const CALLER_FOREIGN_KEYS = [
  'blocks_blocker_id_fkey',
  'follows_follower_id_fkey',
  'moderation_actions_moderator_id_fkey',
  'photos_uploader_id_fkey',
  'reports_reporter_id_fkey',
];

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser set `status` on errors that the request caused.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 413) return new ApiError('body_too_large', 'request body exceeds the size limit');
  if (status === 400 || status === 415) return new ApiError('validation_failed', 'request URL or body is malformed');
  if (isConstraintViolation(error, ...CALLER_FOREIGN_KEYS)) return createDeletedAccountError();
  if (isTransientDatabaseError(error)) return new ApiError('service_unavailable', 'database is unavailable');
  return new ApiError('internal_error', 'unexpected server error');
}

export const handleError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  const { code, message, fields, retryAfterSeconds } = toApiError(error);
  const status = ERROR_STATUS_BY_CODE[code];
  // pino-http logs `response.err` with the request.
  if (status >= 500 && error instanceof Error) response.err = error;
  if (response.headersSent) {
    // Aborting the connection stops the client from taking a partial download for a complete one.
    response.destroy();
    return;
  }
  if (retryAfterSeconds !== undefined) response.setHeader('Retry-After', retryAfterSeconds);
  if (code === 'unauthenticated') response.setHeader('WWW-Authenticate', 'Bearer');
  response.removeHeader('Content-Disposition');
  response.removeHeader('ETag');
  response.setHeader('Cache-Control', 'no-store');
  response
    .status(status)
    .type('json')
    .json({ error: { code, message, fields } } satisfies ErrorResponse);
};
