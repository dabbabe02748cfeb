import type { OutfitFields, Visibility } from '@hemlore/contract';
import {
  getRecordType,
  getMutationPhoto,
  getMutationVisibility,
  isRecoverableFailure,
  type MutationFailure,
  type QueuedMutation,
} from './mutations';

export const isCreate = ({ type }: QueuedMutation) => type === 'createPiece' || type === 'createOutfit';
const isDelete = ({ type }: QueuedMutation) => type === 'deletePiece' || type === 'deleteOutfit';

function getOutfitPieceIds(mutation: QueuedMutation): string[] {
  return mutation.type === 'createOutfit' || mutation.type === 'updateOutfit' ? (mutation.fields.pieceIds ?? []) : [];
}

/**
 * Lists the pending mutations that do not depend on a failed one. Every mutation depends on the creation of its
 * record, an outfit on the creation of its pieces, and a contribution on earlier changes to what it copies.
 */
export function listReplayableMutations(queue: QueuedMutation[]): QueuedMutation[] {
  const blockedRecordIds = new Set<string>();
  const failedRecordIds = new Set<string>();
  return queue.filter((mutation) => {
    if (isRecoverableFailure(mutation)) {
      if (mutation.failure?.code !== 'rotation_full') failedRecordIds.add(mutation.recordId);
      if (isCreate(mutation)) blockedRecordIds.add(mutation.recordId);
    }
    if (mutation.status !== 'pending') return false;
    if (mutation.type === 'contributePiece') return !failedRecordIds.has(mutation.recordId);
    const isBlocked = [mutation.recordId, ...getOutfitPieceIds(mutation)].some((id) => blockedRecordIds.has(id));
    if (isBlocked && isCreate(mutation)) blockedRecordIds.add(mutation.recordId);
    return !isBlocked;
  });
}

function omitFields<Fields extends object>(fields: Fields, laterFields: Fields): Partial<Fields> {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !(name in laterFields))) as Partial<Fields>;
}

/** Returns what remains to be sent of a refused mutation, given a later one for the same record. */
function supersedeMutation(refused: QueuedMutation, later: QueuedMutation): QueuedMutation | undefined {
  if (refused.type === 'createPiece' && later.type === 'updatePiece') {
    const fields = { ...refused.fields, ...later.fields, inRotation: false };
    return { ...refused, fields, photo: later.photo ?? refused.photo };
  }
  if (refused.type === 'createOutfit' && later.type === 'updateOutfit') {
    return { ...refused, fields: { ...refused.fields, ...later.fields } };
  }
  if (refused.type === 'updatePiece' && later.type === 'updatePiece') {
    const photo = later.photo ? undefined : refused.photo;
    return { ...refused, fields: omitFields(refused.fields, later.fields), photo };
  }
  if (refused.type === 'updateOutfit' && later.type === 'updateOutfit') {
    return { ...refused, fields: omitFields(refused.fields, later.fields) };
  }
  return refused.type === 'setWear' && later.type === 'setWear' && refused.date === later.date ? undefined : refused;
}

function isEmpty(mutation: QueuedMutation): boolean {
  return 'fields' in mutation && Object.keys(mutation.fields).length === 0 && !getMutationPhoto(mutation);
}

function resetToPending(mutation: QueuedMutation): QueuedMutation {
  return { ...mutation, status: 'pending', failure: undefined };
}

/** Drops a failed mutation that later ones make obsolete, and retries one that they change. */
function resolveFailure(queue: QueuedMutation[], failedId: string): QueuedMutation[] {
  const failedIndex = queue.findIndex(({ id }) => id === failedId);
  const failed = queue[failedIndex];
  if (!failed) return queue;
  const isSameRecord = ({ recordId }: QueuedMutation) => recordId === failed.recordId;
  const laterMutations = queue.slice(failedIndex + 1).filter(isSameRecord);
  if (laterMutations.some(isDelete)) return discardFailures(queue, failed.recordId);
  if (!isRecoverableFailure(failed)) return queue;

  const remainder = laterMutations.reduce<QueuedMutation | undefined>(
    (mutation, later) => mutation && supersedeMutation(mutation, later),
    failed,
  );
  if (!remainder || isEmpty(remainder)) return queue.filter((mutation) => mutation !== failed);
  if (JSON.stringify(remainder) === JSON.stringify(failed)) return queue;
  const nextQueue = queue.map((mutation) => (mutation === failed ? resetToPending(remainder) : mutation));
  if (remainder.type !== 'createOutfit') return nextQueue;
  // The edited outfit can contain pieces that were queued after it.
  return [...nextQueue.filter((mutation) => !isSameRecord(mutation)), ...nextQueue.filter(isSameRecord)];
}

function collectRecordIds(queue: QueuedMutation[], isSelected: (mutation: QueuedMutation) => boolean): Set<string> {
  return new Set(queue.filter(isSelected).map(({ recordId }) => recordId));
}

/** Drops the mutations of a piece that `mutations` delete before its upload, unless a queued outfit needs it. */
function cancelUploads(queue: QueuedMutation[], mutations: QueuedMutation[]): QueuedMutation[] {
  const deletedIds = collectRecordIds(mutations, isDelete);
  const cancelledIds = collectRecordIds(
    queue,
    (mutation) => mutation.type === 'createPiece' && !mutation.photo.photoKey && deletedIds.has(mutation.recordId),
  );
  for (const pieceId of queue.flatMap(getOutfitPieceIds)) cancelledIds.delete(pieceId);
  return queue.filter(({ recordId }) => !cancelledIds.has(recordId));
}

/** Keeps the replay from publishing, even briefly, a record that `mutations` make private or delete. */
function cancelPublications(queue: QueuedMutation[], mutations: QueuedMutation[]): QueuedMutation[] {
  const deletedIds = collectRecordIds(mutations, isDelete);
  const privateIds = collectRecordIds(mutations, (mutation) => getMutationVisibility(mutation) === 'private');
  return overrideVisibility(
    queue.filter(({ type, recordId }) => type !== 'contributePiece' || !deletedIds.has(recordId)),
    'private',
    ({ recordId }) => deletedIds.has(recordId) || privateIds.has(recordId),
  );
}

export function appendMutations(queue: QueuedMutation[], mutations: QueuedMutation[]): QueuedMutation[] {
  const failedIds = queue.filter(({ status }) => status === 'failed').map(({ id }) => id);
  const earlierMutations = cancelUploads(cancelPublications(queue, mutations), mutations);
  return failedIds.reduce(resolveFailure, [...earlierMutations, ...mutations]);
}

export function failMutation(queue: QueuedMutation[], id: string, failure: MutationFailure): QueuedMutation[] {
  const nextQueue = queue.map((mutation): QueuedMutation =>
    mutation.id === id ? { ...mutation, status: 'failed', failure } : mutation,
  );
  return resolveFailure(nextQueue, id);
}

export function retryFailures(queue: QueuedMutation[], recordId: string): QueuedMutation[] {
  return queue.map((mutation) =>
    mutation.recordId === recordId && isRecoverableFailure(mutation) ? resetToPending(mutation) : mutation,
  );
}

function overrideFields(mutation: QueuedMutation, overrides: Partial<OutfitFields>): QueuedMutation {
  if (!('fields' in mutation)) return mutation;
  return Object.assign({}, mutation, { fields: { ...mutation.fields, ...overrides } });
}

function removePieceFromOutfit(mutation: QueuedMutation, pieceId: string): QueuedMutation {
  const pieceIds = getOutfitPieceIds(mutation);
  if (!pieceIds.includes(pieceId)) return mutation;
  return overrideFields(mutation, { pieceIds: pieceIds.filter((id) => id !== pieceId) });
}

/** Drops the failed mutations of a record. If its creation failed, the record leaves the queue entirely. */
export function discardFailures(queue: QueuedMutation[], recordId: string): QueuedMutation[] {
  const failures = queue.filter((mutation) => mutation.recordId === recordId && mutation.status === 'failed');
  if (!failures.filter(isRecoverableFailure).some(isCreate)) {
    return queue.filter((mutation) => !failures.includes(mutation));
  }
  return queue
    .filter((mutation) => mutation.recordId !== recordId)
    .map((mutation) => removePieceFromOutfit(mutation, recordId));
}

/** Replaces the visibility in each selected mutation that sets one. */
function overrideVisibility(
  queue: QueuedMutation[],
  visibility: Visibility,
  isSelected: (mutation: QueuedMutation) => boolean,
): QueuedMutation[] {
  return queue.map((mutation) =>
    getMutationVisibility(mutation) && isSelected(mutation) ? overrideFields(mutation, { visibility }) : mutation,
  );
}

/** Omits the records that the user has deleted, or chosen a visibility for, since `earlierQueue` was current. */
export function omitSupersededRecords(earlierQueue: QueuedMutation[], queue: QueuedMutation[]): QueuedMutation[] {
  const earlierIds = new Set(earlierQueue.map(({ id }) => id));
  const supersededIds = collectRecordIds(
    queue,
    (mutation) => !earlierIds.has(mutation.id) && (isDelete(mutation) || getMutationVisibility(mutation) !== undefined),
  );
  return earlierQueue.filter(({ recordId }) => !supersededIds.has(recordId));
}

export interface ClosetVisibilityChange {
  visibility: Visibility;
  /** The mutations that were queued when the user chose "apply to all". Later ones take precedence over it. */
  earlierMutationIds: string[];
  updates: QueuedMutation[];
}

/** Makes earlier mutations agree with "apply to all", which covers outfits only when it makes things private. */
export function applyClosetVisibility(
  queue: QueuedMutation[],
  { visibility, earlierMutationIds, updates }: ClosetVisibilityChange,
): QueuedMutation[] {
  const earlierIds = new Set(earlierMutationIds);
  const isCovered = (mutation: QueuedMutation) =>
    earlierIds.has(mutation.id) && (visibility === 'private' || getRecordType(mutation) === 'piece');
  return appendMutations(overrideVisibility(queue, visibility, isCovered), updates);
}
