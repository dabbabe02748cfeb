import { getThumbnailPath, resolveLocalUri } from './photoPaths';
import type { AppContext } from './syncContext';
import { ignoreError } from './tasks';

const MEDIA_URL_PATTERN = /^https?:.*(\/media\/([\da-f-]{36})(\/thumbnail)?)$/;

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

export interface PhotoState {
  /** `null` while a stored file is being located, and when there is nothing to show. */
  source: PhotoSource | null;
  hasFailed: boolean;
  /** expo-image's disk cache never revalidates, so it would keep another member's photo after it became private. */
  cachePolicy: 'memory' | 'memory-disk';
  /** Tells the loader that `source` could not be displayed. */
  onError(): void;
}

/**
 * Chooses the source of one image, as an external store. A thumbnail prefers its stored file to the server. A full
 * photo prefers the server and falls back to the stored thumbnail. A failed download is repeated once after the access
 * token has been checked, and again on each reconnect.
 */
export function createPhotoLoader(
  { api, store, closetView, platformServices }: AppContext,
  url: string | null | undefined,
) {
  const { fileStore } = platformServices;
  const [, mediaPath, photoKey, thumbnailSuffix] = MEDIA_URL_PATTERN.exec(url ?? '') ?? [];
  const isOwnFullPhoto =
    photoKey && !thumbnailSuffix && closetView.getCloset().pieces.items.some((piece) => piece.photoKey === photoKey);
  const cachePolicy = isOwnFullPhoto ? 'memory-disk' : 'memory';
  let state: PhotoState = { source: null, hasFailed: false, cachePolicy, onError: handleError };
  let notify: (() => void) | undefined;
  let downloadFailureCount = 0;
  let wasOnline = store.getState().connection.isOnline;

  function showSource(source: PhotoSource | null): void {
    state = { ...state, source, hasFailed: source === null };
    notify?.();
  }

  function showFile(location: ReturnType<typeof fileStore.getUri>, onMissing = () => showSource(null)): void {
    const initialState = state;
    const handleUri = (uri: string | null | undefined) => {
      if (state !== initialState) return;
      if (uri) showSource({ uri });
      else onMissing();
    };
    if (typeof location === 'string' || location === null) handleUri(location);
    else void location.catch(ignoreError).then(handleUri);
  }

  function showStoredThumbnail(onMissing?: () => void): void {
    const userId = store.getState().account?.id;
    showFile(userId && photoKey ? fileStore.getUri(getThumbnailPath(userId, photoKey)) : null, onMissing);
  }

  function showDownload(): void {
    // Only the path of `url` is used, so the token never goes to another host.
    const uri = api.baseUrl + mediaPath;
    showSource({ uri, cacheKey: uri, headers: api.getAuthorizationHeaders() });
  }

  function handleError(): void {
    if (state.source?.headers) {
      downloadFailureCount += 1;
      showStoredThumbnail();
      if (downloadFailureCount === 1) api.ensureValidToken().then(showDownload, ignoreError);
    } else if (mediaPath && downloadFailureCount === 0) {
      showDownload();
    } else {
      showSource(null);
    }
  }

  function retryOnReconnect(): void {
    const { isOnline } = store.getState().connection;
    if (isOnline && !wasOnline && downloadFailureCount > 0) {
      downloadFailureCount = 0;
      showDownload();
    }
    wasOnline = isOnline;
  }

  if (thumbnailSuffix) showStoredThumbnail(showDownload);
  else if (mediaPath) showDownload();
  else if (url) showFile(resolveLocalUri(fileStore, url));

  return {
    getState: () => state,
    subscribe(listener: () => void): () => void {
      notify = listener;
      const unsubscribe = store.subscribe(retryOnReconnect);
      return () => {
        notify = undefined;
        unsubscribe();
      };
    },
  };
}
