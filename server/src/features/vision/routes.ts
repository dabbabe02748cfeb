import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { countUnanalysedPhotos } from './analysisRepository.ts';
import { suggestPieceDetails } from './autofillService.ts';
import { findImageMatches } from './matchService.ts';

const VISION_RATE_LIMIT: RateLimit = { name: 'vision', maxCount: 2000, windowSeconds: 60 * 60 };

export function registerVisionRoutes(router: EndpointRouter, dependencies: Dependencies): void {
  const { pool, aiProvider, rateLimiter } = dependencies;

  router.handle(endpoints.getAiStatus, async ({ viewer }) => {
    const status = aiProvider.getModelStatus();
    return {
      state: status.state,
      progress: status.state === 'loading' ? status.progress : undefined,
      pendingPhotoCount: await countUnanalysedPhotos(pool, status.state === 'ready' ? status.modelId : null, viewer.id),
    };
  });

  router.handle(endpoints.suggestPieceDetails, async ({ viewer, body }) => {
    await rateLimiter.consume(VISION_RATE_LIMIT, viewer.id);
    return suggestPieceDetails(dependencies, viewer.id, body.photoKey);
  });

  router.handle(endpoints.findImageMatches, async ({ viewer, body }) => {
    await rateLimiter.consume(VISION_RATE_LIMIT, viewer.id);
    return { items: await findImageMatches(dependencies, viewer.id, body) };
  });
}
