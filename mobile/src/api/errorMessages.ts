import { ApiError, type ApiErrorCode } from './apiError';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';
const SIGN_IN_EXPIRED_MESSAGE = 'Your sign-in has expired. Sign in again.';

export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  offline: "You're offline.",
  timeout: 'That took too long. Check your connection and try again.',
  cancelled: 'That was cancelled.',
  device_storage_failed: 'This couldn’t be saved on your phone. Free up some space and try again.',
  photo_missing: 'That photo is no longer on this phone. Choose it again.',
  app_outdated: 'Update Hemlore to open your closet on this phone.',
  deletion_unconfirmed:
    'We couldn’t confirm the deletion. If it went through, you’ll be signed out when Hemlore reconnects. Otherwise, try again.',

  validation_failed: 'Some details need another look.',
  unauthenticated: SIGN_IN_EXPIRED_MESSAGE,
  forbidden: 'You don’t have permission to do that.',
  not_found: 'That is no longer available.',
  body_too_large: 'That is too large to send.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  internal_error: DEFAULT_MESSAGE,
  service_unavailable: 'Hemlore isn’t responding just now. Try again shortly.',

  code_invalid: 'That code is wrong or has expired.',
  refresh_token_invalid: SIGN_IN_EXPIRED_MESSAGE,
  account_not_found: SIGN_IN_EXPIRED_MESSAGE,
  profile_incomplete: 'Finish setting up your profile first.',
  handle_taken: 'That handle is taken.',
  mail_unavailable: 'We couldn’t send the e-mail. Try again shortly.',

  photo_empty: 'That file is empty. Choose another photo.',
  photo_too_large: 'That photo is larger than 10 MB. Choose a smaller one.',
  photo_too_many_pixels: 'That photo has more than 64 megapixels. Choose a smaller one.',
  photo_format_unsupported: 'That file isn’t a JPEG, PNG or HEIC photo.',
  photo_corrupt: 'That photo is damaged and can’t be opened. Choose another.',
  photo_not_found: 'That photo is no longer available. Choose it again.',
  storage_unavailable: 'We couldn’t store the photo. Try again shortly.',

  rotation_full: 'Your rotation is full. Remove a piece to add another.',
  piece_deleted: 'This piece has been deleted.',
  outfit_deleted: 'This outfit has been deleted.',
  entry_deleted: 'This archive entry has been deleted.',

  report_resolved: 'Another moderator has already dealt with this.',

  not_enough_pieces: 'Add at least two pieces first.',
  stylist_limit_reached: 'Daily styling limit reached, try tomorrow.',
  ai_unavailable: 'That isn’t available just now. Please try again.',
};

/** Returns the text that tells the user about any error. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;
  const fieldMessage = error.code === 'validation_failed' ? Object.values(error.fields ?? {})[0] : undefined;
  // A newer server can send a code that this version does not know.
  return fieldMessage ?? ERROR_MESSAGES[error.code] ?? DEFAULT_MESSAGE;
}
