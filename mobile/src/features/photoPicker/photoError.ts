import { ERROR_MESSAGES, getErrorMessage } from '../../api/errorMessages';

const PICKER_ERROR_MESSAGES = {
  camera_denied:
    'Hemlore needs the camera to take a photo. Allow camera access in Settings, or choose a photo from your library.',
  library_denied: 'Hemlore needs access to your photos so that you can choose one. Allow photo access in Settings.',
  camera_failed: 'The camera couldn’t be opened. Choose a photo from your library instead.',
  library_failed: 'That couldn’t be opened. Choose a JPEG, PNG or HEIC photo that is saved on this phone.',
};
type PickerErrorCode = keyof typeof PICKER_ERROR_MESSAGES;

/** The server refuses the same files with these codes, so both refusals share their wording. */
type ContentErrorCode = 'photo_empty' | 'photo_too_large' | 'photo_format_unsupported' | 'photo_corrupt';

export class PhotoError extends Error {
  readonly code: PickerErrorCode | ContentErrorCode;

  constructor(code: PhotoError['code'], message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'PhotoError';
    this.code = code;
  }
}

export function getPhotoErrorMessage(error: unknown): string {
  if (!(error instanceof PhotoError)) return getErrorMessage(error);
  return { ...ERROR_MESSAGES, ...PICKER_ERROR_MESSAGES }[error.code];
}
