import type { Account, AccountChanges } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import { releasePhotos, requireOwnPhoto } from '../media/service.ts';
import { updateMemberSearchIndex } from '../search/peopleRepository.ts';
import { withOwnerLock } from '../sync/changeLog.ts';
import { applyVisibilityToCloset } from '../sync/closetVisibility.ts';
import { getAccount, updateUser } from './repository.ts';

export function updateAccount(
  { pool, config }: Dependencies,
  userId: string,
  changes: AccountChanges,
): Promise<Account> {
  return withOwnerLock(pool, userId, async (client, owner) => {
    if (changes.avatarKey) await requireOwnPhoto(client, userId, changes.avatarKey);
    await updateUser(client, userId, changes);
    if (changes.handle || changes.displayName) await updateMemberSearchIndex(client, userId);
    if (changes.avatarKey !== undefined && owner.avatarKey) await releasePhotos(client, [owner.avatarKey]);
    if (changes.applyVisibilityToAll) {
      await applyVisibilityToCloset(client, userId, changes.defaultVisibility ?? owner.defaultVisibility);
    }
    return getAccount(client, config.publicUrl, userId);
  });
}
