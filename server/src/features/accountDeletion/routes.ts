import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import { deleteAccount } from './service.ts';

export function registerAccountDeletionRoutes(router: EndpointRouter, { pool }: Dependencies): void {
  router.handle(endpoints.deleteAccount, ({ viewer, query }) => deleteAccount(pool, viewer.id, query));
}
