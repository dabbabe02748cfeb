import {
  applyFieldChanges,
  clampTimestamp,
  orderRotation,
  PIECE_FIELD_DEFAULTS,
  type CreatePieceBody,
  type PieceFields,
  type ReorderRotationBody,
  type UpdatePieceBody,
} from '@hemlore/contract';
import type pg from 'pg';
import { releasePhotos } from '../media/service.ts';
import { removePieceFromOutfits } from '../outfits/repository.ts';
import { claimMutation, markRecordsChanged, withOwnerLock } from '../sync/changeLog.ts';
import { enqueuePhotoAnalysis } from '../vision/jobs.ts';
import { pieceStore, type PieceRow } from './repository.ts';
import { listRotation, updateRotationOrder } from './rotationRepository.ts';

export function createPiece(pool: pg.Pool, ownerId: string, body: CreatePieceBody): Promise<PieceRow> {
  const { id, updatedAt, name, category, photoKey, ...optionalFields } = body;
  return withOwnerLock(pool, ownerId, async (client, owner) => {
    const fields = applyFieldChanges<PieceFields>(
      { ...PIECE_FIELD_DEFAULTS, name, category, photoKey, visibility: owner.defaultVisibility },
      optionalFields,
    );
    const createdRow = await pieceStore.createRecord(client, owner, id, fields, updatedAt);
    await enqueuePhotoAnalysis(client, createdRow.photoKey);
    return createdRow;
  });
}

export function updatePiece(pool: pg.Pool, ownerId: string, pieceId: string, body: UpdatePieceBody): Promise<PieceRow> {
  const { updatedAt, mutationId, ...changes } = body;
  return withOwnerLock(pool, ownerId, async (client, owner) => {
    const currentRow = await pieceStore.requireRow(client, ownerId, pieceId);
    const updatedRow = await pieceStore.updateRecord(client, owner, currentRow, changes, { updatedAt, mutationId });
    if (updatedRow.photoKey !== currentRow.photoKey) {
      await releasePhotos(client, [currentRow.photoKey]);
      await enqueuePhotoAnalysis(client, updatedRow.photoKey);
    }
    return updatedRow;
  });
}

export function deletePiece(pool: pg.Pool, ownerId: string, pieceId: string): Promise<void> {
  return withOwnerLock(pool, ownerId, async (client, owner) => {
    const deletedRow = await pieceStore.deleteRecord(client, owner, pieceId);
    if (!deletedRow) return;
    await removePieceFromOutfits(client, ownerId, pieceId);
    await releasePhotos(client, [deletedRow.photoKey]);
  });
}

export function reorderRotation(pool: pg.Pool, ownerId: string, body: ReorderRotationBody): Promise<void> {
  return withOwnerLock(pool, ownerId, async (client, { rotationOrderedAt }) => {
    const writtenAt = clampTimestamp(body.updatedAt, Date.now());
    if (rotationOrderedAt !== null && writtenAt < rotationOrderedAt) return;
    if (!(await claimMutation(client, ownerId, body.mutationId))) return;

    const currentIds = (await listRotation(client, ownerId)).map((piece) => piece.id);
    const movedIds = await updateRotationOrder(client, ownerId, orderRotation(currentIds, body.pieceIds), writtenAt);
    await markRecordsChanged(client, 'piece', ownerId, movedIds);
  });
}
