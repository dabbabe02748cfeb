import type { OutfitFields, PieceFields, Visibility } from '@hemlore/contract';
import type { ApiErrorCode } from '../api/apiError';
import type { LocalPhoto } from '../platform/platformServices';

/** The `recordId` of mutations that order the rotation. */
export const ROTATION_RECORD_ID = 'rotation';

type QueuedPieceFields = Omit<PieceFields, 'photoKey'>;

/** One write to the closet, sent as one request after any photo upload. */
export type Mutation = {
  /** The id of the piece or outfit. */
  recordId: string;
  /** Identifies the record in a notice, also after another device has deleted it. */
  recordName: string;
} & (
  | { type: 'createPiece'; fields: QueuedPieceFields; photo: LocalPhoto }
  | { type: 'updatePiece'; fields: Partial<QueuedPieceFields>; photo?: LocalPhoto }
  | { type: 'deletePiece' }
  | { type: 'setWear'; date: string; isWorn: boolean }
  | { type: 'contributePiece' }
  | { type: 'reorderRotation'; pieceIds: string[] }
  | { type: 'createOutfit'; fields: OutfitFields }
  | { type: 'updateOutfit'; fields: Partial<OutfitFields> }
  | { type: 'deleteOutfit' }
);

export interface MutationFailure {
  code: ApiErrorCode;
  /** The reason, worded for the user. */
  message: string;
}

export type QueuedMutation = Mutation & {
  /** The request's `mutationId`; for a contribution, the id of the archive entry. */
  id: string;
  /** An acknowledged mutation stays queued until the stored closet includes its result. */
  status: 'pending' | 'acknowledged' | 'failed';
  failure?: MutationFailure;
  /** The time of the edit on the server's clock, in epoch milliseconds. */
  updatedAt: number;
  /** Present until `correctTimestamps` has checked `updatedAt` against a calibrated clock. */
  clockReading?: { deviceTime: number; estimatedTime: number; minTime: number };
};

export function getMutationPhoto(mutation: Mutation): LocalPhoto | undefined {
  return 'photo' in mutation ? mutation.photo : undefined;
}

export function getMutationVisibility(mutation: Mutation): Visibility | undefined {
  return 'fields' in mutation ? mutation.fields.visibility : undefined;
}

export function listMutationPhotos(mutations: Mutation[]): LocalPhoto[] {
  return mutations.flatMap((mutation) => getMutationPhoto(mutation) ?? []);
}

export function formatUpdatedAt(mutation: QueuedMutation): string {
  return new Date(mutation.updatedAt).toISOString();
}

/** True if the server refused `mutation` because another device had deleted its record. */
export function isRecordDeleted({ failure }: QueuedMutation): boolean {
  return failure?.code === 'piece_deleted' || failure?.code === 'outfit_deleted';
}

/** True for a refused mutation that a retry or an edit can still deliver. */
export function isRecoverableFailure(mutation: QueuedMutation): boolean {
  return mutation.status === 'failed' && !isRecordDeleted(mutation);
}

export type RecordType = 'piece' | 'outfit' | 'rotation';

export function getRecordType({ type }: Mutation): RecordType {
  if (type === 'reorderRotation') return 'rotation';
  return type === 'createOutfit' || type === 'updateOutfit' || type === 'deleteOutfit' ? 'outfit' : 'piece';
}
