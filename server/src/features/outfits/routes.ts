import { applyFieldChanges, endpoints, OUTFIT_FIELD_DEFAULTS, type OutfitFields } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/apiError.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { withOwnerLock } from '../sync/changeLog.ts';
import { findVisibleOutfitRow, toPublicOutfit } from './publicOutfit.ts';
import { outfitStore, toOutfit } from './repository.ts';

export function registerOutfitRoutes(router: EndpointRouter, { pool, config }: Dependencies): void {
  router.handle(endpoints.listOutfitChanges, ({ viewer, query }) =>
    outfitStore.listChanges(pool, viewer.id, query, toOutfit),
  );

  router.handle(endpoints.getOutfit, async ({ viewer, params }) => {
    const ownOutfit = await outfitStore.findRow(pool, viewer.id, params.id);
    if (ownOutfit) return ownOutfit;
    const row = await findVisibleOutfitRow(pool, viewer.id, params.id);
    return toPublicOutfit(config.publicUrl, requireFound(row, 'outfit'));
  });

  router.handle(endpoints.createOutfit, ({ viewer, body: { id, updatedAt, name, pieceIds, ...optionalFields } }) => {
    const fields = applyFieldChanges<OutfitFields>({ ...OUTFIT_FIELD_DEFAULTS, name, pieceIds }, optionalFields);
    return withOwnerLock(pool, viewer.id, (client, owner) =>
      outfitStore.createRecord(client, owner, id, fields, updatedAt),
    );
  });

  router.handle(endpoints.updateOutfit, ({ viewer, params, body: { updatedAt, mutationId, ...changes } }) =>
    withOwnerLock(pool, viewer.id, async (client, owner) => {
      const currentOutfit = await outfitStore.requireRow(client, owner.id, params.id);
      return outfitStore.updateRecord(client, owner, currentOutfit, changes, { updatedAt, mutationId });
    }),
  );

  router.handle(endpoints.deleteOutfit, ({ viewer, params }) =>
    withOwnerLock(pool, viewer.id, (client, owner) => outfitStore.deleteRecord(client, owner, params.id)),
  );
}
