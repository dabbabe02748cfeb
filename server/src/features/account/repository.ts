import type { Account, AccountChanges } from '@hemlore/contract';
import { isConstraintViolation } from '../../database/errors.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRow } from '../../database/queries.ts';
import { updateRow } from '../../database/rowWrites.ts';
import { ApiError, createDeletedAccountError } from '../../http/apiError.ts';
import { buildAvatarUrl } from '../media/photoUrls.ts';

type AccountRow = Omit<Account, 'avatarUrl'> & { avatarKey: string | null };

const GET_ACCOUNT_STATEMENT = prepareStatement(`
  SELECT id, auth_id AS "authId", email, handle, display_name AS "displayName", bio, avatar_key AS "avatarKey",
    default_visibility AS "defaultVisibility", theme, currency, time_zone AS "timeZone",
    has_ai_consent AS "hasAiConsent", is_moderator AS "isModerator", is_hidden AS "isHidden",
    follower_count AS "followerCount", following_count AS "followingCount", created_at AS "createdAt"
  FROM users WHERE id = $1`);

export async function getAccountRow(database: Database, userId: string): Promise<AccountRow> {
  const row = await queryOptionalRow<AccountRow>(database, GET_ACCOUNT_STATEMENT, [userId]);
  if (!row) throw createDeletedAccountError();
  return row;
}

export async function getAccount(database: Database, publicUrl: string, userId: string): Promise<Account> {
  const { avatarKey, ...account } = await getAccountRow(database, userId);
  return { ...account, avatarUrl: buildAvatarUrl(publicUrl, avatarKey) };
}

/** `email` must be verified and normalized by `emailSchema`. */
export async function findOrCreateUserId(database: Database, email: string): Promise<string> {
  await database.query('INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO NOTHING', [email]);
  return (await queryRow<{ id: string }>(database, 'SELECT id FROM users WHERE email = $1', [email])).id;
}

export function getHandleAvailability(database: Database, userId: string, handle: string) {
  return queryRow<{ isAvailable: boolean }>(
    database,
    `SELECT NOT EXISTS (SELECT FROM users WHERE lower(handle) = $2 AND id <> $1) AS "isAvailable"`,
    [userId, handle.toLowerCase()],
  );
}

export async function updateUser(database: Database, userId: string, changes: AccountChanges): Promise<void> {
  try {
    await updateRow(database, 'users', userId, {
      handle: changes.handle,
      display_name: changes.displayName,
      bio: changes.bio,
      avatar_key: changes.avatarKey,
      theme: changes.theme,
      default_visibility: changes.defaultVisibility,
      currency: changes.currency,
      time_zone: changes.timeZone,
      has_ai_consent: changes.hasAiConsent,
    });
  } catch (error) {
    if (!isConstraintViolation(error, 'users_handle_key')) throw error;
    throw new ApiError('handle_taken', 'handle belongs to another account', {
      fields: { handle: 'That handle is taken.' },
    });
  }
}

/** Every writer of follow counts locks in id order, which prevents deadlocks between mutual follows. */
export async function lockUsers(client: Database, userIds: string[]): Promise<void> {
  await client.query('SELECT FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE', [userIds]);
}
