import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { getAccount, getHandleAvailability } from './repository.ts';
import { updateAccount } from './service.ts';

export function registerAccountRoutes(router: EndpointRouter, dependencies: Dependencies): void {
  const { pool, config } = dependencies;
  router.handle(endpoints.getAccount, ({ viewer }) => getAccount(pool, config.publicUrl, viewer.id));
  router.handle(endpoints.getHandleAvailability, ({ viewer, query }) =>
    getHandleAvailability(pool, viewer.id, query.handle),
  );
  router.handle(endpoints.updateAccount, ({ viewer, body }) => updateAccount(dependencies, viewer.id, body));
}
