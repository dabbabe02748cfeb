import { endpoints, type MatchBody } from '@hemlore/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../../api/apiClient';
import { useApi } from '../../api/useApi';
import { withUploadedPhoto } from '../../api/withUploadedPhoto';
import type { LocalPhoto } from '../../platform/platformServices';
import { queryKeys } from '../../query/queryKeys';
import type { ClosetPiece } from '../../sync/closetTypes';

export type MatchSource = { piece: ClosetPiece } | { photo: LocalPhoto };

/** Lets a refetch reuse the upload. */
const uploadedKeys = new WeakMap<LocalPhoto, string>();

async function fetchMatches(api: ApiClient, source: MatchSource, signal: AbortSignal) {
  const sendRequest = (body: MatchBody) => api.request(endpoints.findImageMatches, { body }, { signal });
  if ('piece' in source) {
    const { id, photoKey, syncState } = source.piece;
    // Until a piece has synced, the server may lack it or still have its previous photo.
    return sendRequest(syncState !== 'synced' && photoKey ? { photoKey } : { pieceId: id });
  }
  const { photo } = source;
  const options = { signal, onUpload: (photoKey: string) => uploadedKeys.set(photo, photoKey) };
  return withUploadedPhoto(api, { ...photo, photoKey: uploadedKeys.get(photo) }, options, (photoKey) =>
    sendRequest({ photoKey }),
  );
}

/** The query stays idle while the photo of a queued piece is waiting for its upload. */
export function useImageMatches(source: MatchSource) {
  const api = useApi();
  const photoId = 'piece' in source ? source.piece.photoKey : source.photo.uri;
  return useQuery({
    queryKey: queryKeys.imageMatches(photoId),
    queryFn: photoId === null ? skipToken : ({ signal }) => fetchMatches(api, source, signal),
  });
}
