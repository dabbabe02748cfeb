import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withTransaction } from '../src/database/pool.ts';
import { lockUsers } from '../src/features/account/repository.ts';
import { removeUserFollows } from '../src/features/social/service.ts';
import { insertFollow } from '../src/features/social/repository.ts';
import { sendFollow } from './support/follows.ts';
import { waitUntilBlocked } from './support/locks.ts';
import { listItemIds } from './support/paging.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer();

async function getFollowCounts(member: TestMember) {
  const { followerCount, followingCount } = (await member.get(`/profiles/${member.handle}`).expect(200)).body;
  return { followerCount, followingCount };
}

async function expectCountsToMatchRows() {
  const { rows } = await server.pool.query(`
    SELECT handle FROM users u
    WHERE follower_count <> (SELECT count(*) FROM follows WHERE followee_id = u.id)
      OR following_count <> (SELECT count(*) FROM follows WHERE follower_id = u.id)`);
  expect(rows).toEqual([]);
}

describe('follows', () => {
  test('repeated concurrent requests change each count by exactly one', async () => {
    const [follower, followee] = await server.createMembers(2);

    const responses = await Promise.all(Array.from({ length: 8 }, () => sendFollow(follower, followee).expect(201)));
    expect(new Set(responses.map(({ body }) => body.createdAt)).size).toBe(1);
    expect(await getFollowCounts(follower)).toEqual({ followerCount: 0, followingCount: 1 });
    expect(await getFollowCounts(followee)).toEqual({ followerCount: 1, followingCount: 0 });
    expect((await follower.get(`/profiles/${followee.handle}`)).body).toMatchObject({
      isFollowing: true,
      isFollower: false,
    });
    expect((await followee.get(`/profiles/${follower.handle}`)).body).toMatchObject({
      isFollowing: false,
      isFollower: true,
    });

    await Promise.all(Array.from({ length: 8 }, () => follower.delete(`/follows/${followee.id}`).expect(204)));
    expect(await getFollowCounts(follower)).toEqual({ followerCount: 0, followingCount: 0 });
    expect(await getFollowCounts(followee)).toEqual({ followerCount: 0, followingCount: 0 });
  });

  test('concurrent mutual follows all succeed', async () => {
    const members = await server.createMembers(6);
    const pairs = members.flatMap((first, index) => members.slice(index + 1).map((second) => [first, second] as const));

    await Promise.all(
      pairs.flatMap(([first, second]) => [
        sendFollow(first, second).expect(201),
        sendFollow(second, first).expect(201),
      ]),
    );

    for (const member of members)
      expect(await getFollowCounts(member)).toEqual({ followerCount: 5, followingCount: 5 });
  });

  test('concurrent follows, unfollows and blocks leave exact counts and no follow across a block', async () => {
    const members = await server.createMembers(6);
    const operations = fc.sample(fc.tuple(fc.nat(15), fc.shuffledSubarray(members, { minLength: 2, maxLength: 2 })), {
      seed: 7,
      numRuns: 150,
    });

    const responses = await Promise.all(
      operations.map(([operationIndex, [caller, target]]) => {
        if (operationIndex === 7) return caller!.put(`/blocks/${target!.id}`);
        return operationIndex < 5 ? caller!.delete(`/follows/${target!.id}`) : sendFollow(caller!, target!);
      }),
    );

    expect(responses.filter(({ status }) => ![201, 204, 404].includes(status))).toEqual([]);
    await expectCountsToMatchRows();
    const { rowCount } = await server.pool.query(
      'SELECT FROM follows JOIN blocks ON (blocker_id, blocked_id) IN ((follower_id, followee_id), (followee_id, follower_id))',
    );
    expect(rowCount).toBe(0);
  });

  test('refuses a self-follow, an unknown member and an account without a handle', async () => {
    const member = await server.createMember();
    const incompleteAccount = await server.signIn();

    const { body } = await member.post('/follows', { followeeId: member.id.toUpperCase() }).expect(400);
    expect(body.error.fields).toEqual({ followeeId: 'You can’t follow yourself.' });
    await member.post('/follows', { followeeId: randomUUID() }).expect(404);
    await sendFollow(member, incompleteAccount).expect(404);
    await sendFollow(incompleteAccount, member).expect(403);
    expect(await getFollowCounts(member)).toEqual({ followerCount: 0, followingCount: 0 });
  });

  test('pages follower and following lists newest first', async () => {
    const member = await server.createMember();
    const others = await server.createMembers(5);
    for (const other of others) await sendFollow(other, member).expect(201);
    for (const other of others.slice(0, 3)) await sendFollow(member, other).expect(201);

    const expectedIds = others.map(({ id }) => id).reverse();
    expect(await listItemIds(member, `/profiles/${member.handle}/followers?limit=2`)).toEqual(expectedIds);
    expect(await listItemIds(member, `/profiles/${member.handle}/following?limit=2`)).toEqual(expectedIds.slice(2));
  });

  test('removeUserFollows corrects every count, including a follow that commits while it waits', async () => {
    const [member, mutualFollower] = await server.createMembers(2);
    const lateFollower = await server.createMember();
    await sendFollow(member, mutualFollower).expect(201);
    await sendFollow(mutualFollower, member).expect(201);
    await sendFollow(mutualFollower, lateFollower).expect(201);

    const { removal } = await withTransaction(server.pool, async (client) => {
      await lockUsers(client, [lateFollower.id, member.id]);
      await insertFollow(client, lateFollower.id, member.id);
      const removal = withTransaction(server.pool, (otherClient) => removeUserFollows(otherClient, member.id));
      await waitUntilBlocked(server.pool, 1);
      return { removal };
    });
    await removal;

    expect(await getFollowCounts(mutualFollower)).toEqual({ followerCount: 0, followingCount: 1 });
    expect(await getFollowCounts(lateFollower)).toEqual({ followerCount: 1, followingCount: 0 });
    await expectCountsToMatchRows();
  });
});

describe('blocks', () => {
  test('a block removes both follows and hides each member until the blocker removes it', async () => {
    const [blocker, blocked] = await server.createMembers(2);
    await sendFollow(blocker, blocked).expect(201);
    await sendFollow(blocked, blocker).expect(201);

    await blocker.put(`/blocks/${blocked.id}`).expect(204);
    await blocker.put(`/blocks/${blocked.id}`).expect(204);
    await blocked.delete(`/blocks/${blocker.id}`).expect(204);

    for (const [caller, target] of [
      [blocker, blocked],
      [blocked, blocker],
    ] as const) {
      expect(await getFollowCounts(caller)).toEqual({ followerCount: 0, followingCount: 0 });
      await caller.get(`/profiles/${target.handle}`).expect(404);
      await sendFollow(caller, target).expect(404);
    }
    expect(await listItemIds(blocker, '/blocks')).toEqual([blocked.id]);
    expect(await listItemIds(blocked, '/blocks')).toEqual([]);

    await blocker.delete(`/blocks/${blocked.id}`).expect(204);
    expect((await blocked.get(`/profiles/${blocker.handle}`).expect(200)).body.isFollowing).toBe(false);
  });

  test('a blocked member can block back, and that block outlasts the first', async () => {
    const [first, second] = await server.createMembers(2);
    await first.put(`/blocks/${second.id}`).expect(204);
    await second.put(`/blocks/${first.id}`).expect(204);
    await first.delete(`/blocks/${second.id}`).expect(204);
    await first.get(`/profiles/${second.handle}`).expect(404);
  });

  test('a blocked moderator can review the profile but not follow it', async () => {
    const member = await server.createMember();
    const moderator = await server.createMember({ isModerator: true });
    await member.put(`/blocks/${moderator.id}`).expect(204);

    await moderator.get(`/profiles/${member.handle}`).expect(200);
    await sendFollow(moderator, member).expect(404);
  });

  test('pages the blocked list, and refuses a self-block and an unknown member', async () => {
    const member = await server.createMember();
    const others = await server.createMembers(3);
    for (const other of others) await member.put(`/blocks/${other.id}`).expect(204);
    await member.put(`/blocks/${member.id}`).expect(400);
    await member.put(`/blocks/${randomUUID()}`).expect(404);

    expect(await listItemIds(member, '/blocks?limit=2')).toEqual(others.map(({ id }) => id).reverse());
  });
});
