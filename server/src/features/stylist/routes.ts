import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { countRemainingRequests } from './quota.ts';
import { suggestOutfits } from './service.ts';

export function registerStylistRoutes(router: EndpointRouter, dependencies: Dependencies): void {
  const { pool, config } = dependencies;

  router.handle(endpoints.getStylistStatus, async ({ viewer }) => ({
    remainingRequestCount: await countRemainingRequests(pool, viewer.id),
    hasChatModel: config.chatModelUrl !== undefined,
  }));

  router.handle(endpoints.suggestOutfits, async ({ viewer, body }) => ({
    outfits: await suggestOutfits(dependencies, viewer.id, body),
    remainingRequestCount: await countRemainingRequests(pool, viewer.id),
  }));
}
