import { endpoints, type PageQuery } from '@hemlore/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, cursorTimestampSchema, decodeCursor, timeAndIdCursorSchema } from '../../http/cursor.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { buildAvatarUrl } from '../media/photoUrls.ts';
import { toPublicOutfit } from '../outfits/publicOutfit.ts';
import { toPublicPiece } from '../pieces/publicPiece.ts';
import { toMemberListItem } from '../social/memberRows.ts';
import {
  listFollowRows,
  listProfileFacets,
  listPublicOutfitRows,
  listPublicPieceRows,
  requireProfileRow,
  type FollowDirection,
  type ProfileScope,
} from './repository.ts';

const pieceCursorSchema = z.tuple([cursorTimestampSchema, cursorTimestampSchema, z.uuid()]);

export function registerProfileRoutes(router: EndpointRouter, { config, pool }: Dependencies): void {
  router.handle(endpoints.getProfile, async ({ params: { handle }, viewer }) => {
    const { avatarKey, ...profile } = await requireProfileRow(pool, { viewerId: viewer.id, handle });
    return { ...profile, avatarUrl: buildAvatarUrl(config.publicUrl, avatarKey) };
  });

  router.handle(endpoints.listProfilePieces, async ({ params: { handle }, query, viewer }) => {
    const cursor = decodeCursor(query.cursor, pieceCursorSchema);
    return createPage(
      await listPublicPieceRows(pool, { viewerId: viewer.id, handle }, query, query.limit + 1, cursor),
      query.limit,
      (row) => [row.cursorPublishedAt, row.cursorCreatedAt, row.id],
      (row) => toPublicPiece(config.publicUrl, row),
    );
  });

  router.handle(endpoints.listProfileFacets, async ({ params: { handle }, viewer }) => ({
    items: await listProfileFacets(pool, { viewerId: viewer.id, handle }),
  }));

  router.handle(endpoints.listProfileOutfits, async ({ params: { handle }, query, viewer }) => {
    const cursor = decodeCursor(query.cursor, timeAndIdCursorSchema);
    return createPage(
      await listPublicOutfitRows(pool, { viewerId: viewer.id, handle }, query.limit + 1, cursor),
      query.limit,
      (row) => [row.cursorTime, row.id],
      (row) => toPublicOutfit(config.publicUrl, row),
    );
  });

  async function getFollowPage(direction: FollowDirection, scope: ProfileScope, query: PageQuery) {
    const cursor = decodeCursor(query.cursor, timeAndIdCursorSchema);
    return createPage(
      await listFollowRows(pool, scope, direction, query.limit + 1, cursor),
      query.limit,
      (row) => [row.cursorTime, row.id],
      (row) => toMemberListItem(config.publicUrl, row),
    );
  }

  router.handle(endpoints.listFollowers, ({ params: { handle }, query, viewer }) =>
    getFollowPage('followers', { viewerId: viewer.id, handle }, query),
  );

  router.handle(endpoints.listFollowing, ({ params: { handle }, query, viewer }) =>
    getFollowPage('following', { viewerId: viewer.id, handle }, query),
  );
}
