import { endpoints, type Visibility } from '@hemlore/contract';
import { ApiError, hasErrorCode, type ApiErrorCode } from '../api/apiError';
import { withUploadedPhoto } from '../api/withUploadedPhoto';
import type { LocalPhoto } from '../platform/platformServices';
import { photoUploaded } from '../store/queueSlice';
import { formatUpdatedAt, getMutationVisibility, type QueuedMutation } from './mutations';
import type { UserContext } from './syncContext';

function ignoreErrorCode(code: ApiErrorCode) {
  return (error: unknown): undefined => {
    if (!hasErrorCode(error, code)) throw error;
  };
}

/** Calls `sendRequest` once `photo` is on the server. During the upload, the user can unpublish or delete the piece. */
function sendWithPhoto(
  { api, store, signal }: UserContext,
  mutationId: string,
  photo: LocalPhoto,
  sendRequest: (latestFields: { photoKey: string; visibility?: Visibility }) => Promise<unknown>,
): Promise<unknown> {
  const onUpload = (photoKey: string) => store.dispatch(photoUploaded({ uri: photo.uri, photoKey }));
  return withUploadedPhoto(api, photo, { signal, onUpload }, async (photoKey) => {
    const latestMutation = store.getState().queue.find(({ id }) => id === mutationId);
    return latestMutation && sendRequest({ photoKey, visibility: getMutationVisibility(latestMutation) });
  });
}

/** Copies the piece as the server holds it, which includes every mutation queued before the contribution. */
async function sendContribution({ api, signal }: UserContext, entryId: string, pieceId: string): Promise<void> {
  const piece = await api
    .request(endpoints.getPiece, { params: { id: pieceId } }, { signal })
    .catch(ignoreErrorCode('not_found'));
  if (!piece) throw new ApiError('piece_deleted', `piece ${pieceId} no longer exists`, { status: 404 });
  if (!('photoKey' in piece) || piece.archiveEntryId) return;
  const { name, category, brand, designer, yearOrSeason, colours, tags, photoKey } = piece;
  const fields = { name, category, brand: brand ?? '', designer, yearOrSeason, colours, tags, photoKey };
  await api
    .request(endpoints.createArchiveEntry, { body: { ...fields, id: entryId, sourcePieceId: pieceId } }, { signal })
    .catch(ignoreErrorCode('entry_deleted'));
}

/** Sends the requests of one mutation. Sending it again has no further effect on the server. */
export function sendMutation(context: UserContext, mutation: QueuedMutation): Promise<unknown> {
  const { request } = context.api;
  const options = { signal: context.signal };
  const params = { id: mutation.recordId };
  const updatedAt = formatUpdatedAt(mutation);
  const createFields = { id: mutation.recordId, updatedAt };
  const updateFields = { mutationId: mutation.id, updatedAt };

  switch (mutation.type) {
    case 'createPiece':
      return sendWithPhoto(context, mutation.id, mutation.photo, (latestFields) =>
        request(endpoints.createPiece, { body: { ...mutation.fields, ...createFields, ...latestFields } }, options),
      );
    case 'updatePiece': {
      const sendUpdate = (latestFields = {}) =>
        request(
          endpoints.updatePiece,
          { params, body: { ...mutation.fields, ...updateFields, ...latestFields } },
          options,
        );
      return mutation.photo ? sendWithPhoto(context, mutation.id, mutation.photo, sendUpdate) : sendUpdate();
    }
    case 'deletePiece':
      return request(endpoints.deletePiece, { params }, options).catch(ignoreErrorCode('not_found'));
    case 'setWear': {
      const endpoint = mutation.isWorn ? endpoints.addWear : endpoints.removeWear;
      return request(endpoint, { params: { ...params, date: mutation.date } }, options);
    }
    case 'contributePiece':
      return sendContribution(context, mutation.id, mutation.recordId).catch((error: unknown) => {
        // Another device replaced the photo between the read and the copy.
        if (!hasErrorCode(error, 'photo_not_found')) throw error;
        return sendContribution(context, mutation.id, mutation.recordId);
      });
    case 'reorderRotation':
      return request(endpoints.reorderRotation, { body: { pieceIds: mutation.pieceIds, ...updateFields } }, options);
    case 'createOutfit':
      return request(endpoints.createOutfit, { body: { ...mutation.fields, ...createFields } }, options);
    case 'updateOutfit':
      return request(endpoints.updateOutfit, { params, body: { ...mutation.fields, ...updateFields } }, options);
    case 'deleteOutfit':
      return request(endpoints.deleteOutfit, { params }, options).catch(ignoreErrorCode('not_found'));
  }
}
