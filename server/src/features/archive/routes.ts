import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/apiError.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { requireCompleteProfile } from '../../http/viewer.ts';
import { toArchiveEntry } from './entryRows.ts';
import { getArchiveFacets } from './facetRepository.ts';
import { getNewestPage, getProfileEntryPage, getTimelinePage } from './listService.ts';
import { getMakerDetail, getMakerPage } from './makerService.ts';
import { findEntry } from './repository.ts';
import { createEntry, deleteEntry, updateEntry } from './service.ts';

export function registerArchiveRoutes(router: EndpointRouter, dependencies: Dependencies): void {
  const { config, pool } = dependencies;

  router.handle(endpoints.listArchiveEntries, ({ query, viewer }) =>
    (query.sort === 'year' ? getTimelinePage : getNewestPage)(dependencies, viewer.id, query),
  );
  // Registered before /archive/:id, which would otherwise match this path.
  router.handle(endpoints.getArchiveFacets, ({ viewer }) => getArchiveFacets(pool, viewer.id));
  router.handle(endpoints.getArchiveEntry, async ({ params, viewer }) =>
    toArchiveEntry(requireFound(await findEntry(pool, viewer.id, params.id), 'archive entry'), config.publicUrl),
  );
  router.handle(endpoints.createArchiveEntry, async ({ body, viewer }) => {
    requireCompleteProfile(viewer);
    return toArchiveEntry(await createEntry(dependencies, viewer.id, body), config.publicUrl);
  });
  router.handle(endpoints.updateArchiveEntry, async ({ params, body, viewer }) =>
    toArchiveEntry(await updateEntry(dependencies, viewer.id, params.id, body), config.publicUrl),
  );
  router.handle(endpoints.deleteArchiveEntry, ({ params, viewer }) => deleteEntry(dependencies, viewer.id, params.id));
  router.handle(endpoints.listProfileEntries, ({ params, query, viewer }) =>
    getProfileEntryPage(dependencies, viewer.id, params.handle, query),
  );

  router.handle(endpoints.listBrands, ({ query, viewer }) => getMakerPage(dependencies, viewer.id, 'brand', query));
  router.handle(endpoints.listDesigners, ({ query, viewer }) =>
    getMakerPage(dependencies, viewer.id, 'designer', query),
  );
  router.handle(endpoints.getBrand, ({ params, viewer }) =>
    getMakerDetail(dependencies, viewer.id, 'brand', params.name),
  );
  router.handle(endpoints.getDesigner, ({ params, viewer }) =>
    getMakerDetail(dependencies, viewer.id, 'designer', params.name),
  );
}
