import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';

export function registerHealthRoutes(router: EndpointRouter, { pool }: Dependencies): void {
  router.handle(endpoints.getHealth, async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' } as const;
  });
}
