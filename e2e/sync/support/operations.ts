import { expect } from 'vitest';
import { ROTATION_RECORD_ID } from '../../../mobile/src/sync/mutations';
import { selectSyncFailures } from '../../../mobile/src/sync/syncStatus';
import type { TestMember } from '../../../server/test/support/testServer.ts';
import type { ClosetModel } from './closetModel.ts';
import type { Device } from './device.ts';
import { HOUR_MS } from './syncServer.ts';

/** Each differs from the others by more than a run lasts. */
export const CLOCK_SKEWS_MS = [0, -HOUR_MS, 24 * HOUR_MS];

export interface OperationContext {
  device: Device;
  deviceIndex: number;
  member: TestMember;
  model: ClosetModel;
  /** Unique to the step. */
  label: string;
  photos: { content: Buffer; thumbhash: string }[];
  /** The devices whose clock has changed since their last complete sync. */
  uncalibratedDevices: Set<Device>;
  chooseItem<Item>(items: readonly Item[]): Item;
  expireAccessTokens(member: TestMember): Promise<void>;
}

/** Lists the records in creation order, so that a seed makes the same choices although ids are random. */
const listPieces = ({ model, device }: OperationContext) =>
  [...model.pieceIds].flatMap((id) => device.getPiece(id) ?? []);
const listOutfits = ({ model, device }: OperationContext) =>
  [...model.outfitIds].flatMap((id) => device.getOutfit(id) ?? []);
const toggleVisibility = ({ visibility }) => ({ visibility: visibility === 'public' ? 'private' : 'public' });

function choosePieceIds(context: OperationContext) {
  const pieceIds = listPieces(context).map(({ id }) => id);
  if (pieceIds.length < 2) return undefined;
  const firstId = context.chooseItem(pieceIds);
  return [firstId, context.chooseItem(pieceIds.filter((id) => id !== firstId))];
}

const withRecord = (listRecords, operation) => async (context: OperationContext) => {
  const record = context.chooseItem(listRecords(context));
  if (record) await operation(record, context);
};

const createPieceEdit = (getChanges) =>
  withRecord(listPieces, async (piece, context: OperationContext) => {
    const changes = getChanges(piece, context);
    await context.device.actions.updatePiece(piece.id, changes);
    context.model.recordWrite(piece.id, changes, context.device);
  });

const createOutfitEdit = (getChanges) =>
  withRecord(listOutfits, async (outfit, context: OperationContext) => {
    const changes = getChanges(outfit, context);
    await context.device.actions.updateOutfit(outfit.id, changes);
    context.model.recordWrite(outfit.id, changes, context.device);
  });

/** Each operation updates the model only after the app has accepted the edit. */
export const OPERATIONS: Record<string, (context: OperationContext) => Promise<unknown>> = {
  async createPiece({ device, model, label, photos, chooseItem }) {
    const { content, thumbhash } = chooseItem(photos);
    const fields = { name: label, brand: label, visibility: chooseItem(['public', 'private']) };
    const inRotation = chooseItem([true, false]);
    const id = await device.addPiece({ ...fields, inRotation, photo: device.pickPhoto(content) });
    model.pieceIds.add(id);
    model.recordWrite(id, { ...fields, inRotation, thumbhash }, device);
  },
  editPieceText: createPieceEdit((_piece, { label, chooseItem }) => ({ [chooseItem(['name', 'brand'])]: label })),
  togglePieceVisibility: createPieceEdit(toggleVisibility),
  toggleRotation: createPieceEdit(({ inRotation }) => ({ inRotation: !inRotation })),
  replacePhoto: withRecord(listPieces, async ({ id }, { device, model, photos, chooseItem }: OperationContext) => {
    const { content, thumbhash } = chooseItem(photos);
    await device.actions.updatePiece(id, { photo: device.pickPhoto(content) });
    model.recordWrite(id, { thumbhash }, device);
  }),
  // Wears resolve by arrival, so each device uses a date of its own.
  toggleWear: withRecord(listPieces, async ({ id, wearDates }, { device, deviceIndex, model }: OperationContext) => {
    const date = `2020-01-1${deviceIndex}`;
    const isWorn = !wearDates.includes(date);
    await (isWorn ? device.actions.addWear(id, date) : device.actions.removeWear(id, date));
    model.recordWrite(id, { [date]: isWorn }, device);
  }),
  contributePiece: withRecord(listPieces, async ({ id }, { device, model }: OperationContext) => {
    await device.actions.updatePiece(id, { shouldContribute: true });
    model.recordWrite(id, { archiveEntryId: expect.any(String) }, device);
  }),
  deletePiece: withRecord(listPieces, async ({ id }, { device, model }: OperationContext) => {
    await device.actions.deletePieces([id]);
    model.deletedIds.add(id);
  }),
  async reorderRotation({ device, model, chooseItem }) {
    const currentIds = device.closet.rotation.map(({ id }) => id);
    const pieceIds = [...new Set([chooseItem(currentIds), ...currentIds.toReversed()])];
    await device.actions.reorderRotation(pieceIds);
    model.recordWrite(ROTATION_RECORD_ID, { pieceIds }, device);
  },

  async createOutfit(context) {
    const { device, model, label, chooseItem } = context;
    const pieceIds = choosePieceIds(context);
    if (!pieceIds) return;
    const fields = { name: label, pieceIds, visibility: chooseItem(['public', 'private'] as const) };
    const id = await device.actions.createOutfit(fields);
    model.outfitIds.add(id);
    model.recordWrite(id, fields, device);
  },
  renameOutfit: createOutfitEdit((_outfit, { label }) => ({ name: label })),
  toggleOutfitVisibility: createOutfitEdit(toggleVisibility),
  changeOutfitPieces: createOutfitEdit((outfit, context) => {
    const pieceIds = choosePieceIds(context);
    return pieceIds && String(pieceIds) !== String(outfit.pieceIds) ? { pieceIds } : {};
  }),
  deleteOutfit: withRecord(listOutfits, async ({ id }, { device, model }: OperationContext) => {
    await device.actions.deleteOutfit(id);
    model.deletedIds.add(id);
  }),

  async makeEverythingPrivateElsewhere({ member, model }) {
    await member.patch('/account', { defaultVisibility: 'private', applyVisibilityToAll: true }).expect(200);
    for (const id of [...model.pieceIds, ...model.outfitIds]) model.recordWrite(id, { visibility: 'private' });
  },
  async retryFailures({ device }) {
    for (const { recordId } of selectSyncFailures(device.state)) await device.actions.retryChanges(recordId);
  },
  // No estimate can place an edit made between two unmeasured clock changes, so there is at most one.
  async changeClock({ device, uncalibratedDevices, chooseItem }) {
    if (!uncalibratedDevices.has(device)) device.conditions.clockSkewMs = chooseItem(CLOCK_SKEWS_MS);
    uncalibratedDevices.add(device);
  },
  expireAccessTokens: ({ member, expireAccessTokens }) => expireAccessTokens(member),
};
