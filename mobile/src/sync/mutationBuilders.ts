import {
  applyLifecycleRule,
  archiveEntryFieldsSchema,
  MAX_ROTATION_SIZE,
  OUTFIT_FIELD_DEFAULTS,
  outfitFieldsSchema,
  PIECE_FIELD_DEFAULTS,
  pieceFieldsSchema,
  type Visibility,
} from '@hemlore/contract';
import type { z } from 'zod';
import { ApiError } from '../api/apiError';
import type { ClosetOutfit, ClosetPiece, NewOutfit, NewPiece, OutfitChanges, PieceChanges } from './closetTypes';
import type { Closet } from './closetView';
import type { Mutation } from './mutations';

const newPieceSchema = pieceFieldsSchema.omit({ photoKey: true });
const pieceChangesSchema = newPieceSchema.partial();
const outfitChangesSchema = outfitFieldsSchema.partial();
const contributionSchema = archiveEntryFieldsSchema.pick({ brand: true });

type MutationTarget = Pick<Mutation, 'recordId' | 'recordName'>;

export function getMutationTarget({ id, name }: { id: string; name: string }): MutationTarget {
  return { recordId: id, recordName: name };
}

/** Validates with the server's schema, so that an invalid edit is refused at Save and not after it has been queued. */
function parseFields<Schema extends z.ZodType>(schema: Schema, fields: object, defaults = {}): z.output<Schema> {
  const definedFields = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
  const result = schema.safeParse({ ...defaults, ...definedFields });
  if (result.success) return result.data;
  const messages = Object.fromEntries(result.error.issues.map(({ path, message }) => [path[0], message]));
  throw new ApiError('validation_failed', `invalid fields: ${Object.keys(messages).join(', ')}`, { fields: messages });
}

function omitUnchangedFields<Fields extends object>(fields: Partial<Fields>, record: Fields): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** Joining the rotation is a mutation of its own, so that `rotation_full` refuses nothing else. */
function buildRotationJoin(target: MutationTarget): Mutation {
  return { ...target, type: 'updatePiece', fields: { inRotation: true } };
}

/** Going private is sent first and alone, so that a record does not stay public when the rest of its edit is refused. */
function buildUnpublication(target: MutationTarget, type: 'updatePiece' | 'updateOutfit'): Mutation {
  return { ...target, type, fields: { visibility: 'private' } };
}

function buildContribution(target: MutationTarget, brand: string | null): Mutation {
  parseFields(contributionSchema, { brand: brand ?? '' });
  return { ...target, type: 'contributePiece' };
}

export function buildPieceCreation(id: string, input: NewPiece, defaultVisibility: Visibility): Mutation[] {
  const defaults = { ...PIECE_FIELD_DEFAULTS, visibility: defaultVisibility };
  const fields = applyLifecycleRule(parseFields(newPieceSchema, input, defaults));
  const target = getMutationTarget({ id, name: fields.name });
  const mutations: Mutation[] = [
    { ...target, type: 'createPiece', fields: { ...fields, inRotation: false }, photo: input.photo },
  ];
  if (fields.inRotation) mutations.push(buildRotationJoin(target));
  if (input.shouldContribute) mutations.push(buildContribution(target, fields.brand));
  return mutations;
}

export function buildPieceUpdate(piece: ClosetPiece, changes: PieceChanges): Mutation[] {
  const fields = omitUnchangedFields(parseFields(pieceChangesSchema, changes), piece);
  const nextPiece = applyLifecycleRule({ ...piece, ...fields });
  const target = getMutationTarget(nextPiece);
  if (fields.inRotation) delete fields.inRotation;

  const mutations: Mutation[] = [];
  if (fields.visibility === 'private' && changes.photo) mutations.push(buildUnpublication(target, 'updatePiece'));
  if (Object.keys(fields).length > 0 || changes.photo) {
    mutations.push({ ...target, type: 'updatePiece', fields, photo: changes.photo });
  }
  if (nextPiece.inRotation && !piece.inRotation) mutations.push(buildRotationJoin(target));
  if (changes.shouldContribute && !piece.archiveEntryId && !piece.isContributionQueued) {
    mutations.push(buildContribution(target, nextPiece.brand));
  }
  return mutations;
}

export function buildOutfitCreation(id: string, input: NewOutfit): Mutation[] {
  const fields = parseFields(outfitFieldsSchema, input, OUTFIT_FIELD_DEFAULTS);
  return [{ ...getMutationTarget({ id, name: fields.name }), type: 'createOutfit', fields }];
}

export function buildOutfitUpdate(outfit: ClosetOutfit, changes: OutfitChanges): Mutation[] {
  // Unchanged fields are not validated: an outfit that has lost pieces can still be renamed.
  const fields = parseFields(outfitChangesSchema, omitUnchangedFields(changes, outfit));
  if (Object.keys(fields).length === 0) return [];
  const target = getMutationTarget({ ...outfit, ...fields });
  const update: Mutation = { ...target, type: 'updateOutfit', fields };
  return fields.visibility === 'private' && fields.pieceIds
    ? [buildUnpublication(target, 'updateOutfit'), update]
    : [update];
}

/** The server's "apply to all" misses the pieces that it has not received. Going private blocks those itself. */
export function buildVisibilityUpdates(queue: Mutation[], visibility: Visibility): Mutation[] {
  if (visibility === 'private') return [];
  const deletedIds = new Set(queue.filter(({ type }) => type === 'deletePiece').map(({ recordId }) => recordId));
  return queue
    .filter(({ type, recordId }) => type === 'createPiece' && !deletedIds.has(recordId))
    .map(({ recordId, recordName }) => ({ recordId, recordName, type: 'updatePiece', fields: { visibility } }));
}

export function assertRotationCapacity({ rotation }: Closet, mutations: Mutation[]): void {
  const pieceIds = new Set(rotation.map(({ id }) => id));
  for (const mutation of mutations) {
    if (mutation.type !== 'updatePiece') continue;
    if (mutation.fields.inRotation === false) pieceIds.delete(mutation.recordId);
    if (mutation.fields.inRotation && pieceIds.add(mutation.recordId).size > MAX_ROTATION_SIZE) {
      const message = `rotation size ${pieceIds.size} exceeds MAX_ROTATION_SIZE (${MAX_ROTATION_SIZE})`;
      throw new ApiError('rotation_full', message);
    }
  }
}
