import { randomUUID } from 'node:crypto';
import type { EndpointName, ErrorCode } from '@hemlore/contract';
import { WEAR_DATE, type Fixture } from './fixture.ts';

/** `success` is any 2xx status, for a route that can only change the caller's own rows. */
export type WriteAttempt = [expectedResult: ErrorCode | 'success', path: string, body?: object];

/**
 * Lists requests that the owner of `own` sends with ids from `foreign`. The test adds `updatedAt` to each body, and the
 * foreign owner's id under every field name that could identify an author.
 */
type WriteRow = (
  foreign: Fixture & { reportId: string; followeeId: string; blockedId: string },
  own: Fixture,
) => WriteAttempt[];

/** For a route whose parameters and body contain no id, which the test verifies against the route's schemas. */
const ACCEPTS_NO_ID: WriteRow = () => [];

const createGarmentBody = ({ secondPiece }: Fixture, overrides: object) => ({
  id: randomUUID(),
  name: 'Copy',
  brand: 'Tern',
  category: 'top',
  photoKey: secondPiece.photoKey,
  ...overrides,
});

/** One entry per endpoint whose method is not GET. */
export const WRITE_ROWS: Partial<Record<EndpointName, WriteRow>> = {
  requestSignInCode: ACCEPTS_NO_ID,
  verifySignInCode: ACCEPTS_NO_ID,
  refreshSession: ACCEPTS_NO_ID,
  signOut: ACCEPTS_NO_ID,
  receiveProviderFormPost: ACCEPTS_NO_ID,
  redeemExchangeCode: ACCEPTS_NO_ID,
  uploadPhoto: ACCEPTS_NO_ID,
  deleteAccount: ACCEPTS_NO_ID,
  updateAccount: ({ avatar }) => [['photo_not_found', '/account', { avatarKey: avatar.photoKey }]],

  createPiece: ({ piece }, own) => [
    ['validation_failed', '/pieces', createGarmentBody(own, { id: piece.id })],
    ['photo_not_found', '/pieces', createGarmentBody(own, { photoKey: piece.photoKey })],
  ],
  updatePiece: ({ piece }, own) => [
    ['not_found', `/pieces/${piece.id}`, { name: 'Renamed' }],
    ['photo_not_found', `/pieces/${own.piece.id}`, { photoKey: piece.photoKey }],
  ],
  deletePiece: ({ piece }) => [['not_found', `/pieces/${piece.id}`]],
  addWear: ({ secondPiece }) => [['not_found', `/pieces/${secondPiece.id}/wears/${WEAR_DATE}`]],
  removeWear: ({ piece }) => [['not_found', `/pieces/${piece.id}/wears/${WEAR_DATE}`]],
  reorderRotation: ({ piece, secondPiece }) => [['success', '/rotation', { pieceIds: [secondPiece.id, piece.id] }]],

  createOutfit: ({ outfit }, own) => [
    ['validation_failed', '/outfits', { id: outfit.id, name: 'Copy', pieceIds: own.outfit.pieceIds }],
    ['validation_failed', '/outfits', { id: randomUUID(), name: 'Copy', pieceIds: outfit.pieceIds }],
  ],
  updateOutfit: ({ outfit }, own) => [
    ['not_found', `/outfits/${outfit.id}`, { name: 'Renamed' }],
    ['validation_failed', `/outfits/${own.outfit.id}`, { pieceIds: outfit.pieceIds }],
  ],
  deleteOutfit: ({ outfit }) => [['not_found', `/outfits/${outfit.id}`]],

  createArchiveEntry: ({ entry, piece, secondPiece }, own) => [
    ['validation_failed', '/archive', createGarmentBody(own, { id: entry.id })],
    ['not_found', '/archive', createGarmentBody(own, { sourcePieceId: piece.id })],
    ['not_found', '/archive', createGarmentBody(own, { sourcePieceId: secondPiece.id })],
    ['photo_not_found', '/archive', createGarmentBody(own, { photoKey: piece.photoKey })],
  ],
  updateArchiveEntry: ({ entry, piece }, own) => [
    ['not_found', `/archive/${entry.id}`, { name: 'Renamed' }],
    ['photo_not_found', `/archive/${own.entry.id}`, { photoKey: piece.photoKey }],
  ],
  deleteArchiveEntry: ({ entry }) => [['not_found', `/archive/${entry.id}`]],
  addWishlistItem: (_foreign, { entry }) => [['success', `/wishlist/${entry.id}`]],
  removeWishlistItem: ({ entry }) => [['success', `/wishlist/${entry.id}`]],

  followMember: ({ blockedId }) => [['success', '/follows', { followeeId: blockedId }]],
  unfollowMember: ({ owner, followeeId }) => [owner.id, followeeId].map((id) => ['success', `/follows/${id}`]),
  blockMember: ({ followeeId }) => [['success', `/blocks/${followeeId}`]],
  unblockMember: ({ owner, blockedId }) => [owner.id, blockedId].map((id) => ['success', `/blocks/${id}`]),
  createReport: ({ blockedId, privatePiece }) => [
    ['success', '/reports', { targetType: 'profile', targetId: blockedId, reason: 'spam' }],
    ['not_found', '/reports', { targetType: 'piece', targetId: privatePiece.id, reason: 'spam' }],
  ],
  hideReportTarget: ({ reportId }) => [['forbidden', `/moderation/reports/${reportId}/hide`]],
  dismissReports: ({ reportId }) => [['forbidden', `/moderation/reports/${reportId}/dismiss`]],
  restoreReportTarget: ({ reportId }) => [['forbidden', `/moderation/reports/${reportId}/restore`]],

  suggestPieceDetails: ({ piece }) => [['photo_not_found', '/ai/autofill', { photoKey: piece.photoKey }]],
  findImageMatches: ({ piece }) => [
    ['not_found', '/ai/match', { pieceId: piece.id }],
    ['photo_not_found', '/ai/match', { photoKey: piece.photoKey }],
  ],
  suggestOutfits: ({ piece }) => [
    ['not_found', '/ai/stylist', { occasion: 'Work', source: 'closet', anchorPieceId: piece.id }],
  ],
};
