import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { memberSummarySchema } from './member.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';
import { idSchema } from './primitives.ts';

const followSchema = z.object({ followerId: z.uuid(), followeeId: z.uuid(), createdAt: z.iso.datetime() });
export type Follow = z.output<typeof followSchema>;

const followeeSchema = z.object({ followeeId: idSchema });
const blockParamsSchema = z.object({ userId: idSchema });

export const relationshipEndpoints = {
  followMember: {
    method: 'POST',
    path: '/follows',
    summary: 'Follow a member; a repeat returns the existing follow',
    body: followeeSchema,
    response: followSchema,
    successStatus: 201,
  },
  unfollowMember: {
    method: 'DELETE',
    path: '/follows/:followeeId',
    summary: 'Stop following a member',
    params: followeeSchema,
  },
  listBlockedMembers: {
    method: 'GET',
    path: '/blocks',
    summary: 'List the members whom the caller has blocked, newest first',
    query: pageQuerySchema,
    response: createPageSchema(memberSummarySchema),
  },
  blockMember: {
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block a member and remove the follows in both directions',
    params: blockParamsSchema,
  },
  unblockMember: { method: 'DELETE', path: '/blocks/:userId', summary: 'Remove a block', params: blockParamsSchema },
} as const satisfies EndpointTable;
