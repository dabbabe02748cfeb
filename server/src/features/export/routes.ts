import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { createExportEntries } from './service.ts';
import { writeZip } from './zipWriter.ts';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxCount: 20, windowSeconds: 60 * 60 };

export function registerExportRoutes(router: EndpointRouter, dependencies: Dependencies): void {
  router.handle(endpoints.exportAccount, async ({ viewer, response }) => {
    await dependencies.rateLimiter.consume(EXPORT_RATE_LIMIT, viewer.id);
    const entries = await createExportEntries(dependencies, viewer.id);
    await writeZip(entries, response.attachment(`hemlore-closet-${new Date().toISOString().slice(0, 10)}.zip`));
  });
}
