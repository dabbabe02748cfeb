import type { LocalPhoto } from '../platform/platformServices';
import type { ApiClient, RequestOptions } from './apiClient';
import { hasErrorCode } from './apiError';

export interface PhotoUploadOptions extends RequestOptions {
  /** Receives the key of a new upload, so that the caller can avoid uploading the photo again. */
  onUpload?: (photoKey: string) => void;
}

/** Calls `sendRequest` with the key of `photo`, after uploading it if it has no key or the server no longer has it. */
export async function withUploadedPhoto<Result>(
  api: ApiClient,
  photo: LocalPhoto,
  { onUpload, ...requestOptions }: PhotoUploadOptions,
  sendRequest: (photoKey: string) => Promise<Result>,
): Promise<Result> {
  try {
    if (photo.photoKey) return await sendRequest(photo.photoKey);
  } catch (error) {
    if (!hasErrorCode(error, 'photo_not_found')) throw error;
  }
  const { photoKey } = await api.uploadPhoto(photo, requestOptions);
  onUpload?.(photoKey);
  return sendRequest(photoKey);
}
