import { AUTOFILL_TIMEOUT_MS, endpoints, type PieceSuggestion } from '@hemlore/contract';
import { useCallback } from 'react';
import { ApiError } from '../../api/apiError';
import { useApi } from '../../api/useApi';
import { withUploadedPhoto, type PhotoUploadOptions } from '../../api/withUploadedPhoto';
import type { LocalPhoto } from '../../platform/platformServices';

/** Returns a function that requests suggestions for a photo. One timeout covers the upload, any token refresh and the request. */
export function usePieceSuggester() {
  const api = useApi();
  return useCallback(
    (photo: LocalPhoto, signal?: AbortSignal, onUpload?: PhotoUploadOptions['onUpload']) =>
      new Promise<PieceSuggestion>((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new ApiError('timeout', `autofill exceeded AUTOFILL_TIMEOUT_MS (${AUTOFILL_TIMEOUT_MS})`)),
          AUTOFILL_TIMEOUT_MS,
        );
        const options = { signal, timeoutMs: AUTOFILL_TIMEOUT_MS };
        withUploadedPhoto(api, photo, { ...options, onUpload }, (photoKey) =>
          api.request(endpoints.suggestPieceDetails, { body: { photoKey } }, options),
        )
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
    [api],
  );
}
