import type { Profile, ProfileFacet, ProfilePieceFilters } from '@hemlore/contract';
import {
  buildOutfitAccessCondition,
  buildPieceAccessCondition,
  buildProfileAccessCondition,
} from '../../access/conditions.ts';
import { hideSelectivity } from '../../database/parameters.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRows } from '../../database/queries.ts';
import { requireFound } from '../../http/apiError.ts';
import { formatCursorTimestamp } from '../../http/cursor.ts';
import { buildPublicOutfitColumns, type PublicOutfitRow } from '../outfits/publicOutfit.ts';
import { buildPublicPieceColumns, type PublicPieceRow } from '../pieces/publicPiece.ts';
import { buildFollowCondition, buildMemberListItemColumns, type MemberListItemRow } from '../social/memberRows.ts';

const MAX_FACET_COUNT = 200;

/** Binds to `$1` and `$2` in every statement of this file. */
export interface ProfileScope {
  viewerId: string;
  handle: string;
}

type ProfileRow = MemberListItemRow & Omit<Profile, 'avatarUrl'>;

const PROFILE_CONDITION = `lower(u.handle) = lower($2 COLLATE "C") AND ${buildProfileAccessCondition('u', '$1')}`;

function buildPublicPieceCondition(filterCondition = 'true'): string {
  const accessCondition = buildPieceAccessCondition('p', '$1', 'u');
  return `p.owner_id = u.id AND p.is_public AND ${hideSelectivity(`${filterCondition} AND ${accessCondition}`)}`;
}

const PROFILE_STATEMENT = prepareStatement(`
  SELECT ${buildMemberListItemColumns('u', '$1')}, u.bio, u.following_count AS "followingCount",
    u.public_piece_count AS "publicPieceCount", u.is_hidden AS "isHidden",
    ${buildFollowCondition('u.id', '$1')} AS "isFollower"
  FROM users u WHERE ${PROFILE_CONDITION}`);

export async function requireProfileRow(database: Database, { viewerId, handle }: ProfileScope): Promise<ProfileRow> {
  return requireFound(await queryOptionalRow<ProfileRow>(database, PROFILE_STATEMENT, [viewerId, handle]), 'profile');
}

/** `query` runs once, with the visible profile bound to the alias `u`. */
function prepareProfileStatement(query: string) {
  return prepareStatement(`SELECT result.* FROM users u, LATERAL (${query}) result WHERE ${PROFILE_CONDITION}`);
}

/** Only an empty result needs a second round trip, which distinguishes an empty list from a 404. */
async function queryProfileRows<Row extends object>(
  database: Database,
  statement: ReturnType<typeof prepareStatement>,
  scope: ProfileScope,
  values: unknown[],
): Promise<Row[]> {
  const rows = await queryRows<Row>(database, statement, [scope.viewerId, scope.handle, ...values]);
  if (rows.length === 0) await requireProfileRow(database, scope);
  return rows;
}

const PIECE_FILTER_CONDITION = `
  ($7::text[] = '{}' OR p.category = ANY ($7)) AND ($8::text[] = '{}' OR p.colours && $8)
  AND ($9::text[] = '{}' OR p.season && $9) AND ($10::text[] = '{}' OR p.tags && $10)`;

const PIECES_STATEMENT = prepareProfileStatement(`
  SELECT ${buildPublicPieceColumns('p')}, ${formatCursorTimestamp('p.published_at')} AS "cursorPublishedAt",
    ${formatCursorTimestamp('p.created_at')} AS "cursorCreatedAt"
  FROM pieces p
  WHERE ${buildPublicPieceCondition(PIECE_FILTER_CONDITION)}
    AND (p.published_at, p.created_at, p.id) < (coalesce($4::timestamptz, 'infinity'), $5, $6)
  ORDER BY p.published_at DESC, p.created_at DESC, p.id DESC
  LIMIT (SELECT $3::integer)`);

export function listPublicPieceRows(
  database: Database,
  scope: ProfileScope,
  { category = [], colour = [], season = [], tag = [] }: ProfilePieceFilters,
  limit: number,
  cursor?: [publishedAt: string, createdAt: string, id: string],
) {
  return queryProfileRows<PublicPieceRow & { cursorPublishedAt: string; cursorCreatedAt: string }>(
    database,
    PIECES_STATEMENT,
    scope,
    [limit, ...(cursor ?? [null, null, null]), category, colour, season, tag],
  );
}

const FACETS_STATEMENT = prepareProfileStatement(`
  SELECT field, value, count(*) AS "pieceCount"
  FROM pieces p, LATERAL (
    SELECT 'category', p.category UNION ALL SELECT 'colour', unnest(p.colours)
    UNION ALL SELECT 'season', unnest(p.season) UNION ALL SELECT 'tag', unnest(p.tags)
  ) facet (field, value)
  WHERE ${buildPublicPieceCondition()}
  GROUP BY field, value
  ORDER BY field = 'tag', count(*) DESC, value
  LIMIT ${MAX_FACET_COUNT}`);

/** Tags sort last, so MAX_FACET_COUNT drops only the rarest tags. */
export function listProfileFacets(database: Database, scope: ProfileScope) {
  return queryProfileRows<ProfileFacet>(database, FACETS_STATEMENT, scope, []);
}

const OUTFITS_STATEMENT = prepareProfileStatement(`
  SELECT ${buildPublicOutfitColumns('o')}, ${formatCursorTimestamp('i.published_at')} AS "cursorTime"
  FROM feed_items i JOIN outfits o ON o.id = i.id
  WHERE i.owner_id = u.id AND i.type = 'outfit' AND ${buildOutfitAccessCondition('o', '$1', 'u')}
    AND (i.published_at, i.id) < (coalesce($4::timestamptz, 'infinity'), $5)
  ORDER BY i.published_at DESC, i.id DESC
  LIMIT $3`);

export function listPublicOutfitRows(
  database: Database,
  scope: ProfileScope,
  limit: number,
  cursor?: [string, string],
) {
  const values = [limit, cursor?.[0], cursor?.[1]];
  return queryProfileRows<PublicOutfitRow & { cursorTime: string }>(database, OUTFITS_STATEMENT, scope, values);
}

function prepareFollowListStatement(profileColumn: string, memberColumn: string) {
  return prepareProfileStatement(`
    SELECT ${buildMemberListItemColumns('m', '$1')}, ${formatCursorTimestamp('f.created_at')} AS "cursorTime"
    FROM follows f JOIN users m ON m.id = f.${memberColumn}
    WHERE f.${profileColumn} = u.id AND ${buildProfileAccessCondition('m', '$1')}
      AND (f.created_at, f.${memberColumn}) < (coalesce($4::timestamptz, 'infinity'), $5)
    ORDER BY f.created_at DESC, f.${memberColumn} DESC
    LIMIT $3`);
}

const FOLLOW_LIST_STATEMENTS = {
  followers: prepareFollowListStatement('followee_id', 'follower_id'),
  following: prepareFollowListStatement('follower_id', 'followee_id'),
};
export type FollowDirection = keyof typeof FOLLOW_LIST_STATEMENTS;

export function listFollowRows(
  database: Database,
  scope: ProfileScope,
  direction: FollowDirection,
  limit: number,
  cursor?: [string, string],
) {
  const statement = FOLLOW_LIST_STATEMENTS[direction];
  const values = [limit, cursor?.[0], cursor?.[1]];
  return queryProfileRows<MemberListItemRow & { cursorTime: string }>(database, statement, scope, values);
}
