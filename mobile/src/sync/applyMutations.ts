import { applyLifecycleRule, MAX_ROTATION_SIZE, orderRotation, summarizeWears } from '@hemlore/contract';
import type { LocalPhoto } from '../platform/platformServices';
import type { ClosetOutfit, ClosetPiece, SyncState } from './closetTypes';
import { formatUpdatedAt, isRecordDeleted, type QueuedMutation } from './mutations';

/** The closet while mutations are applied to it. The records are immutable; the collections are not. */
interface ClosetDraft {
  ownerId: string;
  pieces: Map<string, ClosetPiece>;
  outfits: Map<string, ClosetOutfit>;
  /** The ids of the pieces in rotation, in order. */
  rotationIds: string[];
}

function getPhotoFields({ uri, photoKey }: LocalPhoto) {
  return { photoUrl: uri, thumbnailUrl: uri, thumbhash: '', photoKey: photoKey ?? null };
}

function removeFromRotation(draft: ClosetDraft, pieceId: string): void {
  draft.rotationIds = draft.rotationIds.filter((id) => id !== pieceId);
}

/** Stores a piece under the server's rotation rules: only active pieces, appended in order, up to the cap. */
function setPiece(draft: ClosetDraft, requestedPiece: ClosetPiece): void {
  const piece = applyLifecycleRule(requestedPiece);
  if (piece.inRotation && draft.rotationIds.includes(piece.id)) {
    draft.pieces.set(piece.id, piece);
  } else if (piece.inRotation && draft.rotationIds.length < MAX_ROTATION_SIZE) {
    const lastOrder = draft.pieces.get(draft.rotationIds.at(-1) ?? '')?.rotationOrder ?? -1;
    draft.rotationIds.push(piece.id);
    draft.pieces.set(piece.id, { ...piece, rotationOrder: lastOrder + 1 });
  } else {
    removeFromRotation(draft, piece.id);
    draft.pieces.set(piece.id, { ...piece, inRotation: false, rotationOrder: null });
  }
}

function deleteRecord(draft: ClosetDraft, recordId: string): void {
  removeFromRotation(draft, recordId);
  draft.pieces.delete(recordId);
  draft.outfits.delete(recordId);
}

function applyMutation(draft: ClosetDraft, mutation: QueuedMutation): void {
  const id = mutation.recordId;
  const piece = draft.pieces.get(id);
  const outfit = draft.outfits.get(id);
  const updatedAt = formatUpdatedAt(mutation);
  const newRecord = { id, ownerId: draft.ownerId, createdAt: updatedAt, updatedAt, syncState: 'synced' } as const;

  switch (mutation.type) {
    case 'createPiece':
      // The piece exists already if the response to its creation was lost.
      if (piece) break;
      setPiece(draft, {
        ...newRecord,
        ...mutation.fields,
        ...getPhotoFields(mutation.photo),
        ...summarizeWears([]),
        rotationOrder: null,
        archiveEntryId: null,
        isHidden: false,
        isContributionQueued: false,
      });
      break;
    case 'updatePiece':
      if (!piece || mutation.failure?.code === 'rotation_full') break;
      setPiece(draft, { ...piece, ...mutation.fields, ...(mutation.photo && getPhotoFields(mutation.photo)) });
      break;
    case 'setWear':
      if (piece) {
        const otherDates = piece.wearDates.filter((date) => date !== mutation.date);
        setPiece(draft, { ...piece, ...summarizeWears(mutation.isWorn ? [...otherDates, mutation.date] : otherDates) });
      }
      break;
    case 'contributePiece':
      if (piece) setPiece(draft, { ...piece, isContributionQueued: true });
      break;
    case 'reorderRotation':
      draft.rotationIds = orderRotation(draft.rotationIds, mutation.pieceIds);
      draft.rotationIds.forEach((pieceId, rotationOrder) => {
        const rotationPiece = draft.pieces.get(pieceId);
        if (rotationPiece) draft.pieces.set(pieceId, { ...rotationPiece, rotationOrder });
      });
      break;
    case 'createOutfit':
      if (!outfit) draft.outfits.set(id, { ...newRecord, ...mutation.fields });
      break;
    case 'updateOutfit':
      if (outfit) draft.outfits.set(id, { ...outfit, ...mutation.fields });
      break;
    case 'deletePiece':
    case 'deleteOutfit':
      deleteRecord(draft, id);
  }
}

function setSyncState<Item extends { syncState: SyncState }>(
  records: Map<string, Item>,
  { recordId, status }: QueuedMutation,
): void {
  const record = records.get(recordId);
  if (!record || record.syncState === 'failed' || status === 'acknowledged') return;
  records.set(recordId, { ...record, syncState: status });
}

/** Changes `draft` to the closet that the server will hold after `mutations`, and sets each `syncState`. */
export function applyMutations(draft: ClosetDraft, mutations: QueuedMutation[]): void {
  for (const mutation of mutations) {
    if (isRecordDeleted(mutation)) deleteRecord(draft, mutation.recordId);
    else applyMutation(draft, mutation);
    setSyncState(draft.pieces, mutation);
    setSyncState(draft.outfits, mutation);
  }
  for (const outfit of draft.outfits.values()) {
    const pieceIds = outfit.pieceIds.filter((id) => draft.pieces.has(id));
    if (pieceIds.length < outfit.pieceIds.length) draft.outfits.set(outfit.id, { ...outfit, pieceIds });
  }
}
