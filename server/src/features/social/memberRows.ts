import type { MemberListItem, MemberSummary } from '@hemlore/contract';
import { buildAvatarUrl } from '../media/photoUrls.ts';

export type MemberSummaryRow = Omit<MemberSummary, 'avatarUrl'> & { avatarKey: string | null };
export type MemberListItemRow = MemberSummaryRow & Pick<MemberListItem, 'followerCount' | 'isFollowing'>;

export function buildMemberSummaryColumns(userAlias: string): string {
  return `${userAlias}.id, ${userAlias}.handle, ${userAlias}.display_name AS "displayName",
    ${userAlias}.avatar_key AS "avatarKey"`;
}

/** Both arguments are SQL expressions. */
export function buildFollowCondition(followerId: string, followeeId: string): string {
  return `EXISTS (SELECT FROM follows WHERE follower_id = ${followerId} AND followee_id = ${followeeId})`;
}

export function buildMemberListItemColumns(userAlias: string, viewerId: string): string {
  return `${buildMemberSummaryColumns(userAlias)}, ${userAlias}.follower_count AS "followerCount",
    ${buildFollowCondition(viewerId, `${userAlias}.id`)} AS "isFollowing"`;
}

export function toMemberSummary(publicUrl: string, row: MemberSummaryRow): MemberSummary {
  const { id, handle, displayName, avatarKey } = row;
  return { id, handle, displayName, avatarUrl: buildAvatarUrl(publicUrl, avatarKey) };
}

export function toMemberListItem(publicUrl: string, row: MemberListItemRow): MemberListItem {
  return { followerCount: row.followerCount, isFollowing: row.isFollowing, ...toMemberSummary(publicUrl, row) };
}
