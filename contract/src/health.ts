import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';

/** Every response carries the server's clock in this header, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const healthEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database respond',
    access: 'anonymous',
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies EndpointTable;
