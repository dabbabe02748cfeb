import { DISCOVER_PREVIEW_COUNT } from '@hemlore/contract';
import { buildPieceAccessCondition, buildProfileAccessCondition } from '../../access/conditions.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRows } from '../../database/queries.ts';
import { formatCursorTimestamp } from '../../http/cursor.ts';
import {
  buildMemberListItemColumns,
  buildMemberSummaryColumns,
  type MemberListItemRow,
  type MemberSummaryRow,
} from '../social/memberRows.ts';
import { buildPiecePreviewColumns, type PiecePreviewRow } from './piecePreview.ts';

/** The member columns describe the item's owner. */
export interface FeedItemRow extends MemberSummaryRow {
  itemId: string;
  publishedAt: string;
  pieceCount: number;
  pieces: PiecePreviewRow[];
  /** `null` for a batch of pieces. */
  outfit: { name: string; occasion: string; mood: string | null } | null;
}

export interface DiscoverItemRow extends MemberListItemRow {
  publicPieceCount: number;
  pieces: PiecePreviewRow[];
}

function buildFeedKeysQuery(ownerId: string, limit: string, condition = 'true'): string {
  return `
    SELECT owner_id, published_at, id, type FROM feed_items
    WHERE owner_id = ${ownerId} AND (published_at, id) < (coalesce($3::timestamptz, 'infinity'), $4) AND ${condition}
    ORDER BY published_at DESC, id DESC
    LIMIT ${limit}`;
}

// Fan-out on read over index keys. A page of N items can only come from the N followees whose newest item is most
// recent, so every other followee costs one index probe. No item of the page is older than the Nth of those items.
const PAGE_RANGE_CONDITION = `published_at >= coalesce((SELECT published_at FROM page_owners OFFSET $2 - 1), '-infinity')`;
const FEED_STATEMENT = prepareStatement(`
  WITH newest_keys AS (
    SELECT k.* FROM follows f, LATERAL (${buildFeedKeysQuery('f.followee_id', '1')}) k
    WHERE f.follower_id = $1
    ORDER BY k.published_at DESC, k.id DESC
  ), page_owners AS (
    SELECT k.owner_id, k.published_at
    FROM newest_keys k,
      LATERAL (SELECT FROM users u WHERE u.id = k.owner_id AND ${buildProfileAccessCondition('u', '$1')} LIMIT 1) u
    ORDER BY k.published_at DESC, k.id DESC
    LIMIT $2
  ), page_keys AS (
    SELECT k.* FROM page_owners, LATERAL (${buildFeedKeysQuery('page_owners.owner_id', '$2', PAGE_RANGE_CONDITION)}) k
    ORDER BY k.published_at DESC, k.id DESC
    LIMIT $2
  )
  SELECT item.* FROM page_keys k, LATERAL (
    SELECT ${buildMemberSummaryColumns('u')}, i.id AS "itemId", i.piece_count AS "pieceCount",
      ${formatCursorTimestamp('i.published_at')} AS "publishedAt",
      (SELECT json_build_object('name', o.name, 'occasion', o.occasion, 'mood', o.mood)
       FROM outfits o WHERE i.type = 'outfit' AND o.id = i.id) AS outfit,
      to_json(ARRAY(
       SELECT preview FROM unnest(i.preview_piece_ids) WITH ORDINALITY AS ids (piece_id, piece_index), LATERAL (
         SELECT ${buildPiecePreviewColumns('p')} FROM pieces p
         WHERE p.id = piece_id AND ${buildPieceAccessCondition('p', '$1', 'u')}
       ) preview
       ORDER BY piece_index
      )) AS pieces
    FROM feed_items i JOIN users u ON u.id = i.owner_id
    WHERE (i.owner_id, i.published_at, i.id, i.type) = (k.owner_id, k.published_at, k.id, k.type)
    LIMIT 1
  ) item
  ORDER BY k.published_at DESC, k.id DESC`);

export function listFeedItemRows(database: Database, viewerId: string, limit: number, cursor?: [string, string]) {
  return queryRows<FeedItemRow>(database, FEED_STATEMENT, [viewerId, limit, cursor?.[0], cursor?.[1]]);
}

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

// With a plain parameter as LIMIT, PostgreSQL overestimates the generic plan's cost and plans every execution.
const DISCOVER_STATEMENT = prepareStatement(`
  SELECT ${buildMemberListItemColumns('u', '$1')}, u.public_piece_count AS "publicPieceCount",
    (SELECT coalesce(json_agg(preview), '[]') FROM (
       SELECT ${buildPiecePreviewColumns('p')} FROM pieces p
       WHERE p.owner_id = u.id AND p.is_public AND ${buildPieceAccessCondition('p', '$1', 'u')}
       ORDER BY p.published_at DESC, p.created_at DESC, p.id DESC
       LIMIT ${DISCOVER_PREVIEW_COUNT}
     ) preview) AS pieces
  FROM users u
  WHERE u.public_piece_count > 0 AND u.id <> $1 AND ${buildProfileAccessCondition('u', '$1')}
    AND (u.follower_count, u.public_piece_count, u.id) < ($3, $4, $5)
  ORDER BY u.follower_count DESC, u.public_piece_count DESC, u.id DESC
  LIMIT (SELECT $2::integer)`);

export function listDiscoverItemRows(
  database: Database,
  viewerId: string,
  limit: number,
  cursor?: [followerCount: number, publicPieceCount: number, id: string],
) {
  const upperBound = cursor ?? [MAX_POSTGRES_INTEGER, null, null];
  return queryRows<DiscoverItemRow>(database, DISCOVER_STATEMENT, [viewerId, limit, ...upperBound]);
}
