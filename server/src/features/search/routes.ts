import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { searchArchive } from './archiveSearch.ts';
import { searchCloset } from './closetSearch.ts';
import { searchPeople } from './peopleSearch.ts';

const SEARCH_BY_SCOPE = { archive: searchArchive, closet: searchCloset, people: searchPeople };

export function registerSearchRoutes(router: EndpointRouter, dependencies: Dependencies): void {
  router.handle(endpoints.search, ({ query, viewer }) => SEARCH_BY_SCOPE[query.scope](dependencies, viewer.id, query));
}
