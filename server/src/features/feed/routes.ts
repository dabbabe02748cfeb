import { endpoints, type DiscoverItem, type FeedItem } from '@hemlore/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, decodeCursor, timeAndIdCursorSchema } from '../../http/cursor.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { toMemberListItem, toMemberSummary } from '../social/memberRows.ts';
import { toPiecePreview } from './piecePreview.ts';
import { listDiscoverItemRows, listFeedItemRows, type DiscoverItemRow, type FeedItemRow } from './repository.ts';

const discoverCursorSchema = z.tuple([z.int32(), z.int32(), z.uuid()]);

function toFeedItem(publicUrl: string, row: FeedItemRow): FeedItem {
  const { itemId: id, publishedAt, pieceCount, outfit } = row;
  const owner = toMemberSummary(publicUrl, row);
  const pieces = row.pieces.map((piece) => toPiecePreview(publicUrl, piece));
  return outfit
    ? { type: 'outfit', id, owner, publishedAt, pieces, ...outfit }
    : { type: 'pieces', id, owner, publishedAt, pieces, pieceCount };
}

function toDiscoverItem(publicUrl: string, row: DiscoverItemRow): DiscoverItem {
  const pieces = row.pieces.map((piece) => toPiecePreview(publicUrl, piece));
  return { publicPieceCount: row.publicPieceCount, pieces, ...toMemberListItem(publicUrl, row) };
}

export function registerFeedRoutes(router: EndpointRouter, { config, pool }: Dependencies): void {
  router.handle(endpoints.listFeedItems, async ({ query, viewer }) => {
    const cursor = decodeCursor(query.cursor, timeAndIdCursorSchema);
    return createPage(
      await listFeedItemRows(pool, viewer.id, query.limit + 1, cursor),
      query.limit,
      (row) => [row.publishedAt, row.itemId],
      (row) => toFeedItem(config.publicUrl, row),
    );
  });

  router.handle(endpoints.listDiscoverItems, async ({ query, viewer }) => {
    const cursor = decodeCursor(query.cursor, discoverCursorSchema);
    return createPage(
      await listDiscoverItemRows(pool, viewer.id, query.limit + 1, cursor),
      query.limit,
      (row) => [row.followerCount, row.publicPieceCount, row.id],
      (row) => toDiscoverItem(config.publicUrl, row),
    );
  });
}
