import { randomUUID } from 'node:crypto';
import { PIECE_FIELD_DEFAULTS, pieceSchema, publicPieceSchema } from '@hemlore/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildPieceBody, getTimestamp } from './support/apiClient.ts';
import { expectApiError } from './support/assertions.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer();
let owner: TestMember;
beforeEach(async () => {
  owner = await server.createMember();
});

describe('creating and editing', () => {
  test('omitted fields take their defaults, and visibility follows the account', async () => {
    const piece = await owner.createPiece();
    expect(pieceSchema.strict().parse(piece)).toEqual(piece);
    expect(piece).toMatchObject({ ...PIECE_FIELD_DEFAULTS, visibility: 'private', wearCount: 0, ownerId: owner.id });

    await owner.patch('/account', { defaultVisibility: 'public' }).expect(200);
    expect((await owner.createPiece()).visibility).toBe('public');
    expect((await owner.get(`/pieces/${piece.id}`)).body).toEqual(piece);
  });

  test('typed input is normalized, and text that looks like SQL stays text', async () => {
    const { photoKey } = await owner.uploadPhoto();
    const literalFields = { designer: `'); DROP TABLE pieces; --`, yearOrSeason: 'AW 1998', size: '38' };
    const typedFields = {
      name: '  Cafe\u0301   coat ',
      brand: ' ',
      tags: ['#Vintage', 'vintage ', 'NULL', '{a,"b"}\\'],
      colours: ['black', 'white', 'black'],
      season: ['winter', 'autumn'],
      notes: 'Dry clean\r\nonly',
      purchasePrice: '1.249,50',
    };
    const response = await owner.post('/pieces', buildPieceBody({ photoKey, ...literalFields, ...typedFields }));
    expect(response.body).toMatchObject({
      ...literalFields,
      name: 'Café coat',
      brand: null,
      tags: ['vintage', 'null', '{a,"b"}\\'],
      colours: ['black', 'white'],
      season: ['autumn', 'winter'],
      notes: 'Dry clean\nonly',
      purchasePrice: 1249.5,
    });
  });

  test('every invalid field is named and nothing is stored', async () => {
    const invalidFields = {
      name: 'x'.repeat(61),
      category: 'hat',
      brand: 'a\0b',
      notes: '\ud800',
      colours: ['black', 'white', 'red', 'blue', 'green'],
      tags: Array.from({ length: 16 }, (_, index) => `tag${index}`),
      purchasePrice: -1,
      photoKey: undefined,
      updatedAt: 'yesterday',
    };
    const request = owner.post('/pieces', buildPieceBody(invalidFields));
    await expectApiError(request, 'validation_failed', Object.keys(invalidFields));
    expect((await owner.get('/pieces')).body.items).toEqual([]);
  });

  test('a PATCH changes only the editable fields that it carries', async () => {
    const piece = await owner.createPiece({ brand: 'Orsay', tags: ['wool'], purchasePrice: 80, inRotation: true });
    const updatedAt = getTimestamp();
    const readOnlyFields = { ownerId: randomUUID(), wearCount: 9, isHidden: true };
    const response = await owner.patch(`/pieces/${piece.id}`, { updatedAt, brand: null, ...readOnlyFields });
    expect(response.body).toEqual({ ...piece, brand: null, updatedAt });
  });
});

describe('other members', () => {
  test('a private piece is indistinguishable from one that does not exist', async () => {
    const piece = await owner.createPiece();
    const moderator = await server.createMember({ isModerator: true });
    const response = await expectApiError(moderator.get(`/pieces/${piece.id}`), 'not_found');
    expect(response.body).toEqual((await moderator.get(`/pieces/${randomUUID()}`)).body);
  });

  test('a public piece omits private fields, and retiring it removes it from view', async () => {
    const piece = await owner.createPiece({ visibility: 'public', size: 'M', notes: 'Gift', purchasePrice: 20 });
    const visitor = await server.createMember();
    const { body } = await visitor.get(`/pieces/${piece.id}`).expect(200);
    expect(body).toEqual(publicPieceSchema.parse(piece));

    await owner.updatePiece(piece.id, { lifecycleStatus: 'retired' });
    await expectApiError(visitor.get(`/pieces/${piece.id}`), 'not_found');
    await expectApiError(visitor.get(piece.photoUrl), 'not_found');
  });

  test('the pieces of an account without a handle are invisible', async () => {
    const piece = await (await server.signIn()).createPiece({ visibility: 'public' });
    await expectApiError(owner.get(`/pieces/${piece.id}`), 'not_found');
  });

  test('nobody else can change a piece, reuse its id or attach its photo', async () => {
    const piece = await owner.createPiece({ visibility: 'public' });
    const visitor = await server.createMember();
    const path = `/pieces/${piece.id}`;
    const { photoKey } = await visitor.uploadPhoto();

    await expectApiError(visitor.patch(path, { name: 'Mine', updatedAt: getTimestamp() }), 'not_found');
    await expectApiError(visitor.put(`${path}/wears/2025-01-07`), 'not_found');
    await expectApiError(visitor.delete(path), 'not_found');
    await expectApiError(visitor.post('/pieces', buildPieceBody({ id: piece.id, photoKey })), 'validation_failed');
    await expectApiError(visitor.post('/pieces', buildPieceBody({ photoKey: piece.photoKey })), 'photo_not_found');
    expect((await owner.get(path)).body).toEqual(piece);
  });
});

describe('wears', () => {
  test('a wear keeps its local date in any time zone and counts once', async () => {
    const { id } = await owner.createPiece();
    for (const timeZone of ['America/Los_Angeles', 'Asia/Tokyo']) {
      await owner.patch('/account', { timeZone }).expect(200);
      const { body } = await owner.put(`/pieces/${id}/wears/2025-01-07`).expect(200);
      expect(body).toMatchObject({ wearCount: 1, lastWornAt: '2025-01-07', wearDates: ['2025-01-07'] });
    }
  });

  test('earlier days sort into the history, and undo reaches other devices', async () => {
    const { id } = await owner.createPiece();
    for (const date of ['2025-03-01', '2024-12-31', '2025-02-01']) await owner.put(`/pieces/${id}/wears/${date}`);
    const { nextCursor } = (await owner.get('/pieces')).body;
    await owner.delete(`/pieces/${id}/wears/2025-03-01`).expect(200);
    await owner.delete(`/pieces/${id}/wears/2025-03-01`).expect(200);
    expect((await owner.get(`/pieces?cursor=${nextCursor}`)).body.items).toMatchObject([
      { wearCount: 2, lastWornAt: '2025-02-01', wearDates: ['2024-12-31', '2025-02-01'] },
    ]);
  });

  test.each(['2025-02-30', '0000-01-01', '2999-01-01', 'today'])('the date %s is refused', async (date) => {
    await expectApiError(owner.put(`/pieces/${randomUUID()}/wears/${date}`), 'validation_failed', ['date']);
  });
});
