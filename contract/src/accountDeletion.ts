import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';

export const accountDeletionEndpoints = {
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the signed-in account; its archive entries stay unless `shouldDeleteEntries` is true',
    query: z.object({ shouldDeleteEntries: z.stringbool().default(false) }),
  },
} as const satisfies EndpointTable;
