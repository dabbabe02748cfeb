import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/apiError.ts';
import { createPage, decodeCursor, timeAndIdCursorSchema } from '../../http/cursor.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { toArchiveEntry } from '../archive/entryRows.ts';
import { deleteWishlistItem, insertWishlistItem, listWishlistRows } from './repository.ts';

export function registerWishlistRoutes(router: EndpointRouter, { config, pool }: Dependencies): void {
  router.handle(endpoints.listWishlistItems, async ({ query, viewer }) =>
    createPage(
      await listWishlistRows(pool, viewer.id, query.limit, decodeCursor(query.cursor, timeAndIdCursorSchema)),
      query.limit,
      (row) => [row.cursorTime, row.itemId],
      (row) => ({
        id: row.itemId,
        userId: viewer.id,
        archiveEntryId: row.id,
        createdAt: row.savedAt,
        entry: toArchiveEntry(row, config.publicUrl),
      }),
    ),
  );
  router.handle(endpoints.addWishlistItem, async ({ params, viewer }) => {
    requireFound(await insertWishlistItem(pool, viewer.id, params.archiveEntryId), 'archive entry');
  });
  router.handle(endpoints.removeWishlistItem, ({ params, viewer }) =>
    deleteWishlistItem(pool, viewer.id, params.archiveEntryId),
  );
}
