import { profileSchema, publicOutfitSchema, publicPieceSchema } from '@hemlore/contract';
import { expect, test } from 'vitest';
import { getTimestamp } from './support/apiClient.ts';
import { listAllItems, listItemIds } from './support/paging.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

test('a profile gives its owner and visitors the same public pieces, without private fields', async () => {
  const owner = await server.createMember({ handle: 'Ines_K', bio: 'Pleats' });
  const publicPiece = await owner.createPiece({ visibility: 'public', size: 'M', notes: 'Gift', purchasePrice: 90 });
  await owner.createPiece({ visibility: 'private' });

  for (const viewer of [owner, await server.createMember()]) {
    const { body: profile } = await viewer.get('/profiles/@ines_k').expect(200);
    expect(profile).toEqual(profileSchema.parse(profile));
    expect(profile).toMatchObject({ handle: 'Ines_K', bio: 'Pleats', publicPieceCount: 1 });
    expect(await listAllItems(viewer, '/profiles/INES_K/pieces')).toEqual([publicPieceSchema.parse(publicPiece)]);
  }
});

test('filters combine with OR inside a field and AND across fields, and facets count only public pieces', async () => {
  const owner = await server.createMember({ defaultVisibility: 'public' });
  const viewer = await server.createMember();
  const top = await owner.createPiece({ category: 'top', colours: ['black', 'white'], tags: ['vintage'] });
  const dress = await owner.createPiece({ category: 'dress', colours: ['white'], season: ['summer'] });
  await owner.createPiece({ category: 'top', colours: ['white'], tags: ['secret'], visibility: 'private' });
  const listFilteredIds = (query: string) => listItemIds(viewer, `/profiles/${owner.handle}/pieces?limit=1&${query}`);

  expect(await listFilteredIds('colour=white')).toEqual([dress.id, top.id]);
  expect(await listFilteredIds('category=top&category=dress&season=summer')).toEqual([dress.id]);
  expect(await listFilteredIds('tag=%23Vintage')).toEqual([top.id]);
  expect(await listFilteredIds('tag=secret')).toEqual([]);
  await viewer.get(`/profiles/${owner.handle}/pieces?colour=tartan`).expect(400);
  expect(await listAllItems(viewer, `/profiles/${owner.handle}/facets`)).toEqual([
    { field: 'colour', value: 'white', pieceCount: 2 },
    { field: 'colour', value: 'black', pieceCount: 1 },
    { field: 'category', value: 'dress', pieceCount: 1 },
    { field: 'season', value: 'summer', pieceCount: 1 },
    { field: 'category', value: 'top', pieceCount: 1 },
    { field: 'tag', value: 'vintage', pieceCount: 1 },
  ]);
});

test('pieces published by one "apply to all" page in creation order', async () => {
  const owner = await server.createMember();
  const pieces = await Promise.all(
    [1, 2, 3, 4, 5].map((age) => owner.createPiece({ updatedAt: getTimestamp(-age * 60_000) })),
  );
  await owner.patch('/account', { defaultVisibility: 'public', applyVisibilityToAll: true }).expect(200);

  expect(await listItemIds(owner, `/profiles/${owner.handle}/pieces?limit=2`)).toEqual(pieces.map(({ id }) => id));
});

test('an outfit is listed only while it and all its pieces are public', async () => {
  const owner = await server.createMember({ defaultVisibility: 'public' });
  const viewer = await server.createMember();
  const publicIds = [(await owner.createPiece()).id, (await owner.createPiece()).id];
  const privatePiece = await owner.createPiece({ visibility: 'private' });
  const publicOutfit = await owner.createOutfit(publicIds, { visibility: 'public' });
  const mixedOutfit = await owner.createOutfit([...publicIds, privatePiece.id], { visibility: 'public' });
  await owner.createOutfit(publicIds);
  const path = `/profiles/${owner.handle}/outfits?limit=1`;

  const outfits = await listAllItems(viewer, path);
  expect(outfits).toMatchObject([{ id: publicOutfit.id, pieceIds: publicIds }]);
  expect(outfits).toEqual(outfits.map((outfit) => publicOutfitSchema.parse(outfit)));

  await owner.updatePiece(privatePiece.id, { visibility: 'public' });
  expect(await listItemIds(viewer, path)).toEqual([mixedOutfit.id, publicOutfit.id]);

  await owner.patch(`/outfits/${mixedOutfit.id}`, { visibility: 'private', updatedAt: getTimestamp() }).expect(200);
  await owner.delete(`/outfits/${publicOutfit.id}`).expect(204);
  expect(await listItemIds(viewer, path)).toEqual([]);
});

test.each(['pieces', 'outfits', 'followers', 'following'])(
  '/%s distinguishes an empty list, an unknown handle and a malformed cursor',
  async (listName) => {
    const member = await server.createMember();
    await member.get(`/profiles/${member.handle}/${listName}`).expect(200, { items: [], nextCursor: null });
    await member.get(`/profiles/unknown_handle/${listName}`).expect(404);
    await member.get(`/profiles/${member.handle}/${listName}?cursor=abc`).expect(400);
  },
);
