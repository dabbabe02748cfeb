/**
 * The SQL conditions that decide who may read each resource. Every query for another member's data uses them.
 * Arguments are SQL fragments: table aliases, and `viewerId`, a placeholder such as `$1`.
 * An optional users alias names a row that the query already joins; without it the condition looks the row up.
 */
import { MIN_OUTFIT_PIECE_COUNT } from '@hemlore/contract';

function buildModeratorCondition(viewerId: string): string {
  return `(SELECT access_viewer.is_moderator FROM users access_viewer WHERE access_viewer.id = ${viewerId})`;
}

function buildNotHiddenCondition(alias: string, viewerId: string): string {
  return `(NOT ${alias}.is_hidden OR ${buildModeratorCondition(viewerId)})`;
}

/** A block hides both members from each other, except that a member cannot hide from a moderator. */
export function buildProfileAccessCondition(userAlias: string, viewerId: string): string {
  return `(${userAlias}.id = ${viewerId} OR (
    ${userAlias}.handle IS NOT NULL
    AND ${userAlias}.id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId})
    AND ((NOT ${userAlias}.is_hidden
          AND ${userAlias}.id NOT IN (SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}))
         OR ${buildModeratorCondition(viewerId)})))`;
}

/** The lookup is a scalar subquery, because the planner can turn EXISTS under OR into a scan of all users. */
function buildOwnerAccessCondition(ownerIdColumn: string, viewerId: string, ownerAlias?: string): string {
  if (ownerAlias) return buildProfileAccessCondition(ownerAlias, viewerId);
  return `(SELECT ${buildProfileAccessCondition('access_owner', viewerId)}
    FROM users access_owner WHERE access_owner.id = ${ownerIdColumn})`;
}

function buildSharedPieceCondition(pieceAlias: string, viewerId: string): string {
  return `(is_piece_shared(${pieceAlias}.visibility, ${pieceAlias}.lifecycle_status)
    AND ${buildNotHiddenCondition(pieceAlias, viewerId)})`;
}

export function buildPieceAccessCondition(pieceAlias: string, viewerId: string, ownerAlias?: string): string {
  return `(${pieceAlias}.owner_id = ${viewerId} OR (
    ${buildSharedPieceCondition(pieceAlias, viewerId)}
    AND ${buildOwnerAccessCondition(`${pieceAlias}.owner_id`, viewerId, ownerAlias)}))`;
}

/** True for a complete public outfit whose pieces, aliased `access_item`, all satisfy `pieceCondition`. */
function buildPublicOutfitCondition(outfitAlias: string, pieceCondition: string): string {
  return `(${outfitAlias}.visibility = 'public'
    AND cardinality(${outfitAlias}.piece_ids) >= ${MIN_OUTFIT_PIECE_COUNT}
    AND (SELECT bool_and(${pieceCondition})
         FROM pieces access_item WHERE access_item.id = ANY (${outfitAlias}.piece_ids)))`;
}

export function buildOutfitAccessCondition(outfitAlias: string, viewerId: string, ownerAlias?: string): string {
  return `(${outfitAlias}.owner_id = ${viewerId} OR (
    ${buildPublicOutfitCondition(outfitAlias, buildSharedPieceCondition('access_item', viewerId))}
    AND ${buildOwnerAccessCondition(`${outfitAlias}.owner_id`, viewerId, ownerAlias)}))`;
}

export function buildEntryAccessCondition(entryAlias: string, viewerId: string, contributorAlias?: string): string {
  const contributorId = `${entryAlias}.contributor_id`;
  return `(${contributorId} = ${viewerId} OR (
    ${buildNotHiddenCondition(entryAlias, viewerId)}
    AND (${contributorId} IS NULL OR ${buildOwnerAccessCondition(contributorId, viewerId, contributorAlias)})))`;
}

/** A photo is readable by its uploader and by anyone who may read a piece, entry or profile that shows it. */
export function buildPhotoAccessCondition(photoAlias: string, viewerId: string): string {
  return `(${photoAlias}.uploader_id = ${viewerId}
    OR (SELECT bool_or(${buildPieceAccessCondition('access_piece', viewerId)})
        FROM pieces access_piece WHERE access_piece.photo_key = ${photoAlias}.key)
    OR (SELECT bool_or(${buildEntryAccessCondition('access_entry', viewerId)})
        FROM archive_entries access_entry WHERE access_entry.photo_key = ${photoAlias}.key)
    OR (SELECT bool_or(${buildProfileAccessCondition('access_member', viewerId)})
        FROM users access_member WHERE access_member.avatar_key = ${photoAlias}.key))`;
}
