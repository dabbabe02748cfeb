import { discoverItemSchema, feedItemSchema, type Piece } from '@hemlore/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sendFollow } from './support/follows.ts';
import { hideTarget } from './support/moderation.ts';
import { listAllItems, listItemIds } from './support/paging.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer();

const getIds = (items: { id: string }[]) => items.map(({ id }) => id);

async function createFollowee(follower: TestMember) {
  const followee = await server.createMember({ defaultVisibility: 'public' });
  await sendFollow(follower, followee).expect(201);
  return followee;
}

async function setPublicationAges(pieces: Piece[], agesInMinutes: number[]) {
  await server.pool.query(
    `UPDATE pieces SET published_at = now() - age * interval '1 minute'
     FROM unnest($1::uuid[], $2::integer[]) AS ages (piece_id, age) WHERE id = piece_id`,
    [getIds(pieces), agesInMinutes],
  );
}

describe('feed', () => {
  test('a concurrent bulk upload is one card with an exact count at every page size', async () => {
    const viewer = await server.createMember();
    const [uploader, otherFollowee] = [await createFollowee(viewer), await createFollowee(viewer)];
    await Promise.all([uploader.createPieces(20), uploader.createPieces(20)]);
    await otherFollowee.createPiece();
    await uploader.createPiece({ visibility: 'private' });
    const lastPieces = await uploader.createPieces(3);
    const outfit = await uploader.createOutfit(getIds(lastPieces), { visibility: 'public', occasion: 'Work' });
    await (await server.createMember()).createPiece({ visibility: 'public' });

    for (const limit of [1, 2, 30]) {
      const items = await listAllItems(viewer, `/feed?limit=${limit}`);
      expect(items).toMatchObject([
        { type: 'outfit', id: outfit.id, occasion: 'Work', pieces: lastPieces.map(({ id }) => ({ id })) },
        { type: 'pieces', pieceCount: 1, owner: { id: otherFollowee.id } },
        { type: 'pieces', pieceCount: 43, pieces: lastPieces.map(({ id }) => ({ id })).reverse() },
      ]);
      expect(items).toEqual(items.map((item) => feedItemSchema.parse(item)));
    }
  });

  test('matches a reference grouping for any publication times and page size', async () => {
    const viewer = await server.createMember();
    const owners = await Promise.all([0, 1, 2, 3].map(() => createFollowee(viewer)));
    const pieces = (await Promise.all(owners.map((owner) => owner.createPieces(4)))).flat();
    const ageArbitrary = fc.nat(12).map((step) => step * 30);

    const property = fc.asyncProperty(
      fc.array(ageArbitrary, { minLength: pieces.length, maxLength: pieces.length }),
      fc.integer({ min: 1, max: 5 }),
      async (ages, limit) => {
        await setPublicationAges(pieces, ages);
        const expectedBatches = owners.flatMap((owner) => {
          const batches: { ownerId: string; pieceCount: number }[] = [];
          const ownerAges = ages.filter((_, index) => pieces[index]!.ownerId === owner.id).sort((a, b) => a - b);
          ownerAges.forEach((age, index) => {
            if (index === 0 || age - ownerAges[index - 1]! >= 60) batches.push({ ownerId: owner.id, pieceCount: 0 });
            batches.at(-1)!.pieceCount++;
          });
          return batches;
        });

        const items = await listAllItems(viewer, `/feed?limit=${limit}`);
        const itemsByOwner = owners.flatMap((owner) => items.filter((item) => item.owner.id === owner.id));
        expect(itemsByOwner.map(({ owner, pieceCount }) => ({ ownerId: owner.id, pieceCount }))).toEqual(
          expectedBatches,
        );
        const timestamps = items.map((item) => item.publishedAt);
        expect(timestamps).toEqual([...timestamps].sort().reverse());
      },
    );
    await fc.assert(property, { seed: 11, numRuns: 20 });
  });

  const REMOVALS: Record<string, (owner: TestMember, pieceId: string) => Promise<unknown>> = {
    'made private': (owner, id) => owner.updatePiece(id, { visibility: 'private' }),
    retired: (owner, id) => owner.updatePiece(id, { lifecycleStatus: 'retired' }),
    hidden: async (_owner, id) => hideTarget(await server.createMember({ isModerator: true }), 'piece', id),
    deleted: (owner, id) => owner.delete(`/pieces/${id}`).expect(204),
  };

  test.each(Object.entries(REMOVALS))(
    'a piece that is %s leaves feed, previews and counts',
    async (_name, removePiece) => {
      const viewer = await server.createMember();
      const owner = await createFollowee(viewer);
      const [removedId, keptId] = getIds(await owner.createPieces(2));
      await owner.createOutfit([removedId!, keptId!], { visibility: 'public' });
      const findDiscoverItem = async () => (await listAllItems(viewer, '/discover')).find(({ id }) => id === owner.id);
      expect(await listAllItems(viewer, '/feed')).toMatchObject([{ type: 'outfit' }, { pieceCount: 2 }]);

      await removePiece(owner, removedId!);
      expect(await listAllItems(viewer, '/feed')).toMatchObject([
        { id: keptId, pieceCount: 1, pieces: [{ id: keptId }] },
      ]);
      expect(await findDiscoverItem()).toMatchObject({ publicPieceCount: 1, pieces: [{ id: keptId }] });
      expect((await viewer.get(`/profiles/${owner.handle}`)).body.publicPieceCount).toBe(1);
      expect(await listItemIds(viewer, `/profiles/${owner.handle}/outfits`)).toEqual([]);

      await removePiece(owner, keptId!);
      expect(await listAllItems(viewer, '/feed')).toEqual([]);
      expect(await findDiscoverItem()).toBeUndefined();
    },
  );

  test('applying a visibility to the whole closet adds and removes one card', async () => {
    const viewer = await server.createMember();
    const owner = await createFollowee(viewer);
    await owner.createPieces(4);
    const applyVisibility = (defaultVisibility: string) =>
      owner.patch('/account', { defaultVisibility, applyVisibilityToAll: true }).expect(200);

    await applyVisibility('private');
    expect(await listAllItems(viewer, '/feed')).toEqual([]);
    await applyVisibility('public');
    expect(await listAllItems(viewer, '/feed')).toMatchObject([{ pieceCount: 4 }]);
  });

  test('hidden followees do not shorten a page', async () => {
    const viewer = await server.createMember();
    const moderator = await server.createMember({ isModerator: true });
    const expectedPiece = await (await createFollowee(viewer)).createPiece();
    for (const followee of [await createFollowee(viewer), await createFollowee(viewer)]) {
      await followee.createPiece();
      await hideTarget(moderator, 'profile', followee.id);
    }

    expect((await viewer.get('/feed?limit=1')).body).toMatchObject({
      items: [{ id: expectedPiece.id }],
      nextCursor: null,
    });
  });
});

describe('Discover', () => {
  test('ranks other members with public pieces by followers, then by closet size', async () => {
    const createPublicMember = async (pieceCount: number) => {
      const member = await server.createMember({ defaultVisibility: 'public' });
      return { ...member, pieces: await member.createPieces(pieceCount) };
    };
    const members = await Promise.all([1, 5, 1, 0, 1].map(createPublicMember));
    const [mostFollowed, largestCloset, smallestCloset, emptyCloset, viewer] = members;
    for (const followee of [mostFollowed, emptyCloset]) await sendFollow(viewer!, followee!);

    const items = (await listAllItems(viewer!, '/discover?limit=2')).filter(({ id }) => getIds(members).includes(id));

    expect(items).toMatchObject([
      { id: mostFollowed!.id, followerCount: 1, isFollowing: true },
      { id: largestCloset!.id, publicPieceCount: 5, isFollowing: false },
      { id: smallestCloset!.id },
    ]);
    expect(getIds(items[1].pieces)).toEqual(getIds(largestCloset!.pieces.slice(1)).reverse());
    expect(items).toEqual(items.map((item) => discoverItemSchema.parse(item)));
  });
});
