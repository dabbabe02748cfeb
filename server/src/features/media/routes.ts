import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../http/apiError.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { buildPhotoReference } from './photoUrls.ts';
import { canReadPhoto } from './repository.ts';
import { storePhoto } from './service.ts';
import { createUploadParser } from './uploadParser.ts';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'upload', maxCount: 2000, windowSeconds: 60 * 60 };

const DOWNLOAD_ROUTES = [
  { endpoint: endpoints.getThumbnail, variant: 'thumbnail' },
  { endpoint: endpoints.getPhoto, variant: 'master' },
] as const;

export function registerMediaRoutes(router: EndpointRouter, dependencies: Dependencies): void {
  const { config, pool, mediaStore, photoProcessor, rateLimiter } = dependencies;
  const { withUploadedPhoto } = createUploadParser();

  for (const { endpoint, variant } of DOWNLOAD_ROUTES) {
    router.handle(endpoint, async ({ viewer, params: { photoKey }, request, response }) => {
      // Checked before the 304, so a cached copy stops being shown when access ends.
      if (!(await canReadPhoto(pool, viewer.id, photoKey))) throw new ApiError('not_found', 'photo not found');
      response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${photoKey}-${variant}"` });
      if (request.fresh) return response.status(304).end();
      const content = requireFound(await mediaStore.read(photoKey, variant), 'photo');
      return response.type(endpoint.responseContentType).send(content);
    });
  }

  router.handle(endpoints.uploadPhoto, async ({ viewer, request, response }) => {
    await rateLimiter.consume(UPLOAD_RATE_LIMIT, viewer.id);
    const { photoKey, thumbhash } = await withUploadedPhoto(request, response, (content) =>
      storePhoto(dependencies, viewer.id, photoProcessor.process(content)),
    );
    return { photoKey, ...buildPhotoReference(config.publicUrl, photoKey, thumbhash) };
  });
}
