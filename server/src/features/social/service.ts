import type { Follow } from '@hemlore/contract';
import type pg from 'pg';
import { withTransaction, type Database } from '../../database/pool.ts';
import { createFieldError, requireFound } from '../../http/apiError.ts';
import { lockUsers } from '../account/repository.ts';
import {
  deleteAllFollows,
  deleteFollow,
  findFollowableMember,
  insertBlock,
  insertFollow,
  listConnectedUserIds,
} from './repository.ts';

function withLockedUsers<Result>(pool: pg.Pool, userIds: string[], operation: (client: Database) => Promise<Result>) {
  return withTransaction(pool, async (client) => {
    await lockUsers(client, userIds);
    return operation(client);
  });
}

export async function followMember(pool: pg.Pool, followerId: string, followeeId: string): Promise<Follow> {
  if (followerId === followeeId) throw createFieldError('followeeId', 'You can’t follow yourself.');
  return withLockedUsers(pool, [followerId, followeeId], async (client) => {
    requireFound(await findFollowableMember(client, followerId, followeeId), 'member');
    return insertFollow(client, followerId, followeeId);
  });
}

export async function unfollowMember(pool: pg.Pool, followerId: string, followeeId: string): Promise<void> {
  await withLockedUsers(pool, [followerId, followeeId], (client) => deleteFollow(client, followerId, followeeId));
}

export async function blockMember(pool: pg.Pool, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw createFieldError('userId', 'You can’t block yourself.');
  await withLockedUsers(pool, [blockerId, blockedId], async (client) => {
    requireFound(await insertBlock(client, blockerId, blockedId), 'member');
    await deleteFollow(client, blockerId, blockedId);
    await deleteFollow(client, blockedId, blockerId);
  });
}

/**
 * Removes every follow from and to `userId` and corrects the other members' counts. It must run before the transaction
 * locks any user row, and it leaves the row of `userId` locked.
 */
export async function removeUserFollows(client: Database, userId: string): Promise<void> {
  await client.query('SAVEPOINT before_user_locks');
  let connectedUserIds = await listConnectedUserIds(client, userId);
  for (;;) {
    const lockedUserIds = new Set([userId, ...connectedUserIds]);
    await lockUsers(client, [...lockedUserIds]);
    connectedUserIds = await listConnectedUserIds(client, userId);
    if (connectedUserIds.every((id) => lockedUserIds.has(id))) break;
    // A follow committed before the locks were granted. Locking its user now would violate the id order.
    await client.query('ROLLBACK TO before_user_locks');
  }
  await deleteAllFollows(client, userId);
}
