import { endpoints } from '@hemlore/contract';
import { ApiError, hasErrorCode, type ApiErrorCode } from '../api/apiError';
import type { LocalPhoto } from '../platform/platformServices';
import { photoUploaded } from '../store/queueSlice';
import { formatUpdatedAt, type QueuedMutation } from './mutations';
import type { UserContext } from './syncContext';

function ignoreErrorCode(code: ApiErrorCode) {
  return (error: unknown): undefined => {
    if (!hasErrorCode(error, code)) throw error;
  };
}

/** Uploads `photo` unless the server still has an earlier upload of it, then calls `sendRequest` with its key. */
async function sendWithPhoto(
  { api, store, signal }: UserContext,
  photo: LocalPhoto,
  sendRequest: (photoKey: string) => Promise<unknown>,
): Promise<unknown> {
  const response = photo.photoKey && (await sendRequest(photo.photoKey).catch(ignoreErrorCode('photo_not_found')));
  if (response) return response;
  const { photoKey } = await api.uploadPhoto(photo, { signal });
  store.dispatch(photoUploaded({ uri: photo.uri, photoKey }));
  return sendRequest(photoKey);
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
      return sendWithPhoto(context, mutation.photo, (photoKey) =>
        request(endpoints.createPiece, { body: { ...mutation.fields, ...createFields, photoKey } }, options),
      );
    case 'updatePiece': {
      const sendUpdate = (photoKey?: string) =>
        request(endpoints.updatePiece, { params, body: { ...mutation.fields, ...updateFields, photoKey } }, options);
      return mutation.photo ? sendWithPhoto(context, mutation.photo, sendUpdate) : sendUpdate();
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
