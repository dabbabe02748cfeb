import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, decodeCursor, timeAndIdCursorSchema } from '../../http/cursor.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { requireCompleteProfile } from '../../http/viewer.ts';
import { blockMember, followMember, unfollowMember } from './service.ts';
import { toMemberSummary } from './memberRows.ts';
import { deleteBlock, listBlockedMemberRows } from './repository.ts';

export function registerSocialRoutes(router: EndpointRouter, { config, pool }: Dependencies): void {
  router.handle(endpoints.followMember, async ({ body, viewer }) => {
    requireCompleteProfile(viewer);
    return followMember(pool, viewer.id, body.followeeId);
  });

  router.handle(endpoints.unfollowMember, ({ params, viewer }) => unfollowMember(pool, viewer.id, params.followeeId));

  router.handle(endpoints.blockMember, ({ params, viewer }) => blockMember(pool, viewer.id, params.userId));

  router.handle(endpoints.unblockMember, ({ params, viewer }) => deleteBlock(pool, viewer.id, params.userId));

  router.handle(endpoints.listBlockedMembers, async ({ query, viewer }) => {
    const cursor = decodeCursor(query.cursor, timeAndIdCursorSchema);
    return createPage(
      await listBlockedMemberRows(pool, viewer.id, query.limit + 1, cursor),
      query.limit,
      (row) => [row.cursorTime, row.id],
      (row) => toMemberSummary(config.publicUrl, row),
    );
  });
}
