import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/apiError.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { findVisiblePieceRow, toPublicPiece } from './publicPiece.ts';
import { pieceStore, toPiece, type PieceRow } from './repository.ts';
import { createPiece, deletePiece, reorderRotation, updatePiece } from './service.ts';
import { addWear, removeWear } from './wearService.ts';

export function registerPieceRoutes(router: EndpointRouter, { pool, config }: Dependencies): void {
  const toResponse = (row: PieceRow) => toPiece(config.publicUrl, row);

  router.handle(endpoints.listPieceChanges, ({ viewer, query }) =>
    pieceStore.listChanges(pool, viewer.id, query, toResponse),
  );
  router.handle(endpoints.getPiece, async ({ viewer, params }) => {
    const ownRow = await pieceStore.findRow(pool, viewer.id, params.id);
    if (ownRow) return toResponse(ownRow);
    return toPublicPiece(
      config.publicUrl,
      requireFound(await findVisiblePieceRow(pool, viewer.id, params.id), 'piece'),
    );
  });
  router.handle(endpoints.createPiece, ({ viewer, body }) => createPiece(pool, viewer.id, body).then(toResponse));
  router.handle(endpoints.updatePiece, ({ viewer, params, body }) =>
    updatePiece(pool, viewer.id, params.id, body).then(toResponse),
  );
  router.handle(endpoints.deletePiece, ({ viewer, params }) => deletePiece(pool, viewer.id, params.id));
  router.handle(endpoints.addWear, ({ viewer, params }) => addWear(pool, viewer.id, params).then(toResponse));
  router.handle(endpoints.removeWear, ({ viewer, params }) => removeWear(pool, viewer.id, params).then(toResponse));
  router.handle(endpoints.reorderRotation, ({ viewer, body }) => reorderRotation(pool, viewer.id, body));
}
