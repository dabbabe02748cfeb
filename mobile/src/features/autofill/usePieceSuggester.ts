import { AUTOFILL_TIMEOUT_MS, endpoints } from '@hemlore/contract';
import { useCallback } from 'react';
import { useApi } from '../../api/useApi';
import { withUploadedPhoto, type PhotoUploadOptions } from '../../api/withUploadedPhoto';
import type { LocalPhoto } from '../../platform/platformServices';

/** Returns a function that requests suggestions for a photo. The upload and the request share one timeout. */
export function usePieceSuggester() {
  const api = useApi();
  return useCallback(
    (photo: LocalPhoto, signal?: AbortSignal, onUpload?: PhotoUploadOptions['onUpload']) => {
      const deadline = Date.now() + AUTOFILL_TIMEOUT_MS;
      return withUploadedPhoto(api, photo, { signal, onUpload, timeoutMs: AUTOFILL_TIMEOUT_MS }, (photoKey) => {
        // axios treats a timeout of 0 as unlimited.
        const timeoutMs = Math.max(deadline - Date.now(), 1);
        return api.request(endpoints.suggestPieceDetails, { body: { photoKey } }, { signal, timeoutMs });
      });
    },
    [api],
  );
}
