import { randomBytes } from 'node:crypto';
import type { Account, AccountChanges } from '@hemlore/contract';
import type pg from 'pg';
import { findOrCreateUserId } from '../../src/features/account/repository.ts';
import { createSession } from '../../src/features/auth/sessionRepository.ts';
import { createApiClient } from './apiClient.ts';

export type MemberOptions = AccountChanges & { email?: string; isModerator?: boolean };

export const generateHandle = () => `member_${randomBytes(5).toString('hex')}`;

/** Creates a signed-in member with a complete profile, without the SMTP round trip. */
export async function registerMember(serverUrl: string, pool: pg.Pool, options: MemberOptions = {}) {
  const { handle = generateHandle(), email = `${handle.toLowerCase()}@example.com`, isModerator, ...changes } = options;
  const userId = await findOrCreateUserId(pool, email);
  if (isModerator) await pool.query('UPDATE users SET is_moderator = true WHERE id = $1', [userId]);
  const tokens = await createSession(pool, userId);
  const client = createApiClient(serverUrl, tokens.accessToken);
  const response = await client.patch('/account', { displayName: 'Test Member', ...changes, handle }).expect(200);
  const user: Account = response.body;
  return { client, tokens, user, handle };
}
