import type { ApiClient } from './apiClient.ts';

export function sendFollow(follower: ApiClient, followee: { id: string }) {
  return follower.post('/follows', { followeeId: followee.id });
}
