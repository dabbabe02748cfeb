import { accountSchema } from '@hemlore/contract';
import { expect, test } from 'vitest';
import { createApiClient } from './support/apiClient.ts';
import { expectApiError } from './support/assertions.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

test('settings are normalized and stored, and read-only fields are ignored', async () => {
  const member = await server.createMember();
  const settings = { theme: 'editorial', timeZone: 'Asia/Tokyo', hasAiConsent: true, bio: 'Line one\nLine two' };
  const typedFields = { handle: ' @Ana_Lima', displayName: ' Ana  Lima ', currency: 'jpy' };
  await member.patch('/account', { ...settings, ...typedFields }).expect(200);
  await member.patch('/account', { isModerator: true, email: 'other@hemlore.test' }).expect(200);

  expect(accountSchema.strict().parse((await member.get('/account')).body)).toMatchObject({
    ...settings,
    handle: 'Ana_Lima',
    displayName: 'Ana Lima',
    currency: 'JPY',
    isModerator: false,
    email: member.email,
  });
});

test('every invalid setting is named', async () => {
  const member = await server.createMember();
  const changes = { handle: 'a b', displayName: ' ', bio: 'x'.repeat(161), theme: 'neon', timeZone: 'Mars/Base' };
  await expectApiError(member.patch('/account', changes), 'validation_failed', Object.keys(changes));
});

test('handles are unique without case, also under parallel requests', async () => {
  const members = await server.createMembers(2);
  const responses = await Promise.all([
    members[0]!.patch('/account', { handle: 'Iris' }),
    members[1]!.patch('/account', { handle: 'IRIS' }),
  ]);
  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);

  for (const [index, member] of members.entries()) {
    const isHolder = responses[index]!.ok;
    await member.get('/account/handle-availability?handle=iris').expect(200, { isAvailable: isHolder });
    await member.get('/account/handle-availability?handle=ir_s').expect(200, { isAvailable: true });
    if (!isHolder) await expectApiError(member.patch('/account', { handle: 'iris' }), 'handle_taken', ['handle']);
  }
});

test('the default visibility reaches existing pieces only with applyVisibilityToAll', async () => {
  const [owner, visitor] = await server.createMembers(2);
  const [piece, visitorPiece] = [await owner.createPiece(), await visitor.createPiece()];
  const outfit = await owner.createOutfit([piece.id, (await owner.createPiece()).id]);

  await owner.patch('/account', { defaultVisibility: 'public', applyVisibilityToAll: true }).expect(200);
  await visitor.get(`/outfits/${outfit.id}`).expect(404);
  await owner.get(`/pieces/${visitorPiece.id}`).expect(404);
  await owner.patch('/account', { defaultVisibility: 'private' }).expect(200);
  await visitor.get(`/pieces/${piece.id}`).expect(200);

  await owner.patch('/account', { applyVisibilityToAll: true }).expect(200);
  await visitor.get(`/pieces/${piece.id}`).expect(404);
  await visitor.get(piece.thumbnailUrl).expect(404);
});

test('concurrent requests each act as the owner of their own token', async () => {
  const members = await server.createMembers(3);
  const callers = Array.from({ length: 10 }, () => [createApiClient(server.url, 'unknown'), ...members]).flat();
  const responses = await Promise.all(callers.map((caller) => caller.get('/account')));
  expect(responses.map(({ body }) => body.id ?? body.error.code)).toEqual(
    callers.map((caller) => caller.id ?? 'unauthenticated'),
  );
});
