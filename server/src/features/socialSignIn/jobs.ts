import { SIGN_IN_PROVIDER_NAMES } from '@hemlore/contract';
import { z } from 'zod';
import type { Database } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/queue.ts';
import { listProviderTokens } from './repository.ts';

const revocationPayloadSchema = z.object({ provider: z.enum(SIGN_IN_PROVIDER_NAMES), refreshToken: z.string() });

/** Queues the revocation of each provider token of `userId`, so that a provider outage cannot block a deletion. */
export async function enqueueProviderRevocations(client: Database, userId: string): Promise<void> {
  for (const token of await listProviderTokens(client, userId)) await enqueueJob(client, 'revokeProviderToken', token);
}

export async function revokeProviderToken({ signInProviders }: Dependencies, payload: unknown): Promise<void> {
  const { provider, refreshToken } = revocationPayloadSchema.parse(payload);
  await signInProviders[provider]?.revokeRefreshToken(refreshToken);
}
